import { SYNCED_TABLE_NAMES, type SyncedTableName } from '@domkrat/core/sync/syncedTables';
import { groupBy, union } from 'es-toolkit';
import {
  listKeys,
  readEntries,
  readJsonValues,
  removeKeys,
  type KeyValueStorage,
} from './keyValueStorage';
import { RowTable } from './RowTable';
import { createEmptyCache, type Cache } from './syncState';
import { createEmptyTables, type Tables } from './tables';

/** Everything under this prefix is deleted at sign-out and when permissions change. */
export const CACHE_KEY_PREFIX = 'cache:';
const HEADER_KEY = `${CACHE_KEY_PREFIX}header`;

type StoredHeader = Omit<Cache, 'tables'> & { employeeId: string };
type StoredRow = { id: string };

export type ChangedIds = Partial<Record<SyncedTableName, string[]>>;

function getTablePrefix(name: SyncedTableName): string {
  return `${CACHE_KEY_PREFIX}rows:${name}:`;
}

/** The last two hex digits of a UUID spread a table over 256 chunks. */
function getChunkName(id: string): string {
  return id.slice(-2);
}

/** The stored chunks list their rows, which saves a scan of the whole table at each change. */
async function serializeChunks(
  storage: KeyValueStorage,
  tables: Tables,
  name: SyncedTableName,
  changedIds: string[],
): Promise<[string, string][]> {
  const table: ReadonlyMap<string, StoredRow> = tables[name];
  const changedChunks = Object.entries(groupBy(changedIds, getChunkName)).map(
    ([chunkName, ids]) => ({ key: getTablePrefix(name) + chunkName, ids }),
  );
  const chunkKeys = changedChunks.map(({ key }) => key);
  const storedChunks = new Map(await readEntries(storage, chunkKeys));

  return changedChunks.map(({ key, ids }) => {
    const storedRows = JSON.parse(storedChunks.get(key) ?? '[]') as StoredRow[];
    const storedIds = storedRows.map(({ id }) => id);
    const rows = union(storedIds, ids).map((id) => table.get(id));
    return [key, JSON.stringify(rows.filter(Boolean))];
  });
}

async function readTable(
  storage: KeyValueStorage,
  chunkKeys: string[],
): Promise<RowTable<StoredRow>> {
  const table = new RowTable<StoredRow>();
  for (const rows of await readJsonValues<StoredRow[]>(storage, chunkKeys)) {
    rows.forEach((row) => table.setRow(row));
  }
  return table;
}

export async function clearStoredCache(storage: KeyValueStorage): Promise<void> {
  // Without its header a partly deleted cache is never read.
  await storage.removeMany([HEADER_KEY]);
  await removeKeys(storage, await listKeys(storage, CACHE_KEY_PREFIX));
}

/** Writes the chunks that hold `changedIds` and the cursor in one atomic call. */
export async function writeCache(
  storage: KeyValueStorage,
  employeeId: string,
  { tables, ...headerFields }: Cache,
  changedIds: ChangedIds,
): Promise<void> {
  const header: StoredHeader = { ...headerFields, employeeId };
  const chunkEntries = await Promise.all(
    SYNCED_TABLE_NAMES.map((name) =>
      serializeChunks(storage, tables, name, changedIds[name] ?? []),
    ),
  );

  await storage.setMany({
    ...Object.fromEntries(chunkEntries.flat()),
    [HEADER_KEY]: JSON.stringify(header),
  });
}

/** Returns an empty cache when the stored one is missing or belongs to another employee. */
export async function readCache(storage: KeyValueStorage, employeeId: string): Promise<Cache> {
  const [header] = await readJsonValues<StoredHeader>(storage, [HEADER_KEY]);
  if (header?.employeeId !== employeeId) {
    return createEmptyCache();
  }

  const keys = await storage.getAllKeys();
  const tables = createEmptyTables();
  await Promise.all(
    SYNCED_TABLE_NAMES.map(async (name) => {
      const prefix = getTablePrefix(name);
      const chunkKeys = keys.filter((key) => key.startsWith(prefix));
      Object.assign(tables, { [name]: await readTable(storage, chunkKeys) });
    }),
  );

  return { ...header, tables };
}
