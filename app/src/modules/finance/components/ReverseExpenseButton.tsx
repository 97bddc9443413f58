import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { Expense } from '@domkrat/core/finance/expenseSchemas';
import type { ReactNode } from 'react';
import { UnconfirmedWriteNotice } from '../../../api/UnconfirmedWriteNotice';
import { useMoneyWrite } from '../../../api/useMoneyWrite';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { Button } from '../../../ui';
import { buildReverseExpenseRequest } from '../services/expenseRequests';

interface Props {
  expense: Expense;
  onReversed: () => void;
}

export function ReverseExpenseButton({ expense, onReversed }: Props): ReactNode {
  const moneyWrite = useMoneyWrite(`expense-reversal:${expense.id}`);
  const description = `«${expense.category}»: ${formatMoney(expense.amount)}`;

  async function reverseExpense(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Отменить расход?',
      message:
        expense.payment_source === 'till'
          ? `${description}. Верните наличные в кассу: сумма добавится в открытую смену.`
          : `${description}. Запись останется в истории, но не войдёт в расходы.`,
      confirmLabel: 'Да, отменить',
      cancelLabel: 'Оставить',
      isDestructive: true,
    });
    const request = buildReverseExpenseRequest(expense.id);

    if (isConfirmed && (await moneyWrite.sendWrite(request, `Отмена расхода ${description}`))) {
      onReversed();
    }
  }

  return moneyWrite.unconfirmedWrite ? (
    <UnconfirmedWriteNotice write={moneyWrite.unconfirmedWrite} onConfirmed={onReversed} />
  ) : (
    <Button
      label="Отменить расход"
      variant="destructiveText"
      isLoading={moneyWrite.isSending}
      onPress={reverseExpense}
    />
  );
}
