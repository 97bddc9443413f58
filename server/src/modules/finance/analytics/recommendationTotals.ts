import type { RecommendationTotals } from '@domkrat/core/finance/analyticsSchemas';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { and, count, gte, lt, sql } from 'drizzle-orm';
import type { TenantContext } from '../../../context';
import { matchTenant, sumValues } from '../../../database/conditions';
import { recommendations } from '../../../database/schema/recommendations';
import { getRangeInstants } from '../rangeConditions';

const OFFER_TOTAL = sql`round((${recommendations.offer} ->> 'qty')::numeric * (${recommendations.offer} ->> 'price')::numeric)`;

/** Totals the recommendations made in `range` by their current status, without the removed ones. */
export async function getRecommendationTotals(
  context: TenantContext,
  range: DateRange,
): Promise<RecommendationTotals> {
  const { start, end } = getRangeInstants(context, range);
  const rows = await context.database
    .select({ status: recommendations.status, count: count(), amount: sumValues(OFFER_TOTAL) })
    .from(recommendations)
    .where(
      and(
        matchTenant(context, recommendations),
        gte(recommendations.created_at, start),
        lt(recommendations.created_at, end),
      ),
    )
    .groupBy(recommendations.status);

  function getTotal(status: keyof RecommendationTotals): { count: number; amount: number } {
    return rows.find((row) => row.status === status) ?? { count: 0, amount: 0 };
  }

  return {
    approved: getTotal('approved'),
    declined: getTotal('declined'),
    pending: getTotal('pending'),
  };
}
