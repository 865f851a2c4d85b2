import { getPolarPoint } from '../../src/features/mixer/polar';
import {
  getValueStepDegrees,
  getWheelGeometry,
} from '../../src/features/mixer/wheel/wheelGeometry';

export const CHOICE_DEGREES = getValueStepDegrees(0, false);
export const HUMIDITY_DEGREES = getValueStepDegrees(101, true);

/** Returns the point of a wheel on `ring` ("outer", "inner" or "hub"), `degrees` from the marker. */
export function getRingPoint({ width, height }, ring, degrees) {
  const { centerX, outerRadius, valueRadius, hubRadius } = getWheelGeometry(width, height);
  const radius = { outer: valueRadius + 25, inner: valueRadius - 35, hub: hubRadius - 25 }[ring];
  const { x, y } = getPolarPoint(radius, degrees);
  return { x: centerX + x, y: outerRadius + y };
}
