import { chunk } from 'es-toolkit';

/** Each key is a parameter of one statement, and SQLite before Android 12 allows 999 of them. */
const MAX_KEY_COUNT = 999;

/** The part of AsyncStorage that synchronisation uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  await Promise.all(chunk(keys, MAX_KEY_COUNT).map((batch) => storage.removeMany(batch)));
}

/** Returns the key and the value of each of `keys` that exists. */
export async function readEntries(
  storage: KeyValueStorage,
  keys: string[],
): Promise<[string, string][]> {
  const batches = await Promise.all(
    chunk(keys, MAX_KEY_COUNT).map((batch) => storage.getMany(batch)),
  );

  return batches
    .flatMap((batch) => Object.entries(batch))
    .filter((entry): entry is [string, string] => entry[1] !== null);
}

/** Parses the JSON values of `keys`, skipping the keys that do not exist. */
export async function readJsonValues<Value>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Value[]> {
  const entries = await readEntries(storage, keys);
  return entries.map(([, text]) => JSON.parse(text) as Value);
}
