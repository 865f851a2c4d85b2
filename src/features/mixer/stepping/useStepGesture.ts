import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { StepMotion } from './useStepMotion';
import { EDGE_HIT_SLOP } from '../../../theme/metrics';

const DRAG_START_DISTANCE = 6;
const MIN_FLICK_SPEED = 220;
// The reported velocity can be that of the last move, however long the finger has rested since.
const MAX_FLICK_REST_MS = 120;
const VELOCITY_SAMPLE_SECONDS = 0.001;

/** One ring or ruler under a gesture. Points are relative to the gesture's view. */
export interface GestureTrack {
  motion: StepMotion;
  /** Worklet. Returns whether a gesture that starts at the point belongs to this track. */
  containsPoint: (x: number, y: number) => boolean;
  /** Worklet. Returns how many steps the point lies after the marker. */
  getStepOffset: (x: number, y: number) => number;
  /** Returns the position that a tap on `position` turns to, or null to ignore the tap. */
  getTapTarget: (position: number, x: number, y: number) => number | null;
}

function getTimeMs(): number {
  'worklet';
  return Date.now();
}

/** Drag, flick and tap for `tracks`. A gesture stays with the track on which it began. */
export function useStepGesture(tracks: GestureTrack[], testId: string): ComposedGesture {
  const touch = useSharedValue({
    trackIndex: -1,
    startOffset: 0,
    startPosition: 0,
    isCatch: false,
  });
  const lastMoveTimeMs = useSharedValue(0);

  const followFinger = ({ x, y }: { x: number; y: number }): void => {
    'worklet';
    lastMoveTimeMs.set(getTimeMs());
    const { trackIndex, startOffset, startPosition } = touch.get();
    const track = tracks[trackIndex];
    track?.motion.dragTo(startPosition + startOffset - track.getStepOffset(x, y));
  };

  const pan = Gesture.Pan()
    .withTestId(`${testId}-pan`)
    .maxPointers(1)
    .minDistance(DRAG_START_DISTANCE)
    .hitSlop(EDGE_HIT_SLOP)
    .onBegin(({ x, y }) => {
      'worklet';
      const trackIndex = tracks.findIndex((candidate) => candidate.containsPoint(x, y));
      const track = tracks[trackIndex];
      touch.set({
        trackIndex,
        isCatch: track?.motion.catchCoast() ?? false,
        startOffset: track?.getStepOffset(x, y) ?? 0,
        startPosition: track?.motion.position.get() ?? 0,
      });
    })
    .onStart(followFinger)
    .onUpdate(followFinger)
    .onFinalize(({ x, y, velocityX, velocityY }, wasDragged) => {
      'worklet';
      const track = tracks[touch.get().trackIndex];
      if (!track) return;
      const isMoving = wasDragged && getTimeMs() - lastMoveTimeMs.get() <= MAX_FLICK_REST_MS;
      const isFlick = isMoving && Math.hypot(velocityX, velocityY) >= MIN_FLICK_SPEED;
      const nextOffset = track.getStepOffset(
        x + velocityX * VELOCITY_SAMPLE_SECONDS,
        y + velocityY * VELOCITY_SAMPLE_SECONDS,
      );
      const velocity = (track.getStepOffset(x, y) - nextOffset) / VELOCITY_SAMPLE_SECONDS;
      track.motion.release(isFlick ? velocity : 0);
    });

  function turnToTap(x: number, y: number): void {
    const track = tracks.find((candidate) => candidate.containsPoint(x, y));
    if (!track) return;
    const tappedPosition = track.motion.position.get() + track.getStepOffset(x, y);
    const target = track.getTapTarget(tappedPosition, x, y);
    if (target !== null) track.motion.turnTo(target);
  }

  const tap = Gesture.Tap()
    .withTestId(`${testId}-tap`)
    .maxDistance(DRAG_START_DISTANCE)
    .onEnd(({ x, y }, isTap) => {
      'worklet';
      // A touch that catches a coasting track only stops it.
      if (isTap && !touch.get().isCatch) scheduleOnRN(turnToTap, x, y);
    });

  return Gesture.Race(pan, tap);
}
