import { v5 as deriveUuid } from 'uuid';

/** Returns the uuid of a register request for a fiscal document. `requestIndex` counts from 0. */
export function deriveRequestId(documentId: string, requestIndex: number): string {
  return deriveUuid(`${documentId}/request/${requestIndex}`, deriveUuid.URL);
}
