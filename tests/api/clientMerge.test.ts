import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  createClosedOrder,
  createTestRecommendation,
  issueTestLink,
} from '../support/marketingFixtures';
import {
  createMessagingOrganisation,
  createOrderWithPlan,
  linkTelegramChat,
  listClientMessages,
} from '../support/messageFixtures';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { createClientWithPoints } from '../support/paymentFixtures';
import { buildSlot, createTestBooking } from '../support/scheduleFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2027-01-15T09:00:00Z');

const CONSENT_TIME = '2026-12-01T09:00:00.000Z';

let director, mechanic, target, source, sourceOwner;
beforeEach(async () => {
  ({ director, mechanic } = await createTestOrganisation(server));
  target = await createTestClientWithVehicle(director, {}, { mileage: 80_000 });
  source = await createTestClientWithVehicle(
    director,
    { name: 'Игорь', phone: '+79005550011', marketing_consent_at: CONSENT_TIME },
    { plate: '', vin: 'XW7BF4FK30S012345', mileage: 91_000 },
  );
  sourceOwner = { client_id: source.client.id, vehicle_id: source.vehicle.id };
});

function mergeClients(source_client_id = source.client.id, targetId = target.client.id) {
  return requireData(director.post(`/clients/${targetId}/merge`, { source_client_id }));
}

function mergeVehicles() {
  return requireData(
    director.post(`/vehicles/${target.vehicle.id}/merge`, { source_vehicle_id: source.vehicle.id }),
  );
}

describe('GET /clients/:id/merge-preview', () => {
  it('counts the rows that a merge moves', async () => {
    await createTestOrder(director, sourceOwner);

    const { data } = await director.get(`/clients/${source.client.id}/merge-preview`);

    expect(data.row_counts).toMatchObject({ vehicles: 1, work_orders: 1, bookings: 0 });
  });
});

describe('POST /clients/:id/merge', () => {
  it('returns the remaining client with both phones', async () => {
    expect(await mergeClients()).toMatchObject({
      id: target.client.id,
      name: 'Фёдоров Игорь',
      phone: '+79001234567',
      extra_phones: ['+79005550011'],
    });
  });

  it('deletes the source', async () => {
    await mergeClients();

    expect(await listSyncedRows(director, 'clients')).toMatchObject([{ id: target.client.id }]);
  });

  it('moves a debt', async () => {
    await openTestShift(director);
    const order = await createOrderWithPlan(director, sourceOwner);
    await requireData(director.post(`/orders/${order.id}/hand-over`));

    await mergeClients();

    expect(await getOrder(director, order)).toMatchObject({
      client_id: target.client.id,
      amount_due: 900_000,
    });
  });

  it('keeps the name that a closed order prints', async () => {
    await openTestShift(director);
    const order = await createClosedOrder(director, sourceOwner);

    await mergeClients();

    expect((await getOrder(director, order)).handover_snapshot.client.name).toBe('Игорь');
  });

  it('moves points with their entries', async () => {
    await openTestShift(director);
    const { client_id } = await createClientWithPoints(director);

    const client = await mergeClients(client_id);

    expect(client.loyalty_points).toBe(1000);
    expect((await director.get(`/clients/${client.id}/loyalty-entries`)).data).toMatchObject([
      { points: 1000 },
    ]);
  });

  it('moves a booking', async () => {
    const booking = await createTestBooking(
      director,
      buildSlot(mechanic, '13:00', '14:00'),
      sourceOwner,
    );

    await mergeClients();

    expect((await director.get(`/bookings/${booking.id}`)).data.client_id).toBe(target.client.id);
  });

  it('moves messages', async () => {
    const order = await createTestOrder(director, sourceOwner);
    await requireData(director.post(`/orders/${order.id}/send-link`));

    await mergeClients();

    expect(await listClientMessages(director, { client_id: target.client.id })).toHaveLength(1);
  });

  it('moves a Telegram chat', async () => {
    const { admin, telegram } = await createMessagingOrganisation(server);
    const client = await requireData(admin.post('/clients', { name: 'Орлова Мария' }));
    const duplicate = await requireData(admin.post('/clients', { name: 'Мария' }));
    await linkTelegramChat(telegram, admin, duplicate.id);

    await requireData(
      admin.post(`/clients/${client.id}/merge`, { source_client_id: duplicate.id }),
    );

    expect(await listSyncedRows(admin, 'telegram_chats')).toMatchObject([{ id: client.id }]);
  });

  it("keeps the source's order link valid", async () => {
    const url = await issueTestLink(director, await createTestOrder(director, sourceOwner));

    await mergeClients();

    expect((await fetch(url)).status).toBe(200);
  });

  it('takes a consent that the target has never given or withdrawn', async () => {
    expect((await mergeClients()).marketing_consent_at).toBe(CONSENT_TIME);
  });

  it("lets the source's withdrawn consent win", async () => {
    await requireData(
      director.patch(`/clients/${source.client.id}`, { marketing_consent_at: null }),
    );
    await requireData(
      director.patch(`/clients/${target.client.id}`, { marketing_consent_at: CONSENT_TIME }),
    );

    expect((await mergeClients()).marketing_consent_at).toBeNull();
  });

  it('rejects the opposite merge by a colleague', async () => {
    await mergeClients();

    const { error } = await director.post(`/clients/${source.client.id}/merge`, {
      source_client_id: target.client.id,
    });

    expect(error.code).toBe('merge_same_record');
  });

  it('is listed in the audit log', async () => {
    await mergeClients();

    expect((await director.get('/audit-log', { kind: 'client' })).data).toMatchObject([
      { action: 'client.merged', details: { name: 'Фёдоров Игорь', source_name: 'Игорь' } },
    ]);
  });
});

describe('POST /vehicles/:id/merge', () => {
  it('fills the missing VIN and takes the higher mileage', async () => {
    expect(await mergeVehicles()).toMatchObject({
      plate: 'А123ВС77',
      vin: 'XW7BF4FK30S012345',
      mileage: 91_000,
    });
  });

  it('moves an order and keeps its client', async () => {
    const order = await createTestOrder(director, sourceOwner);

    await mergeVehicles();

    expect(await getOrder(director, order)).toMatchObject({
      vehicle_id: target.vehicle.id,
      client_id: source.client.id,
    });
  });

  it('moves a recommendation', async () => {
    await createTestRecommendation(director, await createTestOrder(director, sourceOwner));

    await mergeVehicles();

    expect(await listSyncedRows(director, 'recommendations')).toMatchObject([
      { vehicle_id: target.vehicle.id },
    ]);
  });
});

describe('a request that names a merged record', () => {
  beforeEach(async () => {
    await mergeClients();
    await mergeVehicles();
  });

  it('edits the remaining client', async () => {
    const { data } = await director.patch(`/clients/${source.client.id}`, {
      notes: 'Звонить вечером',
    });

    expect(data).toMatchObject({ id: target.client.id, notes: 'Звонить вечером' });
  });

  it('edits the remaining vehicle', async () => {
    const { data } = await director.patch(`/vehicles/${source.vehicle.id}`, { year: 2019 });

    expect(data).toMatchObject({ id: target.vehicle.id, year: 2019 });
  });

  it('creates an order for the remaining records', async () => {
    expect(await createTestOrder(director, sourceOwner)).toMatchObject({
      client_id: target.client.id,
      vehicle_id: target.vehicle.id,
    });
  });

  it("lists the remaining client's orders", async () => {
    await createTestOrder(director, sourceOwner);

    expect((await director.get('/orders', { client_id: source.client.id })).data).toHaveLength(1);
  });

  it('follows a second merge', async () => {
    const { id } = await requireData(director.post('/clients', { name: 'Фёдоров И. П.' }));
    await mergeClients(target.client.id, id);

    expect((await director.get(`/clients/${source.client.id}`)).data.id).toBe(id);
  });

  it('does not create the source again', async () => {
    expect((await director.post('/clients', { id: source.client.id, name: 'Игорь' })).status).toBe(
      409,
    );
  });
});
