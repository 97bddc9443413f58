import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { director, admin, mechanic } = await createTestOrganisation(server);
const GOODS_LINE = { kind: 'goods', name: 'Стойка', qty: 1, price: 668_000 };

function listPercents(order) {
  return order.lines.map((line) => line.discount_pct);
}

async function createOwnerIds(clientFields = {}) {
  const { client, vehicle } = await createTestClientWithVehicle(director, clientFields);
  return { client_id: client.id, vehicle_id: vehicle.id };
}

describe("a client's standing discount", () => {
  let ownerIds;
  beforeEach(async () => {
    ownerIds = await createOwnerIds({ service_discount_pct: 10, goods_discount_pct: 5 });
  });

  it('fills the lines of an order that a mechanic creates', async () => {
    const order = await createTestOrder(mechanic, {
      ...ownerIds,
      lines: [SERVICE_LINE, GOODS_LINE],
    });

    expect([listPercents(order), order.total]).toEqual([[10, 5], 814_600]);
  });

  it("does not stack with a line's own percentage", async () => {
    const order = await createTestOrder(admin, {
      ...ownerIds,
      lines: [{ ...SERVICE_LINE, discount_pct: 3 }],
    });

    expect(order.total).toBe(194_000);
  });

  it('does not let a mechanic give a larger one', async () => {
    const response = await mechanic.post('/orders', {
      ...ownerIds,
      lines: [{ ...SERVICE_LINE, discount_pct: 11 }],
    });

    expect(response.status).toBe(403);
  });

  it('leaves an order that moves to another client', async () => {
    const { id } = await createTestOrder(admin, ownerIds);

    const order = await requireData(mechanic.patch(`/orders/${id}`, await createOwnerIds()));

    expect(order).toMatchObject({ service_discount_pct: 0, total: 200_000 });
  });
});

describe("an order's percentage", () => {
  it('covers a line that is added later', async () => {
    const { id } = await createTestOrder(admin);
    await requireData(admin.patch(`/orders/${id}/lines`, { discount_pct: 10 }));

    const order = await requireData(mechanic.post(`/orders/${id}/lines`, GOODS_LINE));

    expect(listPercents(order)).toEqual([10, 10]);
  });

  it('covers an approved recommendation', async () => {
    const order = await createTestOrder(admin, { lines: [] });
    await requireData(admin.patch(`/orders/${order.id}`, { service_discount_pct: 10 }));
    const offer = { ...SERVICE_LINE, unit: 'piece', item_id: null, service_id: null };
    const { id } = await requireData(
      mechanic.post('/recommendations', { order_id: order.id, offer }),
    );

    await requireData(admin.post(`/recommendations/${id}/answer`, { answer: 'approved' }));

    expect(await requireData(admin.get(`/orders/${order.id}`))).toMatchObject({ total: 180_000 });
  });

  it('for services changes neither goods nor a line with its own percentage', async () => {
    const lines = [SERVICE_LINE, { ...SERVICE_LINE, discount_pct: 50 }, GOODS_LINE];
    const { id } = await createTestOrder(admin, { lines });

    const order = await requireData(admin.patch(`/orders/${id}`, { service_discount_pct: 7 }));

    expect(listPercents(order)).toEqual([7, 50, 0]);
  });

  it.each([
    ['', { goods_discount_pct: 10 }],
    ['/lines', { discount_pct: 10 }],
  ])('needs orders.manage at PATCH /orders/:id%s of an empty order', async (path, fields) => {
    const { id } = await createTestOrder(admin, { lines: [] });

    expect((await mechanic.patch(`/orders/${id}${path}`, fields)).status).toBe(403);
  });
});

describe('POST /orders/:id/discount', () => {
  let order, path;
  beforeEach(async () => {
    const { id } = await createTestOrder(admin, {
      lines: [{ ...SERVICE_LINE, price: 900_000 }, GOODS_LINE],
    });
    path = `/orders/${id}`;
    order = await requireData(admin.post(`${path}/discount`, { target_total: 1_500_000 }));
  });

  it('distributes the discount by largest remainder', () => {
    expect(order).toMatchObject({
      total: 1_500_000,
      lines: [
        { total: 860_969, discount_amount: 39_031 },
        { total: 639_031, discount_amount: 28_969 },
      ],
    });
  });

  it('removes the discount at the unrounded total', async () => {
    const { lines } = await requireData(
      admin.post(`${path}/discount`, { target_total: 1_568_000 }),
    );

    expect(lines).toMatchObject([{ discount_amount: 0 }, { discount_amount: 0 }]);
  });

  it.each([
    [{ target_total: 1_568_001 }, 422, 'target_exceeds_total'],
    [{ target_total: 800_000, expected_total: 900_000 }, 409, 'order_total_changed'],
  ])('refuses %o', async (body, status, code) => {
    expect(await admin.post(`${path}/discount`, body)).toMatchObject({ status, error: { code } });
  });

  it.each([{ qty: 2 }, { price: 100 }, { discount_pct: 100 }])(
    "loses a line's share, with a warning, on %o",
    async (fields) => {
      const response = await admin.patch(`${path}/lines/${order.lines[0].id}`, fields);

      expect(response).toMatchObject({
        data: { lines: [{ discount_amount: 0 }, { discount_amount: 28_969 }] },
        warnings: [{ code: 'rounding_cleared' }],
      });
    },
  );

  it("loses a deleted line's share, with a warning", async () => {
    expect(await admin.delete(`${path}/lines/${order.lines[0].id}`)).toMatchObject({
      data: { total: 639_031 },
      warnings: [{ code: 'rounding_cleared', details: { amount: 39_031 } }],
    });
  });

  it('survives the assignment of a mechanic', async () => {
    const response = await admin.patch(`${path}/lines`, { mechanic_id: mechanic.id });

    expect(response).toMatchObject({ data: { total: 1_500_000 }, warnings: [] });
  });
});
