import { MAX_IMPORT_BYTE_COUNT } from '@domkrat/core/imports/schemas';
import type { FileAdapter, LocalFile } from '../device/deviceAdapters';
import { ApiError } from './ApiError';

/** Builds the multipart body of a spreadsheet or another document that the server reads. */
export async function buildDocumentForm(
  files: FileAdapter,
  file: LocalFile,
  fields: object,
): Promise<FormData> {
  if (file.size !== null && file.size > MAX_IMPORT_BYTE_COUNT) {
    throw new ApiError(
      413,
      'spreadsheet_too_large',
      `size ${file.size} exceeds ${MAX_IMPORT_BYTE_COUNT} bytes`,
    );
  }

  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      formData.append(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }
  await files.appendToFormData(formData, 'file', file);
  return formData;
}
