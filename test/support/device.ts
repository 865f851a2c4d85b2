import { Dimensions } from 'react-native';

const DEFAULT_LOCALES = [{ languageCode: 'en', regionCode: 'DE' }];

/** What the mocked native modules report. A test changes it before it launches the app. */
export const device = {
  locales: DEFAULT_LOCALES,
  windowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  },
};

export function setFontScale(fontScale) {
  const metrics = { ...device.windowMetrics.frame, scale: 3, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}

export function resetDevice() {
  setFontScale(1);
  device.locales = DEFAULT_LOCALES;
}
