import { chunk } from 'es-toolkit';

// A character takes at most 3 bytes, so no call exceeds 1 MB.
const MAX_VALUE_LENGTH = 32_000;
const MAX_VALUES_PER_CALL = 10;
const MAX_PART_LENGTH = MAX_VALUE_LENGTH * MAX_VALUES_PER_CALL;
/** Each key is a parameter of one statement, and SQLite before Android 12 allows 999 of them. */
const MAX_KEYS_PER_CALL = 999;

/** A longer value is stored in parts of one call each. Its own key holds `parts:<version>:<count>`. */
const PART_LIST_PATTERN = /^parts:(\w+):(\d+)$/;
const PART_KEY_SEPARATOR = '\t';

type Entry = [key: string, value: string];

/** The part of AsyncStorage that synchronisation uses. The functions below bound its calls. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

async function getInBatches(
  storage: KeyValueStorage,
  keys: string[],
  batchSize = MAX_VALUES_PER_CALL,
): Promise<Entry[]> {
  const batches = await Promise.all(
    chunk(keys, batchSize).map(async (batch) => {
      const values = await storage.getMany(batch);
      return batch.map((key) => [key, values[key]]);
    }),
  );
  return batches.flat().filter((entry): entry is Entry => typeof entry[1] === 'string');
}

async function setInBatches(
  storage: KeyValueStorage,
  entries: Entry[],
  batchSize = MAX_VALUES_PER_CALL,
): Promise<void> {
  for (const batch of chunk(entries, batchSize)) {
    await storage.setMany(Object.fromEntries(batch));
  }
}

async function removeInBatches(storage: KeyValueStorage, keys: string[]): Promise<void> {
  for (const batch of chunk(keys, MAX_KEYS_PER_CALL)) {
    await storage.removeMany(batch);
  }
}

function getPartKey(key: string, version: string, index: number): string {
  return `${key}${PART_KEY_SEPARATOR}${version}.${index}`;
}

function listPartKeys([key, storedValue]: Entry): string[] {
  const match = PART_LIST_PATTERN.exec(storedValue);
  if (!match) {
    return [];
  }

  const [, version = '', count] = match;
  return Array.from({ length: Number(count) }, (_, index) => getPartKey(key, version, index));
}

/** Keeps each surrogate pair in one part, because half of a pair cannot be encoded as UTF-8. */
function splitValue(value: string): string[] {
  const parts: string[] = [];
  let start = 0;

  while (start < value.length) {
    const endsInsidePair = (value.codePointAt(start + MAX_PART_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + MAX_PART_LENGTH - (endsInsidePair ? 1 : 0);
    parts.push(value.slice(start, end));
    start = end;
  }
  return parts;
}

function splitEntry([key, value]: Entry): { storedEntry: Entry; parts: Entry[] } {
  if (value.length <= MAX_VALUE_LENGTH) {
    return { storedEntry: [key, value], parts: [] };
  }

  const version = Math.random().toString(36).slice(2, 8);
  const parts = splitValue(value).map((part, index): Entry => [
    getPartKey(key, version, index),
    part,
  ]);
  return { storedEntry: [key, `parts:${version}:${parts.length}`], parts };
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix) && !key.includes(PART_KEY_SEPARATOR));
}

/** Returns the key and the value of each of `keys` that exists. */
export async function readEntries(storage: KeyValueStorage, keys: string[]): Promise<Entry[]> {
  const storedEntries = await getInBatches(storage, keys);
  const parts = new Map(await getInBatches(storage, storedEntries.flatMap(listPartKeys), 1));

  return storedEntries.map((entry) => {
    const partKeys = listPartKeys(entry);
    if (!partKeys.every((partKey) => parts.has(partKey))) {
      throw new Error(`The value of key ${entry[0]} lacks a part`);
    }
    return partKeys.length > 0 ? [entry[0], partKeys.map((key) => parts.get(key)).join('')] : entry;
  });
}

/** Parses the JSON values of `keys`, skipping the keys that do not exist. */
export async function readJsonValues<Value>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Value[]> {
  const values: Value[] = [];
  // Reading one batch at a time keeps only its text in memory.
  for (const batch of chunk(keys, MAX_VALUES_PER_CALL)) {
    const entries = await readEntries(storage, batch);
    values.push(...entries.map((entry) => JSON.parse(entry[1]) as Value));
  }
  return values;
}

/** Writes `entries` in order. Each entry is written atomically, but not all of them together. */
export async function writeEntries(storage: KeyValueStorage, entries: Entry[]): Promise<void> {
  const previousEntries = await getInBatches(
    storage,
    entries.map(([key]) => key),
  );

  const splitEntries = entries.map(splitEntry);
  const parts = splitEntries.flatMap((entry) => entry.parts);
  const storedEntries = splitEntries.map((entry) => entry.storedEntry);

  // The parts get new keys and precede their lists, so an interrupted write keeps the old value.
  await setInBatches(storage, parts, 1);
  await setInBatches(storage, storedEntries);
  await removeInBatches(storage, previousEntries.flatMap(listPartKeys));
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  const storedEntries = await getInBatches(storage, keys);
  await removeInBatches(storage, [...keys, ...storedEntries.flatMap(listPartKeys)]);
}

export async function removeKeysByPrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  // Sorting puts each key before its parts, so an interruption leaves no incomplete value.
  await removeInBatches(storage, keys.sort());
}
