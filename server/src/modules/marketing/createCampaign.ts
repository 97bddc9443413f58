import { randomUUID } from 'node:crypto';
import type { CampaignTemplate } from '@domkrat/core/marketing/winbackSchemas';
import { difference, uniq } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { matchRows } from '../../database/conditions';
import { clients } from '../../database/schema/clients';
import { winbackCampaigns } from '../../database/schema/marketing';
import { NotFoundError } from '../../errors';
import { enqueueJob } from '../../jobs/job';
import { queueCampaignJob } from './queueCampaign';

/** Stores the selection. A job then checks each client and queues the messages. */
export async function createCampaign(
  context: WriteContext,
  selectedIds: string[],
  template: CampaignTemplate = 'winback',
): Promise<string> {
  const clientIds = uniq(selectedIds);
  const clientRows = await context.database
    .select({ id: clients.id })
    .from(clients)
    .where(matchRows(context, clients, clientIds));

  const [unknownId] = difference(
    clientIds,
    clientRows.map((row) => row.id),
  );
  if (unknownId) {
    throw new NotFoundError('Client', unknownId);
  }

  const id = randomUUID();
  await context.database.insert(winbackCampaigns).values({
    org_id: context.organisation.id,
    id,
    template,
    pending_client_ids: clientIds,
    created_at: context.now,
  });
  await enqueueJob(context, queueCampaignJob, { campaign_id: id });
  context.auditEvents.push({
    action: 'campaign.created',
    entity_id: id,
    details: { client_count: clientIds.length },
  });
  return id;
}
