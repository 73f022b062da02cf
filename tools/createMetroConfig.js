const { getDefaultConfig } = require('expo/metro-config');

/** The release and dev entries share these settings, so the tests run the code as it ships. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite runs as WebAssembly in a browser.
  config.resolver.assetExts.push('wasm');
  // A module is evaluated on the first use of one of its exports, not at its import.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
