import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import { and, desc } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchClientPhones } from '../../database/clientConditions';
import { matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { getRowById } from '../../database/rowsById';
import { clients, type ClientRow } from '../../database/schema/clients';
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

/** Among the clients who share a phone, the newest one that is not archived comes first. */
export function listCallers(context: TenantContext, phones: string[]): Promise<ClientRow[]> {
  return context.database
    .select()
    .from(clients)
    .where(and(matchTenant(context, clients), matchClientPhones(phones)))
    .orderBy(clients.archived, desc(clients.created_at));
}

export async function findClientName(
  context: TenantContext,
  phone: string,
): Promise<string | undefined> {
  const [client] = await listCallers(context, [phone]);
  return client?.name;
}
