import { randomUUID } from 'node:crypto';
import { createOrderOperation } from '@domkrat/app/modules/orders/services/orderOperations';
import { buildPaymentRequest } from '@domkrat/app/modules/payments/services/paymentRequests';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { buildGoodsLine, createTestOrder, getOrder } from '../support/orderFixtures';
import { buildTenders } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem, getItemQty } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { startTestDevice } from '../support/testDevice';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let admin, device;
beforeEach(async () => {
  ({ admin } = await createTestOrganisation(server));
});
afterEach(() => device.stop());

async function restartDevice() {
  await device.stop();
  device = await startTestDevice(server.apiUrl, admin, { storage: device.storage });
}

function sendPayment(order) {
  const terms = { tenders: buildTenders({ cash: 50_000 }), points_spent: 0, hand_over: false };

  return device.sendMoneyWrite({
    scope: `payment:${order.id}`,
    request: buildPaymentRequest(order, terms),
    description: 'Оплата 500 ₽',
  });
}

describe('an order created offline whose first response is lost before a restart', () => {
  let item;
  beforeEach(async () => {
    const { client, vehicle } = await createTestClientWithVehicle(admin);
    item = await createTestItem(admin, { opening_qty: 5 });
    device = await startTestDevice(server.apiUrl, admin);

    await device.setNetworkMode('offline');
    await device.enqueueOperation(createOrderOperation, {
      id: randomUUID(),
      client_id: client.id,
      vehicle_id: vehicle.id,
      lines: [{ ...buildGoodsLine(item, 2), id: randomUUID() }],
    });
    await device.setNetworkMode('response_lost');
    await expect.poll(() => requireData(admin.get('/orders'))).toHaveLength(1);
    await restartDevice();
  });

  it('is stored once', async () => {
    expect(await requireData(admin.get('/orders'))).toHaveLength(1);
  });

  it('deducts the stock once on the server', async () => {
    expect(await getItemQty(admin, item)).toBe(3);
  });

  it('deducts the stock once on the device', () => {
    expect(device.getState().tables.items.get(item.id).qty).toBe(3);
  });

  it('leaves the outbox empty', () => {
    expect(device.getState().operations).toEqual([]);
  });
});

describe('a payment that awaits its response', () => {
  it('blocks another payment of the order', async () => {
    await openTestShift(admin);
    const order = await createTestOrder(admin);
    device = await startTestDevice(server.apiUrl, admin);

    expect(await Promise.allSettled([sendPayment(order), sendPayment(order)])).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'write_in_progress' } },
    ]);
  });
});

describe('a payment whose response is lost before a restart', () => {
  let order;

  function resendPayment() {
    return device.resendMoneyWrite(device.getState().unconfirmedWrites[0]);
  }

  beforeEach(async () => {
    await openTestShift(admin);
    order = await createTestOrder(admin);
    device = await startTestDevice(server.apiUrl, admin, { networkMode: 'response_lost' });

    await expect(sendPayment(order)).rejects.toMatchObject({ code: 'network_failure' });
    await restartDevice();
  });

  it('blocks another payment of the order', async () => {
    await expect(sendPayment(order)).rejects.toMatchObject({ code: 'write_unconfirmed' });
  });

  it('is stored once, with one receipt, when it is resent', async () => {
    await resendPayment();

    expect(await getOrder(admin, order)).toMatchObject({
      payments: [{ amount: 50_000 }],
      receipts: [{ amount: 50_000 }],
    });
  });

  it('is removed from the storage when it is resent', async () => {
    await resendPayment();

    await restartDevice();

    expect(device.getState().unconfirmedWrites).toEqual([]);
  });
});
