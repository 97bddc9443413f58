import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { MediaFile, MediaKind } from '@domkrat/core/media/schemas';
import type { TenantContext, TenantWriteContext } from '../../context';
import { findRowById } from '../../database/rowsById';
import { mediaFiles } from '../../database/schema/media';
import { ConflictError } from '../../errors';
import { assertFreeSpace, convertNoSpaceError } from '../../limits/mediaVolume';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { addMediaUsage, assertWithinQuota, FILE_OVERHEAD_BYTE_COUNT } from './mediaQuota';
import { getMediaFileDirectory, getUploadRootDirectory } from './mediaStorage';
import { preparePhoto, prepareVideo } from './prepareMedia';

interface NewMedia {
  id: string;
  kind: MediaKind;
  /** Null for a photo that a client has sent. */
  created_by: string | null;
}

export async function commitMediaFile(
  context: TenantWriteContext,
  file: MediaFile & NewMedia,
  preparedDirectory: string,
): Promise<MediaFile> {
  const existingFile = await findRowById(context, mediaFiles, file.id);
  if (existingFile && existingFile.kind !== file.kind) {
    throw new ConflictError('already_exists', `Media file ${file.id} is a ${existingFile.kind}`);
  }
  if (existingFile) {
    return existingFile;
  }

  const storedByteCount = file.byte_count + FILE_OVERHEAD_BYTE_COUNT;
  await assertWithinQuota(context, storedByteCount);
  await addMediaUsage(context, storedByteCount);

  // The directory exists without a row when an earlier attempt failed before its commit.
  const fileDirectory = getMediaFileDirectory(context, file.id);
  await rm(fileDirectory, { recursive: true, force: true });
  await mkdir(path.dirname(fileDirectory), { recursive: true });
  await rename(preparedDirectory, fileDirectory);

  await context.database.insert(mediaFiles).values({
    ...file,
    org_id: context.organisation.id,
    created_at: context.now,
  });
  return file;
}

/**
 * Stores the file that `receiveFile` writes, and whose path it returns, under `id`. A repeated `id`
 * keeps the first file. The file is received and processed before the organisation's lock is taken.
 */
export async function storeMedia(
  context: TenantContext,
  { id, kind, created_by }: NewMedia,
  receiveFile: (outputDirectory: string) => Promise<string>,
): Promise<MediaFile> {
  const { settings } = context.services;
  if (!(await findRowById(context, mediaFiles, id))) {
    await assertWithinQuota(context, FILE_OVERHEAD_BYTE_COUNT);
  }

  const uploadDirectory = path.join(getUploadRootDirectory(context.services), randomUUID());
  const preparedDirectory = path.join(uploadDirectory, 'prepared');

  try {
    await mkdir(preparedDirectory, { recursive: true });
    await assertFreeSpace(settings);

    const inputPath = await receiveFile(uploadDirectory);
    const content_type =
      kind === 'photo'
        ? await preparePhoto(context, inputPath, preparedDirectory)
        : await prepareVideo(inputPath, preparedDirectory);
    const { size } = await stat(path.join(preparedDirectory, 'content'));
    const file = { id, kind, created_by, content_type, byte_count: size };

    return await runTenantWrite(context.services, context.organisation.id, (writeContext) =>
      commitMediaFile(writeContext, file, preparedDirectory),
    );
  } catch (error) {
    throw convertNoSpaceError(settings, error);
  } finally {
    await rm(uploadDirectory, { recursive: true, force: true });
  }
}
