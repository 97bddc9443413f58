import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createPhotoQueue } from '@domkrat/app/modules/media/services/createPhotoQueue';
import { createStocktakeDraft } from '@domkrat/app/modules/stock/services/createStocktakeDraft';
import type { KeyValueStorage } from '@domkrat/app/sync/keyValueStorage';

/** The app's photo queue without a file system. `uploads` lists what it has sent. */
export function createTestPhotoQueue(employeeId: string, storage: KeyValueStorage) {
  const uploads = [];
  const queue = createPhotoQueue({
    employeeId,
    storage,
    files: {
      resizePhoto: async (file) => file,
      persistFile: async (file) => file,
      deleteFile: async () => {},
    },
    generateId: randomUUID,
    uploadPhoto: async (id, file) => uploads.push({ id, uri: file.uri }),
    onPhotoRejected: assert.ifError,
  });

  return { ...queue, uploads };
}

export function createTestStocktakeDraft(
  employeeId: string,
  storage: KeyValueStorage,
  now: string,
) {
  return createStocktakeDraft({
    employeeId,
    storage,
    getServerTime: () => now,
    onStorageError: assert.ifError,
  });
}
