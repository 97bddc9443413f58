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

/** Parses the JSON values of `keys`, skipping the keys that do not exist. */
export async function readJsonValues<Value>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Value[]> {
  const entries = keys.length > 0 ? await storage.getMany(keys) : {};

  return Object.values(entries)
    .filter((text) => text !== null)
    .map((text) => JSON.parse(text) as Value);
}
