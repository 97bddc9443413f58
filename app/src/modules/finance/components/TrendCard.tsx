import { addDays } from '@domkrat/core/common/localTime';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { countRangeDays } from '@domkrat/core/finance/dateRanges';
import type { DailyTotals, FinanceReport } from '@domkrat/core/finance/reportSchemas';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../common/useNow';
import { Card, Column, QueryContent, Row, SegmentedControl, Text, ValueRow } from '../../../ui';
import { useReportPeriod } from '../hooks/useReportPeriod';
import { useFinanceReport } from '../hooks/useReportQueries';
import { buildChartBars, getAxisScale, getBarUnit, type BarUnit } from '../model/chartBars';
import { describeChange } from '../model/financeLabels';
import { AmountChart, CHART_HEIGHT } from './AmountChart';

const METRICS = ['sales', 'revenue', 'expenses', 'profit'] as const;
type Metric = (typeof METRICS)[number];

const METRIC_LABELS: Record<Metric, string> = {
  sales: 'Продажи',
  revenue: 'Выручка',
  expenses: 'Расходы',
  profit: 'Прибыль',
};
const METRIC_OPTIONS = METRICS.map((value) => ({ value, label: METRIC_LABELS[value] }));

const EMPTY_HINTS: Record<Metric, string> = {
  sales: 'В эти дни заказы не выдавали',
  revenue: 'В эти дни оплат не было',
  expenses: 'В эти дни расходов не было',
  profit: 'В эти дни не было ни прибыли, ни убытка',
};

const BAR_UNIT_LABELS: Record<BarUnit, string> = {
  day: 'по дням',
  week: 'по неделям',
  month: 'по месяцам',
};

function MetricChart({ days, metric }: { days: DailyTotals[]; metric: Metric }): ReactNode {
  const bars = buildChartBars(days.map((day) => ({ date: day.date, amount: day[metric] })));
  const scale = getAxisScale(bars);

  if (bars.every(({ amount }) => amount === 0)) {
    return (
      <Column justify="center" style={styles.emptyChart}>
        <Text color="secondary" align="center">
          {EMPTY_HINTS[metric]}
        </Text>
      </Column>
    );
  }

  return (
    <Column>
      <Row>
        <Text fill variant="label" color="secondary" role="heading">
          {METRIC_LABELS[metric]} {BAR_UNIT_LABELS[getBarUnit(days.length)]}
        </Text>
        <Text variant="detail" color="secondary">
          {scale.label}
        </Text>
      </Row>
      <AmountChart bars={bars} scale={scale} />
    </Column>
  );
}

interface Props {
  report: FinanceReport;
  /** A missing or unknown value selects sales. */
  initialMetric?: string;
}

/** The chart of a single day also shows the six days before it. */
export function TrendCard({ report, initialMetric }: Props): ReactNode {
  const today = useToday();
  const { range, unit } = useReportPeriod();
  const [metric, setMetric] = useState(METRICS.find((name) => name === initialMetric) ?? 'sales');

  const isSingleDay = countRangeDays(range) === 1;
  const chartRange = isSingleDay ? { ...range, start_date: addDays(range.end_date, -6) } : range;
  const chartQuery = useFinanceReport(chartRange, unit);
  const { previous_period } = report;

  return (
    <Card gap={10}>
      <SegmentedControl
        variant="track"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
      <Column gap={4}>
        <QueryContent query={chartQuery}>
          {({ daily_totals }) => <MetricChart days={daily_totals} metric={metric} />}
        </QueryContent>
        <ValueRow
          isTotal
          label={isSingleDay ? 'За день' : 'За период'}
          value={formatMoney(report[metric])}
        />
        <Text variant="detail" color="secondary">
          {describeChange(report[metric], previous_period[metric], previous_period, today)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ emptyChart: { minHeight: CHART_HEIGHT } });
