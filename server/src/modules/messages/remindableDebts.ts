import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import { clients, type ClientRow } from '../../database/schema/clients';
import { workOrders } from '../../database/schema/orders';
import { instalmentPlans, type InstalmentPlanRow } from '../../database/schema/payments';
import { matchInvoicedOrder } from '../invoices/queries';

export interface RemindableDebt {
  plan: InstalmentPlanRow;
  number: number;
  client: Pick<ClientRow, 'id' | 'kind'>;
}

/** Returns the open plans that satisfy `condition`. A company is reminded only of invoiced orders. */
export function listRemindableDebts(
  context: TenantContext,
  condition: SQL | undefined,
): Promise<RemindableDebt[]> {
  return context.database
    .select({
      plan: instalmentPlans,
      number: workOrders.number,
      client: { id: clients.id, kind: clients.kind },
    })
    .from(instalmentPlans)
    .innerJoin(workOrders, matchReference(instalmentPlans, instalmentPlans.order_id, workOrders))
    .innerJoin(clients, matchReference(workOrders, workOrders.client_id, clients))
    .where(
      and(
        matchTenant(context, instalmentPlans),
        sql`${instalmentPlans.status} <> 'closed'`,
        or(eq(clients.kind, 'person'), matchInvoicedOrder(context)),
        condition,
      ),
    )
    .orderBy(instalmentPlans.next_due, workOrders.number);
}

/** Debts with one key share a reminder: a person's order, or all orders of a company. */
export function getReminderKey({ client, plan }: RemindableDebt): string {
  return client.kind === 'company' ? client.id : plan.order_id;
}

/** Returns the debts that a reminder about the order covers. */
export function listCoveredDebts(
  context: TenantContext,
  clientId: string,
  orderId: string,
): Promise<RemindableDebt[]> {
  return listRemindableDebts(
    context,
    and(eq(clients.id, clientId), or(eq(clients.kind, 'company'), eq(workOrders.id, orderId))),
  );
}
