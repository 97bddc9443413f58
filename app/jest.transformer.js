const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const babelTransformer = require('babel-jest').createTransformer();
const { dependencies, devDependencies } = require('./package.json');

const BABEL_INPUTS = [
  readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8'),
  devDependencies['@babel/core'],
  devDependencies['babel-jest'],
  devDependencies['babel-preset-expo'],
  dependencies['react-native-worklets'],
  process.env.NODE_ENV,
  process.env.DOMKRAT_API_URL,
];

function getCacheKey(sourceText, sourcePath, { instrument }) {
  const inputs = [BABEL_INPUTS, instrument, path.relative(__dirname, sourcePath)];
  return createHash('sha256').update(JSON.stringify(inputs)).update(sourceText).digest('hex');
}

/** Jest caches for each project, so without this cache Babel compiles React Native three times. */
function transformWithSharedCache(sourceText, sourcePath, options) {
  const cacheDirectory = path.join(options.config.cacheDirectory, 'shared-transforms');
  const cachePath = path.join(cacheDirectory, getCacheKey(sourceText, sourcePath, options));
  if (options.config.cache && existsSync(cachePath)) {
    return JSON.parse(readFileSync(cachePath, 'utf8'));
  }

  const output = babelTransformer.process(sourceText, sourcePath, options);

  // The rename is atomic, so another worker never reads a partial file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(cacheDirectory, { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(output));
  renameSync(temporaryPath, cachePath);
  return output;
}

module.exports = { canInstrument: true, getCacheKey, process: transformWithSharedCache };
