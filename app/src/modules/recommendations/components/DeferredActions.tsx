import type { Recommendation } from '@domkrat/core/recommendations/schemas';
import type { ReactNode } from 'react';
import { Button, Row } from '../../../ui';
import { useCopyRecommendation } from '../hooks/useCopyRecommendation';
import { DismissButton } from './DismissButton';

interface Props {
  recommendation: Recommendation;
  /** The vehicle's current order. */
  orderId: string;
}

/** Offers an earlier order's recommendation again, at the catalogue's current price. */
export function DeferredActions({ recommendation, orderId }: Props): ReactNode {
  const copyToOrder = useCopyRecommendation(recommendation, orderId);

  return (
    <Row gap={16}>
      <Button fill label="Предложить снова" variant="outlined" size="small" onPress={copyToOrder} />
      <DismissButton recommendation={recommendation} />
    </Row>
  );
}
