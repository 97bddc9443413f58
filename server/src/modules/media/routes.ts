import { mediaFileSchema, playbackLinkSchema } from '@domkrat/core/media/schemas';
import { z } from 'zod';
import { defineProtectedRoute, definePublicRoute, defineReadRoute } from '../../http/defineRoute';
import { sendMediaFile } from './mediaStorage';
import { authenticatePlayback, createPlaybackLink } from './playbackLinks';
import { uploadMedia } from './uploadMedia';

export const mediaRoutes = [
  defineProtectedRoute({
    method: 'put',
    path: '/media/photos/:id',
    summary: 'Upload a photo of up to 10 MB as the multipart field file',
    permission: ['stock.edit', 'orders.edit', 'clients.edit', 'knowledge.edit'],
    bodyParsers: [],
    bodyContentType: 'multipart/form-data',
    envelope: 'data',
    response: mediaFileSchema,
    async respond(context, input) {
      const file = await uploadMedia(context, input, input.params.id, 'photo');
      input.response.json({ data: mediaFileSchema.parse(file) });
    },
  }),

  defineProtectedRoute({
    method: 'put',
    path: '/media/videos/:id',
    summary: 'Upload a video of up to 200 MB as the multipart field file',
    permission: 'knowledge.edit',
    bodyParsers: [],
    bodyContentType: 'multipart/form-data',
    envelope: 'data',
    response: mediaFileSchema,
    async respond(context, input) {
      const file = await uploadMedia(context, input, input.params.id, 'video');
      input.response.json({ data: mediaFileSchema.parse(file) });
    },
  }),

  defineProtectedRoute({
    method: 'get',
    path: '/media/:id',
    summary: 'Download a photo or a video',
    permission: 'authenticated',
    envelope: 'none',
    respond: (context, { params, response }) =>
      sendMediaFile(context, response, params.id, 'content'),
  }),

  defineProtectedRoute({
    method: 'get',
    path: '/media/:id/thumbnail',
    summary: 'Download the thumbnail of a photo',
    permission: 'authenticated',
    envelope: 'none',
    respond: (context, { params, response }) =>
      sendMediaFile(context, response, params.id, 'thumbnail'),
  }),

  defineReadRoute({
    path: '/media/:id/playback-link',
    summary: 'Get a temporary link for a video player',
    permission: 'authenticated',
    response: playbackLinkSchema,
    read: (context, { params }) => createPlaybackLink(context, params.id),
  }),

  definePublicRoute({
    method: 'get',
    path: '/media/:id/stream',
    summary: 'Download a video with the token of a playback link',
    query: z.object({ token: z.string().max(1000).default('') }),
    envelope: 'none',
    async respond(services, { params, query, response }) {
      const context = await authenticatePlayback(services, params.id, query.token);

      // The token is the only credential, so a player of any origin may load the response.
      response.set('Cross-Origin-Resource-Policy', 'cross-origin');
      await sendMediaFile(context, response, params.id, 'content');
    },
  }),
];
