import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '@domkrat/core/common/localTime';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  buildGoodsLine,
  createTestOrder,
  getColumnId,
  getOrder,
  SERVICE_LINE,
} from '../support/orderFixtures';
import { createTestItem, getItemQty, listItemMovements } from '../support/stockFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { orgId, admin, mechanic } = await createTestOrganisation(server);
const CLIENT_PART = { kind: 'goods', name: 'Колодки', qty: 1, price: 0, is_client_part: true };

let item, order, linesPath, linePath;
beforeEach(async () => {
  item = await createTestItem(admin, { opening_qty: 10 });
  order = await createTestOrder(admin, { lines: [buildGoodsLine(item, 2)] });
  linesPath = `/orders/${order.id}/lines`;
  linePath = `${linesPath}/${order.lines[0].id}`;
});

describe('stock movements of an order', () => {
  it('posts an out movement for a goods line', async () => {
    const [movement] = await listItemMovements(admin, item);

    expect(movement).toMatchObject({ type: 'out', qty: -2, ref_id: order.id });
  });

  it('posts nothing when the notes change', async () => {
    await requireData(admin.patch(`/orders/${order.id}`, { notes: 'Позвонить' }));

    expect(await getItemQty(admin, item)).toBe(8);
  });

  it.each([
    [3.5, { type: 'out', qty: -1.5 }],
    [1, { type: 'return', qty: 1 }],
  ])('posts the difference when qty changes to %d', async (qty, expectedMovement) => {
    await requireData(admin.patch(linePath, { qty }));

    expect((await listItemMovements(admin, item))[0]).toMatchObject(expectedMovement);
  });

  it('returns the current quantity of a deleted line', async () => {
    await requireData(admin.patch(linePath, { qty: 3.5 }));
    await requireData(admin.delete(linePath));

    expect(await getItemQty(admin, item)).toBe(10);
  });

  it('dates a movement at edited_at', async () => {
    const edited_at = addMilliseconds(server.clock.now(), -HOUR_MS);
    const createdAt = addMilliseconds(edited_at, -HOUR_MS);
    item = await createTestItem(admin, { edited_at: createdAt });
    const { id } = await createTestOrder(admin, { edited_at: createdAt });

    await requireData(admin.post(`/orders/${id}/lines`, { ...buildGoodsLine(item), edited_at }));

    expect((await listItemMovements(admin, item))[0]).toMatchObject({
      source: 'order',
      at: edited_at,
    });
  });

  it('saves negative stock with a warning', async () => {
    const { warnings } = await admin.post(linesPath, buildGoodsLine(item, 9));

    expect(warnings).toMatchObject([{ code: 'negative_stock', details: { qty: -1 } }]);
  });

  it('deducts once for a repeated idempotency key', async () => {
    const { client_id, vehicle_id } = order;
    const body = { client_id, vehicle_id, lines: [buildGoodsLine(item, 5)] };
    const headers = { 'Idempotency-Key': randomUUID() };

    await requireData(admin.post('/orders', body, headers));
    await requireData(admin.post('/orders', body, headers));

    expect(await getItemQty(admin, item)).toBe(3);
  });
});

describe('a draft', () => {
  let draft;
  beforeEach(async () => {
    draft = await createTestOrder(admin, { status: 'draft', lines: [buildGoodsLine(item, 3)] });
    await requireData(admin.post(`/orders/${draft.id}/lines`, buildGoodsLine(item, 1)));
  });

  it('has no column', () => {
    expect(draft).toMatchObject({ status: 'draft', column_id: null });
  });

  it('moves no stock', async () => {
    expect(await getItemQty(admin, item)).toBe(8);
  });

  it('posts its goods once when two devices open it', async () => {
    const column_id = await getColumnId(admin, 'intake');

    await requireData(admin.patch(`/orders/${draft.id}`, { column_id }));
    await requireData(mechanic.patch(`/orders/${draft.id}`, { column_id }));

    expect(await getItemQty(admin, item)).toBe(4);
  });

  it('returns no stock when it is cancelled', async () => {
    await requireData(admin.post(`/orders/${draft.id}/cancel`, { reason: 'Дорого' }));

    expect(await getItemQty(admin, item)).toBe(8);
  });
});

describe('adding lines', () => {
  it('copies the unit, SKU, manufacturer and cost of the item', () => {
    expect(order.lines[0]).toMatchObject({
      unit: 'piece',
      sku: 'W712/95',
      manufacturer: 'MANN',
      cost: 40_000,
    });
  });

  it('adds no line of a batch that has an invalid one', async () => {
    const lines = [SERVICE_LINE, { ...SERVICE_LINE, mechanic_id: randomUUID() }];

    const { status } = await admin.post(`${linesPath}/batch`, { lines });

    expect(status).toBe(404);
    expect((await getOrder(admin, order)).lines).toHaveLength(1);
  });

  it('rejects line 201', async () => {
    await requireData(admin.post(`${linesPath}/batch`, { lines: Array(199).fill(SERVICE_LINE) }));

    expect((await admin.post(linesPath, SERVICE_LINE)).error.code).toBe('too_many_lines');
  });

  it('counts 4 equal concurrent increments', async () => {
    await Promise.all(
      [1, 2, 3, 4].map(() => requireData(admin.post(`${linePath}/increment`, { qty: 1 }))),
    );

    expect((await getOrder(admin, order)).lines[0].qty).toBe(6);
  });

  it("rejects a client's part with a price", async () => {
    expect((await admin.post(linesPath, { ...CLIENT_PART, price: 100 })).status).toBe(422);
  });
});

describe('PATCH /orders/:id/lines', () => {
  it("sets one discount on all lines except the client's parts", async () => {
    await requireData(admin.post(`${linesPath}/batch`, { lines: [SERVICE_LINE, CLIENT_PART] }));

    const { data } = await admin.patch(linesPath, { discount_pct: 10 });

    expect(data).toMatchObject({
      total: 296_910,
      lines: [{ discount_pct: 10 }, { discount_pct: 10 }, { discount_pct: 0 }],
    });
  });

  it('notifies the assigned mechanic once per order', async () => {
    const assignee = await createTestEmployee(server, orgId);

    await requireData(admin.patch(linesPath, { mechanic_id: assignee.id }));
    await requireData(admin.post(linesPath, { ...SERVICE_LINE, mechanic_id: assignee.id }));

    expect(await listSyncedRows(assignee, 'notifications')).toMatchObject([
      { kind: 'order_assigned', screen_path: `order/${order.id}` },
    ]);
  });
});

describe('an employee without orders.manage and cost.view', () => {
  let colleague;
  beforeAll(async () => {
    colleague = await createTestEmployee(server, orgId);
  });

  it('reads an order without line costs', async () => {
    expect((await getOrder(mechanic, order)).lines[0]).not.toHaveProperty('cost');
  });

  it('syncs orders and items without costs', async () => {
    const { work_orders, items } = (await mechanic.get('/sync')).data.changes;

    expect(JSON.stringify([...work_orders, ...items])).not.toContain('"cost"');
  });

  it('keeps the price of a line added before the catalogue price changed', async () => {
    await requireData(admin.patch(`/items/${item.id}`, { price: 99_000 }));

    const { data } = await mechanic.post(linesPath, buildGoodsLine(item));

    expect(data.lines[1].price).toBe(64_950);
  });

  it.each([{ price: 1 }, { discount_pct: 5 }])(
    'cannot add a catalogue line with %o',
    async (fields) => {
      expect((await mechanic.post(linesPath, { ...buildGoodsLine(item), ...fields })).status).toBe(
        403,
      );
    },
  );

  it.each([{ price: 1 }, { discount_pct: 5 }])(
    'cannot change a catalogue line to %o',
    async (fields) => {
      expect((await mechanic.patch(linePath, fields)).status).toBe(403);
    },
  );

  it("changes the quantity of a line that has a manager's price and discount", async () => {
    await requireData(admin.patch(linePath, { price: 50_000, discount_pct: 10 }));

    expect((await mechanic.patch(linePath, { qty: 1 })).data.total).toBe(45_000);
  });

  it('takes an unassigned line', async () => {
    expect((await mechanic.patch(linePath, { mechanic_id: mechanic.id })).status).toBe(200);
  });

  it("cannot reassign another employee's line", async () => {
    await requireData(admin.patch(linePath, { mechanic_id: colleague.id }));

    expect((await mechanic.patch(linesPath, { mechanic_id: mechanic.id })).status).toBe(403);
  });
});
