import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { isRecommendationOpen } from '@domkrat/core/recommendations/schemas';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useHasPermission, useRows, useTable } from '../../../sync/useCache';
import { Button, Card, Section, Text } from '../../../ui';
import { useCanEditLines } from '../../orders/hooks/useCanEditLines';
import { isRecommendationDeferred, listVehicleRecommendations } from '../recommendationSelectors';
import { AnswerActions } from './AnswerActions';
import { DeferredActions } from './DeferredActions';
import { OrderLinkRow } from './OrderLinkRow';
import { RecommendationCard } from './RecommendationCard';

export function OrderRecommendationsSection({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const orders = useTable('work_orders');
  const canEdit = useCanEditLines(order);
  const canSendLink = useHasPermission('orders.edit') && order.status !== 'cancelled';

  const [ownRows, otherRows] = partition(
    listVehicleRecommendations(useRows('recommendations'), order.vehicle_id),
    (row) => row.order_id === order.id,
  );
  const deferredRows = otherRows.filter((row) => isRecommendationDeferred(row, orders));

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
      {canEdit && deferredRows.length > 0 && (
        <Section title="Рекомендовали в прошлый раз">
          {deferredRows.map((row) => (
            <RecommendationCard key={row.id} recommendation={row}>
              <DeferredActions recommendation={row} orderId={order.id} />
            </RecommendationCard>
          ))}
        </Section>
      )}
      {(canEdit || ownRows.length > 0) && (
        <Section title="Рекомендации" action={addButton}>
          {ownRows.map((row) => (
            <RecommendationCard key={row.id} recommendation={row}>
              {canEdit && isRecommendationOpen(row) && <AnswerActions recommendation={row} />}
            </RecommendationCard>
          ))}
          {ownRows.length === 0 && (
            <Card>
              <Text color="secondary">Нашли что-то ещё? Предложите клиенту</Text>
            </Card>
          )}
        </Section>
      )}
      {canSendLink && <OrderLinkRow order={order} />}
    </>
  );
}
