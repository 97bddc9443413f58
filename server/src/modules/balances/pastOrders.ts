import { randomUUID } from 'node:crypto';
import { uniqBy } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchImportKeys } from '../../database/orderConditions';
import { workOrders } from '../../database/schema/orders';
import { recordPastVisits } from '../clients/clientWrites';
import { refreshDueServices } from '../dueServices/dueServiceWrites';
import { recordImportedOrders, type ImportedOrder } from './importedOrders';

export interface PastOrder extends Omit<ImportedOrder, 'id' | 'isPaid'> {
  import_key: string;
}

export async function listStoredImportKeys(
  context: TenantContext,
  importKeys: readonly string[],
): Promise<Set<string | null>> {
  const rows = await context.database
    .select({ import_key: workOrders.import_key })
    .from(workOrders)
    .where(matchImportKeys(context, importKeys));

  return new Set(rows.map((row) => row.import_key));
}

/** Adds paid orders to the history and sets `last_visit_at`. Skips a stored `import_key`. */
export async function recordPastOrders(
  context: TenantWriteContext,
  orders: readonly PastOrder[],
): Promise<void> {
  const storedKeys = await listStoredImportKeys(
    context,
    orders.map((order) => order.import_key),
  );
  const newOrders = uniqBy(orders, (order) => order.import_key).filter(
    (order) => !storedKeys.has(order.import_key),
  );

  await recordImportedOrders(
    context,
    newOrders.map((order) => ({ ...order, id: randomUUID(), isPaid: true })),
  );
  await refreshDueServices(
    context,
    newOrders.map((order) => order.vehicle_id),
  );
  await recordPastVisits(
    context,
    newOrders.map(({ client_id, date }) => ({ id: client_id, date })),
  );
}
