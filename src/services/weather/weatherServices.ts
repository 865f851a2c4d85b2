import type { WeatherReading } from '../../domain/weather';

interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface WeatherSource {
  /** Rejects on a refusal, on bad data and when `signal` aborts. */
  fetchCurrentWeather: (coordinates: Coordinates, signal: AbortSignal) => Promise<WeatherReading>;
}

export interface LocationSource {
  /** Prompts when needed. Resolves false if permission is denied or location services are off. */
  requestAccess: () => Promise<boolean>;
  /** Reads the position once. It cannot be aborted and may never settle. */
  getCoordinates: () => Promise<Coordinates>;
}

export interface NetworkStatus {
  /** Resolves true only when the device is known to have no connection. */
  isOffline: () => Promise<boolean>;
}

export interface WeatherServices {
  location: LocationSource;
  network: NetworkStatus;
  weather: WeatherSource;
}
