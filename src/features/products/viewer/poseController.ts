import { FRONT_POSE, getDragYaw, rotatePose, zoomPose, type Pose } from './pose';
import { clampToRange } from '../../../domain/numbers';

// Speeds are in radians per second, and decay rates are per second.
const YAW_SPEED_RANGE = { min: -14, max: 14 };
const YAW_STOP_SPEED = 0.08;
const YAW_DECAY_RATE = 3.2;
const PITCH_DECAY_RATE = 9;
const PITCH_TOLERANCE = 0.002;
// The first frame after an idle period reports the whole period as its duration.
const MAX_FRAME_SECONDS = 0.05;

/** Holds the pose outside React, so that a gesture redraws the canvas without a render. */
export interface PoseController {
  getPose: () => Pose;
  /** Returns whether `advance` would change the pose. */
  isAnimating: () => boolean;
  /** Stops the animation, as when a finger lands on the model. */
  stopAnimation: () => void;
  /** Distances are fractions of the viewer's side. */
  dragBy: (deltaX: number, deltaY: number) => void;
  zoomBy: (factor: number) => void;
  /** Lets the yaw coast from `velocityX`, in sides per second, and the pitch return to rest. */
  release: (velocityX: number) => void;
  advance: (seconds: number) => void;
  /** Calls `listener` after each input. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

export function createPoseController(isMotionReduced: boolean): PoseController {
  const listeners = new Set<() => void>();
  let pose = FRONT_POSE;
  let yawSpeed = 0;
  let isAnimating = false;

  function setPose(nextPose: Pose): void {
    pose = nextPose;
    listeners.forEach((listener) => listener());
  }

  return {
    getPose: () => pose,
    isAnimating: () => isAnimating,
    stopAnimation() {
      isAnimating = false;
    },
    dragBy: (deltaX, deltaY) => setPose(rotatePose(pose, deltaX, deltaY)),
    zoomBy: (factor) => setPose(zoomPose(pose, factor)),
    release(velocityX) {
      // A vertical drag scrolls the page, so the user could not undo a pitch that persisted.
      if (isMotionReduced) return setPose({ ...pose, pitch: FRONT_POSE.pitch });
      yawSpeed = clampToRange(getDragYaw(pose, velocityX), YAW_SPEED_RANGE);
      isAnimating = yawSpeed !== 0 || pose.pitch !== FRONT_POSE.pitch;
      if (isAnimating) setPose(pose);
    },
    advance(seconds) {
      if (!isAnimating) return;
      const duration = Math.min(seconds, MAX_FRAME_SECONDS);
      const nextYawSpeed = yawSpeed * Math.exp(-YAW_DECAY_RATE * duration);
      const yaw = pose.yaw + (yawSpeed - nextYawSpeed) / YAW_DECAY_RATE;
      const pitchOffset = (pose.pitch - FRONT_POSE.pitch) * Math.exp(-PITCH_DECAY_RATE * duration);
      yawSpeed = nextYawSpeed;
      isAnimating = Math.abs(yawSpeed) > YAW_STOP_SPEED || Math.abs(pitchOffset) > PITCH_TOLERANCE;
      pose = { ...pose, yaw, pitch: FRONT_POSE.pitch + (isAnimating ? pitchOffset : 0) };
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
