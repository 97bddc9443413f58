import { KOPECKS_PER_ROUBLE } from '@domkrat/core/common/money';
import { and, eq, gte, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { fiscalDocuments } from '../../database/schema/fiscal';
import { workOrders } from '../../database/schema/orders';
import { getRetentionStart, type SyncSource } from '../../syncSource';
import { listOrderDetails } from './orderDetails';

/** Matches orders that are unfinished, finished recently, or have debt or an unresolved receipt. */
function matchCachedOrders(context: EmployeeContext): SQL | undefined {
  const { total, points_spent, returned_amount, paid } = workOrders;
  const hasAmountDue = sql`${total} <> ${points_spent}::bigint * ${KOPECKS_PER_ROUBLE} + ${returned_amount} + ${paid}`;
  const unresolvedOrderIds = context.database
    .select({ order_id: fiscalDocuments.order_id })
    .from(fiscalDocuments)
    .where(
      and(
        matchTenant(context, fiscalDocuments),
        inArray(fiscalDocuments.status, ['pending', 'failed']),
      ),
    );

  return or(
    isNull(workOrders.closed_at),
    gte(workOrders.closed_at, getRetentionStart(context)),
    and(eq(workOrders.status, 'closed'), hasAmountDue),
    inArray(workOrders.id, unresolvedOrderIds),
  );
}

export const orderSyncSource: SyncSource = {
  name: 'work_orders',
  keyColumns: workOrders,
  matchCachedRows: matchCachedOrders,
  loadRows: listOrderDetails,
};
