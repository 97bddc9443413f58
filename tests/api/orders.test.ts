import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createTestOrder, getColumnId, SERVICE_LINE } from '../support/orderFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let admin, mechanic, cashier, owner;
beforeEach(async () => {
  ({ admin, mechanic, cashier } = await createTestOrganisation(server));
  const { client, vehicle } = await createTestClientWithVehicle(admin, {}, { mileage: 80_000 });
  owner = { client_id: client.id, vehicle_id: vehicle.id };
});

describe('POST /orders', () => {
  it('creates an open order in the intake column', async () => {
    const { data } = await admin.post('/orders', { ...owner, lines: [SERVICE_LINE] });

    expect(data).toMatchObject({
      number: 1,
      status: 'open',
      column_id: await getColumnId(admin, 'intake'),
      total: 200_000,
      amount_due: 200_000,
      payments: [],
      instalment_plan: null,
    });
  });

  it('assigns gapless numbers to concurrent requests, some of which fail', async () => {
    const failingBody = { ...owner, lines: [{ ...SERVICE_LINE, mechanic_id: randomUUID() }] };
    const bodies = [owner, failingBody, owner, failingBody, owner, owner];

    const responses = await Promise.all(bodies.map((body) => admin.post('/orders', body)));

    expect(responses.map(({ status }) => status)).toEqual([200, 404, 200, 404, 200, 200]);
    expect((await admin.get('/orders')).data.map((order) => order.number)).toEqual([4, 3, 2, 1]);
  });

  it('copies the mileage to the vehicle', async () => {
    await createTestOrder(mechanic, { ...owner, mileage: 84_500 });

    expect((await admin.get(`/vehicles/${owner.vehicle_id}`)).data.mileage).toBe(84_500);
  });

  it('saves a lower mileage with a warning', async () => {
    const { warnings } = await admin.post('/orders', { ...owner, mileage: 70_000 });

    expect(warnings).toMatchObject([{ code: 'mileage_decreased' }]);
  });

  it("rejects another client's vehicle", async () => {
    const { client } = await createTestClientWithVehicle(admin);

    const { error } = await admin.post('/orders', { ...owner, client_id: client.id });

    expect(error.code).toBe('vehicle_client_mismatch');
  });

  it.each([
    ['201 lines', Array(201).fill(SERVICE_LINE), 'too_many_lines'],
    [
      'a total above the limit',
      [{ ...SERVICE_LINE, qty: 999_999, price: 9_999_999_999 }],
      'order_total_too_large',
    ],
    ['a quantity of 0', [{ ...SERVICE_LINE, qty: 0 }], 'invalid_value'],
    ['an item on a service line', [{ ...SERVICE_LINE, item_id: randomUUID() }], 'invalid_value'],
    ['an unknown service', [{ ...SERVICE_LINE, service_id: randomUUID() }], 'not_found'],
  ])('rejects %s', async (_name, lines, expectedCode) => {
    expect((await admin.post('/orders', { ...owner, lines })).error.code).toBe(expectedCode);
  });

  it('rejects an employee without orders.edit', async () => {
    expect((await cashier.post('/orders', owner)).status).toBe(403);
  });
});

describe('PATCH /orders/:id', () => {
  let order;
  beforeEach(async () => {
    order = await createTestOrder(admin, owner);
  });

  it.each([
    ['in_progress', 'open'],
    ['ready', 'ready'],
  ])('maps column %s to status %s', async (systemStatus, expectedStatus) => {
    const column_id = await getColumnId(admin, systemStatus);

    const { data } = await mechanic.patch(`/orders/${order.id}`, { column_id });

    expect(data).toMatchObject({ column_id, status: expectedStatus });
  });

  it('rejects a move to the handed_over column', async () => {
    const column_id = await getColumnId(admin, 'handed_over');

    expect(await admin.patch(`/orders/${order.id}`, { column_id })).toMatchObject({
      status: 409,
      error: { code: 'handover_required' },
    });
  });

  it.each([{ paid: 200_000 }, { total: 1 }, { status: 'closed' }])(
    'rejects the derived field %o',
    async (fields) => {
      expect((await admin.patch(`/orders/${order.id}`, fields)).status).toBe(422);
    },
  );

  it("copies a new client and vehicle to the order's bookings", async () => {
    const interval = { start: '2099-03-02T07:00:00Z', end: '2099-03-02T08:00:00Z' };
    await requireData(
      admin.post('/bookings', { ...interval, mechanic_id: mechanic.id, order_id: order.id }),
    );
    const { client, vehicle } = await createTestClientWithVehicle(admin);
    const fields = { client_id: client.id, vehicle_id: vehicle.id };

    await requireData(admin.patch(`/orders/${order.id}`, fields));

    expect(await listSyncedRows(admin, 'bookings')).toMatchObject([fields]);
  });

  it("rejects a client who does not own the order's vehicle", async () => {
    const { client } = await createTestClientWithVehicle(admin);

    const { error } = await admin.patch(`/orders/${order.id}`, { client_id: client.id });

    expect(error.code).toBe('vehicle_client_mismatch');
  });

  it('changes the client and the vehicle together', async () => {
    const { client, vehicle } = await createTestClientWithVehicle(admin);
    const fields = { client_id: client.id, vehicle_id: vehicle.id };

    expect((await admin.patch(`/orders/${order.id}`, fields)).data).toMatchObject(fields);
  });
});

describe('GET /orders', () => {
  let otherOrder;
  beforeEach(async () => {
    await createTestOrder(admin, owner);
    await createTestOrder(admin, { ...owner, status: 'draft' });
    otherOrder = await createTestOrder(admin);
  });

  async function listNumbers(query) {
    return (await admin.get('/orders', query)).data.map((order) => order.number);
  }

  it('continues from next_cursor', async () => {
    const { next_cursor } = await admin.get('/orders', { limit: 2 });

    expect(await listNumbers({ limit: 2, cursor: next_cursor })).toEqual([1]);
  });

  it('filters by status', async () => {
    expect(await listNumbers({ status: 'draft' })).toEqual([2]);
  });

  it.each(['client_id', 'vehicle_id'])('filters by %s', async (field) => {
    expect(await listNumbers({ [field]: owner[field] })).toEqual([2, 1]);
  });

  it('filters by closed_before', async () => {
    await requireData(admin.post(`/orders/${otherOrder.id}/cancel`, { reason: 'Дорого' }));

    expect(await listNumbers({ closed_before: '2199-01-01T00:00:00Z' })).toEqual([3]);
  });

  it('matches any of the search parameters', async () => {
    const query = { search_number: 1, search_vehicle_ids: otherOrder.vehicle_id };

    expect(await listNumbers(query)).toEqual([3, 1]);
  });
});

describe('GET /orders/:id/history', () => {
  it('starts with the creation of an order that has a discount', async () => {
    const { id } = await createTestOrder(admin, { lines: [{ ...SERVICE_LINE, discount_pct: 5 }] });

    const { data } = await admin.get(`/orders/${id}/history`);

    expect(data.at(-1).action).toBe('order.created');
  });

  it('lists each change with its author and values, newest first', async () => {
    const order = await createTestOrder(admin, owner);
    await requireData(mechanic.patch(`/orders/${order.id}/lines/${order.lines[0].id}`, { qty: 2 }));

    const { data } = await cashier.get(`/orders/${order.id}/history`);

    expect(data).toMatchObject([
      {
        action: 'order_line.updated',
        employee_id: mechanic.id,
        details: { name: 'Замена масла', before: { qty: 1 }, after: { qty: 2 } },
      },
      { action: 'order.created', employee_id: admin.id },
    ]);
  });
});
