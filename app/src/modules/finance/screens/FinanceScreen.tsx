import { PROFIT_LINES } from '@domkrat/core/finance/totals';
import { useNavigation } from '@react-navigation/native';
import { ChartPieSliceIcon } from 'phosphor-react-native/src/icons/ChartPieSlice';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import {
  Button,
  Column,
  ListCard,
  ListRow,
  QueryContent,
  Row,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { UnassignedLinesNotice } from '../../payroll/components/UnassignedLinesNotice';
import { AddExpenseButton } from '../components/AddExpenseButton';
import { BalancesSection } from '../components/BalancesSection';
import { ExportButton } from '../components/ExportButton';
import { ReportPeriodPicker } from '../components/ReportPeriodPicker';
import { ResultCard } from '../components/ResultCard';
import { StatementCard } from '../components/StatementCard';
import { TrendCard } from '../components/TrendCard';
import { UnknownCostsNotice } from '../components/unknownCosts/UnknownCostsNotice';
import { useReportPeriod } from '../hooks/useReportPeriod';
import { useFinanceReport } from '../hooks/useReportQueries';

export function FinanceScreen(): ReactNode {
  const navigation = useNavigation();
  const routeParams = useRouteParams('Finance');
  const { range, unit, label } = useReportPeriod();
  const query = useFinanceReport(range, unit);

  return (
    <StackScreen
      title="Финансы"
      subtitle={label}
      actions={<ExportButton range={range} />}
      footer={
        <Row>
          <Column fill>
            <Button
              label="Движение денег"
              variant="outlined"
              onPress={() => navigation.navigate('CashFlow')}
            />
          </Column>
          <Column fill>
            <AddExpenseButton />
          </Column>
        </Row>
      }
    >
      <ReportPeriodPicker />
      <ScrollContent>
        <QueryContent query={query}>
          {(report) => (
            <>
              <ResultCard label="Прибыль" report={report} field="profit" />
              <UnknownCostsNotice range={range} />
              <UnassignedLinesNotice range={range} title="Зарплата учтена не вся" />
              <TrendCard report={report} initialMetric={routeParams?.metric} />
              <StatementCard totals={report} lines={PROFIT_LINES} resultLabel="Прибыль" />
            </>
          )}
        </QueryContent>
        <ListCard>
          <ListRow
            icon={ChartPieSliceIcon}
            title="Аналитика"
            subtitle="Средний заказ, механики, клиенты"
            onPress={() => navigation.navigate('Analytics')}
          />
          <ListRow
            icon={ReceiptIcon}
            title="Расходы по статьям"
            subtitle="Аренда, налоги и другие траты"
            onPress={() => navigation.navigate('Expenses')}
          />
        </ListCard>
        <BalancesSection />
      </ScrollContent>
    </StackScreen>
  );
}
