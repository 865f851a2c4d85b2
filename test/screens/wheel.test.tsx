import { screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { BlendRow } from '../../src/features/mixer/components/BlendRow';
import { playStepHaptic } from '../../src/services/haptics';
import { advanceTime, launchApp } from '../support/launchApp';
import {
  dragRing,
  getWheelPoint,
  pressFinger,
  readBlend,
  readConditions,
  readSelectedParameter,
  tapPoint,
  turnToParameter,
  waitForRest,
} from '../support/mixerActions';
import { storeConditions } from '../support/storedState';
import { performAccessibilityAction, pressControl } from '../support/userActions';
import { CHOICE_DEGREES, HUMIDITY_DEGREES } from '../support/wheelPoints';

const readHumidity = () => parseInt(readConditions().Humidity, 10);

async function launchOnHumidity() {
  const services = await launchApp();
  await turnToParameter('Humidity');
  return services;
}

async function holdInnerRing(stepCount) {
  const finger = await pressFinger('wheel', getWheelPoint('inner', stepCount * HUMIDITY_DEGREES));
  await finger.moveTo(getWheelPoint('inner', 0));
  return finger;
}

describe('dragging', () => {
  test('a release between two steps snaps to the nearer', async () => {
    await launchOnHumidity();
    await dragRing('inner', 7.6 * HUMIDITY_DEGREES);

    expect(readHumidity()).toBe(58);
  });

  test('a finger that rests before it lifts does not flick', async () => {
    await launchOnHumidity();
    const finger = await holdInnerRing(3);
    await advanceTime(300);
    await finger.lift(-1400);
    await waitForRest();

    expect(readHumidity()).toBe(53);
  });

  test('a drag past the end stops at the last value', async () => {
    await launchApp();
    await dragRing('inner', 4 * CHOICE_DEGREES);

    expect(readConditions().Thickness).toBe('Very thick');
  });

  test('a gesture stays with the ring on which it began', async () => {
    await launchApp();
    const finger = await pressFinger('wheel', getWheelPoint('inner', CHOICE_DEGREES));
    await finger.moveTo(getWheelPoint('outer', 0));

    expect([readSelectedParameter(), readConditions().Thickness]).toEqual(['Thickness', 'Thick']);
  });

  test('crossing a step plays one haptic', async () => {
    await launchApp();
    await dragRing('inner', CHOICE_DEGREES);

    expect(playStepHaptic).toHaveBeenCalledTimes(1);
  });

  test('steps write nothing until the gesture ends', async () => {
    const { storage } = await launchOnHumidity();
    const finger = await holdInnerRing(10);
    expect(storage.setItem).not.toHaveBeenCalled();

    await finger.lift();
    await waitForRest();
    expect(storage.setItem).toHaveBeenCalledTimes(1);
  });

  test('a step that leaves the blend the same renders neither its rows nor the gesture', async () => {
    await launchOnHumidity();
    const finger = await holdInnerRing(5);
    const getStaticElements = () => [
      ...screen.UNSAFE_getAllByType(BlendRow),
      ...screen.UNSAFE_getAllByType(GestureDetector),
    ];
    const propsBefore = getStaticElements().map((element) => element.props);
    await finger.moveTo(getWheelPoint('inner', -HUMIDITY_DEGREES));

    expect(readHumidity()).toBe(56);
    getStaticElements().forEach((element, index) => expect(element.props).toBe(propsBefore[index]));
  });
});

describe('flicking', () => {
  beforeEach(async () => {
    await launchOnHumidity();
    await (await holdInnerRing(3)).lift(-1400);
    await advanceTime(200);
  });

  test('the blend updates while the ring coasts', async () => {
    const humidityWhileCoasting = readHumidity();
    expect(readBlend()).toHaveProperty('High Garage');

    await waitForRest();
    expect(readHumidity()).toBeGreaterThan(humidityWhileCoasting);
  });

  test('a touch catches the coasting ring', async () => {
    const finger = await pressFinger('wheel', getWheelPoint('inner', 20));
    const caughtHumidity = readHumidity();
    await finger.lift();
    await tapPoint('wheel', getWheelPoint('inner', 20));

    expect(readHumidity()).toBe(caughtHumidity);
  });
});

describe('tapping', () => {
  test('a label on the outer ring turns to the marker', async () => {
    await launchApp();
    await tapPoint('wheel', getWheelPoint('outer', -28));

    expect(readSelectedParameter()).toBe('Skin');
  });

  test('a tap beside the centre of a number lands on that number', async () => {
    await launchOnHumidity();
    await tapPoint('wheel', getWheelPoint('inner', 11.5 * HUMIDITY_DEGREES));

    expect(readHumidity()).toBe(60);
  });

  test('the hub ignores a tap', async () => {
    await launchApp();
    await tapPoint('wheel', getWheelPoint('hub', 40));

    expect(readConditions().Thickness).toBe('Medium');
  });

  test('a summary cell selects its parameter', async () => {
    await launchApp();
    await pressControl('Wind: 5 km/h');

    expect(readSelectedParameter()).toBe('Wind');
  });
});

describe('a value between two steps', () => {
  beforeEach(async () => {
    await launchApp({ stored: storeConditions({ temperatureC: 25.4 }) });
    await turnToParameter('Temperature');
  });

  test('is not rounded by the ring that turns to it', () => {
    expect(readConditions().Temperature).toBe('25.4°C');
  });

  test.each([
    ['increment', '26°C'],
    ['decrement', '25°C'],
  ])('goes by the action "%s" to %s', async (action, expected) => {
    await performAccessibilityAction(
      screen.getByRole('adjustable', { name: 'Temperature' }),
      action,
    );

    expect(screen.getByRole('adjustable', { name: 'Temperature' })).toHaveAccessibilityValue({
      text: expected,
    });
  });
});
