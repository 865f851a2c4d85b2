import type { PresetFiles } from './presetFiles/presetFiles';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { WeatherServices } from './weather/weatherServices';

/** Everything that the app takes from the device or the network. An entry point supplies it. */
export interface Services extends WeatherServices {
  clock: { now: () => Date };
  createId: () => string;
  presetFiles: PresetFiles;
  storage: KeyValueStorage;
  system: {
    openSettings: () => Promise<void>;
    openUrl: (url: string) => Promise<unknown>;
  };
}
