import type { PayEntry } from '@domkrat/core/payroll/schemas';
import type { ReactNode } from 'react';
import { ReversalButton } from '../../../ui/ReversalButton';
import { usePayEntryReversalWrite } from '../hooks/usePayrollWrites';
import { formatPayEntrySummary } from '../model/payLabels';

interface Props {
  entry: PayEntry;
  onReversed: () => void;
}

export function ReversePayEntryButton({ entry, onReversed }: Props): ReactNode {
  const moneyWrite = usePayEntryReversalWrite(entry);
  const consequence =
    entry.payment_source === 'till'
      ? 'Верните наличные в кассу: сумма добавится в открытую смену.'
      : 'Запись останется в истории, но не войдёт в расчёт.';

  return (
    <ReversalButton
      label="Отменить запись"
      confirmationMessage={`${formatPayEntrySummary(entry)}. ${consequence}`}
      moneyWrite={moneyWrite}
      onReversed={onReversed}
    />
  );
}
