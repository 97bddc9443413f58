import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buildExpenseBody } from '../../support/financeFixtures';
import { waitForFiscalWorker } from '../../support/fiscalFixtures';
import { operationDefinitions } from '../../support/operationDefinitions';
import { getOrder, SERVICE_LINE } from '../../support/orderFixtures';
import { buildPaymentBody, buildTenders } from '../../support/paymentFixtures';
import { listSyncedRows } from '../../support/testClient';
import { startTestDevice } from '../../support/testDevice';
import type { TestServer } from '../../support/testServer';
import { createTestPhotoQueue, createTestStocktakeDraft } from '../phoneServices';
import { listOfflineEdits } from './offlineEdits/listOfflineEdits';
import type { PopulatedShop } from './populateShop';

const PHOTO_FILE = {
  uri: 'file:///documents/photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  size: 1000,
};
const NETWORK_FAILURE = { code: 'network_failure' };

function enqueueEdit(device, type: string, payload: object) {
  const definition = operationDefinitions.find((candidate) => candidate.type === type);
  return device.enqueueOperation(definition, payload);
}

/** Leaves a payment that the server has executed, and an expense that it never received. */
async function storeUnconfirmedWrites(device, order) {
  const body = buildPaymentBody(order, { tenders: buildTenders({ cash: 50_000 }) });

  await device.setNetworkMode('response_lost');
  const payment = device.sendMoneyWrite({
    scope: `payment:${order.id}`,
    request: { method: 'post', path: '/payments', body, orderId: order.id },
    description: 'Оплата 500 ₽',
  });
  await assert.rejects(payment, NETWORK_FAILURE);

  // The connection is lost, and the app has not detected it yet.
  await device.setNetworkMode('offline');
  device.store.setState({ isOnline: true });
  const expense = device.sendMoneyWrite({
    scope: 'expense',
    request: { method: 'post', path: '/expenses', body: buildExpenseBody() },
    description: 'Расход 850 ₽',
  });
  await assert.rejects(expense, NETWORK_FAILURE);
}

/** Leaves a rejected operation, one whose response was lost, and unsent ones of every type. */
async function storeOperations(device, ids, now: string) {
  await device.setNetworkMode('online');
  await enqueueEdit(device, 'order.addLines', {
    orderId: ids.closedOrder,
    lines: [{ ...SERVICE_LINE, id: randomUUID() }],
  });
  await device.runSync();

  await device.setNetworkMode('response_lost');
  await enqueueEdit(device, 'order.incrementLine', {
    orderId: ids.openOrder,
    lineId: ids.openOrderFilterLine,
    qty: 1,
  });
  await device.runSync();

  await device.setNetworkMode('offline');
  for (const [type, payload] of listOfflineEdits(ids, now)) {
    await enqueueEdit(device, type, payload);
  }
}

/** The draft store needs native AsyncStorage, so this repeats the format that it persists. */
function storeDocDraft(storage, employeeId: string) {
  const values = {
    title: 'Замена ремня',
    section: '',
    body: 'Снимите кожух.',
    photoIds: [],
    videoIds: [],
    requires_ack: false,
    require_ack_again: false,
  };
  const drafts = [{ id: randomUUID(), employeeId, formName: 'doc:article', values }];

  return storage.setMany({ 'form-drafts': JSON.stringify({ state: { drafts }, version: 0 }) });
}

/** Runs the director's phone until it holds every kind of unsent data. */
export async function populatePhone(server: TestServer, shop: PopulatedShop) {
  const { director, orgId } = shop;
  const now = server.clock.now().toISOString();
  const device = await startTestDevice(server.apiUrl, director);
  const { storage } = device;

  try {
    const [notification] = await listSyncedRows(director, 'notifications');
    const [inboundMessage] = await listSyncedRows(director, 'inbound_messages');
    const ids = {
      offlineClient: randomUUID(),
      offlineVehicle: randomUUID(),
      offlineOrder: randomUUID(),
      offlinePartOrder: randomUUID(),
      offlineItem: randomUUID(),
      notification: notification.id,
      inboundMessage: inboundMessage.id,
      queuedPhoto: await createTestPhotoQueue(director.id, storage).enqueuePhoto(PHOTO_FILE),
    };

    await storeUnconfirmedWrites(device, await getOrder(director, { id: shop.ids.openOrder }));
    await waitForFiscalWorker({ server, orgId });
    await storeOperations(device, { ...shop.ids, ...ids }, now);
    await createTestStocktakeDraft(director.id, storage, now).setCount(
      { id: shop.ids.filter, qty: 10 },
      9,
    );
    await storeDocDraft(storage, director.id);

    return { ids, storageEntries: Object.fromEntries(storage.entries) };
  } finally {
    await device.stop();
  }
}
