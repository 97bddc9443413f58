import { SYNCED_TABLE_NAMES, type SyncedTableName } from '@domkrat/core/sync/syncedTables';
import { chunk, groupBy, union } from 'es-toolkit';
import {
  listKeys,
  readEntries,
  readJsonValues,
  removeKeys,
  removeKeysByPrefix,
  writeEntries,
  type KeyValueStorage,
} from './keyValueStorage';
import { RowTable } from './RowTable';
import { createEmptyCache, type Cache } from './syncState';
import { createEmptyTables, type Tables } from './tables';

const CACHE_KEY_PREFIX = 'cached:';
/** Release 1.0.0 kept one cache for the whole phone under this prefix. */
const OBSOLETE_CACHE_KEY_PREFIX = 'cache:';
/** Limits the text that is held in memory, and the pause that serialising it takes. */
const CHUNKS_PER_WRITE = 10;

type StoredHeader = Omit<Cache, 'tables'>;
type StoredRow = { id: string };

export type ChangedIds = Partial<Record<SyncedTableName, string[]>>;

/** Identifies the stored cache of one employee. */
export interface CacheLocation {
  storage: KeyValueStorage;
  employeeId: string;
}

export function getCacheKey(employeeId: string, name: string): string {
  return `${CACHE_KEY_PREFIX}${employeeId}:${name}`;
}

/** The last two hex digits of a UUID spread a table over 256 chunks. */
function getChunkName(id: string): string {
  return id.slice(-2);
}

/** The stored chunks list their rows, which saves a scan of the whole table at each change. */
async function writeChunks(
  { storage, employeeId }: CacheLocation,
  tables: Tables,
  name: SyncedTableName,
  changedIds: string[],
): Promise<void> {
  const table: ReadonlyMap<string, StoredRow> = tables[name];
  const changedChunks = Object.entries(groupBy(changedIds, getChunkName)).map(
    ([chunkName, ids]) => ({ key: getCacheKey(employeeId, `rows:${name}:${chunkName}`), ids }),
  );

  for (const batch of chunk(changedChunks, CHUNKS_PER_WRITE)) {
    const chunkKeys = batch.map(({ key }) => key);
    const storedChunks = new Map(await readEntries(storage, chunkKeys));

    const entries = batch.map(({ key, ids }): [string, string] => {
      const storedRows = JSON.parse(storedChunks.get(key) ?? '[]') as StoredRow[];
      const storedIds = storedRows.map(({ id }) => id);
      const rows = union(storedIds, ids).map((id) => table.get(id));
      return [key, JSON.stringify(rows.filter(Boolean))];
    });
    await writeEntries(storage, entries);
  }
}

async function readTable(
  storage: KeyValueStorage,
  chunkKeys: string[],
): Promise<RowTable<StoredRow>> {
  const chunks = await readJsonValues<StoredRow[]>(storage, chunkKeys);
  return new RowTable(Array<StoredRow>().concat(...chunks));
}

/** Writes the chunks that hold `changedIds`, and then the header with the cursor. */
export async function writeCache(
  location: CacheLocation,
  { tables, ...header }: Cache,
  changedIds: ChangedIds,
): Promise<void> {
  for (const name of SYNCED_TABLE_NAMES) {
    const ids = changedIds[name];
    if (ids?.length) await writeChunks(location, tables, name, ids);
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
