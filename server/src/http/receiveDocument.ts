import { MAX_IMPORT_BYTE_COUNT } from '@domkrat/core/imports/schemas';
import { RequestError } from '../errors';
import { receiveFile } from './receiveFile';
import type { HttpExchange } from './route';

/** Returns the bytes of an uploaded spreadsheet, XML file or statement. */
export async function receiveDocument(exchange: HttpExchange): Promise<Buffer> {
  const message = `The file exceeds ${MAX_IMPORT_BYTE_COUNT} bytes`;
  const file = await receiveFile(exchange, {
    maxByteCount: MAX_IMPORT_BYTE_COUNT,
    sizeError: new RequestError(413, 'spreadsheet_too_large', message),
  });
  return file.buffer;
}
