import type { WeatherServices } from './weatherServices';
import type { WeatherReading } from '../../domain/weather';

const LOOKUP_TIMEOUT_MS = 8000;

export type WeatherFailure = 'locationOff' | 'offline' | 'unavailable';
export type WeatherResult =
  { ok: true; reading: WeatherReading } | { ok: false; failure: WeatherFailure };

const UNAVAILABLE: WeatherResult = { ok: false, failure: 'unavailable' };
const OFFLINE: WeatherResult = { ok: false, failure: 'offline' };

async function readWeather(
  { location, network, weather }: WeatherServices,
  signal: AbortSignal,
): Promise<WeatherResult> {
  if (await network.isOffline()) return OFFLINE;
  try {
    if (signal.aborted) return UNAVAILABLE;
    const coordinates = await location.getCoordinates();
    if (signal.aborted) return UNAVAILABLE;
    return { ok: true, reading: await weather.fetchCurrentWeather(coordinates, signal) };
  } catch {
    return (await network.isOffline()) ? OFFLINE : UNAVAILABLE;
  }
}

async function readWeatherWithTimeout(
  services: WeatherServices,
  controller: AbortController,
): Promise<WeatherResult> {
  const timer = setTimeout(() => controller.abort(), LOOKUP_TIMEOUT_MS);
  // A position read cannot be aborted, so the abort races the read instead of rejecting it.
  const aborted = new Promise<WeatherResult>((resolve) => {
    controller.signal.addEventListener('abort', () => resolve(UNAVAILABLE));
  });
  try {
    return await Promise.race([readWeather(services, controller.signal), aborted]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Runs one lookup: permission, connectivity, position, request. The timeout starts after the
 * permission prompt and aborts `controller`; the caller aborts it to cancel. Never rejects.
 */
export async function lookUpWeather(
  services: WeatherServices,
  controller: AbortController,
): Promise<WeatherResult> {
  try {
    if (!(await services.location.requestAccess())) return { ok: false, failure: 'locationOff' };
    return await readWeatherWithTimeout(services, controller);
  } catch {
    return UNAVAILABLE;
  }
}
