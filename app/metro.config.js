const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's own cache key omits the inlined address, Babel's configuration and its plugins' versions.
const transformInputs = [
  process.env.DOMKRAT_API_URL,
  readFileSync(path.resolve(__dirname, 'babel.config.js'), 'utf8'),
  readFileSync(path.resolve(__dirname, '../package-lock.json'), 'utf8'),
];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '..')],
  cacheVersion: transformInputs.join(),
});
