const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel inlines the address, so a cached transform is valid for only one value.
  cacheVersion: process.env.DOMKRAT_API_URL ?? 'default',
});
