import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { reviews } from '../../database/schema/marketing';
import { getReview } from './queries';

export async function markReviewHandled(
  context: WriteContext,
  id: string,
  note: string,
): Promise<string> {
  const review = await getReview(context, id);

  await context.database
    .update(reviews)
    .set({ handled_at: context.now, handled_by: context.employee.id, handling_note: note })
    .where(matchRow(context, reviews, id));
  context.auditEvents.push({
    action: 'review.handled',
    entity_id: id,
    order_id: review.order_id ?? undefined,
    details: { note },
  });
  return id;
}
