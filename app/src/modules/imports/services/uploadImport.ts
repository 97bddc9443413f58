import { buildRequest } from '@domkrat/core/api/buildRequest';
import { MINUTE_MS } from '@domkrat/core/common/localTime';
import { importEndpoints } from '@domkrat/core/imports/endpoints';
import { type ImportOptions, type ImportResult } from '@domkrat/core/imports/schemas';
import { buildDocumentForm } from '../../../api/buildDocumentForm';
import type { ApiClient } from '../../../api/createApiClient';
import type { FileAdapter, LocalFile } from '../../../device/deviceAdapters';

const IMPORT_TIMEOUT_MS = 10 * MINUTE_MS;

export interface ImportUpload {
  file: LocalFile;
  options: ImportOptions;
  idempotencyKey: string;
  /** Receives the sent fraction, from 0 to 1. */
  onUploadProgress: (fraction: number) => void;
}

export async function uploadImport(
  api: ApiClient,
  files: FileAdapter,
  { file, options, idempotencyKey, onUploadProgress }: ImportUpload,
): Promise<ImportResult> {
  const response = await api.sendRequest(buildRequest(importEndpoints.importFile, {}), {
    data: await buildDocumentForm(files, file, options),
    // In React Native axios would otherwise label the body as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': idempotencyKey },
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onUploadProgress(progress),
  });
  return response.data;
}
