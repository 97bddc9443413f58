import { markMessagesRead } from '@domkrat/server/modules/messages/conversations/markMessagesRead';
import { listConversations } from '@domkrat/server/modules/messages/conversations/queries';
import { sendReply } from '@domkrat/server/modules/messages/conversations/sendReply';
import { startLoopbackServer } from '../loopbackServer';
import { scheduleWrite, type DemoShop } from './demoShop';
import { addMinutes } from './demoTime';
import { waitForDelivery } from './messages';
import type { DemoOrder } from './orders';

const UNKNOWN_PHONE = '79220017745';

export function scheduleConversations(shop: DemoShop, todayOrders: DemoOrder[]): void {
  const { whatsapp } = shop.server.emulators.messengers.getMessengers(shop.orgId);

  function getClient(name: string): { id: string; phone: string } {
    const client = todayOrders.find((order) => order.client.name === name)?.client;
    if (!client) {
      throw new Error(`No order of today has the client ${name}`);
    }
    return { id: client.id, phone: client.phone.replace('+', '') };
  }

  /** The API port opens only after seeding, so `action` posts its webhooks to a temporary one. */
  async function runWithWebhookServer(action: () => Promise<unknown>): Promise<void> {
    const { webhook } = whatsapp;
    const httpServer = await startLoopbackServer(shop.server.httpApp);
    const { pathname } = new URL(webhook.webhook_url);

    try {
      whatsapp.webhook = { ...webhook, webhook_url: httpServer.url + pathname };
      await action();
    } finally {
      whatsapp.webhook = webhook;
      await httpServer.stop();
    }
  }

  function scheduleEvent(minutesAgo: number, action: () => Promise<unknown>): void {
    shop.timeline.addEvent(addMinutes(shop.now, -minutesAgo), () => runWithWebhookServer(action));
  }

  const answeredClient = getClient('Зуев Константин');
  scheduleEvent(14, () =>
    whatsapp.postReply(answeredClient.phone, 'Заберу завтра утром. Дворники тоже поменяйте'),
  );
  scheduleWrite(shop, addMinutes(shop.now, -12), 'admin', async (context) => {
    const { data: messages } = await listConversations(context, { limit: 1 });
    await markMessagesRead(
      context,
      messages.map(({ id }) => id),
    );
    await sendReply(context, answeredClient.id, { text: 'Хорошо, поменяем. Мы работаем с 9:00.' });
  });
  scheduleEvent(12, () => waitForDelivery(shop));

  const { phone } = getClient('Орлова Мария');
  scheduleEvent(9, () => whatsapp.postAttachment(phone, 'photo', 'Вот такая лампа загоралась'));
  scheduleEvent(8, () => whatsapp.postAttachment(phone, 'voice'));
  scheduleEvent(5, () =>
    whatsapp.postReply(UNKNOWN_PHONE, 'Здравствуйте! Сколько стоит развал на Солярис?'),
  );
}
