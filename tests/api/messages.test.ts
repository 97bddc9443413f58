import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  advanceMessageQueues,
  createMessagingOrganisation,
  createReadyOrder,
  listClientMessages,
  suspendOrganisation,
} from '../support/messageFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { listSyncedRows, requireData, signIn } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, cashier, whatsapp, order;
beforeEach(async () => {
  ({ orgId, director, cashier, whatsapp } = await createMessagingOrganisation(server));
  order = await createReadyOrder(director);
});
afterEach(() => suspendOrganisation(server, orgId));

function notifyReady() {
  return requireData(director.post(`/orders/${order.id}/notify-ready`));
}

function waitForMessage(expectedFields) {
  return expect.poll(() => listClientMessages(director, order)).toMatchObject([expectedFields]);
}

function updateClient(fields) {
  return requireData(director.patch(`/clients/${order.client_id}`, fields));
}

async function getWhatsAppIntegration() {
  const rows = await listSyncedRows(director, 'integrations');
  return rows.find(({ kind }) => kind === 'whatsapp');
}

describe('POST /orders/:id/notify-ready', () => {
  it('acceptance check 8: logs the message as sent and delivers it to the messenger', async () => {
    await notifyReady();

    await waitForMessage({ status: 'sent', channel: 'whatsapp', template: 'car_ready' });
    const response = await fetch(`${server.controlUrl}/messages?org_id=${orgId}`);
    expect(await response.json()).toMatchObject([
      {
        to: '79001234567',
        text: 'Здравствуйте, Фёдоров Игорь! Это Мотор. Ваш автомобиль Toyota Camry А123ВС77 готов, к оплате 2\u00A0000\u00A0₽. Ждём вас!',
      },
    ]);
  });

  it('is not triggered by the move to the ready column', async () => {
    await server.advanceTime(60_000);

    expect(await listClientMessages(director, order)).toEqual([]);
  });

  it('gives concurrent confirmations one message', async () => {
    const [firstMessage, secondMessage] = await Promise.all([notifyReady(), notifyReady()]);

    expect(secondMessage.id).toBe(firstMessage.id);
  });

  it('sends outside the sending hours', async () => {
    await server.setTime('2027-01-15T22:30:00+03:00');
    director = await signIn(server, director.login);

    await notifyReady();

    await waitForMessage({ status: 'sent' });
  });

  it('rejects an order that is not ready', async () => {
    const openOrder = await createTestOrder(director);

    const { error } = await director.post(`/orders/${openOrder.id}/notify-ready`);

    expect(error.code).toBe('order_not_ready');
  });

  it('rejects an employee without orders.edit', async () => {
    expect((await cashier.post(`/orders/${order.id}/notify-ready`)).status).toBe(403);
  });

  it.each([
    [{ messenger: 'none' }, 'no_messenger'],
    [{ messenger: 'telegram' }, 'telegram_not_linked'],
    [{ phone: null }, 'no_phone'],
  ])('logs a client with %o as failed with %s', async (clientFields, failure_reason) => {
    await updateClient(clientFields);

    expect(await notifyReady()).toMatchObject({ status: 'failed', failure_reason });
  });

  it('removes the whitespace that WhatsApp rejects from a parameter', async () => {
    await updateClient({ name: 'Фёдоров\n\t      Игорь' });

    await notifyReady();

    await waitForMessage({ status: 'sent' });
  });
});

describe('delivery failures', () => {
  it.each(['unreachable', 'rate_limited'])('retries after the failure %s', async (mode) => {
    whatsapp.account.mode = mode;
    await notifyReady();
    await waitForMessage({ status: 'queued', failure_reason: mode });

    whatsapp.account.mode = 'working';
    await server.advanceTime(6000);

    await waitForMessage({ status: 'sent', failure_reason: null });
  });

  it('fails a manual message after 3 attempts', async () => {
    whatsapp.account.mode = 'unreachable';
    await notifyReady();

    await expect
      .poll(() =>
        advanceMessageQueues(server, 10_000).then(() => listClientMessages(director, order)),
      )
      .toMatchObject([{ status: 'failed', failure_reason: 'unreachable' }]);
    expect(whatsapp.account.sendRequestCount).toBe(3);
  });

  it('does not retry a permanent failure', async () => {
    whatsapp.account.mode = 'recipient_unavailable';

    await notifyReady();

    await waitForMessage({ status: 'failed', failure_reason: 'undeliverable' });
    expect(whatsapp.account.sendRequestCount).toBe(1);
  });

  it('reports a rejected token as the status of the integration', async () => {
    whatsapp.account.mode = 'invalid_token';

    await notifyReady();

    await expect
      .poll(getWhatsAppIntegration)
      .toMatchObject({ status: 'failing', failure_reason: 'invalid_credentials' });
  });
});

describe('WhatsApp webhook', () => {
  let message;
  beforeEach(async () => {
    message = await notifyReady();
    await waitForMessage({ status: 'sent' });
  });

  function sendHandshake(token) {
    return fetch(
      `${whatsapp.webhook.webhook_url}?hub.mode=subscribe&hub.challenge=1158&hub.verify_token=${token}`,
    );
  }

  async function getConsentTime() {
    return (await requireData(director.get(`/clients/${order.client_id}`))).marketing_consent_at;
  }

  it('answers the handshake with its challenge', async () => {
    expect(await (await sendHandshake(whatsapp.webhook.verify_token)).text()).toBe('1158');
  });

  it('rejects a handshake with a wrong token', async () => {
    expect((await sendHandshake('wrong')).status).toBe(401);
  });

  it.each([
    [['sent', 'failed'], { status: 'failed', failure_reason: 'undeliverable' }],
    [['failed', 'sent', 'failed'], { status: 'failed', failure_reason: 'undeliverable' }],
    [['read', 'delivered', 'sent', 'read'], { status: 'sent', delivery_status: 'read' }],
    [['failed', 'delivered'], { status: 'sent', failure_reason: null }],
    [['delivered', 'failed'], { status: 'sent', failure_reason: null }],
  ])('resolves the statuses %o to %o', async (statuses, expectedFields) => {
    for (const status of statuses) {
      expect(await whatsapp.postStatus(message.id, status)).toBe(200);
    }

    expect(await listClientMessages(director, order)).toMatchObject([expectedFields]);
  });

  it('reports a country restriction as the status of the integration', async () => {
    await expect.poll(getWhatsAppIntegration).toMatchObject({ status: 'working' });

    expect(await whatsapp.postStatus(message.id, 'failed', { errorCode: 130497 })).toBe(200);

    expect((await getWhatsAppIntegration()).failure_reason).toBe('account_restricted');
  });

  it('rejects a wrong signature and changes nothing', async () => {
    expect(await whatsapp.postStatus(message.id, 'failed', { appSecret: 'wrong' })).toBe(401);
    expect(await listClientMessages(director, order)).toMatchObject([{ status: 'sent' }]);
  });

  it("ignores a status of another organisation's message", async () => {
    const otherOrganisation = await createMessagingOrganisation(server);

    expect(await otherOrganisation.whatsapp.postStatus(message.id, 'failed')).toBe(200);

    expect(await listClientMessages(director, order)).toMatchObject([{ status: 'sent' }]);
  });

  it('acknowledges a status with foreign callback data', async () => {
    expect(await whatsapp.postStatus('not-a-uuid', 'read')).toBe(200);
  });

  it('withdraws the marketing consent on an opt-out reply', async () => {
    await updateClient({ marketing_consent_at: '2027-01-10T09:00:00.000Z' });

    expect(await whatsapp.postReply('79001234567', 'Стоп')).toBe(200);

    expect(await getConsentTime()).toBeNull();
  });

  it('keeps a consent given after a redelivered opt-out reply', async () => {
    await updateClient({ marketing_consent_at: '2027-01-10T09:00:00.000Z' });

    expect(await whatsapp.postReply('79001234567', 'Стоп', new Date('2027-01-09T09:00:00Z'))).toBe(
      200,
    );

    expect(await getConsentTime()).toBe('2027-01-10T09:00:00.000Z');
  });
});

describe('PUT /message-templates', () => {
  function saveTemplate(fields) {
    return director.put('/message-templates', { template: 'car_ready', ...fields });
  }

  it('rejects an unknown placeholder as an error of the text field', async () => {
    const { error } = await saveTemplate({ text: 'Здравствуйте, {имя}' });

    expect(error.details.issues).toMatchObject([
      { path: 'text', message: 'В этом сообщении нет подстановки {имя}' },
    ]);
  });

  it('keeps the text when only the switch changes', async () => {
    await requireData(saveTemplate({ text: 'Заказ {заказ} готов' }));

    expect((await saveTemplate({ is_enabled: false })).data.text).toBe('Заказ {заказ} готов');
  });

  it("offers the organisation's text for a failed WhatsApp message", async () => {
    await requireData(saveTemplate({ text: 'Заказ {заказ} готов' }));
    whatsapp.account.mode = 'recipient_unavailable';

    await notifyReady();

    await waitForMessage({ status: 'failed', text: 'Заказ 1 готов' });
  });

  it('logs the approved text for a sent WhatsApp message', async () => {
    await requireData(saveTemplate({ text: 'Заказ {заказ} готов' }));

    await notifyReady();

    await waitForMessage({ status: 'sent', text: expect.stringContaining('Ждём вас!') });
  });
});
