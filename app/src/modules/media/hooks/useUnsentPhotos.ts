import { useStore } from 'zustand';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showErrorToast } from '../../../stores/toastStore';
import type { QueuedPhoto } from '../services/createPhotoQueue';
import { usePhotoQueue } from './usePhotoQueue';

export function useUnsentPhotos(): QueuedPhoto[] {
  return Object.values(useStore(usePhotoQueue().store, (state) => state.photos));
}

interface UnsentPhotoActions {
  retryPhoto: () => Promise<void>;
  /** Asks for confirmation. */
  discardPhoto: () => Promise<void>;
}

export function useUnsentPhotoActions(photo: QueuedPhoto): UnsentPhotoActions {
  const queue = usePhotoQueue();

  async function discardPhoto(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить фото?',
      message: 'Оно есть только на этом телефоне и не попадёт на сервер.',
      confirmLabel: 'Удалить фото',
      isDestructive: true,
    });
    if (isConfirmed) {
      await queue.removePhoto(photo).catch(showErrorToast);
    }
  }

  return { retryPhoto: () => queue.retryPhoto(photo).catch(showErrorToast), discardPhoto };
}
