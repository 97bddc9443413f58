import { z } from 'zod';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { winbackCampaigns, winbackSkips } from '../../database/schema/marketing';
import { defineJobHandler } from '../../jobs/job';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { describeBookingMethod } from '../messages/describeBookingMethod';
import { queueMessages, type NewMessage } from '../messages/queueMessage';
import { listSkipReasons } from '../messages/winbackEligibility';

/** Small, because a batch holds the organisation's lock, for which payments also wait. */
const BATCH_SIZE = 50;

export const queueCampaignJob = {
  name: 'queue_winback_campaign',
  payloadSchema: z.object({ campaign_id: z.string() }),
};

/** Gives each client of the next batch a message or a skip. Returns the count of remaining clients. */
async function queueNextBatch(context: TenantWriteContext, campaign_id: string): Promise<number> {
  const { database, organisation } = context;
  const campaignCondition = matchRow(context, winbackCampaigns, campaign_id);

  const { template, pending_client_ids: pendingIds } = await getRowById(
    context,
    winbackCampaigns,
    campaign_id,
  );
  const batch = await listSkipReasons(context, template, pendingIds.slice(0, BATCH_SIZE));

  const skips = batch.flatMap(({ client_id, reason }) =>
    reason ? { org_id: organisation.id, campaign_id, client_id, reason } : [],
  );
  if (skips.length > 0) {
    await database.insert(winbackSkips).values(skips);
  }

  const values = { booking_method: await describeBookingMethod(context) };
  const messages = batch
    .filter(({ reason }) => reason === null)
    .map(({ client_id }): NewMessage => ({
      template,
      origin: 'bulk',
      campaign_id,
      client_id,
      values,
    }));
  await queueMessages(context, messages);

  const remainingIds = pendingIds.slice(BATCH_SIZE);
  await database
    .update(winbackCampaigns)
    .set({ pending_client_ids: remainingIds })
    .where(campaignCondition);
  return remainingIds.length;
}

export const queueCampaignHandler = defineJobHandler(
  queueCampaignJob,
  async ({ services, organisation }, { campaign_id }) => {
    let remainingCount;
    do {
      remainingCount = await runTenantWrite(services, organisation.id, (context) =>
        queueNextBatch(context, campaign_id),
      );
    } while (remainingCount > 0);
  },
);
