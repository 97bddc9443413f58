import {
  BYTES_PER_MEGABYTE,
  MAX_MEDIA_MEGABYTES,
  type MediaFile,
  type MediaKind,
} from '@domkrat/core/media/schemas';
import type { EmployeeContext } from '../../context';
import { RequestError } from '../../errors';
import { receiveFile } from '../../http/receiveFile';
import type { HttpExchange } from '../../http/route';
import { storeMedia } from './storeMedia';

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

export function uploadMedia(
  context: EmployeeContext,
  exchange: HttpExchange,
  id: string,
  kind: MediaKind,
): Promise<MediaFile> {
  return storeMedia(context, { id, kind, created_by: context.employee.id }, (outputDirectory) =>
    receiveMediaFile(exchange, kind, outputDirectory),
  );
}
