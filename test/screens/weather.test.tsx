import { screen } from '@testing-library/react-native';

import { createFakeWeather, FAKE_COORDINATES } from '../../dev/fakeWeather';
import { advanceTime, launchApp } from '../support/launchApp';
import {
  dragRing,
  readBlend,
  readConditions,
  turnToParameter,
  waitForRest,
} from '../support/mixerActions';
import { storeConditions } from '../support/storedState';
import { leaveForeground, pressControl } from '../support/userActions';
import { HUMIDITY_DEGREES } from '../support/wheelPoints';

const UNAVAILABLE = 'Weather unavailable, try again';
const DEFAULT_BLEND = { Black: 50, V3: 50 };
const clearWeather = createFakeWeather(
  () => 'clear',
  () => new Date(),
);

/** Returns a mock that calls `original` after `delayMs`. */
function delayCall(original, delayMs) {
  return jest.fn(async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return original(...args);
  });
}

const createSlowProvider = (delayMs) => ({
  fetchCurrentWeather: delayCall(clearWeather.weather.fetchCurrentWeather, delayMs),
});
const createSlowLocation = (method, delayMs) => ({
  ...clearWeather.location,
  [method]: delayCall(clearWeather.location[method], delayMs),
});

async function startLookup(options) {
  const services = await launchApp(options);
  await pressControl('Weather');
  return services;
}

describe('a result', () => {
  test('is shown in the chosen units, with the dew point', async () => {
    await startLookup({ stored: { 'tempUnit.v1': 'F', 'windUnit.v1': 'ms' } });

    for (const label of ['Temp 86 °F', 'Humidity 80 %', 'Wind 2.8 m/s', 'Rain 0 mm/h']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByText('79.1°F')).toBeOnTheScreen();
  });

  test('with rain sets damp rock and keeps style, skin and season', async () => {
    await startLookup({
      weatherScenario: 'rain',
      stored: storeConditions({ style: 'rock', skinType: 'dry', thickness: 0 }),
    });

    expect(readConditions()).toMatchObject({
      'Damp rock': 'Yes',
      Style: 'Rock',
      Skin: 'Dry',
      Thickness: 'Very thin',
      Season: 'Spring',
    });
  });

  test('near the dew point says that rock may sweat', async () => {
    await startLookup({ weatherScenario: 'rain' });

    expect(screen.getByText(/rock may sweat/)).toBeOnTheScreen();
  });

  test('out of range is clamped with a note', async () => {
    await startLookup({ weatherScenario: 'outOfRange' });

    expect(readConditions()).toMatchObject({ Temperature: '-20°C', Wind: '80 km/h' });
    expect(
      screen.getByText('Wind is past the end of the dial, so it is set to 80 km/h.'),
    ).toBeOnTheScreen();
  });

  test('turns the wheel, so that the next drag starts from the new value', async () => {
    await launchApp();
    await turnToParameter('Humidity');
    await pressControl('Weather');
    await pressControl('Done');
    await waitForRest();
    await dragRing('inner', 5 * HUMIDITY_DEGREES);

    expect(readConditions().Humidity).toBe('85%');
  });

  test('links to the provider', async () => {
    const { system } = await startLookup();
    await pressControl('Weather data by Open-Meteo.com', 'link');

    expect(system.openUrl).toHaveBeenCalledWith('https://open-meteo.com/');
  });
});

describe('a failure', () => {
  test.each([
    ['offline', 'No connection'],
    ['refuse', UNAVAILABLE],
  ])('"%s" shows "%s" and changes no input', async (weatherScenario, message) => {
    const { storage } = await startLookup({ weatherScenario });

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(readBlend()).toEqual(DEFAULT_BLEND);
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  test('of permission links to the system settings', async () => {
    const { system } = await startLookup({ weatherScenario: 'denied' });
    await pressControl('Open settings');

    expect(system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('can be retried', async () => {
    await startLookup({
      network: { isOffline: jest.fn(async () => false).mockResolvedValueOnce(true) },
    });
    await pressControl('Try again');

    expect(readConditions().Temperature).toBe('30°C');
  });

  test('after the connection dropped says "No connection"', async () => {
    const isOffline = jest.fn(async () => true).mockResolvedValueOnce(false);
    await startLookup({ weatherScenario: 'refuse', network: { isOffline } });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});

describe('the timeout', () => {
  test.each([
    ['position read', () => ({ location: createSlowLocation('getCoordinates', 60_000) })],
    ['request', () => ({ weatherScenario: 'hang' })],
  ])('ends a hung %s at 8 s', async (_title, createOptions) => {
    await startLookup(createOptions());
    await advanceTime(7999);
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();

    await advanceTime(1);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  test('aborts the request', async () => {
    const { weather } = await startLookup({ weather: createSlowProvider(60_000) });
    await advanceTime(8000);

    expect(weather.fetchCurrentWeather.mock.lastCall[1].aborted).toBe(true);
  });

  test('does not include a slow permission prompt', async () => {
    await startLookup({ location: createSlowLocation('requestAccess', 12_000) });
    await advanceTime(12_000);

    expect(readConditions().Temperature).toBe('30°C');
  });

  test('leaves a late reply without effect', async () => {
    await startLookup({ weather: createSlowProvider(9000) });
    await advanceTime(10_000);

    expect(readBlend()).toEqual(DEFAULT_BLEND);
  });

  test('keeps a late position from being sent', async () => {
    const { weather } = await startLookup({
      location: createSlowLocation('getCoordinates', 9000),
      weather: createSlowProvider(0),
    });
    await advanceTime(10_000);

    expect(weather.fetchCurrentWeather).not.toHaveBeenCalled();
  });
});

describe('during a lookup', () => {
  test('a second tap starts no second lookup', async () => {
    const { weather } = await startLookup({ weather: createSlowProvider(1000) });
    await pressControl('Weather');

    expect(weather.fetchCurrentWeather).toHaveBeenCalledTimes(1);
  });

  test('closing the sheet leaves the reply without effect', async () => {
    await startLookup({ weather: createSlowProvider(1000) });
    await pressControl('Close');
    await advanceTime(2000);

    expect(readBlend()).toEqual(DEFAULT_BLEND);
  });
});

describe('privacy', () => {
  test('location is not requested at launch', async () => {
    const { location } = await launchApp({ location: createSlowLocation('requestAccess', 0) });

    expect(location.requestAccess).not.toHaveBeenCalled();
  });

  test('no coordinate is in storage after a lookup', async () => {
    const { storage } = await startLookup();
    await leaveForeground();
    const storedText = [...storage.entries].join();

    expect(storedText).toContain('"temperatureC":30');
    for (const coordinate of Object.values(FAKE_COORDINATES)) {
      expect(storedText).not.toContain(String(Math.trunc(coordinate)));
    }
  });
});
