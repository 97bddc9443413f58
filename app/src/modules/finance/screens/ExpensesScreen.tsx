import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { CategoryTotal } from '@domkrat/core/finance/expenseSchemas';
import { sumBy } from 'es-toolkit';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { useState, type ReactNode } from 'react';
import {
  FigureCard,
  FloatingButton,
  PagedList,
  StackScreen,
  StateMessage,
  Text,
} from '../../../ui';
import { ExpenseFormSheet } from '../components/ExpenseFormSheet';
import { ExpenseRow } from '../components/ExpenseRow';
import { ExpenseSheet } from '../components/ExpenseSheet';
import { ReportPeriodPicker } from '../components/ReportPeriodPicker';
import { ShareCard } from '../components/ShareCard';
import { useExpenseList } from '../hooks/useExpenseQueries';
import { useReportPeriod } from '../hooks/useReportPeriod';
import { useCategoryTotalsQuery } from '../hooks/useReportQueries';

function CategorySummary({ totals }: { totals: CategoryTotal[] }): ReactNode {
  return (
    <>
      <FigureCard label="Потрачено" value={formatMoney(sumBy(totals, ({ amount }) => amount))} />
      <ShareCard
        formatValue={formatMoney}
        parts={totals.map(({ category, amount }) => ({ label: category, value: amount }))}
      />
      <Text variant="label" color="secondary" role="heading">
        Все записи
      </Text>
    </>
  );
}

export function ExpensesScreen(): ReactNode {
  const { range, label } = useReportPeriod();
  const list = useExpenseList(range);
  const { data: totals = [] } = useCategoryTotalsQuery(range);
  const [openExpenseId, setOpenExpenseId] = useState<string | null>(null);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const isEmpty = list.rows?.length === 0;

  function openExpenseForm(): void {
    setIsFormOpen(true);
  }

  return (
    <StackScreen title="Расходы" subtitle={label}>
      <ReportPeriodPicker />
      <PagedList
        list={list}
        header={totals.length > 0 && <CategorySummary totals={totals} />}
        renderRow={(expense) => (
          <ExpenseRow
            expense={expense}
            onPress={() => setOpenExpenseId(expense.reversed_expense_id ?? expense.id)}
          />
        )}
        emptyState={
          <StateMessage
            icon={ReceiptIcon}
            title="За этот период расходов нет"
            hint="Записывайте аренду, налоги и другие траты, чтобы прибыль была точной."
            action={{ label: 'Добавить расход', onPress: openExpenseForm }}
          />
        }
      />
      {!isEmpty && (
        <FloatingButton
          label="Расход"
          accessibilityLabel="Добавить расход"
          onPress={openExpenseForm}
        />
      )}
      {isFormOpen && <ExpenseFormSheet onClose={() => setIsFormOpen(false)} />}
      {openExpenseId !== null && (
        <ExpenseSheet
          expenseId={openExpenseId}
          listedExpense={list.rows?.find(({ id }) => id === openExpenseId)}
          onClose={() => setOpenExpenseId(null)}
        />
      )}
    </StackScreen>
  );
}
