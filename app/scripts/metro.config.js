// Only checkReleaseBundles.mjs uses this configuration. Gradle and Xcode use the one it extends.
const { mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(require('../metro.config'), {
  transformerPath: require.resolve('./sharedTransformer'),
  // Each further worker warms up Babel again, and other checks use the other cores.
  maxWorkers: 1,
});
