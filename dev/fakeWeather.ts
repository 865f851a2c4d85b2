import type { WeatherReading } from '../src/domain/weather';
import type { WeatherServices } from '../src/services/weather/weatherServices';

export const WEATHER_SCENARIOS = [
  'clear',
  'rain',
  'outOfRange',
  'offline',
  'hang',
  'refuse',
  'denied',
] as const;
export type WeatherScenario = (typeof WEATHER_SCENARIOS)[number];

type Measurements = Omit<WeatherReading, 'observedAt'>;

const CLEAR: Measurements = { temperatureC: 30, humidityPct: 80, windKmh: 10, precipitationMmH: 0 };
const OTHER_MEASUREMENTS: Partial<Record<WeatherScenario, Measurements>> = {
  rain: { temperatureC: 12.4, humidityPct: 94, windKmh: 18.7, precipitationMmH: 1.2 },
  outOfRange: { temperatureC: -27.5, humidityPct: 60, windKmh: 104, precipitationMmH: 0 },
};

export const FAKE_COORDINATES = { latitude: 35.8012, longitude: 139.1834 };

/** Stands in for location, connectivity and the provider. `getScenario` is read on each call. */
export function createFakeWeather(
  getScenario: () => WeatherScenario,
  getNow: () => Date,
): WeatherServices {
  return {
    location: {
      requestAccess: async () => getScenario() !== 'denied',
      getCoordinates: async () => FAKE_COORDINATES,
    },
    network: { isOffline: async () => getScenario() === 'offline' },
    weather: {
      async fetchCurrentWeather(_coordinates, signal) {
        const scenario = getScenario();
        if (scenario === 'hang') {
          await new Promise((_resolve, reject) => {
            signal.addEventListener('abort', () => reject(new Error('The request was aborted.')));
          });
        }
        if (scenario === 'refuse') throw new Error('The provider refused the request.');
        return { ...(OTHER_MEASUREMENTS[scenario] ?? CLEAR), observedAt: getNow().toISOString() };
      },
    },
  };
}
