import type { Expense } from '@domkrat/core/finance/expenseSchemas';
import type { ReactNode } from 'react';
import { ReversalButton } from '../../../ui/ReversalButton';
import { useExpenseReversalWrite } from '../hooks/useExpenseWrites';
import { describeExpense } from '../model/financeLabels';

interface Props {
  expense: Expense;
  onReversed: () => void;
}

export function ReverseExpenseButton({ expense, onReversed }: Props): ReactNode {
  const moneyWrite = useExpenseReversalWrite(expense);
  const consequence =
    expense.payment_source === 'till'
      ? 'Верните наличные в кассу: сумма добавится в открытую смену.'
      : 'Запись останется в истории, но не войдёт в расходы.';

  return (
    <ReversalButton
      label="Отменить расход"
      confirmationMessage={`${describeExpense(expense)}. ${consequence}`}
      moneyWrite={moneyWrite}
      onReversed={onReversed}
    />
  );
}
