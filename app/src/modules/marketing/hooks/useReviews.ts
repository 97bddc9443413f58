import type { Review, ReviewSummary } from '@domkrat/core/marketing/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';
import { type ServerList, useServerList, useServerQuery } from '../../../api/useServerQuery';
import { listRows } from '../../../sync/tables';
import { useTable } from '../../../sync/useCache';
import {
  buildGetReviewRequest,
  buildGetReviewSummaryRequest,
  buildListReviewsRequest,
} from '../services/marketingRequests';

interface Reviews {
  summary: ReviewSummary | undefined;
  unhandledReviews: Review[];
  otherReviews: ServerList<Review>;
}

/** A null `mechanicId` selects the reviews of all mechanics. */
export function useReviews(mechanicId: string | null): Reviews {
  const filter = { mechanic_id: mechanicId ?? undefined };
  const { data: summary } = useServerQuery(buildGetReviewSummaryRequest(filter));
  const list = useServerList(buildListReviewsRequest(filter));

  // The cache holds exactly the unhandled low ratings.
  const cachedReviews = useTable('reviews');
  const unhandledReviews = orderBy(listRows(cachedReviews), ['created_at'], ['desc']).filter(
    (review) => mechanicId === null || review.mechanic_ids.includes(mechanicId),
  );
  const otherReviews = list.rows?.filter((review) => !cachedReviews.has(review.id));

  return { summary, unhandledReviews, otherReviews: { ...list, rows: otherReviews } };
}

export function useReviewQuery(reviewId: string): UseQueryResult<Review> {
  return useServerQuery(buildGetReviewRequest(reviewId));
}
