import { isRecommendationOpen } from '@domkrat/core/recommendations/schemas';
import type { ReactNode } from 'react';
import { useHasPermission, useRows, useTable } from '../../../sync/useCache';
import { Row, Section } from '../../../ui';
import {
  isRecommendationDeferred,
  listVehicleRecommendations,
} from '../model/recommendationSelectors';
import { DismissButton } from './DismissButton';
import { RecommendationCard } from './RecommendationCard';

export function VehicleRecommendationsSection({ vehicleId }: { vehicleId: string }): ReactNode {
  const orders = useTable('work_orders');
  const canEdit = useHasPermission('orders.edit');
  const recommendations = listVehicleRecommendations(useRows('recommendations'), vehicleId).filter(
    isRecommendationOpen,
  );
  if (recommendations.length === 0) {
    return null;
  }

  return (
    <Section title="Невыполненные рекомендации">
      {recommendations.map((recommendation) => (
        <RecommendationCard key={recommendation.id} recommendation={recommendation}>
          {canEdit && isRecommendationDeferred(recommendation, orders) && (
            <Row>
              <DismissButton recommendation={recommendation} />
            </Row>
          )}
        </RecommendationCard>
      ))}
    </Section>
  );
}
