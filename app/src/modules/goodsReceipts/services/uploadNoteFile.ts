import { buildRequest } from '@domkrat/core/api/buildRequest';
import { MINUTE_MS } from '@domkrat/core/common/localTime';
import { deliveryNoteEndpoints } from '@domkrat/core/deliveryNotes/endpoints';
import type { NoteOptions, ParsedNoteFile } from '@domkrat/core/deliveryNotes/schemas';
import { buildDocumentForm } from '../../../api/buildDocumentForm';
import type { ApiClient } from '../../../api/createApiClient';
import type { FileAdapter, LocalFile } from '../../../device/deviceAdapters';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export interface NoteUpload {
  file: LocalFile;
  options: NoteOptions;
}

export async function uploadNoteFile(
  api: ApiClient,
  files: FileAdapter,
  { file, options }: NoteUpload,
): Promise<ParsedNoteFile> {
  const response = await api.sendRequest(buildRequest(deliveryNoteEndpoints.parseNoteFile, {}), {
    data: await buildDocumentForm(files, file, options),
    // In React Native axios would otherwise label the body as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return response.data;
}
