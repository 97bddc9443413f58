import type { Details } from '@domkrat/core/api/envelope';
import { calculateOfferTotal, type Answer } from '@domkrat/core/recommendations/schemas';
import type { TenantWriteContext } from '../../context';
import type { RecommendationRow } from '../../database/schema/recommendations';

export function auditRecommendation(
  context: TenantWriteContext,
  eventName: 'created' | 'updated' | 'removed' | Answer,
  { id, order_id, offer }: Pick<RecommendationRow, 'id' | 'order_id' | 'offer'>,
  details: Details = {},
): void {
  context.auditEvents.push({
    action: `recommendation.${eventName}`,
    entity_id: id,
    order_id,
    details: { name: offer.name, total: calculateOfferTotal(offer), ...details },
  });
}
