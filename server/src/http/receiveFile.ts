import { promisify } from 'node:util';
import multer from 'multer';
import { RequestError } from '../errors';
import type { HttpExchange } from './route';

interface FileOptions {
  maxByteCount: number;
  /** Thrown for a file over `maxByteCount`. */
  sizeError: RequestError;
  /** Without it, the file is held in memory. */
  outputDirectory?: string;
}

function convertUploadError(error: unknown, sizeError: RequestError): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return sizeError;
  }

  // A failed system call, such as a write to a full disk, is a retryable server error.
  const isParserError = error instanceof Error && !('syscall' in error);
  return isParserError ? new RequestError(400, 'malformed_request', error.message) : error;
}

/** Receives the multipart field `file`. The other fields become `request.body`. */
export async function receiveFile(
  { request, response }: HttpExchange,
  { maxByteCount, sizeError, outputDirectory }: FileOptions,
): Promise<Express.Multer.File> {
  const parseBody = multer({
    dest: outputDirectory,
    limits: { fileSize: maxByteCount, files: 1, fields: 10, fieldSize: 10_000 },
  }).single('file');

  try {
    // multer would wait forever for the events of a request that is already aborted.
    if (request.destroyed) throw new Error('The request was aborted');
    await promisify(parseBody)(request, response);
  } catch (error) {
    throw convertUploadError(error, sizeError);
  }

  if (!request.file) {
    throw new RequestError(400, 'malformed_request', 'The multipart field file is missing');
  }
  return request.file;
}
