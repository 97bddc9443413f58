import { and, inArray, sql, type SQL } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { ORDER_AMOUNT_DUE } from '../../database/orderConditions';
import { fiscalDocuments, IS_UNRESOLVED } from '../../database/schema/fiscal';
import { workOrders } from '../../database/schema/orders';
import { addRetentionPeriod, type SyncSource } from '../../syncSource';
import { listOrderDetails } from './orderDetails';

/** Keeps an order while it is unfinished or has debt or an unresolved receipt. */
function selectOrderExpiry(context: EmployeeContext): SQL {
  const unresolvedOrderIds = context.database
    .select({ order_id: fiscalDocuments.order_id })
    .from(fiscalDocuments)
    .where(and(matchTenant(context, fiscalDocuments), IS_UNRESOLVED));

  return sql`case
    when ${workOrders.status} = 'closed' and ${ORDER_AMOUNT_DUE} <> 0 then null
    when ${inArray(workOrders.id, unresolvedOrderIds)} then null
    else ${addRetentionPeriod(workOrders.closed_at)}
  end`;
}

export const orderSyncSource: SyncSource = {
  name: 'work_orders',
  keyColumns: workOrders,
  selectCacheExpiry: selectOrderExpiry,
  maxBatchRowCount: 100,
  loadRows: listOrderDetails,
};
