import { randomUUID } from 'node:crypto';
import type { CreateRecommendationInput } from '@domkrat/core/recommendations/schemas';
import type { WriteContext } from '../../context';
import { resolveEditTime } from '../../writes/mergePatch';
import { getOrderRow } from '../orders/queries';
import { assertRecommendationOpen } from '../recommendations/assertRecommendationOpen';
import { auditRecommendation } from '../recommendations/auditRecommendation';
import { getRecommendation } from '../recommendations/queries';
import {
  insertRecommendation,
  saveRecommendationChanges,
} from '../recommendations/recommendationWrites';
import { assertOfferPermitted } from './assertOfferPermitted';

/** A finished order accepts a recommendation too: it is then offered in the vehicle's next order. */
export async function createRecommendation(
  context: WriteContext,
  {
    id = randomUUID(),
    previous_id,
    edited_at,
    ...fields
  }: CreateRecommendationInput & { is_urgent?: boolean },
): Promise<string> {
  const order = await getOrderRow(context, fields.order_id);
  await assertOfferPermitted(context, order.id, fields.offer);

  const previous = previous_id ? await getRecommendation(context, previous_id) : undefined;
  if (previous) {
    assertRecommendationOpen(previous);
    await saveRecommendationChanges(context, previous.id, { status: 'removed' });
  }

  await insertRecommendation(context, {
    ...fields,
    id,
    vehicle_id: order.vehicle_id,
    is_urgent: fields.is_urgent ?? previous?.is_urgent,
    created_by: context.employee.id,
    created_at: resolveEditTime(context, edited_at),
  });
  auditRecommendation(context, 'created', { ...fields, id });
  return id;
}
