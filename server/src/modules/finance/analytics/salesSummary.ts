import { KOPECKS_PER_ROUBLE } from '@domkrat/core/common/money';
import type { SalesSummary } from '@domkrat/core/finance/analyticsSchemas';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { TENDER_METHODS } from '@domkrat/core/payments/schemas';
import { and, eq, gt, gte, inArray, isNull, lt, ne, not, sql } from 'drizzle-orm';
import { zipObject } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { matchTenant, sumValues } from '../../../database/conditions';
import { bankTransfers } from '../../../database/schema/bankTransfers';
import { saleDailyTotals } from '../../../database/schema/finance';
import { workOrders } from '../../../database/schema/orders';
import { payments } from '../../../database/schema/payments';
import { getRangeInstants, matchDateRange } from '../rangeConditions';
import { countRows, getAggregateRow } from './aggregates';

type RepairTotals = Pick<
  SalesSummary,
  'order_count' | 'new_client_count' | 'returning_client_count'
> & { sales: number };

/** Only repairs count. An imported order shows that its client has visited before. */
function sumRepairs(context: TenantContext, range: DateRange): Promise<RepairTotals> {
  const { start, end } = getRangeInstants(context, range);
  const { closed_at, kind, total, points_spent } = workOrders;
  const isCounted = sql`(${eq(kind, 'repair')} and ${gte(closed_at, start)})`;

  const visits = context.database
    .select({
      order_count: countRows(isCounted).as('order_count'),
      earlier_count: countRows(not(isCounted)).as('earlier_count'),
      sales: sumValues(
        sql`${total} - ${points_spent}::bigint * ${KOPECKS_PER_ROUBLE}`,
        isCounted,
      ).as('sales'),
    })
    .from(workOrders)
    .where(
      and(
        matchTenant(context, workOrders),
        eq(workOrders.status, 'closed'),
        inArray(kind, ['repair', 'imported']),
        lt(closed_at, end),
      ),
    )
    .groupBy(workOrders.client_id)
    .as('client_visits');

  return getAggregateRow(
    context.database
      .select({
        sales: sumValues(visits.sales),
        order_count: sumValues(visits.order_count),
        new_client_count: countRows(eq(visits.earlier_count, 0)),
        returning_client_count: countRows(gt(visits.earlier_count, 0)),
      })
      .from(visits)
      .where(gt(visits.order_count, 0)),
  );
}

function sumSalesByKind(
  context: TenantContext,
  range: DateRange,
): Promise<SalesSummary['sales_by_kind']> {
  const { amount, kind } = saleDailyTotals;

  return getAggregateRow(
    context.database
      .select({
        service: sumValues(amount, eq(kind, 'service')),
        goods: sumValues(amount, eq(kind, 'goods')),
      })
      .from(saleDailyTotals)
      .where(matchDateRange(context, saleDailyTotals, range)),
  );
}

async function sumRevenueByMethod(
  context: TenantContext,
  range: DateRange,
): Promise<SalesSummary['revenue_by_method']> {
  const { amount, method } = payments;
  const methodSums = TENDER_METHODS.map((tenderMethod) =>
    sumValues(amount, eq(method, tenderMethod)),
  );

  const tillRevenue = await getAggregateRow(
    context.database
      .select(zipObject(TENDER_METHODS, methodSums))
      .from(payments)
      .where(and(matchDateRange(context, payments, range), isNull(payments.bank_transfer_id))),
  );
  const transfers = await getAggregateRow(
    context.database
      .select({ amount: sumValues(bankTransfers.amount, ne(bankTransfers.kind, 'opening')) })
      .from(bankTransfers)
      .where(matchDateRange(context, bankTransfers, range)),
  );
  return { ...tillRevenue, bank_transfer: tillRevenue.bank_transfer + transfers.amount };
}

export async function getSalesSummary(
  context: TenantContext,
  range: DateRange,
): Promise<SalesSummary> {
  const { sales, ...counts } = await sumRepairs(context, range);

  return {
    ...counts,
    average_order: counts.order_count === 0 ? 0 : Math.round(sales / counts.order_count),
    sales_by_kind: await sumSalesByKind(context, range),
    revenue_by_method: await sumRevenueByMethod(context, range),
  };
}
