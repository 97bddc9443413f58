import type { Details } from '@domkrat/core/api/envelope';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { formatKopecks } from '../../../common/detailValues';

function describeReceipt({ amount, document_number }: Details): string[] {
  return [`Документ № ${String(document_number)} на ${formatKopecks(amount)}`];
}

export const fiscalActionDescriptions: ActionDescriptions = {
  'receipt.resolved': ['Учтён чек с другой кассы', describeReceipt],
  'receipt.duplicate_reversed': ['Отменён повторный чек', describeReceipt],
};
