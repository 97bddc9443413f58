import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useSession } from '../../../session/SessionContext';
import type { PhotoVariant } from '../model/photoVariant';
import { buildDownloadPhotoRequest } from '../services/mediaRequests';

export function usePhotoSource(
  mediaId: string,
  variant: PhotoVariant,
  localUri: string | undefined,
): ImageSource {
  const { api } = useSession();

  return useMemo(() => {
    if (localUri) {
      return { uri: localUri };
    }

    const request = buildDownloadPhotoRequest(mediaId, variant);
    return {
      uri: api.getUrl(request),
      headers: api.getAuthorizationHeaders(),
      cacheKey: request.path,
    };
  }, [api, mediaId, variant, localUri]);
}
