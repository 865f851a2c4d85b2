import { FRONT_POSE } from './pose';
import { createPoseController } from './poseController';

function advanceFor(controller, seconds, frameRate = 60) {
  for (let frame = 0; frame < seconds * frameRate; frame++) controller.advance(1 / frameRate);
}

function createFlickedController({ isMotionReduced = false } = {}) {
  const controller = createPoseController(isMotionReduced);
  controller.release(2);
  return controller;
}

test('coasts in the direction of a flick', () => {
  const controller = createFlickedController();
  advanceFor(controller, 0.5);
  expect(controller.getPose().yaw).toBeGreaterThan(FRONT_POSE.yaw + 1);
});

test('comes to rest within two seconds of any flick', () => {
  const controller = createPoseController(false);
  controller.release(-1000);
  advanceFor(controller, 2);
  expect(controller.isAnimating()).toBe(false);
});

test('coasts equally far at 30 and 120 frames per second', () => {
  const [slowYaw, fastYaw] = [30, 120].map((frameRate) => {
    const controller = createFlickedController();
    advanceFor(controller, 0.5, frameRate);
    return controller.getPose().yaw;
  });
  expect(slowYaw).toBeCloseTo(fastYaw);
});

test('does not skip the coast when the first frame follows an idle period', () => {
  const controller = createFlickedController();
  controller.advance(60);
  expect(controller.isAnimating()).toBe(true);
});

test('keeps its pose once the coast is stopped', () => {
  const controller = createFlickedController();
  controller.stopAnimation();
  advanceFor(controller, 1);
  expect(controller.getPose()).toEqual(FRONT_POSE);
});

test('does not coast when motion is reduced', () => {
  const controller = createFlickedController({ isMotionReduced: true });
  advanceFor(controller, 1);
  expect(controller.getPose()).toEqual(FRONT_POSE);
});

test.each([false, true])(
  'restores the pitch on release (reduced motion: %s)',
  (isMotionReduced) => {
    const controller = createPoseController(isMotionReduced);
    controller.dragBy(0, 0.2);
    controller.release(0);
    advanceFor(controller, 1);
    expect(controller.getPose()).toEqual(FRONT_POSE);
  },
);

test('requests no frame for a tap on a model at rest', () => {
  const controller = createPoseController(false);
  const listener = jest.fn();
  controller.subscribe(listener);
  controller.stopAnimation();
  controller.release(0);
  expect(listener).not.toHaveBeenCalled();
});
