import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createMediaClient } from '../support/mediaFixtures';
import {
  createMessagingOrganisation,
  createReadyOrder,
  linkTelegramChat,
  suspendOrganisation,
} from '../support/messageFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const PHONE = '79001234567';
const OTHER_PHONE = '79005550011';
const CONSENT = { marketing_consent_at: '2027-01-10T09:00:00.000Z' };

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, admin, cashier, mechanic, telegram, whatsapp, order, clientId;
beforeEach(async () => {
  ({ orgId, admin, cashier, mechanic, telegram, whatsapp } =
    await createMessagingOrganisation(server));
  order = await createReadyOrder(admin, CONSENT);
  clientId = order.client_id;
});
afterEach(() => suspendOrganisation(server, orgId));

async function receiveText(text, phone = PHONE, sentAt?: string) {
  expect(await whatsapp.postReply(phone, text, sentAt && new Date(sentAt))).toBe(200);
}

function listConversation(id = clientId, employee = admin) {
  return requireData(employee.get(`/clients/${id}/conversation`));
}

function sendReply(fields = {}) {
  return admin.post(`/clients/${clientId}/messages`, { text: 'Ждём вас', ...fields });
}

function createClient(phone) {
  return requireData(
    admin.post('/clients', { name: 'Фёдорова Анна', phone: `+${phone}`, ...CONSENT }),
  );
}

function waitForUpdates() {
  return expect.poll(() => telegram.unconfirmedUpdates).toEqual([]);
}

async function getConsentTime(id = clientId) {
  return (await requireData(admin.get(`/clients/${id}`))).marketing_consent_at;
}

async function downloadReceivedPhoto() {
  await expect.poll(() => listConversation()).toMatchObject([{ photos: [expect.any(String)] }]);

  const [{ photos }] = await listConversation();
  return createMediaClient(server, admin).downloadFile(`/media/${photos[0]}`);
}

describe('a WhatsApp message', () => {
  it('follows the sent message in the conversation', async () => {
    await requireData(admin.post(`/orders/${order.id}/notify-ready`));

    await receiveText('Заберу завтра');

    expect(await listConversation()).toMatchObject([
      { direction: 'inbound', text: 'Заберу завтра', read_at: null },
      { direction: 'outbound', template: 'car_ready' },
    ]);
  });

  it('is paged together with the sent messages', async () => {
    await receiveText('Первое');
    await requireData(sendReply());
    await receiveText('Третье');

    const { next_cursor } = await admin.get(`/clients/${clientId}/conversation`, { limit: 1 });
    const { data } = await admin.get(`/clients/${clientId}/conversation`, { cursor: next_cursor });

    expect(data).toMatchObject([{ text: 'Ждём вас' }, { text: 'Первое' }]);
  });

  it('notifies only employees with clients.edit', async () => {
    await receiveText('Заберу завтра');

    expect(await listSyncedRows(admin, 'notifications')).toMatchObject([
      { title: 'Сообщение: Фёдоров Игорь', body: 'Заберу завтра' },
    ]);
    expect(await listSyncedRows(mechanic, 'notifications')).toEqual([]);
  });

  it('adds no notification while the previous one is unread', async () => {
    await receiveText('Заберу завтра');
    await receiveText('Утром');

    expect(await listSyncedRows(admin, 'notifications')).toHaveLength(1);
  });

  it('is stored once when its webhook is repeated', async () => {
    whatsapp.account.mode = 'repeated_events';

    await receiveText('Заберу завтра');

    expect(await listConversation()).toHaveLength(1);
  });

  it.each(['photo', 'voice'])('is stored with content_kind %s', async (kind) => {
    expect(await whatsapp.postAttachment(PHONE, kind)).toBe(200);

    expect(await listConversation()).toMatchObject([{ content_kind: kind }]);
  });

  it('has a photo that staff can download', async () => {
    await whatsapp.postAttachment(PHONE, 'photo');

    expect((await downloadReceivedPhoto()).headers.get('Content-Type')).toBe('image/jpeg');
  });

  it('is stored without a NUL character', async () => {
    await receiveText('Да\0');

    expect(await listConversation()).toMatchObject([{ text: 'Да' }]);
  });

  it('appears for each client who shares the phone', async () => {
    const otherClient = await createClient(PHONE);

    await receiveText('Заберу завтра');

    expect(await listConversation()).toHaveLength(1);
    expect(await listConversation(otherClient.id)).toHaveLength(1);
  });

  it('leaves the cache when it is marked read', async () => {
    await receiveText('Заберу завтра');
    const [{ id }] = await listSyncedRows(admin, 'inbound_messages');

    await requireData(admin.post('/inbound-messages/mark-read', { inbound_message_ids: [id] }));

    expect(await listSyncedRows(admin, 'inbound_messages')).toEqual([]);
  });

  it('moves to the remaining client of a merge', async () => {
    const duplicate = await createClient(OTHER_PHONE);
    await receiveText('Заберу завтра', OTHER_PHONE);

    await requireData(admin.post(`/clients/${clientId}/merge`, { source_client_id: duplicate.id }));

    expect(await listConversation()).toMatchObject([{ client_id: clientId }]);
  });

  it('needs clients.view_contacts, as does the reply to it', async () => {
    await receiveText('Мой адрес: Репина, 1');
    await requireData(sendReply());

    expect(await listConversation(clientId, cashier)).toHaveLength(2);
    expect(await listConversation(clientId, mechanic)).toEqual([]);
  });
});

describe('an unknown phone', () => {
  beforeEach(async () => {
    await receiveText('Здравствуйте', OTHER_PHONE);
    await receiveText('Сколько стоит развал?', OTHER_PHONE);
  });

  it('is listed with its last message', async () => {
    expect((await admin.get('/conversations')).data).toMatchObject([
      { client_id: null, sender_address: '+79005550011', text: 'Сколько стоит развал?' },
    ]);
  });

  it('has its messages in the conversation of a client created later', async () => {
    const client = await createClient(OTHER_PHONE);

    expect(await listConversation(client.id)).toHaveLength(2);
  });

  it('names a client created later in its history', async () => {
    const [{ id }] = await listSyncedRows(admin, 'inbound_messages');
    const { id: client_id } = await createClient(OTHER_PHONE);

    expect((await admin.get(`/inbound-messages/${id}/history`)).data).toMatchObject([
      { client_id },
      { client_id },
    ]);
  });
});

describe('a WhatsApp reply', () => {
  it('is delivered 23 hours after the last message', async () => {
    await receiveText('Когда забирать?', PHONE, '2027-01-14T13:00:00+03:00');

    await requireData(sendReply());

    await expect
      .poll(() => whatsapp.account.messages)
      .toMatchObject([{ to: PHONE, text: 'Ждём вас' }]);
  });

  it('is rejected 24 hours after the last message', async () => {
    await receiveText('Когда забирать?', PHONE, '2027-01-14T12:00:00+03:00');

    expect((await sendReply()).error.code).toBe('reply_unavailable');
  });

  it('is rejected when the client has never written', async () => {
    expect((await sendReply()).error.code).toBe('reply_unavailable');
  });

  it('goes to the extra phone that wrote', async () => {
    await requireData(admin.patch(`/clients/${clientId}`, { extra_phones: [`+${OTHER_PHONE}`] }));
    await receiveText('Когда забирать?', OTHER_PHONE);

    await requireData(sendReply());

    await expect.poll(() => whatsapp.account.messages).toMatchObject([{ to: OTHER_PHONE }]);
  });

  it.each([
    ['Ждём вас', 1],
    ['Ждём вас к 9:00', 2],
  ])('with a repeated id and the text "%s" gives %i messages', async (text, expectedCount) => {
    const id = randomUUID();
    await receiveText('Когда забирать?');
    await requireData(sendReply({ id }));

    await requireData(sendReply({ id, text }));

    expect((await admin.get('/messages')).data).toHaveLength(expectedCount);
  });
});

describe('a Telegram chat', () => {
  let chatId;
  beforeEach(async () => {
    chatId = await linkTelegramChat(telegram, admin, clientId);
  });

  it('accepts a reply before the client has written', async () => {
    await requireData(sendReply());

    await expect.poll(() => telegram.account.messages.at(-1).text).toBe('Ждём вас');
  });

  it('stores a repeated update once', async () => {
    telegram.account.mode = 'repeated_events';

    telegram.receiveText(chatId, 'Заберу завтра');
    await waitForUpdates();

    expect(await listConversation()).toMatchObject([{ text: 'Заберу завтра' }]);
  });

  it('stores a photo with its caption', async () => {
    telegram.receiveAttachment(chatId, 'photo', 'Вот тут');

    await expect
      .poll(() => listConversation())
      .toMatchObject([{ content_kind: 'photo', text: 'Вот тут' }]);
  });

  it('delivers a photo that staff can download', async () => {
    telegram.receiveAttachment(chatId, 'photo');

    expect((await downloadReceivedPhoto()).headers.get('Content-Type')).toBe('image/jpeg');
  });

  it('is listed without a client when it is not linked', async () => {
    telegram.receiveText(4_000_000_001, 'Вы работаете?');
    await waitForUpdates();

    expect((await admin.get('/conversations')).data).toMatchObject([
      { client_id: null, sender_name: 'Игорь' },
    ]);
  });

  it("opts out every client with its client's phone", async () => {
    const otherClient = await createClient(PHONE);

    telegram.receiveText(chatId, '/stop');

    await expect.poll(() => getConsentTime(otherClient.id)).toBeNull();
  });
});

describe('the marketing consent', () => {
  it('is withdrawn for both clients of a shared phone', async () => {
    const otherClient = await createClient(PHONE);

    await receiveText('СТОП, больше не надо');

    expect([await getConsentTime(), await getConsentTime(otherClient.id)]).toEqual([null, null]);
  });

  it.each([
    ['stop', null],
    ['resume', '2027-01-10T09:00:00.000Z'],
  ])("after WhatsApp's preference %s is %s", async (value, expectedTime) => {
    expect(await whatsapp.postPreference(PHONE, value)).toBe(200);

    expect(await getConsentTime()).toBe(expectedTime);
  });
});
