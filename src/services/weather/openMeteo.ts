import { z } from 'zod';

import type { WeatherSource } from './weatherServices';
import type { WeatherReading } from '../../domain/weather';

const KEYLESS_ENDPOINT = 'https://api.open-meteo.com/v1/forecast';
const CURRENT_VARIABLES = 'temperature_2m,relative_humidity_2m,wind_speed_10m,precipitation';
const SECONDS_PER_HOUR = 3600;

const responseSchema = z.object({
  current: z.object({
    time: z.number(),
    interval: z.number().positive(),
    temperature_2m: z.number(),
    relative_humidity_2m: z.number(),
    wind_speed_10m: z.number(),
    precipitation: z.number().nonnegative(),
  }),
});

/** Converts a reply requested with `timeformat=unixtime`. Throws on bad data; does not clamp. */
export function parseOpenMeteoResponse(body: unknown): WeatherReading {
  const { current } = responseSchema.parse(body);
  return {
    temperatureC: current.temperature_2m,
    humidityPct: current.relative_humidity_2m,
    windKmh: current.wind_speed_10m,
    // `precipitation` is the sum over the last `interval` seconds.
    precipitationMmH: (current.precipitation * SECONDS_PER_HOUR) / current.interval,
    observedAt: new Date(current.time * 1000).toISOString(),
  };
}

interface OpenMeteoOptions {
  fetch: (
    url: string,
    init: { signal: AbortSignal; headers: Record<string, string>; credentials: 'omit' },
  ) => Promise<Pick<Response, 'ok' | 'json'>>;
  endpoint?: string;
  apiKey?: string;
}

export function createOpenMeteoSource({
  fetch,
  endpoint,
  apiKey,
}: OpenMeteoOptions): WeatherSource {
  return {
    async fetchCurrentWeather({ latitude, longitude }, signal) {
      const query = new URLSearchParams({
        // Two decimals locate the user to about 1 km.
        latitude: latitude.toFixed(2),
        longitude: longitude.toFixed(2),
        current: CURRENT_VARIABLES,
        timeformat: 'unixtime',
        ...(apiKey ? { apikey: apiKey } : {}),
      });
      try {
        const response = await fetch(`${endpoint || KEYLESS_ENDPOINT}?${query}`, {
          signal,
          // expo/fetch ignores the `cache` option; the header keeps the URL out of native caches.
          headers: { 'Cache-Control': 'no-store' },
          credentials: 'omit',
        });
        if (response.ok) return parseOpenMeteoResponse(await response.json());
      } catch {
        // The cause is dropped, since a transport or JSON error can quote the coordinates.
        throw new Error('The Open-Meteo request failed or returned an invalid body.');
      }
      throw new Error('Open-Meteo refused the request.');
    },
  };
}
