import path from 'node:path';
import type { Response } from 'express';
import type { TenantContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { mediaFiles } from '../../database/schema/media';
import { NotFoundError } from '../../errors';
import type { Services } from '../../services';

/** Also the name of the file in the directory of a photo or a video. */
export type MediaVariant = 'content' | 'thumbnail';

/** It is on the file system of the final directories, which makes a rename into them atomic. */
export function getUploadRootDirectory({ settings }: Services): string {
  return path.resolve(settings.mediaDirectory, 'uploads');
}

export function getMediaFileDirectory(context: TenantContext, id: string): string {
  return path.resolve(context.services.settings.mediaDirectory, context.organisation.id, id);
}

/** Streams the file, or the part of it that the Range header names. */
export async function sendMediaFile(
  context: TenantContext,
  response: Response,
  id: string,
  variant: MediaVariant,
): Promise<void> {
  const file = await getRowById(context, mediaFiles, id);
  if (variant === 'thumbnail' && file.kind !== 'photo') {
    throw new NotFoundError('Thumbnail', id);
  }

  response.sendFile(variant, {
    root: getMediaFileDirectory(context, id),
    headers: {
      'Content-Type': file.content_type,
      'Cache-Control': 'private, max-age=31536000, immutable',
    },
  });
}
