import { CLOCK_OFFSET_MS, IS_PREVIEW, useWeatherScenario } from './devOptions';
import { createFakeWeather } from './fakeWeather';
import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/services';

/** Replaces the weather everywhere, and in the preview whatever a browser lacks. */
export function createDevServices(): Services {
  const clock = { now: () => new Date(Date.now() + CLOCK_OFFSET_MS) };
  const services = {
    ...createDeviceServices(),
    ...createFakeWeather(useWeatherScenario.getState, clock.now),
    clock,
  };
  if (!IS_PREVIEW) return services;
  return {
    ...services,
    system: {
      ...services.system,
      openSettings: async () => window.alert('A phone opens the system settings here.'),
    },
  };
}
