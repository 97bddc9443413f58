import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import {
  BYTES_PER_MEGABYTE,
  MAX_MEDIA_MEGABYTES,
  type MediaFile,
  type MediaKind,
} from '@domkrat/core/media/schemas';
import type { EmployeeContext, WriteContext } from '../../context';
import { findRowById } from '../../database/rowsById';
import { mediaFiles } from '../../database/schema/media';
import { ConflictError, RequestError } from '../../errors';
import { receiveFile } from '../../http/receiveFile';
import type { HttpExchange } from '../../http/route';
import { assertFreeSpace, convertNoSpaceError } from '../../limits/mediaVolume';
import { runEmployeeWrite } from '../../writes/runEmployeeWrite';
import { addMediaUsage, assertWithinQuota, FILE_OVERHEAD_BYTE_COUNT } from './mediaQuota';
import { getMediaFileDirectory, getUploadRootDirectory } from './mediaStorage';
import { preparePhoto, prepareVideo } from './prepareMedia';

/** Streams the request's file into `outputDirectory` and returns its path. */
async function receiveMediaFile(
  exchange: HttpExchange,
  kind: MediaKind,
  outputDirectory: string,
): Promise<string> {
  const max_megabytes = MAX_MEDIA_MEGABYTES[kind];
  const message = `The file exceeds ${max_megabytes} MB`;

  const file = await receiveFile(exchange, {
    outputDirectory,
    maxByteCount: max_megabytes * BYTES_PER_MEGABYTE,
    sizeError: new RequestError(413, 'media_too_large', message, { max_megabytes }),
  });
  return file.path;
}

export async function commitMediaFile(
  context: WriteContext,
  file: MediaFile,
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
    created_by: context.employee.id,
    created_at: context.now,
  });
  return file;
}

/**
 * Stores the request's file under `id`. A repeated `id` keeps the first file and succeeds. The file
 * is received and processed before the organisation's lock is taken.
 */
export async function uploadMedia(
  context: EmployeeContext,
  exchange: HttpExchange,
  id: string,
  kind: MediaKind,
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

    const inputPath = await receiveMediaFile(exchange, kind, uploadDirectory);
    const content_type =
      kind === 'photo'
        ? await preparePhoto(context, inputPath, preparedDirectory)
        : await prepareVideo(inputPath, preparedDirectory);
    const { size } = await stat(path.join(preparedDirectory, 'content'));
    const file = { id, kind, content_type, byte_count: size };

    return await runEmployeeWrite(context, (writeContext) =>
      commitMediaFile(writeContext, file, preparedDirectory),
    );
  } catch (error) {
    throw convertNoSpaceError(settings, error);
  } finally {
    await rm(uploadDirectory, { recursive: true, force: true });
  }
}
