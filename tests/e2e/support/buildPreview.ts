import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DEV_DIRECTORY, spawnExpoCli } from '@domkrat/dev/expoCli';

const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);
const SOURCE_DIRECTORIES = ['app/src', 'core/src', 'dev/preview', 'dev/public'];
const CONFIGURATION_FILES = ['package-lock.json', 'app/package.json', 'dev/app.json'];

function listFilePaths(directory: string) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function hashSources() {
  const filePaths = [
    ...SOURCE_DIRECTORIES.flatMap(listFilePaths),
    ...CONFIGURATION_FILES.map((name) => path.join(ROOT_DIRECTORY, name)),
  ];

  const hash = createHash('sha256');
  for (const filePath of filePaths.sort()) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Builds the preview unless its sources are unchanged, and returns the output directory. */
export async function buildPreview() {
  const outputDirectory = path.join(DEV_DIRECTORY, 'dist');
  const markerPath = path.join(outputDirectory, `sources-${hashSources()}`);
  if (existsSync(markerPath)) {
    return outputDirectory;
  }

  const expoProcess = spawnExpoCli(['export', '--platform', 'web', '--no-minify']);
  const [exitCode] = await once(expoProcess, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export failed with exit code ${exitCode}`);
  }

  writeFileSync(markerPath, '');
  return outputDirectory;
}
