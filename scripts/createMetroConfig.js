const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro config that the production and the development project root share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('glb');
  // Inline requires defer each module to its first use, which keeps other screens out of launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
