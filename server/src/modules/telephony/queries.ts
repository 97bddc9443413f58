import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import { and, desc } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchClientPhones } from '../../database/clientConditions';
import { matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { getRowById } from '../../database/rowsById';
import { clients } from '../../database/schema/clients';
import { calls, type CallRow } from '../../database/schema/telephony';

export function getCall(context: TenantContext, id: string): Promise<CallRow> {
  return getRowById(context, calls, id);
}

export async function listCalls(
  context: TenantContext,
  query: PageQuery,
): Promise<ListResponse<CallRow>> {
  const pagination = createPagination(query, calls.started_at, calls.id);
  const rows = await context.database
    .select()
    .from(calls)
    .where(and(matchTenant(context, calls), pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(rows);
}

/** Among the clients who share `phone`, prefers the newest one that is not archived. */
export async function findClientName(
  context: TenantContext,
  phone: string,
): Promise<string | undefined> {
  const [client] = await context.database
    .select({ name: clients.name })
    .from(clients)
    .where(and(matchTenant(context, clients), matchClientPhones([phone])))
    .orderBy(clients.archived, desc(clients.created_at))
    .limit(1);

  return client?.name;
}
