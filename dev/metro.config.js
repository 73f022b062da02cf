const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// The app's source and expo-sqlite's worker are outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
