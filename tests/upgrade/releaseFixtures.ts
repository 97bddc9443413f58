import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const RELEASES_DIRECTORY = path.join(import.meta.dirname, 'releases');

/** Reads what `recordFixture` has stored in `directory`. */
export function readFixture(directory: string) {
  const readText = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');
  const readJson = (fileName: string) => JSON.parse(readText(fileName));

  return {
    ...readJson('manifest.json'),
    version: path.basename(directory),
    mediaDirectory: path.join(directory, 'media'),
    databaseDump: readText('database.sql'),
    apiContract: readJson('apiContract.json'),
    phoneStorage: readJson('phoneStorage.json'),
    responses: readJson('responses.json'),
    syncedRows: readJson('syncedRows.json'),
  };
}

export type ReleaseFixture = ReturnType<typeof readFixture>;

export function listReleaseFixtures() {
  return readdirSync(RELEASES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => readFixture(path.join(RELEASES_DIRECTORY, entry.name)));
}
