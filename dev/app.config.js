const { expo } = require('../app.json');

// Native builds come from the root config, so this root needs no icon, locale file or plugin.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
};
