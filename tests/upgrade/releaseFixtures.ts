import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const RELEASES_DIRECTORY = path.join(import.meta.dirname, 'releases');

/** The changelog has an upgrade step for each of these. */
export const REMOVED_RESPONSE_FIELDS = ['cost_variance'];

function omitRemovedField(key: string, value: unknown) {
  return REMOVED_RESPONSE_FIELDS.includes(key) ? undefined : value;
}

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
    responses: JSON.parse(readText('responses.json'), omitRemovedField),
    syncedRows: readJson('syncedRows.json'),
  };
}

export type ReleaseFixture = ReturnType<typeof readFixture>;

export function listReleaseFixtures() {
  return readdirSync(RELEASES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => readFixture(path.join(RELEASES_DIRECTORY, entry.name)));
}
