import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import { mediaFileSchema, playbackLinkSchema } from './schemas';

export const mediaEndpoints = {
  uploadPhoto: {
    method: 'put',
    path: '/media/photos/:id',
    envelope: 'data',
    response: mediaFileSchema,
  },
  uploadVideo: {
    method: 'put',
    path: '/media/videos/:id',
    envelope: 'data',
    response: mediaFileSchema,
  },
  downloadMedia: {
    method: 'get',
    path: '/media/:id',
    envelope: 'none',
  },
  downloadThumbnail: {
    method: 'get',
    path: '/media/:id/thumbnail',
    envelope: 'none',
  },
  createPlaybackLink: {
    method: 'get',
    path: '/media/:id/playback-link',
    envelope: 'data',
    response: playbackLinkSchema,
  },
  streamVideo: {
    method: 'get',
    path: '/media/:id/stream',
    envelope: 'none',
    query: z.object({ token: z.string().max(1000).default('') }),
  },
} as const satisfies Endpoints;
