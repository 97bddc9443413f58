import { mediaEndpoints } from '@domkrat/core/media/endpoints';
import { mediaFileSchema } from '@domkrat/core/media/schemas';
import { defineProtectedRoute, definePublicRoute, defineReadRoute } from '../../http/defineRoute';
import { sendMediaFile } from './mediaStorage';
import { authenticatePlayback, createPlaybackLink } from './playbackLinks';
import { uploadMedia } from './uploadMedia';

export const mediaRoutes = [
  defineProtectedRoute({
    ...mediaEndpoints.uploadPhoto,
    summary: 'Upload a photo of up to 10 MB as the multipart field file',
    permission: ['stock.edit', 'orders.edit', 'clients.edit', 'knowledge.edit'],
    bodyContentType: 'multipart/form-data',
    async respond(context, input) {
      const file = await uploadMedia(context, input, input.params.id, 'photo');
      input.response.json({ data: mediaFileSchema.parse(file) });
    },
  }),

  defineProtectedRoute({
    ...mediaEndpoints.uploadVideo,
    summary: 'Upload a video of up to 200 MB as the multipart field file',
    permission: 'knowledge.edit',
    bodyContentType: 'multipart/form-data',
    async respond(context, input) {
      const file = await uploadMedia(context, input, input.params.id, 'video');
      input.response.json({ data: mediaFileSchema.parse(file) });
    },
  }),

  defineProtectedRoute({
    ...mediaEndpoints.downloadMedia,
    summary: 'Download a photo or a video',
    permission: 'authenticated',
    respond: (context, { params, response }) =>
      sendMediaFile(context, response, params.id, 'content'),
  }),

  defineProtectedRoute({
    ...mediaEndpoints.downloadThumbnail,
    summary: 'Download the thumbnail of a photo',
    permission: 'authenticated',
    respond: (context, { params, response }) =>
      sendMediaFile(context, response, params.id, 'thumbnail'),
  }),

  defineReadRoute({
    ...mediaEndpoints.createPlaybackLink,
    summary: 'Get a temporary link for a video player',
    permission: 'authenticated',
    read: (context, { params }) => createPlaybackLink(context, params.id),
  }),

  definePublicRoute({
    ...mediaEndpoints.streamVideo,
    summary: 'Download a video with the token of a playback link',
    async respond(services, { params, query, response }) {
      const context = await authenticatePlayback(services, params.id, query.token);

      // The token is the only credential, so a player of any origin may load the response.
      response.set('Cross-Origin-Resource-Policy', 'cross-origin');
      await sendMediaFile(context, response, params.id, 'content');
    },
  }),
];
