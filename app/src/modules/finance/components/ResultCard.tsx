import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { FinanceReport, FinanceTotals } from '@domkrat/core/finance/reportSchemas';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { FigureCard } from '../../../ui';
import { describeChange } from '../model/financeLabels';

interface Props {
  label: string;
  report: FinanceReport;
  field: keyof FinanceTotals;
}

/** The main figure of a finance screen, compared with the previous period. */
export function ResultCard({ label, report, field }: Props): ReactNode {
  const today = useToday();
  const { previous_period } = report;

  return (
    <FigureCard
      label={label}
      value={formatMoney(report[field])}
      valueColor={report[field] < 0 ? 'error' : 'brandText'}
      caption={describeChange(report[field], previous_period[field], previous_period, today)}
    />
  );
}
