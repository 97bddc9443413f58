import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { isRecommendationOpen } from '@domkrat/core/recommendations/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHasPermission, useRows } from '../../../sync/useCache';
import { Button, Section } from '../../../ui';
import { useCanEditLines } from '../../orders/hooks/useCanEditLines';
import { listVehicleRecommendations } from '../model/recommendationSelectors';
import { AnswerActions } from './AnswerActions';
import { OrderLinkRow } from './OrderLinkRow';
import { RecommendationCard } from './RecommendationCard';

export function OrderRecommendationsSection({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const canEdit = useCanEditLines(order);
  const canSendLink = useHasPermission('orders.edit') && order.status !== 'cancelled';

  const rows = listVehicleRecommendations(useRows('recommendations'), order.vehicle_id).filter(
    (row) => row.order_id === order.id,
  );

  const addButton = canEdit && (
    <Button
      label="+ Добавить"
      accessibilityLabel="Добавить рекомендацию"
      variant="text"
      size="small"
      onPress={() => navigation.navigate('RecommendationForm', { orderId: order.id })}
    />
  );

  return (
    <>
      {(canEdit || rows.length > 0) && (
        <Section title="Рекомендации" action={addButton}>
          {rows.map((row) => (
            <RecommendationCard key={row.id} recommendation={row}>
              {canEdit && isRecommendationOpen(row) && <AnswerActions recommendation={row} />}
            </RecommendationCard>
          ))}
        </Section>
      )}
      {canSendLink && <OrderLinkRow order={order} />}
    </>
  );
}
