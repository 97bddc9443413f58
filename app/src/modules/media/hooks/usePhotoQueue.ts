import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { appStorage } from '../../../common/appStorage';
import type { FileAdapter } from '../../../device/deviceAdapters';
import { useDevice } from '../../../device/DeviceContext';
import { useSession, type Session } from '../../../session/SessionContext';
import { showToast } from '../../../stores/toastStore';
import { createPhotoQueue, type PhotoQueue, type QueuedPhoto } from '../services/createPhotoQueue';
import { uploadMedia } from '../services/uploadMedia';

const getQueueFactory = memoizeByReference((files: FileAdapter) =>
  memoizeByReference(({ employeeId, api }: Session) =>
    createPhotoQueue({
      employeeId,
      files,
      storage: appStorage,
      generateId: randomUUID,
      uploadPhoto: (id, file) => uploadMedia(api, files, { id, kind: 'photo', file }),
      onPhotoRejected: (error) => showToast('error', 'Фото не отправлено', getErrorMessage(error)),
    }),
  ),
);

/** Returns the same queue for as long as the employee is signed in. */
export function usePhotoQueue(): PhotoQueue {
  return getQueueFactory(useDevice().files)(useSession());
}

export function useQueuedPhoto(id: string): QueuedPhoto | undefined {
  return useStore(usePhotoQueue().store, (state) => state.photos[id]);
}
