import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { MAX_MEDIA_MEGABYTES, type MediaFile, type MediaKind } from '@domkrat/core/media/schemas';
import type { EmployeeContext, WriteContext } from '../../context';
import { findRowById } from '../../database/rowsById';
import { mediaFiles } from '../../database/schema/media';
import { ConflictError } from '../../errors';
import { runEmployeeWrite } from '../../writes/runEmployeeWrite';
import { getMediaFileDirectory, getUploadRootDirectory } from './mediaStorage';
import { preparePhoto, prepareVideo } from './prepareMedia';
import { receiveFile, type UploadExchange } from './receiveFile';

const PREPARE_FUNCTIONS = { photo: preparePhoto, video: prepareVideo };

async function commitMediaFile(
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
  exchange: UploadExchange,
  id: string,
  kind: MediaKind,
): Promise<MediaFile> {
  const uploadDirectory = path.join(getUploadRootDirectory(context.services), randomUUID());
  const preparedDirectory = path.join(uploadDirectory, 'prepared');
  await mkdir(preparedDirectory, { recursive: true });

  try {
    const inputPath = await receiveFile(exchange, uploadDirectory, MAX_MEDIA_MEGABYTES[kind]);
    const content_type = await PREPARE_FUNCTIONS[kind](inputPath, preparedDirectory);
    const { size } = await stat(path.join(preparedDirectory, 'content'));
    const file = { id, kind, content_type, byte_count: size };

    return await runEmployeeWrite(context, (writeContext) =>
      commitMediaFile(writeContext, file, preparedDirectory),
    );
  } finally {
    await rm(uploadDirectory, { recursive: true, force: true });
  }
}
