// Every statement that changes `work_orders` is in this file.
import { getOrderStatusForColumn } from '@domkrat/core/board/columnStatus';
import { sumMoney, type MethodAmount } from '@domkrat/core/payments/tenders';
import { and, eq, max, sql } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { matchRow, matchRows, matchTenant } from '../../database/conditions';
import { insertRows } from '../../database/insertRows';
import { matchImportKeys } from '../../database/orderConditions';
import type { BoardColumnRow } from '../../database/schema/board';
import { workOrders, type WorkOrderRow } from '../../database/schema/orders';
import { addRowAmount } from '../../database/storedTotals';

export type NewOrder = Omit<
  typeof workOrders.$inferInsert,
  'org_id' | 'number' | 'paid' | 'revision'
>;

/** Returns the number of the new order. */
export async function insertOrder(context: TenantWriteContext, order: NewOrder): Promise<number> {
  const lastNumber = context.database
    .select({ number: max(workOrders.number) })
    .from(workOrders)
    .where(matchTenant(context, workOrders));

  // The organisation's lock serialises inserts, so the numbers have no gaps.
  const [row] = await context.database
    .insert(workOrders)
    .values({
      ...order,
      org_id: context.organisation.id,
      number: sql`coalesce(${lastNumber}, 0) + 1`,
    })
    .returning({ number: workOrders.number });

  if (!row) {
    throw new Error(`The insert of order ${order.id} returned no row`);
  }
  return row.number;
}

/** Inserts closed orders with the next numbers. `paid` is what was paid outside the app. */
export async function insertImportedOrders(
  context: TenantWriteContext,
  orders: readonly (Omit<NewOrder, 'kind' | 'status'> & { paid: number })[],
): Promise<void> {
  const [last] = await context.database
    .select({ number: max(workOrders.number) })
    .from(workOrders)
    .where(matchTenant(context, workOrders));
  const firstNumber = (last?.number ?? 0) + 1;

  await insertRows(
    context,
    workOrders,
    orders.map((order, index) => ({
      ...order,
      kind: 'imported' as const,
      status: 'closed' as const,
      number: firstNumber + index,
    })),
  );
}

/** Clears `import_key`, so that the same orders can be imported again. */
export async function cancelPastOrders(
  context: TenantWriteContext,
  importKeys: readonly string[],
  reason: string,
): Promise<WorkOrderRow[]> {
  return context.database
    .update(workOrders)
    .set({ status: 'cancelled', cancellation_reason: reason, import_key: null, paid: 0 })
    .where(matchImportKeys(context, importKeys))
    .returning();
}

export async function saveOrderChanges(
  context: TenantWriteContext,
  id: string,
  changes: Partial<Omit<NewOrder, 'id'>>,
): Promise<void> {
  await context.database
    .update(workOrders)
    .set(changes)
    .where(matchRow(context, workOrders, id));
}

/** For the payment ledger only: `paid` is the sum of the order's money entries. */
export async function addPaidAmounts(
  context: TenantWriteContext,
  entries: readonly (MethodAmount & { order_id: string })[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }

  const amountsById = mapValues(
    groupBy(entries, (entry) => entry.order_id),
    (orderEntries) => sumMoney(orderEntries),
  );
  await context.database
    .update(workOrders)
    .set({ paid: addRowAmount(workOrders.paid, workOrders.id, amountsById) })
    .where(matchRows(context, workOrders, Object.keys(amountsById)));
}

/** Moves every order of a custom column. */
export async function moveColumnOrders(
  context: TenantWriteContext,
  column: BoardColumnRow,
  targetColumn: BoardColumnRow,
): Promise<void> {
  const movedOrders = await context.database
    .update(workOrders)
    .set({
      column_id: targetColumn.id,
      status: getOrderStatusForColumn(targetColumn.system_status),
    })
    .where(
      and(
        matchTenant(context, workOrders),
        // Every order of a custom column is open; the condition lets the status index be used.
        eq(workOrders.status, 'open'),
        eq(workOrders.column_id, column.id),
      ),
    )
    .returning({ id: workOrders.id });

  for (const { id } of movedOrders) {
    context.auditEvents.push({
      action: 'order.moved',
      entity_id: id,
      order_id: id,
      details: { column_title: targetColumn.title },
    });
  }
}
