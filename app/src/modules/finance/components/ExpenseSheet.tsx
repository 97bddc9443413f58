import { formatFullDate } from '@domkrat/core/common/dateFormat';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { isExpenseReversible, type Expense } from '@domkrat/core/finance/expenseSchemas';
import type { ReactNode } from 'react';
import { getPaymentSourceLabel } from '../../../common/enumLabels';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';
import { Badge, Card, QueryContent, Row, Sheet, Text, ValueRow } from '../../../ui';
import { useExpenseQuery } from '../hooks/useExpenseQueries';
import { ReverseExpenseButton } from './ReverseExpenseButton';

interface Props {
  expenseId: string;
  /** Shown until the current state is loaded, and without a connection. */
  listedExpense?: Expense;
  onClose: () => void;
}

function ExpenseDetails({ expense }: { expense: Expense }): ReactNode {
  const formatInstant = useDateTimeFormatter();
  const author = useRow('employees', expense.created_by);

  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="display">{formatMoney(expense.amount)}</Text>
        {expense.reversed_at !== null && <Badge label="Отменён" tone="neutral" />}
      </Row>
      {!!expense.comment && <Text>{expense.comment}</Text>}
      <Card>
        <ValueRow label="Статья" value={expense.category} />
        <ValueRow label="Дата" value={formatFullDate(expense.date)} />
        <ValueRow label="Откуда деньги" value={getPaymentSourceLabel(expense.payment_source)} />
        {author && <ValueRow label="Автор" value={author.name} />}
        <ValueRow label="Записан" value={formatInstant(expense.created_at)} />
        {expense.reversed_at !== null && (
          <ValueRow label="Отменён" value={formatInstant(expense.reversed_at)} />
        )}
      </Card>
    </>
  );
}

export function ExpenseSheet({ expenseId, listedExpense, onClose }: Props): ReactNode {
  const { data = listedExpense, error, refetch } = useExpenseQuery(expenseId);

  return (
    <Sheet
      title="Расход"
      onClose={onClose}
      footer={
        data &&
        isExpenseReversible(data) && <ReverseExpenseButton expense={data} onReversed={onClose} />
      }
    >
      <QueryContent query={{ data, error, refetch }}>
        {(expense) => <ExpenseDetails expense={expense} />}
      </QueryContent>
    </Sheet>
  );
}
