import { formatMoney } from '@domkrat/core/common/numberFormat';
import { calculateEarnings, hasPayActivity } from '@domkrat/core/payroll/payBalance';
import type { PayrollSummary } from '@domkrat/core/payroll/schemas';
import { partition, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useServerQuery } from '../../../api/legacy/useServerQuery';
import { sortByName } from '../../../common/sortByName';
import { useTable } from '../../../sync/useCache';
import { FigureCard, QueryContent, ScrollContent, Section, StackScreen } from '../../../ui';
import { PayrollRow } from '../components/PayrollRow';
import { PeriodSwitcher } from '../components/PeriodSwitcher';
import { usePayPeriod } from '../hooks/usePayPeriod';

function PayrollSummaries({ summaries }: { summaries: PayrollSummary[] }): ReactNode {
  const employees = useTable('employees');
  const rowsByName = sortByName(
    summaries.map((summary) => ({
      summary,
      name: employees.get(summary.employee_id)?.name ?? 'Сотрудник',
    })),
  );
  const rows = partition(rowsByName, ({ summary }) => hasPayActivity(summary)).flat();

  // One employee's debt does not reduce what the others are due.
  const dueAmount = sumBy(summaries, ({ balance }) => Math.max(0, balance));
  const earnings = sumBy(summaries, ({ totals }) => calculateEarnings(totals));

  return (
    <>
      <FigureCard
        label="К выплате за месяц"
        value={formatMoney(dueAmount)}
        caption={`Сотрудники заработали ${formatMoney(earnings)}`}
      />
      <Section title="Сотрудники">
        {rows.map(({ name, summary }) => (
          <PayrollRow key={summary.employee_id} name={name} summary={summary} />
        ))}
      </Section>
    </>
  );
}

export function PayrollScreen(): ReactNode {
  const [period, setPeriod] = usePayPeriod();
  const query = useServerQuery<PayrollSummary[]>('/payroll', { period });

  return (
    <StackScreen title="Зарплата">
      <ScrollContent>
        <PeriodSwitcher period={period} onChange={setPeriod} />
        <QueryContent query={query}>
          {(summaries) => <PayrollSummaries summaries={summaries} />}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
