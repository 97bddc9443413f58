import type { FiscalDocument } from '@domkrat/core/fiscal/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../../api/legacy/useServerQuery';

export function useFiscalDocument(documentId: string): UseQueryResult<FiscalDocument> {
  return useServerQuery(`/fiscal-documents/${documentId}`);
}
