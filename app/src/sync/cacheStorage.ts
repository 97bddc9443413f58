import { SYNCED_TABLE_NAMES, type SyncedTableName } from '@domkrat/core/sync/syncedTables';
import { chunk, groupBy } from 'es-toolkit';
import {
  listKeys,
  readEntries,
  readJsonValues,
  removeKeys,
  removeKeysByPrefix,
  writeEntries,
  type KeyValueStorage,
} from './keyValueStorage';
import { RowChunk, type ChunkRow } from './RowChunk';
import { RowTable } from './RowTable';
import { createEmptyCache, type Cache } from './syncState';
import { createEmptyTables, getChunks, type Tables } from './tables';

const CACHE_KEY_PREFIX = 'cached:';
/** Release 1.0.0 kept one cache for the whole phone under this prefix. */
const OBSOLETE_CACHE_KEY_PREFIX = 'cache:';
/** Limits the text that is held in memory, and the pause that serialising it takes. */
const CHUNKS_PER_WRITE = 10;

/** Unpacked rows are slower to scan, which for these tables exceeds an edit's target. */
const PLAIN_TABLE_NAMES: SyncedTableName[] = ['items', 'work_orders'];

type StoredHeader = Omit<Cache, 'tables'>;

/** Identifies the stored cache of one employee. */
export interface CacheLocation {
  storage: KeyValueStorage;
  employeeId: string;
}

export function getCacheKey(employeeId: string, name: string): string {
  return `${CACHE_KEY_PREFIX}${employeeId}:${name}`;
}

function getChunkKey({ employeeId }: CacheLocation, name: SyncedTableName, suffix: string): string {
  return getCacheKey(employeeId, `rows:${name}:${suffix}`);
}

async function writeTable(
  location: CacheLocation,
  name: SyncedTableName,
  tables: Tables,
  storedTables: Tables,
): Promise<void> {
  const chunks = getChunks(tables[name]);
  const storedChunks = getChunks(storedTables[name]);
  const changedChunks = [...chunks].filter(
    ([suffix, rowChunk]) => rowChunk !== storedChunks.get(suffix),
  );

  for (const batch of chunk(changedChunks, CHUNKS_PER_WRITE)) {
    await writeEntries(
      location.storage,
      batch.map(([suffix, rowChunk]) => [
        getChunkKey(location, name, suffix),
        rowChunk.serializeChunk(!PLAIN_TABLE_NAMES.includes(name)),
      ]),
    );
  }

  const splitSuffixes = [...storedChunks.keys()].filter((suffix) => !chunks.has(suffix));
  await removeKeys(
    location.storage,
    splitSuffixes.map((suffix) => getChunkKey(location, name, suffix)),
  );
}

async function readTable(storage: KeyValueStorage, keys: string[]): Promise<RowTable<ChunkRow>> {
  // An interrupted split leaves all of the old chunks, whose keys are shorter, and some new ones.
  const keyLength = Math.min(...keys.map((key) => key.length));
  const entries = await readEntries(
    storage,
    keys.filter((key) => key.length === keyLength),
  );

  return new RowTable(
    new Map(
      entries.map(([key, text]) => [
        key.slice(key.lastIndexOf(':') + 1),
        RowChunk.parseChunk(text),
      ]),
    ),
  );
}

/** Writes the chunks that differ from those of `storedTables`, and then the header with the cursor. */
export async function writeCache(
  location: CacheLocation,
  { tables, ...header }: Cache,
  storedTables: Tables,
): Promise<void> {
  for (const name of SYNCED_TABLE_NAMES) {
    if (tables[name] !== storedTables[name]) await writeTable(location, name, tables, storedTables);
  }

  const headerKey = getCacheKey(location.employeeId, 'header');
  await writeEntries(location.storage, [[headerKey, JSON.stringify(header)]]);
}

/** Returns an empty cache when the employee has no stored header. */
export async function readCache({ storage, employeeId }: CacheLocation): Promise<Cache> {
  const [header] = await readJsonValues<StoredHeader>(storage, [getCacheKey(employeeId, 'header')]);
  if (!header) {
    return createEmptyCache();
  }

  const prefix = getCacheKey(employeeId, 'rows:');
  const keysByTable = groupBy(await listKeys(storage, prefix), (key) =>
    key.slice(prefix.length, key.lastIndexOf(':')),
  );
  const tables = createEmptyTables();
  await Promise.all(
    SYNCED_TABLE_NAMES.map(async (name) => {
      Object.assign(tables, { [name]: await readTable(storage, keysByTable[name] ?? []) });
    }),
  );

  return { ...header, tables };
}

/** The header goes first: without it, partly deleted rows are never read. */
export async function removeCachedRows({ storage, employeeId }: CacheLocation): Promise<void> {
  await removeKeys(storage, [getCacheKey(employeeId, 'header')]);
  await removeKeysByPrefix(storage, getCacheKey(employeeId, 'rows:'));
  await removeKeysByPrefix(storage, getCacheKey(employeeId, 'query'));
}

/** Deletes the rows, the received pages and the query results of every employee. */
export async function clearStoredCaches(storage: KeyValueStorage): Promise<void> {
  const keys = await listKeys(storage, CACHE_KEY_PREFIX);
  const headerKeys = keys.filter((key) => key.endsWith(':header'));

  await removeKeys(storage, headerKeys);
  await removeKeysByPrefix(storage, CACHE_KEY_PREFIX);
}

export function removeObsoleteCache(storage: KeyValueStorage): Promise<void> {
  return removeKeysByPrefix(storage, OBSOLETE_CACHE_KEY_PREFIX);
}
