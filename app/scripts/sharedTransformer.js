// Metro caches transforms for each platform, although most files compile to the same code on both.
const { createHash } = require('node:crypto');
const path = require('node:path');
const { FileStore } = require('metro-cache');
const metroTransformer = require('metro-transform-worker');

/** Babel and Metro inline only `Platform.OS`, `Platform.select` and `process.env.EXPO_OS`. */
const PLATFORM_REFERENCE_PATTERN = /Platform|EXPO_OS/;

// checkReleaseBundles.mjs empties dist first, so a file's path identifies its content.
const store = new FileStore({ root: path.join(__dirname, '..', 'dist', 'transforms') });

async function transform(config, projectRoot, filePath, content, options) {
  const compileFile = () =>
    metroTransformer.transform(config, projectRoot, filePath, content, options);
  if (options.type !== 'module' || PLATFORM_REFERENCE_PATTERN.test(content.toString())) {
    return compileFile();
  }

  const key = createHash('sha256').update(filePath).digest();
  const storedResult = await store.get(key);
  if (storedResult) {
    return storedResult;
  }

  const result = await compileFile();
  await store.set(key, result);
  return result;
}

module.exports = { getCacheKey: metroTransformer.getCacheKey, transform };
