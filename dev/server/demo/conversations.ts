import { markMessagesRead } from '@domkrat/server/modules/messages/conversations/markMessagesRead';
import { listConversations } from '@domkrat/server/modules/messages/conversations/queries';
import { sendReply } from '@domkrat/server/modules/messages/conversations/sendReply';
import { scheduleWrite, type DemoShop } from './demoShop';
import { addWorkingHours } from './demoTime';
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

  function getMessageTime(workingMinutesAgo: number): Date {
    return addWorkingHours(shop.now, -workingMinutesAgo / 60);
  }

  function scheduleEvent(workingMinutesAgo: number, action: () => Promise<unknown>): void {
    shop.timeline.addEvent(getMessageTime(workingMinutesAgo), action);
  }

  const answeredClient = getClient('Зуев Константин');
  scheduleEvent(14, () =>
    whatsapp.postReply(answeredClient.phone, 'Заберу завтра утром. Дворники тоже поменяйте'),
  );
  scheduleWrite(shop, getMessageTime(12), 'admin', async (context) => {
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
