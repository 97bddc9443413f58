import { importOptionsSchema, type ImportOptions } from '@domkrat/core/imports/schemas';
import type { Request, Response } from 'express';
import { ValidationError } from '../../errors';
import { receiveDocument } from '../../http/receiveDocument';
import { parseValue } from '../../http/requestInput';

export interface ImportUpload {
  bytes: Uint8Array;
  options: ImportOptions;
}

export async function receiveUpload(request: Request, response: Response): Promise<ImportUpload> {
  const bytes = await receiveDocument({ request, response });
  const options = parseValue(importOptionsSchema, request.body, 'body');
  if (options.is_removal && options.entity_type !== 'orders') {
    throw new ValidationError(
      'invalid_value',
      `is_removal requires entity_type orders; received ${options.entity_type}`,
    );
  }
  return { bytes, options };
}
