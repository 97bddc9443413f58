import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildRetryRequest(documentId: string): OnlineWriteRequest {
  return { method: 'post', path: `/fiscal-documents/${documentId}/retry`, body: {} };
}

export function buildResolveRequest(documentId: string, qr: string): OnlineWriteRequest {
  return { method: 'post', path: `/fiscal-documents/${documentId}/resolve`, body: { qr } };
}
