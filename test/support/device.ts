const DEFAULT_LOCALES = [{ languageCode: 'en', regionCode: 'DE' }];

/** What the mocked native modules report. A test changes it before it launches the app. */
export const device = {
  locales: DEFAULT_LOCALES,
  windowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  },
};

export function resetDevice() {
  device.locales = DEFAULT_LOCALES;
}
