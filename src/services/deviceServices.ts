import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';

import { createDevicePresetFiles } from './presetFiles/devicePresetFiles';
import type { PresetFiles } from './presetFiles/presetFiles';
import type { Services } from './services';
import { deviceLocation } from './weather/deviceLocation';
import { deviceNetwork } from './weather/deviceNetwork';
import { createOpenMeteoSource } from './weather/openMeteo';

export function createDeviceServices(
  presetFiles: PresetFiles = createDevicePresetFiles(),
): Services {
  return {
    presetFiles,
    createId: () => randomUUID(),
    clock: { now: () => new Date() },
    storage: AsyncStorage,
    system: { openSettings: Linking.openSettings, openUrl: Linking.openURL },
    location: deviceLocation,
    network: deviceNetwork,
    weather: createOpenMeteoSource({
      fetch,
      endpoint: process.env.EXPO_PUBLIC_OPEN_METEO_ENDPOINT,
      apiKey: process.env.EXPO_PUBLIC_OPEN_METEO_API_KEY,
    }),
  };
}
