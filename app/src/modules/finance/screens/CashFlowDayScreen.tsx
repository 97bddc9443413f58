import { formatDate } from '@domkrat/core/common/dateFormat';
import { localDateSchema } from '@domkrat/core/common/fieldSchemas';
import { formatMoney, formatSignedMoney } from '@domkrat/core/common/numberFormat';
import type { CashFlowEntry } from '@domkrat/core/finance/reportSchemas';
import { sumBy } from 'es-toolkit';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { FigureCard, QueryContent, StackScreen, StateMessage, VirtualList } from '../../../ui';
import { CashFlowEntryRow } from '../components/CashFlowEntryRow';
import { ExpenseSheet } from '../components/ExpenseSheet';
import { useCashFlowEntriesQuery } from '../hooks/useReportQueries';

function DayTotalCard({ entries }: { entries: CashFlowEntry[] }): ReactNode {
  const inflow = sumBy(entries, ({ amount }) => Math.max(0, amount));
  const outflow = sumBy(entries, ({ amount }) => Math.max(0, -amount));

  return (
    <FigureCard
      label="Итого за день"
      value={formatSignedMoney(inflow - outflow)}
      valueColor={inflow < outflow ? 'error' : 'brandText'}
      caption={`Пришло ${formatMoney(inflow)}, ушло ${formatMoney(outflow)}`}
    />
  );
}

export function CashFlowDayScreen(): ReactNode {
  const today = useToday();
  const date = localDateSchema.catch(today).parse(useRouteParams('CashFlowDay').date);
  const query = useCashFlowEntriesQuery(date);
  const entries = query.data ?? [];
  const [openExpenseId, setOpenExpenseId] = useState<string | null>(null);

  return (
    <StackScreen title={formatDate(date, today)} subtitle="Движение денег">
      <VirtualList
        rows={entries}
        header={entries.length > 0 && <DayTotalCard entries={entries} />}
        renderRow={(entry) => (
          <CashFlowEntryRow entry={entry} date={date} onOpenExpense={setOpenExpenseId} />
        )}
        emptyState={
          <QueryContent query={query}>
            {() => (
              <StateMessage
                icon={CoinsIcon}
                title="Операций не было"
                hint="Здесь видны оплаты, возвраты, выплаты и расходы за день."
              />
            )}
          </QueryContent>
        }
      />
      {openExpenseId !== null && (
        <ExpenseSheet expenseId={openExpenseId} onClose={() => setOpenExpenseId(null)} />
      )}
    </StackScreen>
  );
}
