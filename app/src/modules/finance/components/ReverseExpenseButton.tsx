import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { Expense } from '@domkrat/core/finance/expenseSchemas';
import type { ReactNode } from 'react';
import { ReversalButton } from '../../../api/legacy/ReversalButton';
import { buildReverseExpenseRequest } from '../services/expenseRequests';

interface Props {
  expense: Expense;
  onReversed: () => void;
}

export function ReverseExpenseButton({ expense, onReversed }: Props): ReactNode {
  const description = `«${expense.category}»: ${formatMoney(expense.amount)}`;
  const consequence =
    expense.payment_source === 'till'
      ? 'Верните наличные в кассу: сумма добавится в открытую смену.'
      : 'Запись останется в истории, но не войдёт в расходы.';

  return (
    <ReversalButton
      label="Отменить расход"
      confirmationMessage={`${description}. ${consequence}`}
      scope={`expense-reversal:${expense.id}`}
      request={buildReverseExpenseRequest(expense.id)}
      description={`Отмена расхода ${description}`}
      onReversed={onReversed}
    />
  );
}
