import { randomUUID } from 'node:crypto';
import type { CreateRecommendationInput } from '@domkrat/core/recommendations/schemas';
import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { recommendations } from '../../database/schema/recommendations';
import { resolveEditTime } from '../../writes/mergePatch';
import { getOrderRow } from '../orders/queries';
import { auditRecommendation } from './auditRecommendation';
import { getRecommendation } from './queries';
import { assertOfferPermitted, assertRecommendationOpen } from './recommendationChecks';

/** A finished order accepts a recommendation too: it is then offered in the vehicle's next order. */
export async function createRecommendation(
  context: WriteContext,
  { id = randomUUID(), previous_id, edited_at, ...fields }: CreateRecommendationInput,
): Promise<string> {
  const order = await getOrderRow(context, fields.order_id);
  await assertOfferPermitted(context, order.id, fields.offer);

  if (previous_id) {
    assertRecommendationOpen(await getRecommendation(context, previous_id));
    await context.database
      .update(recommendations)
      .set({ status: 'removed' })
      .where(matchRow(context, recommendations, previous_id));
  }

  await context.database.insert(recommendations).values({
    ...fields,
    org_id: order.org_id,
    id,
    vehicle_id: order.vehicle_id,
    created_by: context.employee.id,
    created_at: resolveEditTime(context, edited_at),
  });
  auditRecommendation(context, 'created', { ...fields, id });
  return id;
}
