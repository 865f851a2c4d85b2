import { setUpTests } from 'react-native-reanimated';

import { resetDevice } from './device';

setUpTests();

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('../../src/services/haptics');
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-localization', () => {
  const { device } = jest.requireActual('./device');
  return { getLocales: () => device.locales, useLocales: () => device.locales };
});
jest.mock('react-native-safe-area-context', () => {
  const { device } = jest.requireActual('./device');
  return {
    ...jest.requireActual('react-native-safe-area-context'),
    initialWindowMetrics: device.windowMetrics,
  };
});

// The library's mock emits no events, and the app unmounts a sheet on them.
jest.mock('@lodev09/react-native-true-sheet', () => {
  const mock = jest.requireActual('@lodev09/react-native-true-sheet/mock');
  class TrueSheet extends mock.TrueSheet {
    dismiss = async () => {
      this.props.onWillDismiss?.();
      this.props.onDidDismiss?.();
    };
  }
  return { ...mock, TrueSheet };
});

// Jest has no GL. The browser tests cover the viewer; here a test calls its callbacks.
jest.mock('../../src/features/products/viewer/ProductModelViewer', () => {
  const { createElement } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    ProductModelViewer: (props) => createElement(View, { ...props, testID: 'product-model' }),
  };
});

// A library reports its misuse through console.error, so any call fails the test.
const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

afterEach(() => {
  expect(consoleError.mock.calls.slice(0, 1)).toEqual([]);
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetDevice();
});
