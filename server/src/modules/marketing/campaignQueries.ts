import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import type { Campaign, CampaignDetail } from '@domkrat/core/marketing/winbackSchemas';
import type { MessageStatus } from '@domkrat/core/messages/schemas';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchReference, matchRow, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { winbackCampaigns, winbackSkips } from '../../database/schema/marketing';
import { messageLogs } from '../../database/schema/messages';
import { NotFoundError } from '../../errors';

function countCampaignRows(
  table: typeof messageLogs | typeof winbackSkips,
  filter?: SQL,
): SQL<number> {
  const condition = and(matchReference(table, table.campaign_id, winbackCampaigns), filter);
  return sql`(select count(*) from ${table} where ${condition})`.mapWith(Number);
}

function countMessages(status: MessageStatus): SQL<number> {
  return countCampaignRows(messageLogs, eq(messageLogs.status, status));
}

const PENDING_CLIENT_COUNT = sql`cardinality(${winbackCampaigns.pending_client_ids})`;

const CAMPAIGN_FIELDS = {
  id: winbackCampaigns.id,
  sequence: winbackCampaigns.sequence,
  created_at: winbackCampaigns.created_at,
  queued_count: sql`${PENDING_CLIENT_COUNT} + ${countMessages('queued')}`.mapWith(Number),
  sent_count: countMessages('sent'),
  failed_count: countMessages('failed'),
  unconfirmed_count: countCampaignRows(
    messageLogs,
    and(eq(messageLogs.status, 'failed'), eq(messageLogs.failure_reason, 'outcome_unknown')),
  ),
  skipped_count: countCampaignRows(winbackSkips),
};

/** Returns the newest campaigns first. */
export async function listCampaigns(
  context: TenantContext,
  query: PageQuery,
): Promise<ListResponse<Campaign>> {
  const pagination = createPagination(
    query,
    winbackCampaigns.created_at,
    winbackCampaigns.sequence,
  );
  const rows = await context.database
    .select(CAMPAIGN_FIELDS)
    .from(winbackCampaigns)
    .where(and(matchTenant(context, winbackCampaigns), pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(rows);
}

export async function getCampaignDetail(
  context: TenantContext,
  id: string,
): Promise<CampaignDetail> {
  const [campaign] = await context.database
    .select(CAMPAIGN_FIELDS)
    .from(winbackCampaigns)
    .where(matchRow(context, winbackCampaigns, id));
  if (!campaign) {
    throw new NotFoundError('Campaign', id);
  }

  const failures = await context.database
    .select({ id: messageLogs.client_id, reason: messageLogs.failure_reason })
    .from(messageLogs)
    .where(
      and(
        matchTenant(context, messageLogs),
        eq(messageLogs.campaign_id, id),
        eq(messageLogs.status, 'failed'),
      ),
    )
    .orderBy(messageLogs.sequence);
  const skips = await context.database
    .select({ id: winbackSkips.client_id, reason: winbackSkips.reason })
    .from(winbackSkips)
    .where(and(matchTenant(context, winbackSkips), eq(winbackSkips.campaign_id, id)))
    .orderBy(winbackSkips.reason, winbackSkips.client_id);

  const failedClients = failures.map((row) => ({ ...row, reason: row.reason ?? 'undeliverable' }));
  return { ...campaign, unreached_clients: [...failedClients, ...skips] };
}
