import { promisify } from 'node:util';
import { BYTES_PER_MEGABYTE } from '@domkrat/core/media/schemas';
import type { Request, Response } from 'express';
import multer from 'multer';
import { RequestError } from '../../errors';

export interface UploadExchange {
  request: Request;
  response: Response;
}

function convertUploadError(error: unknown, maxMegabytes: number): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new RequestError(413, 'media_too_large', `The file exceeds ${maxMegabytes} MB`, {
      max_megabytes: maxMegabytes,
    });
  }

  // A failed system call, such as a write to a full disk, is a retryable server error.
  const isParserError = error instanceof Error && !('syscall' in error);
  return isParserError ? new RequestError(400, 'malformed_request', error.message) : error;
}

/** Streams the multipart field `file` into `outputDirectory` and returns the file's path. */
export async function receiveFile(
  { request, response }: UploadExchange,
  outputDirectory: string,
  maxMegabytes: number,
): Promise<string> {
  const parseBody = multer({
    dest: outputDirectory,
    limits: { fileSize: maxMegabytes * BYTES_PER_MEGABYTE, files: 1, fields: 0 },
  }).single('file');

  try {
    await promisify(parseBody)(request, response);
  } catch (error) {
    throw convertUploadError(error, maxMegabytes);
  }

  if (!request.file) {
    throw new RequestError(400, 'malformed_request', 'The multipart field file is missing');
  }
  return request.file.path;
}
