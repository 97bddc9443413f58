import { buildRequest, type ApiRequest, type ReadRequest } from '@domkrat/core/api/buildRequest';
import { mediaEndpoints } from '@domkrat/core/media/endpoints';
import type { PlaybackLink } from '@domkrat/core/media/schemas';
import type { PhotoVariant } from '../model/photoVariant';

const PHOTO_ENDPOINTS = {
  thumbnail: mediaEndpoints.downloadThumbnail,
  full: mediaEndpoints.downloadMedia,
};

export function buildDownloadPhotoRequest(id: string, variant: PhotoVariant): ApiRequest {
  return buildRequest(PHOTO_ENDPOINTS[variant], { params: { id } });
}

export function buildPlaybackLinkRequest(id: string): ReadRequest<PlaybackLink> {
  return buildRequest(mediaEndpoints.createPlaybackLink, { params: { id } });
}
