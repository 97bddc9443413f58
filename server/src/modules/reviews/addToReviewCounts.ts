import { reviewCounts, type ReviewRow } from '../../database/schema/marketing';
import { addInsertedValue, type TotalsContext } from '../../database/storedTotals';

/** Adds `countChange` to the count of the review's rating, overall and for each of its mechanics. */
export async function addToReviewCounts(
  context: TotalsContext,
  { rating, mechanic_ids }: Pick<ReviewRow, 'rating' | 'mechanic_ids'>,
  countChange: number,
): Promise<void> {
  const rows = [...mechanic_ids, null].map((mechanicId) => ({
    org_id: context.organisation.id,
    mechanic_id: mechanicId,
    rating,
    review_count: countChange,
  }));

  await context.database
    .insert(reviewCounts)
    .values(rows)
    .onConflictDoUpdate({
      target: [reviewCounts.org_id, reviewCounts.mechanic_id, reviewCounts.rating],
      set: { review_count: addInsertedValue(reviewCounts.review_count) },
    });
}
