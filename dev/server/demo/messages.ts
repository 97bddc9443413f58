import type { WriteContext } from '@domkrat/server/context';
import { queuedMessages } from '@domkrat/server/database/schema/messages';
import { notifyCarReady } from '@domkrat/server/modules/messages/notifyCarReady';
import { saveTemplate } from '@domkrat/server/modules/messages/saveTemplate';
import { enqueueDueBatches } from '@domkrat/server/modules/messages/worker/enqueueDueBatches';
import { BATCH_INTERVAL_MS } from '@domkrat/server/modules/messages/worker/rateLimits';
import { eq } from 'drizzle-orm';
import { delay, range } from 'es-toolkit';
import { scheduleWrite, type DemoShop } from './demoShop';
import { getPastTime } from './demoTime';
import type { DemoOrder } from './orders';

const AUTOMATIC_TEMPLATES = ['booking_reminder', 'instalment_reminder', 'review_request'] as const;
const MESSAGE_HISTORY_DAY_COUNT = 3;
const SENDING_HOURS = [10, 19.5];
const POLL_INTERVAL_MS = 25;
/** A message that is still queued after these polls is sent at a later event's time. */
const MAX_POLL_COUNT = 80;

/** Advances the clock at each poll, so that the pauses between batches take no real time. */
export async function waitForDelivery({ server, orgId }: DemoShop): Promise<void> {
  const { services, clock } = server;

  for (let pollIndex = 0; pollIndex < MAX_POLL_COUNT; pollIndex++) {
    const messages = await services.database
      .select()
      .from(queuedMessages)
      .where(eq(queuedMessages.org_id, orgId));
    if (messages.length === 0) {
      return;
    }

    // Advancing the clock during a batch would expire its lease and fail its messages.
    if (!messages.some((message) => message.is_in_flight)) {
      clock.advanceTime(BATCH_INTERVAL_MS);
      await enqueueDueBatches(services);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** Disabled for most of the history: periodic tasks follow real time and would fire on any date. */
export async function setAutomaticMessages(
  context: WriteContext,
  is_enabled: boolean,
): Promise<void> {
  for (const template of AUTOMATIC_TEMPLATES) {
    await saveTemplate(context, { template, is_enabled });
  }
}

export function scheduleAutomaticMessages(shop: DemoShop): void {
  scheduleWrite(shop, getPastTime(shop, MESSAGE_HISTORY_DAY_COUNT, 10), 'director', (context) =>
    setAutomaticMessages(context, true),
  );

  for (const daysAgo of range(MESSAGE_HISTORY_DAY_COUNT + 1)) {
    for (const at of SENDING_HOURS.map((hour) => getPastTime(shop, daysAgo, hour))) {
      shop.timeline.addEvent(at, async () => {
        await shop.server.setTime(at);
        await waitForDelivery(shop);
      });
    }
  }
}

export function scheduleReadyMessage(shop: DemoShop, at: Date, order: DemoOrder): void {
  scheduleWrite(shop, at, 'admin', (context) => notifyCarReady(context, order.id));
  shop.timeline.addEvent(at, () => waitForDelivery(shop));
}
