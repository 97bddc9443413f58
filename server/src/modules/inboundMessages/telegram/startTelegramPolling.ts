import { SECOND_MS } from '@domkrat/core/common/localTime';
import { and, eq, not } from 'drizzle-orm';
import type { Client } from 'pg';
import { openDedicatedConnection } from '../../../database/dedicatedConnection';
import { integrations, organisations } from '../../../database/schema/organisations';
import { startPeriodicTasks, type RunningProcess } from '../../../jobs/periodicTasks';
import type { Services } from '../../../services';
import { startBotPoller } from './startBotPoller';

/** Also returns true when the session holds the lock already. A lost connection has lost the lock. */
async function acquirePollingLock(client: Client): Promise<boolean> {
  try {
    const { rowCount } = await client.query(
      `select where pg_try_advisory_lock(hashtextextended('telegram_polling', 0))`,
    );
    return rowCount === 1;
  } catch {
    return false;
  }
}

/** An integration gets a new id when its settings are replaced. */
async function loadOrgIdsByIntegrationId({ database }: Services): Promise<Map<string, string>> {
  const rows = await database
    .select({ id: integrations.id, orgId: integrations.org_id })
    .from(integrations)
    .innerJoin(organisations, eq(organisations.id, integrations.org_id))
    .where(and(eq(integrations.kind, 'telegram'), not(organisations.suspended)));

  return new Map(rows.map(({ id, orgId }) => [id, orgId]));
}

/** Telegram allows one poller per bot, so only the process that holds an advisory lock polls. */
export async function startTelegramPolling(services: Services): Promise<RunningProcess> {
  const pollersByIntegrationId = new Map<string, RunningProcess>();
  let lockClient: Client;

  const lockConnection = await openDedicatedConnection(services.pool, services.logger, (client) => {
    lockClient = client;
    return Promise.resolve();
  });

  async function updatePollers(): Promise<void> {
    const orgIds = (await acquirePollingLock(lockClient))
      ? await loadOrgIdsByIntegrationId(services)
      : new Map<string, string>();

    for (const [integrationId, poller] of pollersByIntegrationId) {
      if (!orgIds.has(integrationId)) {
        await poller.stop();
        pollersByIntegrationId.delete(integrationId);
      }
    }
    for (const [integrationId, orgId] of orgIds) {
      if (!pollersByIntegrationId.has(integrationId)) {
        pollersByIntegrationId.set(integrationId, startBotPoller(services, orgId));
      }
    }
  }

  const supervisor = startPeriodicTasks(services, [
    { name: 'update_telegram_pollers', intervalMs: SECOND_MS, run: updatePollers },
  ]);

  return {
    async stop() {
      await supervisor.stop();
      await Promise.all([...pollersByIntegrationId.values()].map((poller) => poller.stop()));
      await lockConnection.close();
    },
  };
}
