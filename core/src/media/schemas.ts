import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';

export const MEDIA_KINDS = ['photo', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_MEDIA_MEGABYTES: Record<MediaKind, number> = { photo: 10, video: 200 };

/** The number of photos that one record can hold. */
export const MAX_PHOTO_COUNT = 50;

/** The longer side of a stored photo, in pixels. */
export const MAX_PHOTO_SIDE = 1600;

/** A record can refer to a photo that is still in a phone's upload queue. */
export const photoIdsSchema = z
  .array(idSchema)
  .max(MAX_PHOTO_COUNT, `Не больше ${MAX_PHOTO_COUNT} фото`);

export const mediaFileSchema = z
  .object({
    id: z.string(),
    kind: z.enum(MEDIA_KINDS),
    content_type: z.string(),
    byte_count: z.number(),
  })
  .meta({ id: 'MediaFile' });
export type MediaFile = z.output<typeof mediaFileSchema>;

export const playbackLinkSchema = z.object({
  /** Relative to the API's address. It needs no Authorization header. */
  path: z.string(),
  expires_at: z.string(),
});
export type PlaybackLink = z.output<typeof playbackLinkSchema>;
