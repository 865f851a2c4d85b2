import { randomUUID } from 'node:crypto';

import { act, render, screen } from '@testing-library/react-native';

import { createFakePresetFiles } from './fakePresetFiles';
import { createMemoryStorage } from './memoryStorage';
import { TEST_TIME } from './storedState';
import { createFakeWeather } from '../../dev/fakeWeather';
import { App } from '../../src/App';

// Presets load after the first screen, one timer tick for each batch.
const PRESET_LOADING_MS = 30;

/** Advances the fake clock, and runs the promises and renders that fall due. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the app on stand-ins. `stored` fills its storage, `weatherScenario` sets the fake
 * weather, and any other option replaces the service of that name.
 */
export async function launchApp({
  stored,
  weatherScenario = 'clear',
  time = TEST_TIME,
  ...overrides
} = {}) {
  jest.setSystemTime(new Date(time));
  const clock = { now: () => new Date() };
  const services = {
    clock,
    createId: randomUUID,
    presetFiles: createFakePresetFiles(),
    storage: createMemoryStorage(stored),
    system: { openSettings: jest.fn(async () => {}), openUrl: jest.fn(async () => {}) },
    ...createFakeWeather(() => weatherScenario, clock.now),
    ...overrides,
  };
  await renderApp(services);
  return services;
}

/** Ends the running app without warning and starts it again on the same services. */
export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

async function renderApp(services) {
  render(<App services={services} />);
  await advanceTime();
  await advanceTime(PRESET_LOADING_MS);
}
