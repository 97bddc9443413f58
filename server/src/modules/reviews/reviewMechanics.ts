import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import { and, eq } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { reviews } from '../../database/schema/marketing';
import { orderLines } from '../../database/schema/orders';
import { addToReviewCounts } from './addToReviewCounts';
import { listOrderReviews } from './queries';

/** A review rates every mechanic of the order's services. */
export async function listRatedMechanicIds(
  context: TenantContext,
  orderId: string,
): Promise<string[]> {
  const lines = await context.database
    .select({ mechanic_shares: orderLines.mechanic_shares })
    .from(orderLines)
    .where(
      and(
        matchTenant(context, orderLines),
        eq(orderLines.order_id, orderId),
        eq(orderLines.kind, 'service'),
      ),
    )
    .orderBy(orderLines.sequence);

  return listOrderMechanicIds({ lines });
}

/** Moves the order's reviews to its mechanics after a reassignment. */
export async function refreshReviewMechanics(
  context: TenantWriteContext,
  orderId: string,
): Promise<void> {
  for (const review of await listOrderReviews(context, orderId)) {
    const mechanic_ids = await listRatedMechanicIds(context, orderId);
    await context.database
      .update(reviews)
      .set({ mechanic_ids })
      .where(matchRow(context, reviews, review.id));
    await addToReviewCounts(context, review, -1);
    await addToReviewCounts(context, { ...review, mechanic_ids }, 1);
  }
}
