import { randomUUID } from 'node:crypto';
import {
  createClientOperation,
  createVehicleOperation,
  updateClientOperation,
} from '@domkrat/app/modules/clients/services/clientOperations';
import {
  addPartOperation,
  pricePartOperation,
} from '@domkrat/app/modules/orderLines/services/partOperations';
import {
  addLinesOperation,
  deleteLineOperation,
  incrementLineOperation,
  updateLineOperation,
} from '@domkrat/app/modules/orders/services/lineOperations';
import {
  attachCodeOperation,
  setExemptionOperation,
} from '@domkrat/app/modules/orders/services/markingOperations';
import {
  addOrderPhotosOperation,
  createOrderOperation,
  updateOrderOperation,
} from '@domkrat/app/modules/orders/services/orderOperations';
import { writeOffOperation } from '@domkrat/app/modules/stock/services/stockOperations';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { buildMarkedLine, buildMarkingCode, createTestTyre } from '../support/markingFixtures';
import { buildGoodsLine, createTestOrder, getOrder, SERVICE_LINE } from '../support/orderFixtures';
import { createTestItem, getItemQty } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { startTestDevice } from '../support/testDevice';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let admin, client, vehicle, device, id;
beforeEach(async () => {
  id = randomUUID();
  ({ admin } = await createTestOrganisation(server));
  ({ client, vehicle } = await createTestClientWithVehicle(admin));
  device = await startTestDevice(server.apiUrl, admin);
});
afterEach(() => device.stop());

async function sendEdit(definition, payload) {
  await device.enqueueOperation(definition, payload);
  await device.runSync();
}

function startRepair() {
  device.setRepairedOperation(device.getState().operations[0]);
}

describe('an order created offline while its car got another owner', () => {
  const photoId = randomUUID();
  let order, newOwner;

  beforeEach(async () => {
    await device.setNetworkMode('offline');
    order = { id, client_id: client.id, vehicle_id: vehicle.id, lines: [] };
    await sendEdit(createOrderOperation, { ...order, visible_damage: 'Скол на капоте' });
    await sendEdit(updateOrderOperation, { id, changed_fields: { notes: 'Стук справа' } });
    await sendEdit(addOrderPhotosOperation, { id, photo_ids: [photoId] });
    newOwner = await requireData(admin.post('/clients', { name: 'Орлова' }));
    await requireData(admin.patch(`/vehicles/${vehicle.id}`, { client_id: newOwner.id }));
    await device.setNetworkMode('online');
    startRepair();
  });

  it('keeps a field that its correction omits', async () => {
    await sendEdit(createOrderOperation, { ...order, client_id: newOwner.id });

    expect((await getOrder(admin, order)).visible_damage).toBe('Скол на капоте');
  });

  it('is not replaced by another new order', async () => {
    await sendEdit(createOrderOperation, { ...order, id: randomUUID(), client_id: newOwner.id });

    expect(device.getState().operations[0]).toMatchObject({ status: 'rejected', payload: { id } });
  });

  it('is sent with its note and photo after its client is corrected', async () => {
    await sendEdit(createOrderOperation, { ...order, client_id: newOwner.id });

    expect(await getOrder(admin, { id })).toMatchObject({
      client_id: newOwner.id,
      notes: 'Стук справа',
      photos: [photoId],
    });
    expect(device.getState().operations).toEqual([]);
  });

  it('is sent after a vehicle that its correction creates', async () => {
    const vehicle_id = randomUUID();
    await device.setNetworkMode('offline');
    await sendEdit(createVehicleOperation, {
      id: vehicle_id,
      client_id: client.id,
      plate: 'В001ОР25',
    });
    await sendEdit(createOrderOperation, { ...order, vehicle_id });

    await device.setNetworkMode('online');

    expect(await getOrder(admin, { id })).toMatchObject({ vehicle_id, notes: 'Стук справа' });
  });
});

describe('a rejected new client', () => {
  beforeEach(async () => {
    await sendEdit(createClientOperation, { id, name: '', notes: 'Звонить вечером' });
    startRepair();
  });

  it('is visible during the repair', () => {
    expect(device.getState().tables.clients.get(id).notes).toBe('Звонить вечером');
  });

  it('is hidden again when the repair is abandoned', () => {
    device.setRepairedOperation(null);

    expect(device.getState().tables.clients.has(id)).toBe(false);
  });

  it('is created with the entered and the corrected fields', async () => {
    await sendEdit(updateClientOperation, { id, changed_fields: { name: 'Орлова' } });

    expect(await requireData(admin.get(`/clients/${id}`))).toMatchObject({
      name: 'Орлова',
      notes: 'Звонить вечером',
    });
  });

  it('is not changed by an edit of another client', async () => {
    await sendEdit(updateClientOperation, { id: client.id, changed_fields: { name: 'Орлова' } });

    expect(device.getState().operations).toMatchObject([
      { status: 'rejected', payload: { name: '' } },
    ]);
  });
});

describe('a rejected patch', () => {
  it('loses a field that is set back to its stored value', async () => {
    await sendEdit(updateClientOperation, {
      id: client.id,
      changed_fields: { name: '', notes: 'VIP' },
    });
    await device.setNetworkMode('offline');
    startRepair();

    await sendEdit(updateClientOperation, { id: client.id, changed_fields: { name: client.name } });

    expect(device.getState().operations[0].payload.changed_fields).toEqual({ notes: 'VIP' });
  });
});

describe('a rejected new line', () => {
  let lineKey;

  beforeEach(async () => {
    const { id: orderId } = await createTestOrder(admin, { lines: [] });
    lineKey = { orderId, lineId: id };
    await sendEdit(addLinesOperation, { orderId, lines: [{ ...SERVICE_LINE, id, qty: 0 }] });
    startRepair();
  });

  it('is added with its corrected quantity', async () => {
    await sendEdit(updateLineOperation, { ...lineKey, changed_fields: { qty: 2 } });

    expect((await getOrder(admin, { id: lineKey.orderId })).lines).toMatchObject([{ id, qty: 2 }]);
  });

  it('leaves the outbox when it is deleted', async () => {
    await sendEdit(deleteLineOperation, lineKey);

    expect(device.getState().operations).toEqual([]);
  });
});

describe('a rejected quantity increment', () => {
  let order, lineKey;

  beforeEach(async () => {
    order = await createTestOrder(admin);
    lineKey = { orderId: order.id, lineId: order.lines[0].id };
    await sendEdit(incrementLineOperation, { ...lineKey, qty: 0 });
    startRepair();
  });

  it('is replaced by the corrected quantity', async () => {
    await sendEdit(updateLineOperation, { ...lineKey, changed_fields: { qty: 3 } });

    expect((await getOrder(admin, order)).lines).toMatchObject([{ qty: 3 }]);
    expect(device.getState().operations).toEqual([]);
  });

  it('leaves the outbox when its line is deleted', async () => {
    await sendEdit(deleteLineOperation, lineKey);

    expect(device.getState().operations).toEqual([]);
  });

  it('stays in the outbox when only the price is edited', async () => {
    await sendEdit(updateLineOperation, { ...lineKey, changed_fields: { price: 150_000 } });

    expect(device.getState().operations).toMatchObject([{ type: 'order.incrementLine' }]);
  });
});

describe('a rejected marking code that another order holds', () => {
  let order, lineKey;

  beforeEach(async () => {
    const tyre = await createTestTyre(admin);
    await createTestOrder(admin, { lines: [buildMarkedLine(tyre, [1])] });
    order = await createTestOrder(admin, { lines: [buildGoodsLine(tyre, 1)] });
    lineKey = { orderId: order.id, lineId: order.lines[0].id };
    await sendEdit(attachCodeOperation, { ...lineKey, marking_code: buildMarkingCode(1) });
    startRepair();
  });

  it('is replaced by another code of its line', async () => {
    await sendEdit(attachCodeOperation, { ...lineKey, marking_code: buildMarkingCode(2) });

    expect((await getOrder(admin, order)).lines).toMatchObject([
      { qty: 1, marking_codes: [buildMarkingCode(2)] },
    ]);
    expect(device.getState().operations).toEqual([]);
  });

  it('is replaced by an exemption of its line', async () => {
    await sendEdit(setExemptionOperation, { ...lineKey, reason: 'Код не читается' });

    expect((await getOrder(admin, order)).lines).toMatchObject([{ marking_exempt_qty: 1 }]);
    expect(device.getState().operations).toEqual([]);
  });
});

describe('a rejected write-off', () => {
  it('is replaced by the corrected one', async () => {
    const item = await createTestItem(admin, { opening_qty: 5 });
    await sendEdit(writeOffOperation, { id: item.id, qty: 3, comment: '' });
    startRepair();

    await sendEdit(writeOffOperation, { id: item.id, qty: 2, comment: 'Брак поставки' });

    expect(await getItemQty(admin, item)).toBe(3);
    expect(device.getState().operations).toEqual([]);
  });
});

describe('a rejected made-to-order part', () => {
  const part = { name: 'Рычаг', sku: 'R-1', qty: 1, price: 640_000 };
  let orderId;

  beforeEach(async () => {
    ({ id: orderId } = await createTestOrder(admin, { lines: [] }));
    await sendEdit(addPartOperation, { ...part, orderId, id, qty: 0 });
    startRepair();
  });

  it('is added with its corrected fields', async () => {
    await sendEdit(pricePartOperation, { ...part, orderId, lineId: id, sku: 'R-2' });

    expect((await getOrder(admin, { id: orderId })).lines).toMatchObject([
      { id, sku: 'R-2', qty: 1, price: 640_000 },
    ]);
  });

  it('becomes a request for a price when it is corrected without one', async () => {
    await sendEdit(pricePartOperation, { ...part, orderId, lineId: id, price: 0 });

    expect((await getOrder(admin, { id: orderId })).lines).toMatchObject([{ id, price: 0 }]);
  });

  it('leaves the outbox when it is deleted', async () => {
    await sendEdit(deleteLineOperation, { orderId, lineId: id });

    expect(device.getState().operations).toEqual([]);
  });
});

it('sends a dependant whose rejected cause has left the outbox', async () => {
  await device.setNetworkMode('offline');
  await sendEdit(updateClientOperation, { id: client.id, changed_fields: { notes: 'VIP' } });
  const [operation] = device.getState().operations;
  const rejection = { code: 'forbidden', details: {}, causeId: randomUUID() };
  device.store.setState({ operations: [{ ...operation, status: 'rejected', rejection }] });

  await device.setNetworkMode('online');

  expect((await requireData(admin.get(`/clients/${client.id}`))).notes).toBe('VIP');
});
