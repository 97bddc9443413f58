import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { supportsCorrections } from '@domkrat/core/fiscal/ffdVersions';
import type { FiscalDocumentRow } from '../../../database/schema/fiscal';
import { getOperationType } from '../../../integrations/fiscalRegister/taskExecution';
import type { ReceiptTaskType } from '../../../integrations/fiscalRegister/tasks';

const OPPOSITE_TASK_TYPES: Record<ReceiptTaskType, ReceiptTaskType> = {
  sell: 'sellReturn',
  sellReturn: 'sell',
  sellCorrection: 'sellReturnCorrection',
  sellReturnCorrection: 'sellCorrection',
};

type ReceiptDocument = Pick<
  FiscalDocumentRow,
  'kind' | 'reversed_task_type' | 'corrected_document_id' | 'created_at'
>;

function getBaseTaskType({ kind, reversed_task_type }: ReceiptDocument): ReceiptTaskType {
  if (reversed_task_type) return OPPOSITE_TASK_TYPES[reversed_task_type];
  return kind === 'return' ? 'sellReturn' : 'sell';
}

/** Returns FFD tag 1054. */
export function getDocumentOperationType(document: ReceiptDocument): number {
  return getOperationType(getBaseTaskType(document));
}

/**
 * A receipt that corrects another or is over 24 hours late is a correction receipt. On FFD 1.05 a
 * wrong receipt is corrected by an ordinary refund and sale.
 */
export function getReceiptTaskType(
  document: ReceiptDocument,
  { now, ffdVersion }: { now: string; ffdVersion: string },
): ReceiptTaskType {
  const type = getBaseTaskType(document);
  const isLate = now > addMilliseconds(document.created_at, DAY_MS);
  const isCorrection =
    isLate || (document.corrected_document_id && supportsCorrections(ffdVersion));

  return isCorrection && (type === 'sell' || type === 'sellReturn') ? `${type}Correction` : type;
}
