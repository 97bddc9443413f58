import { formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import type { RecommendationTotals } from '@domkrat/core/finance/analyticsSchemas';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import type { ReactNode } from 'react';
import { Card, QueryContent, Section, Text } from '../../../../ui';
import { useRecommendationTotalsQuery } from '../../hooks/useReportQueries';
import { ShareCard } from '../ShareCard';

function RecommendationShares({ approved, declined, pending }: RecommendationTotals): ReactNode {
  const totalCount = approved.count + declined.count + pending.count;
  if (totalCount === 0) {
    return (
      <Card>
        <Text color="secondary">За этот период клиентам ничего не рекомендовали</Text>
      </Card>
    );
  }

  return (
    <>
      <ShareCard
        formatValue={formatMoney}
        parts={[
          { label: 'Согласовано', value: approved.amount },
          { label: 'Отказ', value: declined.amount },
          { label: 'Без ответа', value: pending.amount },
        ]}
      />
      <Text variant="detail" color="secondary">
        Клиенты согласовали {formatNumber(approved.count)} из {formatNumber(totalCount)}
      </Text>
    </>
  );
}

export function RecommendationsSection({ range }: { range: DateRange }): ReactNode {
  const query = useRecommendationTotalsQuery(range);

  return (
    <Section title="Рекомендации клиентам">
      <QueryContent query={query}>{(totals) => <RecommendationShares {...totals} />}</QueryContent>
    </Section>
  );
}
