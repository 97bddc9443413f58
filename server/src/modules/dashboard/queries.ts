import { addDays } from '@domkrat/core/common/localTime';
import {
  RECENT_REVENUE_DAY_COUNT,
  type Dashboard,
  type RevenueByDate,
} from '@domkrat/core/dashboard/schemas';
import { ACTIVE_ORDER_STATUSES } from '@domkrat/core/orders/orderStatus';
import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import { getToday, type EmployeeContext } from '../../context';
import { matchTenant, sumValues } from '../../database/conditions';
import { definePreparedQuery } from '../../database/connection';
import { workOrders } from '../../database/schema/orders';
import { payments } from '../../database/schema/payments';
import { cashShifts } from '../../database/schema/shifts';

const prepareRevenueSelect = definePreparedQuery((database) =>
  database
    .select({ date: payments.date, amount: sumValues(payments.amount) })
    .from(payments)
    .where(
      and(
        eq(payments.org_id, sql.placeholder('orgId')),
        gt(payments.date, sql.placeholder('lastExcludedDate')),
        ne(payments.method, 'instalment'),
      ),
    )
    .groupBy(payments.date)
    .prepare('select_recent_revenue'),
);

/** Returns undefined without `revenue.view`. */
export async function getRecentRevenue(
  context: EmployeeContext,
): Promise<RevenueByDate | undefined> {
  if (!context.permissions.has('revenue.view')) {
    return undefined;
  }

  const rows = await prepareRevenueSelect(context.database).execute({
    orgId: context.organisation.id,
    lastExcludedDate: addDays(getToday(context), -RECENT_REVENUE_DAY_COUNT),
  });
  return Object.fromEntries(rows.map(({ date, amount }) => [date, amount]));
}

export async function getDashboard(context: EmployeeContext): Promise<Dashboard> {
  const [revenueByDate, openOrderCount, openShiftCount] = await Promise.all([
    getRecentRevenue(context),
    context.database.$count(
      workOrders,
      and(matchTenant(context, workOrders), inArray(workOrders.status, ACTIVE_ORDER_STATUSES)),
    ),
    context.database.$count(
      cashShifts,
      and(matchTenant(context, cashShifts), eq(cashShifts.status, 'open')),
    ),
  ]);

  return {
    revenue_today: revenueByDate && (revenueByDate[getToday(context)] ?? 0),
    open_order_count: openOrderCount,
    shift_status: openShiftCount > 0 ? 'open' : 'closed',
  };
}
