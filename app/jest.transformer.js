const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const babelTransformer = require('babel-jest').createTransformer();
const { transformSync } = require('esbuild');
const { dependencies, devDependencies } = require('./package.json');

/** Flow types, `jest.mock` calls to hoist, native component specs and worklets. */
const BABEL_SOURCE_PATTERN =
  /@flow|jest\.mock\(|codegenNativeComponent<|from 'react-native-(reanimated|gesture-handler)'/;
const LOADER_BY_EXTENSION = { '.js': 'jsx', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx' };

const COMPILER_INPUTS = [
  readFileSync(__filename, 'utf8'),
  readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8'),
  devDependencies['@babel/core'],
  devDependencies['babel-jest'],
  devDependencies['babel-preset-expo'],
  devDependencies.esbuild,
  dependencies['react-native-worklets'],
  process.env.NODE_ENV,
  process.env.DOMKRAT_API_URL,
];

function getCacheKey(sourceText, sourcePath, { instrument }) {
  const inputs = [COMPILER_INPUTS, instrument, path.relative(__dirname, sourcePath)];
  return createHash('sha256').update(JSON.stringify(inputs)).update(sourceText).digest('hex');
}

/** Uses esbuild, which is many times faster, unless the file or coverage needs Babel. */
function transformSource(sourceText, sourcePath, options) {
  if (options.instrument || BABEL_SOURCE_PATTERN.test(sourceText)) {
    return babelTransformer.process(sourceText, sourcePath, options);
  }

  return transformSync(sourceText, {
    loader: LOADER_BY_EXTENSION[path.extname(sourcePath)],
    format: 'cjs',
    jsx: 'automatic',
    sourcefile: sourcePath,
    sourcemap: true,
  });
}

/** Jest caches for each project, so without this cache Babel compiles React Native three times. */
function transformWithSharedCache(sourceText, sourcePath, options) {
  const cacheDirectory = path.join(options.config.cacheDirectory, 'shared-transforms');
  const cachePath = path.join(cacheDirectory, getCacheKey(sourceText, sourcePath, options));
  if (options.config.cache && existsSync(cachePath)) {
    return JSON.parse(readFileSync(cachePath, 'utf8'));
  }

  const output = transformSource(sourceText, sourcePath, options);

  // The rename is atomic, so another worker never reads a partial file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(cacheDirectory, { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(output));
  renameSync(temporaryPath, cachePath);
  return output;
}

module.exports = { canInstrument: true, getCacheKey, process: transformWithSharedCache };
