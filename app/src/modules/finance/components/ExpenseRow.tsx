import { formatDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { isExpenseReversible, type Expense } from '@domkrat/core/finance/expenseSchemas';
import type { ReactNode } from 'react';
import { getPaymentSourceLabel } from '../../../common/enumLabels';
import { useToday } from '../../../common/useNow';
import { Badge, ListCard, ListRow, type PressHandler } from '../../../ui';

interface Props {
  expense: Expense;
  onPress: PressHandler;
}

export function ExpenseRow({ expense, onPress }: Props): ReactNode {
  const today = useToday();
  const isInEffect = isExpenseReversible(expense);

  return (
    <ListCard>
      <ListRow
        title={expense.category}
        subtitle={joinDetails([
          formatDate(expense.date, today),
          getPaymentSourceLabel(expense.payment_source).toLowerCase(),
          expense.comment,
        ])}
        value={formatMoney(expense.amount)}
        valueColor={isInEffect ? 'text' : 'secondary'}
        trailing={
          !isInEffect && <Badge label={expense.amount < 0 ? 'Отмена' : 'Отменён'} tone="neutral" />
        }
        onPress={onPress}
      />
    </ListCard>
  );
}
