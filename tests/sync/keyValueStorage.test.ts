import { clearStoredCache } from '@domkrat/app/sync/cacheStorage';
import { readJsonValues } from '@domkrat/app/sync/keyValueStorage';
import { describe, expect, it } from 'vitest';
import { createMemoryStorage } from '../support/testDevice';

describe('a storage with more keys than one SQLite statement accepts', () => {
  const keys = Array.from({ length: 2000 }, (_, index) => `cache:rows:items:${index}`);
  const createStorage = () => createMemoryStorage(new Map(keys.map((key) => [key, '[]'])));

  it('is read completely', async () => {
    expect(await readJsonValues(createStorage(), keys)).toHaveLength(2000);
  });

  it('is cleared completely', async () => {
    const storage = createStorage();

    await clearStoredCache(storage);

    expect(storage.entries.size).toBe(0);
  });
});
