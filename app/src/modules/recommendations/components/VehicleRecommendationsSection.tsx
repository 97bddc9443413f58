import { isRecommendationOpen } from '@domkrat/core/recommendations/schemas';
import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { Section } from '../../../ui';
import { listVehicleRecommendations } from '../model/recommendationSelectors';
import { RecommendationCard } from './RecommendationCard';

export function VehicleRecommendationsSection({ vehicleId }: { vehicleId: string }): ReactNode {
  const recommendations = listVehicleRecommendations(useRows('recommendations'), vehicleId).filter(
    isRecommendationOpen,
  );
  if (recommendations.length === 0) {
    return null;
  }

  return (
    <Section title="Невыполненные рекомендации">
      {recommendations.map((recommendation) => (
        <RecommendationCard key={recommendation.id} recommendation={recommendation} />
      ))}
    </Section>
  );
}
