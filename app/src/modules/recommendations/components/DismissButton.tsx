import type { Recommendation } from '@domkrat/core/recommendations/schemas';
import type { ReactNode } from 'react';
import { Button } from '../../../ui';
import { useRemoveRecommendation } from '../hooks/useRemoveRecommendation';

export function DismissButton({ recommendation }: { recommendation: Recommendation }): ReactNode {
  const removeRecommendation = useRemoveRecommendation();

  return (
    <Button
      label="Не нужно"
      variant="text"
      size="small"
      onPress={() => removeRecommendation(recommendation)}
    />
  );
}
