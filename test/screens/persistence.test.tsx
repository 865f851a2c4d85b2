import { screen } from '@testing-library/react-native';

import { device } from '../support/device';
import { launchApp, restartApp } from '../support/launchApp';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  getWheelPoint,
  pressFinger,
  readBlend,
  readConditions,
  turnToChoice,
} from '../support/mixerActions';
import { storeConditions } from '../support/storedState';
import { leaveForeground, selectSegment } from '../support/userActions';
import { CHOICE_DEGREES } from '../support/wheelPoints';

test('conditions survive a restart', async () => {
  const services = await launchApp();
  await turnToChoice('Thickness', 'Thin');
  await restartApp(services);

  expect(readBlend()).toEqual({ Black: 65, V3: 35 });
});

test('the view survives a restart', async () => {
  const services = await launchApp();
  await selectSegment('Lab');
  await restartApp(services);

  expect(screen.getByTestId('ruler')).toBeOnTheScreen();
});

test('leaving the foreground during a drag stores the conditions', async () => {
  const { storage } = await launchApp();
  const finger = await pressFinger('wheel', getWheelPoint('inner', CHOICE_DEGREES));
  await finger.moveTo(getWheelPoint('inner', 0));
  await leaveForeground();

  expect(storage.entries.get('mixer.v1')).toContain('"thickness":3');
});

test('switching the view during a coast stores the conditions', async () => {
  const { storage } = await launchApp();
  const finger = await pressFinger('wheel', getWheelPoint('inner', CHOICE_DEGREES));
  await finger.moveTo(getWheelPoint('inner', 0));
  await finger.lift(-300);
  await selectSegment('Lab');

  expect(storage.entries.get('mixer.v1')).toContain('"thickness":3');
});

test('a launch writes nothing', async () => {
  const { storage } = await launchApp();

  expect(storage.setItem).not.toHaveBeenCalled();
});

test('nothing is drawn before the stored values are read', async () => {
  const storage = createMemoryStorage();
  storage.getItem.mockReturnValue(new Promise(() => {}));
  await launchApp({ storage });

  expect(readBlend()).toEqual({});
});

test('the first season and units follow the date and the region', async () => {
  device.locales = [{ languageCode: 'en', regionCode: 'AS' }];
  await launchApp({ time: '2027-01-10T12:00:00Z' });

  expect(readConditions()).toMatchObject({
    Season: 'Summer',
    Temperature: '68°F',
    Wind: '3.1 mph',
  });
});

describe('bad stored values', () => {
  test('a corrupt key resets no other key', async () => {
    const storage = createMemoryStorage({ 'tempUnit.v1': 'F' });
    storage.entries.set('mixer.v1', '{"conditions":{"sty');
    await launchApp({ storage });

    expect(readConditions()).toMatchObject({ Style: 'Gym', Temperature: '68°F' });
  });

  test('an invalid or missing condition resets no other condition', async () => {
    await launchApp({ stored: storeConditions({ style: 'ice', season: undefined, thickness: 4 }) });

    expect(readConditions()).toMatchObject({
      Style: 'Gym',
      Season: 'Spring',
      Thickness: 'Very thick',
    });
  });

  test('values out of range are clamped', async () => {
    await launchApp({ stored: storeConditions({ humidityPct: 140, temperatureC: -99 }) });

    expect(readConditions()).toMatchObject({ Humidity: '100%', Temperature: '-20°C' });
  });
});

describe('storage faults', () => {
  test('a key whose read failed is not overwritten', async () => {
    const storage = createMemoryStorage(storeConditions({ style: 'rock' }));
    storage.getItem.mockRejectedValueOnce(new Error('I/O error'));
    const services = await launchApp({ storage });
    await turnToChoice('Thickness', 'Thin');
    await restartApp(services);

    expect(readConditions().Style).toBe('Rock');
  });

  test('a failed write is shown', async () => {
    const { storage } = await launchApp();
    storage.setItem.mockRejectedValue(new Error('Disk full'));
    await turnToChoice('Thickness', 'Thin');

    expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
  });

  test('a failed write is retried when the app leaves the foreground', async () => {
    const services = await launchApp();
    services.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await turnToChoice('Thickness', 'Thin');
    await leaveForeground();
    await restartApp(services);

    expect(readConditions().Thickness).toBe('Thin');
  });
});
