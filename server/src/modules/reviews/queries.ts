import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import {
  MAX_LOW_RATING,
  RATINGS,
  type ReviewFilter,
  type ReviewSummary,
} from '@domkrat/core/marketing/schemas';
import { and, arrayContains, eq, isNull, lte } from 'drizzle-orm';
import { round, sumBy } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchRows, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { getRowById } from '../../database/rowsById';
import { reviewCounts, reviews, type ReviewRow } from '../../database/schema/marketing';

export const IS_UNHANDLED_LOW_RATING = and(
  lte(reviews.rating, MAX_LOW_RATING),
  isNull(reviews.handled_at),
);

export function getReview(context: TenantContext, id: string): Promise<ReviewRow> {
  return getRowById(context, reviews, id);
}

/** An order has at most one private review and one from its client. */
export function listOrderReviews(context: TenantContext, orderId: string): Promise<ReviewRow[]> {
  return context.database
    .select()
    .from(reviews)
    .where(and(matchTenant(context, reviews), eq(reviews.order_id, orderId)));
}

/** Returns the review that the order's client left. */
export async function findOrderReview(
  context: TenantContext,
  orderId: string,
): Promise<ReviewRow | undefined> {
  return (await listOrderReviews(context, orderId)).find((review) => !review.is_private);
}

export function listUnhandledReviewsByIds(
  context: TenantContext,
  ids: string[],
): Promise<ReviewRow[]> {
  return context.database
    .select()
    .from(reviews)
    .where(and(matchRows(context, reviews, ids), IS_UNHANDLED_LOW_RATING));
}

/** Returns the newest reviews first. */
export async function listReviews(
  context: TenantContext,
  query: PageQuery & ReviewFilter,
): Promise<ListResponse<ReviewRow>> {
  const pagination = createPagination(query, reviews.created_at, reviews.sequence);
  const rows = await context.database
    .select()
    .from(reviews)
    .where(
      and(
        matchTenant(context, reviews),
        query.mechanic_id ? arrayContains(reviews.mechanic_ids, [query.mechanic_id]) : undefined,
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(rows);
}

export async function getReviewSummary(
  context: TenantContext,
  { mechanic_id }: ReviewFilter,
): Promise<ReviewSummary> {
  const rows = await context.database
    .select({ rating: reviewCounts.rating, review_count: reviewCounts.review_count })
    .from(reviewCounts)
    .where(
      and(
        matchTenant(context, reviewCounts),
        mechanic_id ? eq(reviewCounts.mechanic_id, mechanic_id) : isNull(reviewCounts.mechanic_id),
      ),
    );

  const reviewCount = sumBy(rows, (row) => row.review_count);
  const ratingSum = sumBy(rows, (row) => row.rating * row.review_count);

  return {
    review_count: reviewCount,
    average_rating: reviewCount > 0 ? round(ratingSum / reviewCount, 1) : null,
    distribution: RATINGS.map(
      (rating) => rows.find((row) => row.rating === rating) ?? { rating, review_count: 0 },
    ),
  };
}
