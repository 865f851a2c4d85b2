import * as Location from 'expo-location';

import type { LocationSource } from './weatherServices';

export const deviceLocation: LocationSource = {
  async requestAccess() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted && (await Location.hasServicesEnabledAsync());
  },

  async getCoordinates() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
