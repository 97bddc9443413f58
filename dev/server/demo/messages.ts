import { SECOND_MS } from '@domkrat/core/common/localTime';
import type { WriteContext } from '@domkrat/server/context';
import { matchTenant } from '@domkrat/server/database/conditions';
import { loadTenantContext } from '@domkrat/server/database/organisationQueries';
import { queuedMessages } from '@domkrat/server/database/schema/messages';
import { notifyCarReady } from '@domkrat/server/modules/messages/notifyCarReady';
import { saveTemplate } from '@domkrat/server/modules/messages/saveTemplate';
import { waitUntil } from '@domkrat/server/writes/waitUntil';
import { range } from 'es-toolkit';
import { scheduleWrite, type DemoShop } from './demoShop';
import { getPastTime } from './demoTime';
import type { DemoOrder } from './orders';

const AUTOMATIC_TEMPLATES = ['booking_reminder', 'instalment_reminder', 'review_request'] as const;
const MESSAGE_HISTORY_DAY_COUNT = 3;
const SENDING_HOURS = [10, 19.5];
/** A message that is still queued after this time is sent at a later event's time. */
const DELIVERY_TIMEOUT_MS = 2 * SECOND_MS;

export async function waitForDelivery({ server, orgId }: DemoShop): Promise<void> {
  const context = await loadTenantContext(server.services, orgId);

  await waitUntil(context, DELIVERY_TIMEOUT_MS, async () => {
    const queuedCount = await context.database.$count(
      queuedMessages,
      matchTenant(context, queuedMessages),
    );
    return queuedCount === 0;
  });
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
