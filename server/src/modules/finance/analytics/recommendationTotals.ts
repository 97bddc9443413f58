import type { RecommendationTotals } from '@domkrat/core/finance/analyticsSchemas';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import type { Recommendation } from '@domkrat/core/recommendations/schemas';
import { and, count, gte, lt, sql } from 'drizzle-orm';
import type { TenantContext } from '../../../context';
import { matchTenant, sumValues } from '../../../database/conditions';
import { recommendations } from '../../../database/schema/recommendations';
import { getRangeInstants } from '../rangeConditions';

const OFFER_TOTAL = sql`round((${recommendations.offer} ->> 'qty')::numeric * (${recommendations.offer} ->> 'price')::numeric)`;

/** An approved recommendation cannot be removed, so a removed one with an answer was declined. */
const REPORTED_STATUS = sql<Recommendation['status']>`case
  when ${recommendations.status} = 'removed' and ${recommendations.answered_at} is not null
  then 'declined' else ${recommendations.status} end`;

/** Totals the recommendations made in `range` by their answer. Omits those removed without one. */
export async function getRecommendationTotals(
  context: TenantContext,
  range: DateRange,
): Promise<RecommendationTotals> {
  const { start, end } = getRangeInstants(context, range);
  const rows = await context.database
    .select({ status: REPORTED_STATUS, count: count(), amount: sumValues(OFFER_TOTAL) })
    .from(recommendations)
    .where(
      and(
        matchTenant(context, recommendations),
        gte(recommendations.created_at, start),
        lt(recommendations.created_at, end),
      ),
    )
    .groupBy(REPORTED_STATUS);

  function getTotal(status: keyof RecommendationTotals): { count: number; amount: number } {
    return rows.find((row) => row.status === status) ?? { count: 0, amount: 0 };
  }

  return {
    approved: getTotal('approved'),
    declined: getTotal('declined'),
    pending: getTotal('pending'),
  };
}
