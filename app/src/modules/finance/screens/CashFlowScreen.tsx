import type { FinanceReport } from '@domkrat/core/finance/reportSchemas';
import { CASH_FLOW_LINES } from '@domkrat/core/finance/totals';
import { useMemo, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { QueryContent, StackScreen, Text, VirtualList } from '../../../ui';
import { CashFlowDayRow } from '../components/CashFlowDayRow';
import { ReportPeriodPicker } from '../components/ReportPeriodPicker';
import { ResultCard } from '../components/ResultCard';
import { StatementCard } from '../components/StatementCard';
import { useReportPeriod } from '../hooks/useReportPeriod';
import { useFinanceReport } from '../hooks/useReportQueries';

function CashFlowSummary({ report }: { report: FinanceReport }): ReactNode {
  return (
    <>
      <ResultCard label="Итого за период" report={report} field="cash_flow" />
      <StatementCard totals={report} lines={CASH_FLOW_LINES} resultLabel="Итого" />
      <Text variant="label" color="secondary" role="heading">
        По дням
      </Text>
    </>
  );
}

export function CashFlowScreen(): ReactNode {
  const today = useToday();
  const { range, unit, label } = useReportPeriod();
  const query = useFinanceReport(range, unit);
  const report = query.data;
  const days = useMemo(
    () => report?.daily_totals.map((day) => ({ ...day, id: day.date })).reverse() ?? [],
    [report],
  );

  return (
    <StackScreen title="Движение денег" subtitle={label}>
      <ReportPeriodPicker />
      <VirtualList
        rows={days}
        header={report && <CashFlowSummary report={report} />}
        renderRow={(day) => <CashFlowDayRow day={day} today={today} />}
        emptyState={<QueryContent query={query}>{() => null}</QueryContent>}
      />
    </StackScreen>
  );
}
