import { clearStoredCaches } from '@domkrat/app/sync/cacheStorage';
import {
  readEntries,
  readJsonValues,
  removeKeys,
  writeEntries,
} from '@domkrat/app/sync/keyValueStorage';
import { describe, expect, it, vi } from 'vitest';
import { createMemoryStorage } from '../support/testDevice';

describe('a storage with more keys than one SQLite statement accepts', () => {
  const keys = Array.from({ length: 2000 }, (_, index) => `cached:1:rows:items:${index}`);
  const createStorage = () => createMemoryStorage(new Map(keys.map((key) => [key, '[]'])));

  it('is read completely', async () => {
    expect(await readJsonValues(createStorage(), keys)).toHaveLength(2000);
  });

  it('is cleared completely', async () => {
    const storage = createStorage();

    await clearStoredCaches(storage);

    expect(storage.entries.size).toBe(0);
  });
});

describe('a value larger than one storage call', () => {
  const value = `№${'🚗'.repeat(400_000)}`;

  async function createStorage() {
    const storage = createMemoryStorage();
    await writeEntries(storage, [['key', value]]);
    return storage;
  }

  it('is read back unchanged', async () => {
    expect(await readEntries(await createStorage(), ['key'])).toEqual([['key', value]]);
  });

  it('survives an interrupted replacement', async () => {
    const storage = await createStorage();
    const { setMany } = storage;
    vi.spyOn(storage, 'setMany')
      .mockImplementationOnce(setMany)
      .mockRejectedValueOnce(new Error('The disk is full'));

    await expect(writeEntries(storage, [['key', 'я'.repeat(900_000)]])).rejects.toThrow('full');

    expect(await readEntries(storage, ['key'])).toEqual([['key', value]]);
  });

  it('leaves no parts when it is replaced', async () => {
    const storage = await createStorage();

    await writeEntries(storage, [['key', '[]']]);

    expect([...storage.entries]).toEqual([['key', '[]']]);
  });

  it('leaves no parts when it is removed', async () => {
    const storage = await createStorage();

    await removeKeys(storage, ['key']);

    expect(storage.entries.size).toBe(0);
  });
});
