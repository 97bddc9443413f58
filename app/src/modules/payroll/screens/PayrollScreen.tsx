import { formatMoney } from '@domkrat/core/common/numberFormat';
import { getPeriodRange } from '@domkrat/core/payroll/payPeriods';
import type { PayrollSummary } from '@domkrat/core/payroll/schemas';
import type { ReactNode } from 'react';
import { FigureCard, QueryContent, ScrollContent, Section, StackScreen } from '../../../ui';
import { PayrollRow } from '../components/PayrollRow';
import { PeriodSwitcher } from '../components/PeriodSwitcher';
import { UnassignedLinesNotice } from '../components/UnassignedLinesNotice';
import { usePayPeriod } from '../hooks/usePayPeriod';
import { usePayrollOverview, usePayrollQuery } from '../hooks/usePayroll';

function PayrollSummaries({
  summaries,
  period,
}: {
  summaries: PayrollSummary[];
  period: string;
}): ReactNode {
  const { rows, dueAmount, earnings } = usePayrollOverview(summaries);

  return (
    <>
      <FigureCard
        label="К выплате на сегодня"
        value={formatMoney(dueAmount)}
        caption={`За месяц заработали ${formatMoney(earnings)}`}
      />
      <UnassignedLinesNotice range={getPeriodRange(period)} title="Начислено не за всё" />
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
  const query = usePayrollQuery(period);

  return (
    <StackScreen title="Зарплата">
      <ScrollContent>
        <PeriodSwitcher period={period} onChange={setPeriod} />
        <QueryContent query={query}>
          {(summaries) => <PayrollSummaries summaries={summaries} period={period} />}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
