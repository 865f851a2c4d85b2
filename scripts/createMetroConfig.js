const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro config for a project root in this repository. All roots share one install. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.dirname(__dirname)];
  config.resolver.assetExts.push('glb');
  // Inline requires defer each module to its first use, which keeps other screens out of launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
