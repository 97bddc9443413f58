import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { PayEntry } from '@domkrat/core/payroll/schemas';
import type { ReactNode } from 'react';
import { ReversalButton } from '../../../api/legacy/ReversalButton';
import { getPayEntryTitle } from '../model/payLabels';
import { buildReversePayEntryRequest } from '../services/payrollRequests';

interface Props {
  entry: PayEntry;
  onReversed: () => void;
}

export function ReversePayEntryButton({ entry, onReversed }: Props): ReactNode {
  const description = `${getPayEntryTitle(entry)} ${formatMoney(entry.amount)}`;
  const consequence =
    entry.payment_source === 'till'
      ? 'Верните наличные в кассу: сумма добавится в открытую смену.'
      : 'Запись останется в истории, но не войдёт в расчёт.';

  return (
    <ReversalButton
      label="Отменить запись"
      confirmationMessage={`${description}. ${consequence}`}
      scope={`pay-reversal:${entry.id}`}
      request={buildReversePayEntryRequest(entry.id)}
      description={`Отмена записи «${description}»`}
      onReversed={onReversed}
    />
  );
}
