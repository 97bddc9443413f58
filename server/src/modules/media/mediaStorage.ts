import path from 'node:path';
import type { Response } from 'express';
import type { TenantContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { mediaFiles } from '../../database/schema/media';
import { NotFoundError } from '../../errors';
import type { Services } from '../../services';
import { eraseVideoMetadata } from './eraseVideoMetadata';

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

  const fileDirectory = getMediaFileDirectory(context, id);
  if (file.has_metadata) {
    await eraseVideoMetadata(path.join(fileDirectory, 'content'), file.content_type);
    await context.database
      .update(mediaFiles)
      .set({ has_metadata: false })
      .where(matchRow(context, mediaFiles, id));
  }

  response.sendFile(variant, {
    root: fileDirectory,
    headers: {
      'Content-Type': file.content_type,
      'Cache-Control': 'private, max-age=31536000, immutable',
    },
  });
}
