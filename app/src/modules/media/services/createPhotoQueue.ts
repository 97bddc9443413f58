import { MAX_PHOTO_SIDE } from '@domkrat/core/media/schemas';
import { keyBy, omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isDefiniteRejection } from '../../../api/ApiError';
import type { FileAdapter, LocalFile } from '../../../device/deviceAdapters';
import { listKeys, readJsonValues, type KeyValueStorage } from '../../../sync/keyValueStorage';

/** A photo that the server does not have yet, as it is stored. */
export interface QueuedPhoto {
  id: string;
  file: LocalFile;
  status: 'pending' | 'rejected';
}

export interface PhotoQueueDependencies {
  employeeId: string;
  storage: KeyValueStorage;
  files: Pick<FileAdapter, 'resizePhoto' | 'persistFile' | 'deleteFile'>;
  generateId: () => string;
  uploadPhoto: (id: string, file: LocalFile) => Promise<unknown>;
  onPhotoRejected: (error: unknown) => void;
}

/** One employee's photos. It is separate from the outbox, so a slow upload delays no edit. */
export interface PhotoQueue {
  store: StoreApi<{ photos: Record<string, QueuedPhoto> }>;
  loadStoredPhotos: () => Promise<void>;
  /** Resolves to the photo's id once a resized copy is persisted and `file` is deleted. */
  enqueuePhoto: (file: LocalFile) => Promise<string>;
  /** Tries each pending photo once. A photo that fails does not stop the others. */
  uploadPendingPhotos: (stopSignal: AbortSignal) => Promise<void>;
  retryPhoto: (photo: QueuedPhoto) => Promise<void>;
  removePhoto: (photo: QueuedPhoto) => Promise<void>;
}

export function createPhotoQueue(dependencies: PhotoQueueDependencies): PhotoQueue {
  const { storage, files } = dependencies;
  const keyPrefix = getPhotoKeyPrefix(dependencies.employeeId);
  const store: PhotoQueue['store'] = createStore(() => ({ photos: {} }));
  let isUploading = false;

  async function savePhoto(photo: QueuedPhoto): Promise<void> {
    await storage.setMany({ [keyPrefix + photo.id]: JSON.stringify(photo) });
    store.setState(({ photos }) => ({ photos: { ...photos, [photo.id]: photo } }));
  }

  async function removePhoto({ id, file }: QueuedPhoto): Promise<void> {
    await storage.removeMany([keyPrefix + id]);
    store.setState(({ photos }) => ({ photos: omit(photos, [id]) }));
    await files.deleteFile(file);
  }

  async function attemptUpload(photo: QueuedPhoto): Promise<void> {
    try {
      await dependencies.uploadPhoto(photo.id, photo.file);
    } catch (error) {
      // After any other failure the photo stays pending for the next run.
      if (isDefiniteRejection(error)) {
        await savePhoto({ ...photo, status: 'rejected' });
        dependencies.onPhotoRejected(error);
      }
      return;
    }
    await removePhoto(photo);
  }

  function findPendingPhoto(excludedIds: ReadonlySet<string>): QueuedPhoto | undefined {
    return Object.values(store.getState().photos).find(
      ({ id, status }) => status === 'pending' && !excludedIds.has(id),
    );
  }

  return {
    store,
    removePhoto,
    retryPhoto: (photo) => savePhoto({ ...photo, status: 'pending' }),

    async loadStoredPhotos() {
      const keys = await listKeys(storage, keyPrefix);
      const storedPhotos = keyBy(await readJsonValues<QueuedPhoto>(storage, keys), ({ id }) => id);
      store.setState(({ photos }) => ({ photos: { ...storedPhotos, ...photos } }));
    },

    async enqueuePhoto(sourceFile) {
      const id = dependencies.generateId();
      const resizedFile = await files.resizePhoto(sourceFile, MAX_PHOTO_SIDE);
      const file = await files.persistFile(resizedFile);
      await savePhoto({ id, file, status: 'pending' });

      // The photo is queued, so a failed deletion must not be reported as a failure to add it.
      await Promise.allSettled([files.deleteFile(sourceFile), files.deleteFile(resizedFile)]);
      return id;
    },

    async uploadPendingPhotos(stopSignal) {
      if (isUploading) return;

      isUploading = true;
      try {
        const attemptedIds = new Set<string>();
        let photo = findPendingPhoto(attemptedIds);
        while (photo && !stopSignal.aborted) {
          attemptedIds.add(photo.id);
          await attemptUpload(photo);
          photo = findPendingPhoto(attemptedIds);
        }
      } finally {
        isUploading = false;
      }
    },
  };
}

export function getPhotoKeyPrefix(employeeId: string): string {
  return `photo-queue:${employeeId}:`;
}
