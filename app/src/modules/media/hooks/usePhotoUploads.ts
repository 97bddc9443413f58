import { useEffect } from 'react';
import { useDevice } from '../../../device/DeviceContext';
import { useSession } from '../../../session/SessionContext';
import { usePhotoQueue } from './usePhotoQueue';

/** Runs the photo queue when it changes and after each sync cycle that reached the server. */
export function usePhotoUploads(): void {
  const { sync } = useSession();
  const { recordError } = useDevice();
  const queue = usePhotoQueue();

  useEffect(() => {
    const stopController = new AbortController();

    function startUploads(): void {
      if (sync.store.getState().isOnline) {
        queue.uploadPendingPhotos(stopController.signal).catch(recordError);
      }
    }

    const unsubscribeFromQueue = queue.store.subscribe(startUploads);
    const unsubscribeFromSync = sync.store.subscribe((state, previousState) => {
      if (state.completedCycleCount !== previousState.completedCycleCount) startUploads();
    });
    queue.loadStoredPhotos().catch(recordError);

    return () => {
      stopController.abort();
      unsubscribeFromQueue();
      unsubscribeFromSync();
    };
  }, [queue, sync, recordError]);
}
