// Positions and velocities are in steps. These functions run on the UI thread.

const COAST_SECONDS = 0.2;
const MIN_COAST_DURATION_MS = 160;
const MAX_COAST_DURATION_MS = 700;

function clampPosition(position: number, stepCount: number): number {
  'worklet';
  return Math.min(stepCount - 1, Math.max(0, position));
}

export function getNearestIndex(position: number, stepCount: number): number {
  'worklet';
  return Math.round(clampPosition(position, stepCount));
}

/** Past either end the position approaches `maxOvershoot` and never reaches it. */
export function applyEndResistance(
  position: number,
  stepCount: number,
  maxOvershoot: number,
): number {
  'worklet';
  const clamped = clampPosition(position, stepCount);
  const excess = position - clamped;
  return clamped + (maxOvershoot * excess) / (Math.abs(excess) + 2 * maxOvershoot);
}

/** Returns the step at which a release ends, and the duration of a cubic ease-out to it. */
export function planCoast(
  position: number,
  velocity: number,
  stepCount: number,
): { index: number; durationMs: number } {
  'worklet';
  const index = getNearestIndex(position + velocity * COAST_SECONDS, stepCount);
  // A cubic ease-out starts at three times its mean speed, so this continues at `velocity`.
  const matchedMs = velocity === 0 ? 0 : (3000 * (index - position)) / velocity;
  return {
    index,
    durationMs: Math.min(MAX_COAST_DURATION_MS, Math.max(MIN_COAST_DURATION_MS, matchedMs)),
  };
}
