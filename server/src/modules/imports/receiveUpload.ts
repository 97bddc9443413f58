import { promisify } from 'node:util';
import {
  importOptionsSchema,
  MAX_IMPORT_BYTE_COUNT,
  type ImportOptions,
} from '@domkrat/core/imports/schemas';
import type { Request, Response } from 'express';
import multer from 'multer';
import { RequestError } from '../../errors';
import { parseValue } from '../../http/requestInput';
import { createFileSizeError } from './table/readTable';

export interface ImportUpload {
  bytes: Uint8Array;
  options: ImportOptions;
}

const parseMultipartBody = promisify(
  multer({
    limits: { fileSize: MAX_IMPORT_BYTE_COUNT, files: 1, fields: 10, fieldSize: 10_000 },
  }).single('file'),
);

export async function receiveUpload(request: Request, response: Response): Promise<ImportUpload> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    throw error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? createFileSizeError()
      : new RequestError(400, 'malformed_request', `Invalid multipart body: ${String(error)}`);
  }

  if (!request.file) {
    throw new RequestError(400, 'malformed_request', 'The multipart field file is missing');
  }
  return {
    bytes: request.file.buffer,
    options: parseValue(importOptionsSchema, request.body, 'body'),
  };
}
