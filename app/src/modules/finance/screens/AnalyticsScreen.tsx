import type { ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { QueryContent, ScrollContent, StackScreen } from '../../../ui';
import { MechanicsSection } from '../components/analytics/MechanicsSection';
import { RecommendationsSection } from '../components/analytics/RecommendationsSection';
import { SalesSections } from '../components/analytics/SalesSections';
import { TopSalesSection } from '../components/analytics/TopSalesSection';
import { ReportPeriodPicker } from '../components/ReportPeriodPicker';
import { UnknownCostsNotice } from '../components/unknownCosts/UnknownCostsNotice';
import { useReportPeriod } from '../hooks/useReportPeriod';
import { useSalesSummaryQuery } from '../hooks/useReportQueries';

export function AnalyticsScreen(): ReactNode {
  const { range, label } = useReportPeriod();
  const canViewCost = useHasPermission('cost.view');
  const query = useSalesSummaryQuery(range);

  return (
    <StackScreen title="Аналитика" subtitle={label}>
      <ReportPeriodPicker />
      <ScrollContent>
        <QueryContent query={query}>
          {(summary) => (
            <>
              <SalesSections summary={summary} />
              <RecommendationsSection range={range} />
              <MechanicsSection range={range} />
              <TopSalesSection title="Самые доходные работы" kind="service" range={range} />
              <TopSalesSection
                title={canViewCost ? 'Запчасти с наибольшей маржой' : 'Самые продаваемые запчасти'}
                kind="goods"
                range={range}
              />
              {canViewCost && <UnknownCostsNotice range={range} />}
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
