import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import {
  MAX_CAMPAIGN_SIZE,
  type CampaignTemplate,
  type WinbackClient,
  type WinbackSelection,
} from '@domkrat/core/marketing/winbackSchemas';
import type { TyreSeason } from '@domkrat/core/tyreStorage/schemas';
import { and, desc, isNotNull, ne, not, sql, type SQL } from 'drizzle-orm';
import { type TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { clients } from '../../database/schema/clients';
import {
  matchClientWithTyreSet,
  matchLapsedClient,
  selectSkipReason,
} from '../messages/winbackEligibility';

/** Returns the clients with the latest visit first. */
export async function listWinbackClients(
  context: TenantContext,
  query: PageQuery,
): Promise<ListResponse<WinbackClient>> {
  const pagination = createPagination(query, clients.last_visit_at, clients.id);
  const rows = await context.database
    .select({
      id: clients.id,
      name: clients.name,
      last_visit_at: clients.last_visit_at,
      skip_reason: selectSkipReason(context, 'winback'),
    })
    .from(clients)
    .where(and(matchTenant(context, clients), matchLapsedClient(context), pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(rows);
}

/** Returns up to one campaign of `audience` who have a messenger and no skip reason. */
async function selectRecipients(
  context: TenantContext,
  template: CampaignTemplate,
  audience: SQL | undefined,
): Promise<WinbackSelection> {
  const rows = await context.database
    .select({ id: clients.id })
    .from(clients)
    .where(
      and(
        matchTenant(context, clients),
        audience,
        ne(clients.messenger, 'none'),
        // Implied by the next condition, but it spares the subqueries for most clients.
        isNotNull(clients.marketing_consent_at),
        // Equivalent to `is null`, for which the planner expects 0.5% of the rows and therefore
        // sorts all clients instead of reading the index on `last_visit_at` up to the limit.
        sql`num_nulls(${selectSkipReason(context, template)}) <> 0`,
      ),
    )
    .orderBy(desc(clients.last_visit_at), desc(clients.id))
    .limit(MAX_CAMPAIGN_SIZE);

  return { client_ids: rows.map((row) => row.id) };
}

export function getWinbackSelection(context: TenantContext): Promise<WinbackSelection> {
  return selectRecipients(context, 'winback', matchLapsedClient(context));
}

export function getTyreSelection(
  context: TenantContext,
  season: TyreSeason,
): Promise<WinbackSelection> {
  const audience = and(matchClientWithTyreSet(context, season), not(clients.archived));
  return selectRecipients(context, 'tyre_invitation', audience);
}
