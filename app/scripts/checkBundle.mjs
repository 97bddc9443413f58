import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import autolinkingConfig from '../react-native.config.js';
import { evaluateBundle } from './evaluateBundle.mjs';
import { findDevelopmentContent } from './findDevelopmentContent.mjs';

const repositoryDirectory = path.resolve(import.meta.dirname, '../..');

/** Firebase is exempt: the app loads it only when its native module exists. */
function findUnlinkedPackages(modulePaths, platform) {
  return Object.entries(autolinkingConfig.dependencies)
    .filter(([name, { platforms }]) => platforms[platform] === null && !name.includes('firebase'))
    .map(([name]) => name)
    .filter((name) => modulePaths.some((modulePath) => modulePath.includes(path.join(name, '/'))));
}

/** Throws unless the release bundle at `bundlePath`, which has a source map, can start the app. */
export function checkBundle(bundlePath, platform) {
  const bundleText = readFileSync(bundlePath, 'utf8');
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map((source) => path.relative(repositoryDirectory, source));

  const forbiddenContent = [
    ...findDevelopmentContent(modulePaths, bundleText),
    ...findUnlinkedPackages(modulePaths, platform),
  ];
  assert(
    forbiddenContent.length === 0,
    `${bundlePath} contains development or unlinked code: ${forbiddenContent.join(', ')}`,
  );

  assert(
    evaluateBundle(modulePaths, bundleText).includes('main'),
    `${bundlePath} does not register the component main`,
  );
}
