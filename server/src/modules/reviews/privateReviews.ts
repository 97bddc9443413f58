import type { CreateReviewInput } from '@domkrat/core/marketing/schemas';
import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { reviews, type ReviewRow } from '../../database/schema/marketing';
import { ConflictError } from '../../errors';
import { addToReviewCounts } from './addToReviewCounts';
import { getReview, listOrderReviews } from './queries';
import { loadOrderFields, saveReview } from './saveReview';

const EMPTY_ORDER_FIELDS = {
  order_id: null,
  order_number: null,
  client_id: null,
  mechanic_ids: [],
};

async function assertOrderUnreviewed(context: WriteContext, orderId: string): Promise<void> {
  if ((await listOrderReviews(context, orderId)).length > 0) {
    throw new ConflictError('review_exists', `Order ${orderId} already has a review`);
  }
}

async function getPrivateReview(context: WriteContext, id: string): Promise<ReviewRow> {
  const review = await getReview(context, id);
  if (!review.is_private) {
    throw new ConflictError(
      'review_not_editable',
      `Review ${id} has source ${review.source}, so only its client can change it`,
    );
  }
  return review;
}

function auditReview(
  context: WriteContext,
  action: 'review.updated' | 'review.deleted',
  { id, order_id, rating, text }: ReviewRow,
): void {
  context.auditEvents.push({
    action,
    entity_id: id,
    order_id: order_id ?? undefined,
    details: { rating, text },
  });
}

export async function createReview(
  context: WriteContext,
  input: CreateReviewInput,
): Promise<string> {
  if (input.order_id) {
    await assertOrderUnreviewed(context, input.order_id);
  }
  return saveReview(context, input);
}

export async function replaceReview(
  context: WriteContext,
  id: string,
  { order_id, rating, text = '', source }: CreateReviewInput,
): Promise<string> {
  const review = await getPrivateReview(context, id);
  if (order_id && order_id !== review.order_id) {
    await assertOrderUnreviewed(context, order_id);
  }

  const orderFields = order_id ? await loadOrderFields(context, order_id) : EMPTY_ORDER_FIELDS;
  const values = { ...orderFields, rating, text, source };
  await context.database
    .update(reviews)
    .set(values)
    .where(matchRow(context, reviews, id));
  await addToReviewCounts(context, values, 1);
  await addToReviewCounts(context, review, -1);

  auditReview(context, 'review.updated', { ...review, ...values });
  return id;
}

export async function deleteReview(context: WriteContext, id: string): Promise<string> {
  const review = await getPrivateReview(context, id);

  await context.database.delete(reviews).where(matchRow(context, reviews, id));
  await addToReviewCounts(context, review, -1);

  auditReview(context, 'review.deleted', review);
  return id;
}
