import { and, arrayContains, sql } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { winbackCampaigns, winbackSkips } from '../../database/schema/marketing';
import type { MergeIds, MergeReference } from '../../mergeReference';

async function replacePendingClient(
  context: TenantWriteContext,
  { sourceId, targetId }: MergeIds,
): Promise<void> {
  const column = winbackCampaigns.pending_client_ids;

  await context.database
    .update(winbackCampaigns)
    .set({ pending_client_ids: sql`array_replace(${column}, ${sourceId}, ${targetId})` })
    .where(and(matchTenant(context, winbackCampaigns), arrayContains(column, [sourceId])));
}

export const marketingMergeReferences: MergeReference[] = [
  { entity: 'client', table: winbackSkips, column: winbackSkips.client_id },
  {
    entity: 'client',
    table: winbackCampaigns,
    column: winbackCampaigns.pending_client_ids,
    moveRows: replacePendingClient,
  },
];
