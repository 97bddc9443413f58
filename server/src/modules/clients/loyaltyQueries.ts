import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import type { LoyaltyEntry } from '@domkrat/core/payments/schemas';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import type { ClientRow } from '../../database/schema/clients';
import { workOrders, type WorkOrderRow } from '../../database/schema/orders';
import { loyaltyEntries } from '../../database/schema/payments';
import { getClient } from './queries';

export async function listLoyaltyEntries(
  context: TenantContext,
  clientId: string,
  query: PageQuery,
): Promise<ListResponse<LoyaltyEntry>> {
  const client = await getClient(context, clientId);
  const pagination = createPagination(query, loyaltyEntries.created_at, loyaltyEntries.sequence);

  const rows = await context.database
    .select({ ...getTableColumns(loyaltyEntries), order_number: workOrders.number })
    .from(loyaltyEntries)
    .leftJoin(workOrders, matchReference(loyaltyEntries, loyaltyEntries.order_id, workOrders))
    .where(
      and(
        matchTenant(context, loyaltyEntries),
        eq(loyaltyEntries.client_id, client.id),
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(rows);
}

/** Returns the rate at which `order` earned points at its handover; 0 when it earned none. */
export async function getOrderEarnPercent(
  context: TenantContext,
  order: WorkOrderRow,
): Promise<number> {
  if (order.client_id === null) {
    return 0;
  }

  const [entry] = await context.database
    .select({ earn_pct: loyaltyEntries.earn_pct })
    .from(loyaltyEntries)
    .where(
      and(
        matchTenant(context, loyaltyEntries),
        eq(loyaltyEntries.client_id, order.client_id),
        eq(loyaltyEntries.order_id, order.id),
        eq(loyaltyEntries.kind, 'earned'),
      ),
    );

  return entry?.earn_pct ?? 0;
}

/** Returns the rate at which a handover earns points. Only a person earns them. */
export function getClientEarnPercent(context: TenantContext, client: ClientRow | null): number {
  return client?.kind === 'person' ? context.organisation.loyalty_earn_pct : 0;
}
