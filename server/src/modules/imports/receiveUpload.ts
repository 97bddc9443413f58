import { importOptionsSchema, type ImportOptions } from '@domkrat/core/imports/schemas';
import type { Request, Response } from 'express';
import { receiveDocument } from '../../http/receiveDocument';
import { parseValue } from '../../http/requestInput';

export interface ImportUpload {
  bytes: Uint8Array;
  options: ImportOptions;
}

export async function receiveUpload(request: Request, response: Response): Promise<ImportUpload> {
  const bytes = await receiveDocument({ request, response });
  return { bytes, options: parseValue(importOptionsSchema, request.body, 'body') };
}
