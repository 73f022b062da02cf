const path = require('node:path');

const { createMetroConfig } = require('../tools/createMetroConfig');

const config = createMetroConfig(__dirname);
// The app's source and expo-sqlite's worker are outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
