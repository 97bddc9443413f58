import { setTimeout as delay } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import { noop, uniqBy } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { loadTenantContext } from '../../../database/organisationQueries';
import { telegramOffsets } from '../../../database/schema/messages';
import {
  classifyTelegramError,
  fetchTelegramUpdates,
} from '../../../integrations/telegram/telegramClient';
import type { RunningProcess } from '../../../jobs/periodicTasks';
import type { Services } from '../../../services';
import { findTelegramSettings } from '../../messages/messengerSettings';
import { reportIntegrationStatus } from '../../organisations/integrations';
import { answerUpdate } from './answerUpdate';
import { applyUpdate } from './applyUpdate';

const RETRY_DELAY_MS = 5000;

async function findOffset(context: TenantContext, botId: number): Promise<number | undefined> {
  const [row] = await context.database
    .select()
    .from(telegramOffsets)
    .where(and(matchTenant(context, telegramOffsets), eq(telegramOffsets.bot_id, botId)));
  return row?.next_update_id;
}

async function saveOffset(
  { database, organisation }: TenantContext,
  bot_id: number,
  next_update_id: number,
): Promise<void> {
  await database
    .insert(telegramOffsets)
    .values({ org_id: organisation.id, bot_id, next_update_id })
    .onConflictDoUpdate({
      target: [telegramOffsets.org_id, telegramOffsets.bot_id],
      set: { next_update_id },
    });
}

/** Runs one long poll. Returns the delay before the next one. */
async function pollUpdates(context: TenantContext, signal: AbortSignal): Promise<number> {
  const settings = await findTelegramSettings(context);
  if (!settings) {
    return RETRY_DELAY_MS;
  }

  const offset = await findOffset(context, settings.bot_id);
  const result = await fetchTelegramUpdates(settings, offset, signal).catch(classifyTelegramError);
  if (signal.aborted) {
    return 0;
  }
  if ('reason' in result) {
    await reportIntegrationStatus(context, 'telegram', result.reason);
    return result.retryAfterMs ?? RETRY_DELAY_MS;
  }

  await reportIntegrationStatus(context, 'telegram', null);
  // An `update_id` below `offset` is valid: Telegram restarts the sequence after an idle week.
  for (const update of uniqBy(result, ({ update_id }) => update_id)) {
    const reply = await applyUpdate(context, settings.bot_id, update);
    // The offset is saved first, so that a process exit cannot repeat the reply.
    await saveOffset(context, settings.bot_id, update.update_id + 1);
    await answerUpdate(context, settings, update, reply);
  }
  return 0;
}

/** Polls the bot of one organisation until it is stopped. */
export function startBotPoller(services: Services, orgId: string): RunningProcess {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function repeatPolling(): Promise<void> {
    while (!signal.aborted) {
      let delayMs = RETRY_DELAY_MS;
      try {
        delayMs = await pollUpdates(await loadTenantContext(services, orgId), signal);
      } catch (error) {
        services.logger.error({ error, org_id: orgId }, 'Telegram update failed');
      }

      await delay(delayMs, undefined, { signal }).catch(noop);
    }
  }

  const loop = repeatPolling();

  return {
    async stop() {
      abortController.abort();
      await loop;
    },
  };
}
