import { CLOCK_OFFSET_MS, IS_PREVIEW, useWeatherScenario } from './devOptions';
import { createFakeWeather } from './fakeWeather';
import { createPreviewPresetFiles } from './previewPresetFiles';
import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/services';

async function showSettingsAlert(): Promise<void> {
  window.alert('A phone opens the system settings here.');
}

/** Replaces the weather everywhere, and in the preview whatever a browser lacks. */
export function createDevServices(): Services {
  const clock = { now: () => new Date(Date.now() + CLOCK_OFFSET_MS) };
  const device = createDeviceServices(IS_PREVIEW ? createPreviewPresetFiles() : undefined);
  return {
    ...device,
    ...createFakeWeather(useWeatherScenario.getState, clock.now),
    clock,
    system: IS_PREVIEW ? { ...device.system, openSettings: showSettingsAlert } : device.system,
  };
}
