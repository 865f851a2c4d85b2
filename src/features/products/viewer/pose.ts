import { clampToRange } from '../../../domain/numbers';

/** How the pack faces the camera. Angles are in radians. */
export interface Pose {
  /** Rotation about the pack's vertical axis. */
  yaw: number;
  /** Rotation about the screen's horizontal axis. A positive value shows the top. */
  pitch: number;
  zoom: number;
}

/** The pose of the front photo, and the viewer's initial pose. */
export const FRONT_POSE: Pose = { yaw: -0.11, pitch: 0.15, zoom: 1 };

export const PITCH_RANGE = { min: -0.28, max: 0.45 };
// At the maximum the pouch is as wide as the viewer, so only its top and bottom leave the frame.
export const ZOOM_RANGE = { min: 1, max: 1.55 };

// Radians for a drag across the whole viewer at zoom 1.
const YAW_PER_SIDE = 1.4 * Math.PI;
const PITCH_PER_SIDE = 0.5 * Math.PI;

/** Returns the yaw for a horizontal drag of `distance`, a fraction of the viewer's side. */
export function getDragYaw({ zoom }: Pose, distance: number): number {
  return (distance * YAW_PER_SIDE) / zoom;
}

/** Returns `pose` after a drag. `deltaX` and `deltaY` are fractions of the viewer's side. */
export function rotatePose(pose: Pose, deltaX: number, deltaY: number): Pose {
  const pitch = pose.pitch + deltaY * PITCH_PER_SIDE;
  return {
    ...pose,
    yaw: pose.yaw + getDragYaw(pose, deltaX),
    pitch: clampToRange(pitch, PITCH_RANGE),
  };
}

export function zoomPose(pose: Pose, factor: number): Pose {
  return { ...pose, zoom: clampToRange(pose.zoom * factor, ZOOM_RANGE) };
}
