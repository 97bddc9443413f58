import { formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import type { SalesSummary } from '@domkrat/core/finance/analyticsSchemas';
import { PAYMENT_METHOD_LABELS, TENDER_METHODS } from '@domkrat/core/payments/schemas';
import type { ReactNode } from 'react';
import { FigureTile, Row, Section } from '../../../../ui';
import { ShareCard } from '../ShareCard';

export function SalesSections({ summary }: { summary: SalesSummary }): ReactNode {
  return (
    <>
      <Row gap={10} align="stretch">
        <FigureTile label="Средний заказ" value={formatMoney(summary.average_order)} />
        <FigureTile label="Выдано заказов" value={formatNumber(summary.order_count)} />
      </Row>
      <Section title="Продажи за вычетом возвратов">
        <ShareCard
          formatValue={formatMoney}
          parts={[
            { label: 'Работы', value: summary.sales_by_kind.service },
            { label: 'Запчасти', value: summary.sales_by_kind.goods },
          ]}
        />
      </Section>
      <Section title="Выручка по способам оплаты">
        <ShareCard
          formatValue={formatMoney}
          parts={TENDER_METHODS.map((method) => ({
            label: PAYMENT_METHOD_LABELS[method],
            value: summary.revenue_by_method[method],
          }))}
        />
      </Section>
      <Section title="Клиенты">
        <ShareCard
          formatValue={formatNumber}
          parts={[
            { label: 'Приехали впервые', value: summary.new_client_count },
            { label: 'Вернулись', value: summary.returning_client_count },
          ]}
        />
      </Section>
    </>
  );
}
