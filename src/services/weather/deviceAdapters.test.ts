import * as Location from 'expo-location';
import { getNetworkStateAsync } from 'expo-network';

import { deviceLocation } from './deviceLocation';
import { deviceNetwork } from './deviceNetwork';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 0, longitude: 0, altitude: 5 },
  })),
}));

test.each([
  [true, true, true],
  [false, true, false],
  [true, false, false],
])(
  'permission %s with location services %s gives access %s',
  async (granted, isEnabled, expected) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

    expect(await deviceLocation.requestAccess()).toBe(expected);
  },
);

test('the position is read at low accuracy without a settings dialog', async () => {
  await deviceLocation.getCoordinates();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 2,
    mayShowUserSettingsDialog: false,
  });
});

test.each([
  [{ isConnected: false }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: true, isInternetReachable: true }, false],
  [{}, false],
])('network state %j is offline: %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await deviceNetwork.isOffline()).toBe(expected);
});
