import type { FiscalDocument } from '@domkrat/core/fiscal/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../../api/useServerQuery';
import { buildGetFiscalDocumentRequest } from '../services/receiptRequests';

export function useFiscalDocument(documentId: string): UseQueryResult<FiscalDocument> {
  return useServerQuery(buildGetFiscalDocumentRequest(documentId));
}
