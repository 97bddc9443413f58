import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { submitPageForm } from '../support/marketingFixtures';
import {
  advanceMessageQueues,
  createMessagingOrganisation,
  createReadyOrder,
  getStartCommand,
  linkTelegramChat,
  listClientMessages,
  sendTextToBot,
  suspendOrganisation,
} from '../support/messageFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const OTHER_CHAT_ID = 4_000_000_001;
const UNLINKED_CHAT_REPLY =
  'Чтобы получать сообщения, попросите в автосервисе новую ссылку или QR-код.';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, mechanic, telegram, order, chatId;
beforeEach(async () => {
  ({ orgId, director, mechanic, telegram } = await createMessagingOrganisation(server));
  order = await createReadyOrder(director, { marketing_consent_at: '2027-01-10T09:00:00.000Z' });
});
afterEach(() => suspendOrganisation(server, orgId));

function getClient() {
  return requireData(director.get(`/clients/${order.client_id}`));
}

function notifyReady() {
  return requireData(director.post(`/orders/${order.id}/notify-ready`));
}

function waitForMessage(expectedFields) {
  return expect.poll(() => listClientMessages(director, order)).toMatchObject([expectedFields]);
}

describe('a Telegram link', () => {
  it("makes Telegram the client's messenger", async () => {
    await linkTelegramChat(telegram, director, order.client_id);

    expect((await getClient()).messenger).toBe('telegram');
  });

  it('is unchanged until it is used', async () => {
    const firstCommand = await getStartCommand(director, order.client_id);

    expect(await getStartCommand(director, order.client_id)).toBe(firstCommand);
  });

  it('is valid for one use', async () => {
    const command = await getStartCommand(director, order.client_id);
    await linkTelegramChat(telegram, director, order.client_id);

    expect(await sendTextToBot(telegram, OTHER_CHAT_ID, command)).toBe(UNLINKED_CHAT_REPLY);
  });

  it('is acknowledged once when its update is redelivered', async () => {
    telegram.account.mode = 'repeated_events';

    await linkTelegramChat(telegram, director, order.client_id);
    await expect.poll(() => telegram.unconfirmedUpdates).toEqual([]);

    expect(telegram.account.messages).toHaveLength(1);
  });

  it('expires after 7 days', async () => {
    const command = await getStartCommand(director, order.client_id);
    server.clock.setTime('2027-01-22T12:05:00+03:00');

    expect(await sendTextToBot(telegram, OTHER_CHAT_ID, command)).toBe(UNLINKED_CHAT_REPLY);
  });
});

describe('a link from an employee without clients.view_contacts', () => {
  async function handOverOrder() {
    await openTestShift(director);
    await payTestOrder(director, order, { hand_over: true });
    await server.advanceTime(60_000);
  }

  /** Sends the order's link to the chat, and posts a consent through it. */
  async function submitConsentFromChat() {
    await requireData(mechanic.post(`/orders/${order.id}/send-link`));
    await waitForMessage({ status: 'sent' });

    const [url] = /http\S+/.exec(telegram.account.messages.at(-1).text);
    return submitPageForm(url, 'consent', { consent: 'given' });
  }

  it('does not replace an existing chat', async () => {
    await linkTelegramChat(telegram, director, order.client_id);
    const command = await getStartCommand(mechanic, order.client_id);

    expect(await sendTextToBot(telegram, OTHER_CHAT_ID, command)).toBe(UNLINKED_CHAT_REPLY);
  });

  it('connects a chat whose order links accept no feedback', async () => {
    await linkTelegramChat(telegram, mechanic, order.client_id);

    expect((await submitConsentFromChat()).status).toBe(403);
  });

  it("leaves an administrator's earlier link able to connect a chat with feedback", async () => {
    const command = await getStartCommand(director, order.client_id);
    await linkTelegramChat(telegram, mechanic, order.client_id);

    await sendTextToBot(telegram, OTHER_CHAT_ID, command);

    expect((await submitConsentFromChat()).status).toBe(200);
  });

  it('leaves the review request to WhatsApp', async () => {
    await linkTelegramChat(telegram, mechanic, order.client_id);

    await handOverOrder();

    await waitForMessage({ template: 'review_request', channel: 'whatsapp', status: 'sent' });
  });

  it('connects a chat whose rating is ignored', async () => {
    chatId = await linkTelegramChat(telegram, mechanic, order.client_id);
    await handOverOrder();

    telegram.pressButton(chatId, `r:${order.id}:5`);
    await expect.poll(() => telegram.unconfirmedUpdates).toEqual([]);

    expect((await director.get('/reviews')).data).toEqual([]);
  });
});

describe('a linked chat', () => {
  beforeEach(async () => {
    chatId = await linkTelegramChat(telegram, director, order.client_id);
  });

  it("receives the organisation's text", async () => {
    await requireData(
      director.put('/message-templates', {
        template: 'car_ready',
        text: '<b>{автомобиль}</b> готов',
      }),
    );

    await notifyReady();

    await waitForMessage({ status: 'sent', channel: 'telegram' });
    expect(telegram.account.messages.at(-1)).toMatchObject({
      to: String(chatId),
      text: '<b>Toyota Camry А123ВС77</b> готов',
    });
  });

  it('is retried only after retry_after', async () => {
    telegram.account.mode = 'rate_limited';
    const message = await notifyReady();
    await waitForMessage({ status: 'queued', failure_reason: 'rate_limited' });
    telegram.account.mode = 'working';

    await expect
      .poll(() =>
        advanceMessageQueues(server, 5000).then(() => listClientMessages(director, order)),
      )
      .toMatchObject([{ status: 'sent' }]);

    expect(
      Date.parse(telegram.account.messages.at(-1).at) - Date.parse(message.at),
    ).toBeGreaterThanOrEqual(30_000);
  });

  it('is unlinked when the user has blocked the bot', async () => {
    telegram.account.mode = 'recipient_unavailable';
    await notifyReady();
    await waitForMessage({ status: 'failed', failure_reason: 'bot_blocked' });

    expect((await notifyReady()).failure_reason).toBe('telegram_not_linked');
  });

  it('returns the client to WhatsApp when an employee unlinks it', async () => {
    const { data } = await director.delete(`/clients/${order.client_id}/telegram-chat`);

    expect(data.messenger).toBe('whatsapp');
  });

  it('withdraws the marketing consent with /stop', async () => {
    await sendTextToBot(telegram, chatId, '/stop');

    expect((await getClient()).marketing_consent_at).toBeNull();
  });

  it('logs a network failure without the bot token or the chat id', async () => {
    const logInfo = vi.spyOn(server.services.logger, 'info');
    telegram.account.mode = 'unreachable';

    const message = await notifyReady();

    await waitForMessage({ failure_reason: 'unreachable' });
    expect(logInfo).toHaveBeenCalledWith(
      { org_id: orgId, message_id: message.id, reason: 'unreachable' },
      'Message attempt failed',
    );
  });
});

describe('rating buttons', () => {
  let buttons;
  beforeEach(async () => {
    chatId = await linkTelegramChat(telegram, director, order.client_id);
    await openTestShift(director);
    await payTestOrder(director, order, { hand_over: true });
    await server.advanceTime(60_000);
    await waitForMessage({ template: 'review_request', status: 'sent' });
    ({ buttons } = telegram.account.messages.at(-1));
  });

  async function pressButton(senderId, callbackData) {
    telegram.pressButton(senderId, callbackData);
    await expect.poll(() => telegram.unconfirmedUpdates).toEqual([]);
  }

  function listReviews() {
    return requireData(director.get('/reviews'));
  }

  function listAcknowledgements() {
    return telegram.account.messages.filter(({ text }) => text === 'Спасибо за оценку!');
  }

  it('acknowledge a redelivered press once', async () => {
    telegram.account.mode = 'repeated_events';

    await pressButton(chatId, buttons[3].callback_data);

    expect(listAcknowledgements()).toHaveLength(1);
  });

  it('acknowledge a repeated press once', async () => {
    await pressButton(chatId, buttons[3].callback_data);
    await pressButton(chatId, buttons[3].callback_data);

    expect(listAcknowledgements()).toHaveLength(1);
  });

  it('save one review for a repeated press', async () => {
    await pressButton(chatId, buttons[3].callback_data);
    await pressButton(chatId, buttons[3].callback_data);

    expect(await listReviews()).toMatchObject([
      { order_id: order.id, rating: 4, source: 'telegram' },
    ]);
  });

  it('offer the map listings after a low rating too', async () => {
    await requireData(
      director.put('/map-links', {
        yandex: 'https://maps.example.ru/org/1',
        two_gis: '',
        google: '',
      }),
    );

    await pressButton(chatId, buttons[0].callback_data);

    expect(telegram.account.messages.at(-1).text).toContain('https://maps.example.ru/org/1');
  });

  it("ignore a user who is not the order's client", async () => {
    await pressButton(OTHER_CHAT_ID, buttons[0].callback_data);

    expect(await listReviews()).toEqual([]);
  });

  it('ignore a rating outside 1 to 5', async () => {
    await pressButton(chatId, `r:${order.id}:6`);

    expect(await listReviews()).toEqual([]);
  });
});
