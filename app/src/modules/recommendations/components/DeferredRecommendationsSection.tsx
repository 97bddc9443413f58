import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { useRows, useTable } from '../../../sync/useCache';
import { Section } from '../../../ui';
import { useCanEditLines } from '../../orders/hooks/useCanEditLines';
import {
  isRecommendationDeferred,
  listVehicleRecommendations,
} from '../model/recommendationSelectors';
import { DeferredActions } from './DeferredActions';
import { RecommendationCard } from './RecommendationCard';

/** Lists what the earlier orders of the same vehicle left undone. */
export function DeferredRecommendationsSection({ order }: { order: WorkOrder }): ReactNode {
  const orders = useTable('work_orders');
  const canEdit = useCanEditLines(order);
  const rows = listVehicleRecommendations(useRows('recommendations'), order.vehicle_id).filter(
    (row) => row.order_id !== order.id && isRecommendationDeferred(row, orders),
  );
  if (!canEdit || !order.vehicle_id || rows.length === 0) {
    return null;
  }

  return (
    <Section title="Рекомендовали в прошлый раз">
      {rows.map((row) => (
        <RecommendationCard key={row.id} recommendation={row}>
          <DeferredActions recommendation={row} orderId={order.id} />
        </RecommendationCard>
      ))}
    </Section>
  );
}
