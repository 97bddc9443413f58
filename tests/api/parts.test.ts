import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { addTestPart, buildPartDocument, TEST_PART } from '../support/partFixtures';
import { getExpectedCash, openTestShift } from '../support/shiftFixtures';
import { getItem } from '../support/stockFixtures';
import { createTestSupplier, getSupplierDebt } from '../support/supplierFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
const { director, admin, mechanic } = await createTestOrganisation(server);
const shift = await openTestShift(admin, 1_000_000);

let order, supplier;
beforeEach(async () => {
  order = await createTestOrder(admin, { lines: [] });
  supplier = await createTestSupplier(admin);
});

it('stores markup_tiers', async () => {
  const markup_tiers = [{ cost_below: null, markup_pct: 120 }];

  expect(await requireData(director.patch('/organisation', { markup_tiers }))).toMatchObject({
    markup_tiers,
  });
});

describe('POST /orders/:id/parts', () => {
  it('creates a made-to-order item', async () => {
    const line = await addTestPart(admin, order, { supplier_id: supplier.id });

    expect(await getItem(admin, { id: line.item_id })).toMatchObject({
      is_made_to_order: true,
      supplier_id: supplier.id,
      sku: '339196',
      price: 635_000,
      cost: 470_000,
    });
  });

  it('gives no negative_stock warning', async () => {
    const { warnings } = await admin.post(`/orders/${order.id}/parts`, { ...TEST_PART, sku: '' });

    expect(warnings).toEqual([]);
  });

  it('replaces expected_cost with is_purchase_planned without cost.view', async () => {
    await addTestPart(admin, order);

    const [line] = (await getOrder(mechanic, order)).lines;

    expect([line.expected_cost, line.is_purchase_planned]).toEqual([undefined, true]);
  });

  it('refuses a price without cost.view', async () => {
    const part = { name: 'Стойка', qty: 1, price: 100 };

    expect((await mechanic.post(`/orders/${order.id}/parts`, part)).status).toBe(403);
  });
});

describe('a part that is requested by name', () => {
  let path;
  beforeEach(async () => {
    const { lines } = await requireData(
      mechanic.post(`/orders/${order.id}/parts`, { name: 'Стойка', qty: 2 }),
    );
    path = `/orders/${order.id}/parts/${lines[0].id}`;
  });

  it('notifies the employees who can price it', async () => {
    expect(await listSyncedRows(admin, 'notifications')).toContainEqual(
      expect.objectContaining({ kind: 'part_requested', screen_path: `order/${order.id}` }),
    );
  });

  it('takes its article, cost and price from the pricing request', async () => {
    const { lines } = await requireData(admin.put(path, TEST_PART));

    expect(lines).toMatchObject([{ sku: '339196', total: 1_270_000, total_cost: 940_000 }]);
  });

  it('refuses a second pricing request', async () => {
    await requireData(admin.put(path, TEST_PART));

    expect((await director.put(path, TEST_PART)).error.code).toBe('part_already_priced');
  });
});

describe('POST /cash-purchases', () => {
  async function buildPurchase(payment_source, partFields = {}) {
    return {
      ...buildPartDocument(supplier, [await addTestPart(admin, order, partFields)]),
      payment_source,
    };
  }

  it('receives the part and leaves no debt', async () => {
    await requireData(admin.post('/cash-purchases', await buildPurchase('external')));

    expect((await getOrder(admin, order)).lines[0].supply_status).toBe('received');
    expect(await getSupplierDebt(admin, supplier)).toBe(0);
  });

  it('takes the cash once when the request is replayed', async () => {
    const body = await buildPurchase('till');
    const headers = { 'Idempotency-Key': randomUUID() };

    await requireData(admin.post('/cash-purchases', body, headers));
    await requireData(admin.post('/cash-purchases', body, headers));

    expect(await getExpectedCash(admin, shift)).toBe(60_000);
  });

  it('receives nothing when the till has too little cash', async () => {
    const { error } = await admin.post('/cash-purchases', await buildPurchase('till', { qty: 3 }));

    expect(error.code).toBe('insufficient_cash');
    expect((await getOrder(admin, order)).lines[0].supply_status).toBe('to_order');
  });

  it('refuses a part that a colleague has already bought', async () => {
    const body = await buildPurchase('external');
    await requireData(director.post('/cash-purchases', body));

    expect((await admin.post('/cash-purchases', body)).error.code).toBe('part_not_awaited');
  });
});

describe('a received part', () => {
  let line, receipt;
  beforeEach(async () => {
    line = await addTestPart(admin, order);
    receipt = await requireData(admin.post('/goods-receipts', buildPartDocument(supplier, [line])));
  });

  async function listUnfittedParts() {
    return (await requireData(admin.get('/unfitted-parts'))).filter(
      ({ item_id }) => item_id === line.item_id,
    );
  }

  function deleteLine() {
    return requireData(admin.delete(`/orders/${order.id}/lines/${line.id}`));
  }

  function returnPart(qty) {
    const lines = [{ item_id: line.item_id, qty, goods_receipt_line_id: receipt.lines[0].id }];
    return requireData(admin.post('/supplier-returns', { supplier_id: supplier.id, lines }));
  }

  it('is not unfitted while its line holds it', async () => {
    expect(await listUnfittedParts()).toEqual([]);
  });

  it('is unfitted after its line is deleted', async () => {
    await deleteLine();

    expect(await listUnfittedParts()).toMatchObject([
      { qty: 2, value: 940_000, supplier_id: supplier.id },
    ]);
  });

  it('is unfitted after its order is cancelled', async () => {
    await requireData(admin.post(`/orders/${order.id}/cancel`, { reason: 'Отказ' }));

    expect(await listUnfittedParts()).toHaveLength(1);
  });

  it('is no longer unfitted once it is returned', async () => {
    await deleteLine();

    await returnPart(2);

    expect(await listUnfittedParts()).toEqual([]);
  });

  it('is no longer unfitted once it is kept', async () => {
    await deleteLine();
    const [part] = await listUnfittedParts();

    await requireData(admin.post(`/stock-lots/${part.id}/keep`));

    expect(await listUnfittedParts()).toEqual([]);
  });

  it('is returnable at its price, less earlier returns', async () => {
    await returnPart(1);

    const lines = await requireData(
      admin.get(`/suppliers/${supplier.id}/returnable-lines`, { item_id: line.item_id }),
    );

    expect(lines).toMatchObject([{ id: receipt.lines[0].id, qty: 1, price: 470_000 }]);
  });
});
