import { launchApp } from '../support/launchApp';
import { getWheelPoint, pressFinger, readBlend, turnToChoice } from '../support/mixerActions';
import { CHOICE_DEGREES } from '../support/wheelPoints';

test('check 1: a fresh install in spring shows Black 50 % and V3 50 %', async () => {
  await launchApp();

  expect(readBlend()).toEqual({ Black: 50, V3: 50 });
});

test('check 2: turning thickness to 0 raises Black to 80 % before the finger lifts', async () => {
  await launchApp();

  const finger = await pressFinger('wheel', getWheelPoint('inner', -CHOICE_DEGREES));
  await finger.moveTo(getWheelPoint('inner', CHOICE_DEGREES));

  expect(readBlend()).toEqual({ Black: 80, V3: 20 });
});

describe('check 3: sweaty skin', () => {
  beforeEach(async () => {
    await launchApp();
    await turnToChoice('Style', 'Rock');
    await turnToChoice('Skin', 'Sweaty');
  });

  test('on Rock adds Super.B and raises V3', () => {
    expect(readBlend()).toEqual({ Black: 40, V3: 52, 'Super.B': 8 });
  });

  test('in a Comp has no Super.B', async () => {
    await turnToChoice('Style', 'Comp');

    expect(readBlend()).toEqual({ Black: 50, V3: 50 });
  });
});

describe('check 4: damp rock', () => {
  beforeEach(async () => {
    await launchApp();
    await turnToChoice('Style', 'Rock');
    await turnToChoice('Season', 'Summer');
    await turnToChoice('Damp rock', 'Yes');
  });

  test('in summer raises V3 by 15 points', () => {
    expect(readBlend()).toEqual({ Black: 35, V3: 65 });
  });

  test('in winter raises Zero.TT instead', async () => {
    await turnToChoice('Season', 'Winter');

    expect(readBlend()).toEqual({ Black: 32, V3: 45, 'Zero.TT': 23 });
  });
});
