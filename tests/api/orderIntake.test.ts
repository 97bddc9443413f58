import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createTestOrder, getColumnId } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const ESTIMATE_TIME = '2027-01-08T09:00:00.000Z';
const INTAKE_TIME = '2027-01-15T09:00:00.000Z';

server.clock.setTime(new Date('2027-01-15T10:00:00Z'));
const { director, admin, mechanic } = await createTestOrganisation(server);
const column_id = await getColumnId(admin, 'intake');
await openTestShift(director);

describe('an estimate that is accepted a week later', () => {
  let order;
  beforeEach(async () => {
    const { id } = await createTestOrder(director, {
      status: 'draft',
      promised_at: '2027-01-09T15:00:00Z',
      edited_at: ESTIMATE_TIME,
    });
    order = await requireData(
      admin.patch(`/orders/${id}`, { column_id }, { edited_at: INTAKE_TIME }),
    );
  });

  it('has the time and the advisor of its acceptance', () => {
    expect(order).toMatchObject({
      created_at: ESTIMATE_TIME,
      accepted_at: INTAKE_TIME,
      advisor_id: admin.id,
    });
  });

  it('loses its expired deadline', () => {
    expect(order.promised_at).toBeNull();
  });
});

describe('a deadline before the intake', () => {
  const refusal = { status: 422, error: { code: 'promised_before_intake' } };

  it('is refused for a new order', async () => {
    const { client } = await createTestClientWithVehicle(admin);

    expect(
      await admin.post('/orders', { client_id: client.id, promised_at: INTAKE_TIME }),
    ).toMatchObject(refusal);
  });

  it('is refused for an existing order', async () => {
    const { id } = await createTestOrder(admin);

    expect(await admin.patch(`/orders/${id}`, { promised_at: INTAKE_TIME })).toMatchObject(refusal);
  });
});

describe('the advisor', () => {
  it('is changed with orders.manage', async () => {
    const { id } = await createTestOrder(admin);

    expect(
      await requireData(admin.patch(`/orders/${id}`, { advisor_id: director.id })),
    ).toMatchObject({ advisor_id: director.id });
  });

  it('cannot be changed by a mechanic', async () => {
    const { id } = await createTestOrder(admin);

    expect((await mechanic.patch(`/orders/${id}`, { advisor_id: mechanic.id })).status).toBe(403);
  });
});

it('notifies the mechanic of a new order without lines', async () => {
  const { id } = await createTestOrder(admin, { mechanic_id: mechanic.id, lines: [] });

  expect(await listSyncedRows(mechanic, 'notifications')).toMatchObject([
    { screen_path: `order/${id}` },
  ]);
});

describe('a job without a vehicle', () => {
  let order;
  beforeEach(async () => {
    const { client } = await createTestClientWithVehicle(admin);
    order = await createTestOrder(admin, { client_id: client.id, vehicle_id: undefined });
  });

  it('is paid and handed over', async () => {
    expect(await payTestOrder(director, order, { hand_over: true })).toMatchObject({
      status: 'closed',
      vehicle_id: null,
    });
  });

  it("has a client's page", async () => {
    const { url } = await requireData(admin.post(`/orders/${order.id}/links`));

    expect(await (await fetch(url)).text()).toContain('Заказ принят');
  });
});

describe("an order's mileage", () => {
  let vehicle, path;
  beforeEach(async () => {
    ({ vehicle } = await createTestClientWithVehicle(admin, {}, { mileage: 50_000 }));
    const { id } = await createTestOrder(admin, {
      client_id: vehicle.client_id,
      vehicle_id: vehicle.id,
      mileage: 870_000,
    });
    path = `/orders/${id}`;
  });

  async function getMileage({ id }) {
    return (await requireData(admin.get(`/vehicles/${id}`))).mileage;
  }

  it('follows the order to another vehicle', async () => {
    const other = await createTestClientWithVehicle(admin);

    await requireData(
      admin.patch(path, { client_id: other.client.id, vehicle_id: other.vehicle.id }),
    );

    expect([await getMileage(vehicle), await getMileage(other.vehicle)]).toEqual([50_000, 870_000]);
  });

  it('leaves the vehicle when it is corrected and then cleared', async () => {
    await requireData(admin.patch(path, { mileage: 87_000 }));
    await requireData(admin.patch(path, { mileage: null }));

    expect(await getMileage(vehicle)).toBe(50_000);
  });

  it('keeps a later reading of the vehicle when it is cleared', async () => {
    await requireData(admin.patch(`/vehicles/${vehicle.id}`, { mileage: 60_000 }));
    await requireData(admin.patch(path, { mileage: null }));

    expect(await getMileage(vehicle)).toBe(60_000);
  });
});
