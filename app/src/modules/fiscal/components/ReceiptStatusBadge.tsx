import type { FiscalDocumentStatus } from '@domkrat/core/fiscal/schemas';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui';
import { RECEIPT_STATUS_LABELS, RECEIPT_STATUS_TONES } from '../model/receiptLabels';

export function ReceiptStatusBadge({ status }: { status: FiscalDocumentStatus }): ReactNode {
  return <Badge label={RECEIPT_STATUS_LABELS[status]} tone={RECEIPT_STATUS_TONES[status]} />;
}
