import { addDays } from '@domkrat/core/common/localTime';
import {
  RECENT_REVENUE_DAY_COUNT,
  type Dashboard,
  type RevenueByDate,
} from '@domkrat/core/dashboard/schemas';
import { ACTIVE_ORDER_STATUSES } from '@domkrat/core/orders/orderStatus';
import { and, eq, gt, inArray, ne } from 'drizzle-orm';
import { getToday, type EmployeeContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { selectDate } from '../../database/opaqueValues';
import { financeDailyTotals } from '../../database/schema/finance';
import { workOrders } from '../../database/schema/orders';
import { cashShifts } from '../../database/schema/shifts';

/** Returns undefined without `revenue.view`. */
export async function getRecentRevenue(
  context: EmployeeContext,
): Promise<RevenueByDate | undefined> {
  if (!context.permissions.has('revenue.view')) {
    return undefined;
  }

  const { date, revenue } = financeDailyTotals;
  const lastExcludedDate = addDays(getToday(context), -RECENT_REVENUE_DAY_COUNT);
  const rows = await context.database
    .select({ date, revenue })
    .from(financeDailyTotals)
    .where(
      and(
        matchTenant(context, financeDailyTotals),
        gt(date, selectDate(lastExcludedDate)),
        ne(revenue, 0),
      ),
    );

  return Object.fromEntries(rows.map((row) => [row.date, row.revenue]));
}

export async function getDashboard(context: EmployeeContext): Promise<Dashboard> {
  const revenueByDate = await getRecentRevenue(context);
  const openOrderCount = await context.database.$count(
    workOrders,
    and(matchTenant(context, workOrders), inArray(workOrders.status, ACTIVE_ORDER_STATUSES)),
  );
  const openShiftCount = await context.database.$count(
    cashShifts,
    and(matchTenant(context, cashShifts), eq(cashShifts.status, 'open')),
  );

  return {
    revenue_today: revenueByDate && (revenueByDate[getToday(context)] ?? 0),
    open_order_count: openOrderCount,
    shift_status: openShiftCount > 0 ? 'open' : 'closed',
  };
}
