import { randomUUID } from 'node:crypto';
import {
  MAX_LOW_RATING,
  REVIEW_SOURCE_LABELS,
  type ReviewSource,
} from '@domkrat/core/marketing/schemas';
import type { TenantContext, TenantWriteContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { reviews, type ReviewRow } from '../../database/schema/marketing';
import { workOrders } from '../../database/schema/orders';
import { ConflictError } from '../../errors';
import { listEmployeeIdsWithPermission, notifyEmployees } from '../notifications/notifyEmployees';
import { addToReviewCounts } from './addToReviewCounts';
import { findOrderReview } from './queries';
import { listRatedMechanicIds } from './reviewMechanics';

const MAX_EXCERPT_LENGTH = 200;

export interface ReviewInput {
  order_id?: string | null;
  rating: number;
  /** When omitted, the text of the order's earlier review is kept. */
  text?: string;
  source: ReviewSource;
}

type OrderFields = Pick<ReviewRow, 'order_id' | 'order_number' | 'client_id' | 'mechanic_ids'>;

export async function loadOrderFields(
  context: TenantContext,
  orderId: string,
): Promise<OrderFields> {
  const order = await getRowById(context, workOrders, orderId);
  if (order.status !== 'closed') {
    throw new ConflictError(
      'review_before_handover',
      `Order ${orderId} has status ${order.status}`,
    );
  }

  return {
    order_id: orderId,
    order_number: order.number,
    client_id: order.client_id,
    mechanic_ids: await listRatedMechanicIds(context, orderId),
  };
}

/** Keeps the rating that staff last handled, or else the client's first one. */
function getPreviousRating(review: ReviewRow): number {
  return review.handled_at ? review.rating : (review.previous_rating ?? review.rating);
}

/** A different rating or text replaces the client's review and makes it unhandled again. */
export async function saveReview(context: TenantWriteContext, input: ReviewInput): Promise<string> {
  const { order_id: orderId, rating, source } = input;
  const orderFields = orderId ? await loadOrderFields(context, orderId) : undefined;
  const previousReview = orderId ? await findOrderReview(context, orderId) : undefined;

  const id = previousReview?.id ?? randomUUID();
  const text = input.text ?? previousReview?.text ?? '';
  if (previousReview?.rating === rating && previousReview.text === text) {
    return id;
  }

  const wasNotified = !!previousReview?.is_notified && !previousReview.handled_at;
  const shouldNotify =
    !wasNotified && rating <= MAX_LOW_RATING && rating !== previousReview?.rating;
  const is_notified = wasNotified || shouldNotify;
  const values = {
    rating,
    text,
    previous_rating: previousReview && getPreviousRating(previousReview),
    source,
    is_notified,
    handled_at: null,
    handled_by: null,
  };
  await context.database
    .insert(reviews)
    .values({
      ...orderFields,
      ...values,
      org_id: context.organisation.id,
      id,
      created_at: context.now,
    })
    .onConflictDoUpdate({ target: [reviews.org_id, reviews.id], set: values });

  const mechanicIds = (previousReview ?? orderFields)?.mechanic_ids ?? [];
  await addToReviewCounts(context, { rating, mechanic_ids: mechanicIds }, 1);
  if (previousReview) {
    await addToReviewCounts(context, previousReview, -1);
  }

  context.auditEvents.push({
    action: 'review.saved',
    entity_id: id,
    order_id: orderId ?? undefined,
    details: { rating, text },
  });

  if (shouldNotify) {
    const subject = orderFields
      ? `заказ № ${orderFields.order_number}`
      : REVIEW_SOURCE_LABELS[source];
    await notifyEmployees(
      context,
      await listEmployeeIdsWithPermission(context, 'marketing.manage'),
      {
        kind: 'low_rating',
        title: `Оценка ${rating} из 5: ${subject}`,
        body:
          Array.from(text).slice(0, MAX_EXCERPT_LENGTH).join('') ||
          'Свяжитесь с клиентом и узнайте, что случилось.',
        screen_path: 'reviews',
      },
    );
  }
  return id;
}
