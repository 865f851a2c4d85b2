export const PARAMETER_STEP_DEGREES = 28;

const CHOICE_STEP_DEGREES = 33;
const MAX_MEASUREMENT_STEP_DEGREES = 6;
// A longer scale would show its far end on the other side of the dome.
const MAX_SCALE_DEGREES = 265;
const MAX_VALUE_RADIUS = 215;

/** The dome is the top `height` of concentric circles about (`centerX`, `outerRadius`). */
export interface WheelGeometry {
  width: number;
  height: number;
  centerX: number;
  outerRadius: number;
  valueRadius: number;
  hubRadius: number;
}

export function getWheelGeometry(width: number, height: number): WheelGeometry {
  const valueRadius = Math.min(width / 2, MAX_VALUE_RADIUS);
  return {
    width,
    height,
    centerX: width / 2,
    outerRadius: valueRadius + Math.round(height * 0.265),
    valueRadius,
    hubRadius: valueRadius - Math.round(height * 0.31),
  };
}

export function getValueStepDegrees(stepCount: number, isMeasurement: boolean): number {
  if (!isMeasurement) return CHOICE_STEP_DEGREES;
  return Math.min(MAX_MEASUREMENT_STEP_DEGREES, MAX_SCALE_DEGREES / (stepCount - 1));
}

export function getTouchRadius(
  { centerX, outerRadius }: WheelGeometry,
  x: number,
  y: number,
): number {
  'worklet';
  return Math.hypot(x - centerX, outerRadius - y);
}

/** Returns the angle of a touch from the marker, in degrees clockwise. */
export function getTouchAngle(
  { centerX, outerRadius }: WheelGeometry,
  x: number,
  y: number,
): number {
  'worklet';
  // A finger that slides below the dome is held above the centre, where the angle is continuous.
  const heightAboveCenter = Math.max(outerRadius - y, 30);
  return (Math.atan2(x - centerX, heightAboveCenter) * 180) / Math.PI;
}

/** Returns the radius midway across the outer ring, inside its knurled edge. */
export function getBezelMidRadius({ outerRadius, valueRadius }: WheelGeometry): number {
  return (outerRadius + valueRadius) / 2 - 2.5;
}
