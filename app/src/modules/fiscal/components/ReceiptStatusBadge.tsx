import type { FiscalDocumentStatus } from '@domkrat/core/fiscal/schemas';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui';
import { getReceiptStatusLabel, getReceiptStatusTone } from '../model/receiptLabels';

export function ReceiptStatusBadge({ status }: { status: FiscalDocumentStatus }): ReactNode {
  return <Badge label={getReceiptStatusLabel(status)} tone={getReceiptStatusTone(status)} />;
}
