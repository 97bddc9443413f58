import { createServer } from '@domkrat/server/createServer';
import { setWhatsAppAccount } from '@domkrat/server/modules/messages/messengerSettings';
import { queueMessages } from '@domkrat/server/modules/messages/queueMessage';
import { BATCH_INTERVAL_MS } from '@domkrat/server/modules/messages/worker/rateLimits';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { uniq } from 'es-toolkit';
import { afterAll, afterEach, beforeEach, expect, it } from 'vitest';
import { freezeClock } from '../support/freezeClock';
import { insertLapsedClients } from '../support/marketingFixtures';
import {
  advanceMessageQueues,
  createMessagingOrganisation,
  createReadyOrder,
  listClientMessages,
  suspendOrganisation,
} from '../support/messageFixtures';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData, signIn } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, whatsapp;
beforeEach(async () => {
  ({ orgId, director, whatsapp } = await createMessagingOrganisation(server));
});
afterEach(() => suspendOrganisation(server, orgId));

/** Returns the recipients. */
async function queueBulkSend(clientCount) {
  const clients = await insertLapsedClients(server, orgId, Array(clientCount).fill({}));

  await runTenantWrite(server.services, orgId, (context) =>
    queueMessages(
      context,
      clients.map(({ id }) => ({ template: 'winback', origin: 'bulk', client_id: id })),
    ),
  );
  return clients;
}

function waitForAcceptedCount(expectedCount) {
  return expect
    .poll(() =>
      advanceMessageQueues(server, BATCH_INTERVAL_MS).then(() => whatsapp.account.messages.length),
    )
    .toBeGreaterThanOrEqual(expectedCount);
}

async function notifyReady(order) {
  await requireData(director.post(`/orders/${order.id}/notify-ready`));
  await expect.poll(() => listClientMessages(director, order)).toMatchObject([{ status: 'sent' }]);
}

it('sends 400 messages once each within the rate limits, from two servers of which one restarts', async () => {
  await queueBulkSend(400);

  for (const expectedCount of [200, 400]) {
    const secondServer = await createServer(server.services);
    await waitForAcceptedCount(expectedCount).finally(() => secondServer.stop());
  }

  expect(uniq(whatsapp.account.messages.map((message) => message.to))).toHaveLength(400);
  expect(whatsapp.account.sendRequestCount).toBe(400);
});

it('sends a later car_ready message before the rest of a bulk send', async () => {
  const order = await createReadyOrder(director);
  freezeClock(server);
  await queueBulkSend(150);

  await notifyReady(order);

  expect(
    whatsapp.account.messages.findIndex((message) => message.to === '79001234567'),
  ).toBeLessThan(100);
});

it('fiscalises a later receipt before the rest of a bulk send', async () => {
  const order = await createReadyOrder(director);
  await openTestShift(director);
  freezeClock(server);
  await queueBulkSend(150);

  await payTestOrder(director, order);

  await expect
    .poll(async () => (await getOrder(director, order)).payments)
    .toMatchObject([{ receipt_status: 'fiscalised' }]);
  expect(whatsapp.account.messages.length).toBeLessThan(150);
});

it('defers a bulk send made in the evening until 09:00', async () => {
  await server.setTime('2027-01-15T20:00:00+03:00');
  director = await signIn(server, director.login);
  await queueBulkSend(1);
  await notifyReady(await createReadyOrder(director));

  await server.setTime('2027-01-16T09:00:00+03:00');

  await expect
    .poll(() => whatsapp.account.messages[1])
    .toMatchObject({ to: '79161000000', at: expect.stringContaining('2027-01-16T06:00') });
});

it('fails a queued message whose client has withdrawn the consent', async () => {
  await server.setTime('2027-01-15T08:00:00+03:00');
  await queueBulkSend(1);
  expect(await whatsapp.postReply('79161000000', 'СТОП')).toBe(200);

  await server.setTime('2027-01-15T12:00:00+03:00');

  await expect
    .poll(() => requireData(director.get('/messages')))
    .toMatchObject([{ status: 'failed', failure_reason: 'opted_out' }]);
});

it('cancels a queued message whose client has returned', async () => {
  await server.setTime('2027-01-15T08:00:00+03:00');
  const [{ id: client_id }] = await queueBulkSend(1);
  const vehicle = await requireData(director.post('/vehicles', { client_id, plate: 'А123ВС77' }));
  await createTestOrder(director, { client_id, vehicle_id: vehicle.id });

  await server.setTime('2027-01-15T12:00:00+03:00');

  await expect
    .poll(() => requireData(director.get('/messages')))
    .toMatchObject([{ status: 'failed', failure_reason: 'outdated' }]);
});

it("leaves a fifth of WhatsApp's daily recipient limit to other messages", async () => {
  whatsapp.settings.daily_recipient_limit = 100;
  await setWhatsAppAccount(server.services, orgId, {
    api_url: server.emulators.messengers.apiUrl,
    ...whatsapp.settings,
  });
  await queueBulkSend(120);
  await waitForAcceptedCount(80);
  await notifyReady(await createReadyOrder(director));

  await server.setTime('2027-01-16T13:00:00+03:00');
  await waitForAcceptedCount(121);

  expect(whatsapp.account.messages.filter((message) => message.at < '2027-01-16')).toHaveLength(81);
});
