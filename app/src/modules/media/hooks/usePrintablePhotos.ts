import type { LocalFile } from '../../../device/deviceAdapters';
import { useDevice } from '../../../device/DeviceContext';
import { useSession } from '../../../session/SessionContext';
import { useIsOnline } from '../../../sync/useCache';
import { buildDownloadPhotoRequest } from '../services/mediaRequests';
import { usePhotoQueue } from './usePhotoQueue';

const PRINTED_PHOTO_SIDE = 640;

/** The returned function resolves to data URIs by id, without the photos that it cannot load. */
export function usePrintablePhotos(): (ids: string[]) => Promise<Map<string, string>> {
  const { api, sync } = useSession();
  const { files } = useDevice();
  const queue = usePhotoQueue();
  const isOnline = useIsOnline();

  async function encodePhoto(file: LocalFile): Promise<string> {
    const resizedFile = await files.resizePhoto(file, PRINTED_PHOTO_SIDE);
    const dataUri = await files.readDataUri(resizedFile);
    await files.deleteFile(resizedFile);
    return dataUri;
  }

  async function loadPhoto(id: string): Promise<string | null> {
    const queuedFile = queue.store.getState().photos[id]?.file;
    if (queuedFile) return encodePhoto(queuedFile);
    if (!isOnline) return null;

    const file = await files.downloadFile({
      url: api.getUrl(buildDownloadPhotoRequest(id, 'full')),
      headers: api.getAuthorizationHeaders(),
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
    });
    return encodePhoto(file);
  }

  return async (ids) => {
    // A native download cannot refresh an expired access token, and a sync cycle does.
    if (isOnline && ids.length > 0) await sync.refreshCache();

    const dataUris = new Map<string, string>();
    // One at a time, because each resize holds a decoded photo in memory.
    for (const id of ids) {
      const dataUri = await loadPhoto(id).catch(() => null);
      if (dataUri) dataUris.set(id, dataUri);
    }
    return dataUris;
  };
}
