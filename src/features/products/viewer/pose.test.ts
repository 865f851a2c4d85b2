import { FRONT_POSE, PITCH_RANGE, rotatePose, ZOOM_RANGE, zoomPose } from './pose';

describe('rotatePose', () => {
  test('turns the front to the right on a rightward drag', () => {
    expect(rotatePose(FRONT_POSE, 0.1, 0).yaw).toBeGreaterThan(FRONT_POSE.yaw);
  });

  test('reaches the back within one drag across the viewer', () => {
    expect(rotatePose(FRONT_POSE, 0.8, 0).yaw - FRONT_POSE.yaw).toBeGreaterThan(Math.PI);
  });

  test('turns a zoomed pack less for the same drag', () => {
    const zoomedPose = zoomPose(FRONT_POSE, 1.5);
    expect(rotatePose(zoomedPose, 0.2, 0).yaw).toBeLessThan(rotatePose(FRONT_POSE, 0.2, 0).yaw);
  });

  test.each([
    [5, PITCH_RANGE.max],
    [-5, PITCH_RANGE.min],
  ])('limits the pitch for a vertical drag of %d', (deltaY, expectedPitch) => {
    expect(rotatePose(FRONT_POSE, 0, deltaY).pitch).toBe(expectedPitch);
  });
});

describe('zoomPose', () => {
  test('multiplies successive factors', () => {
    expect(zoomPose(zoomPose(FRONT_POSE, 1.2), 1.25).zoom).toBeCloseTo(1.5);
  });

  test.each([
    [10, ZOOM_RANGE.max],
    [0.1, ZOOM_RANGE.min],
  ])('limits the zoom for a factor of %d', (factor, expectedZoom) => {
    expect(zoomPose(FRONT_POSE, factor).zoom).toBe(expectedZoom);
  });
});
