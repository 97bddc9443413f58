import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { getReport } from '../support/financeFixtures';
import { buildGoodsLine, createTestOrder } from '../support/orderFixtures';
import { createTestItem, getItemQty } from '../support/stockFixtures';
import { assertStockInvariants } from '../support/stockInvariants';
import { createTestSupplier, receiveTestGoods } from '../support/supplierFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const BEFORE_COUNT = '2027-01-11T09:10:00Z';
const COUNTED_AT = '2027-01-11T09:20:00Z';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, supplier, item;
beforeEach(async () => {
  server.clock.setTime('2027-01-11T09:00:00Z');
  ({ orgId, director } = await createTestOrganisation(server));
  supplier = await createTestSupplier(director);
  item = await createTestItem(director, { opening_qty: 0 });
});
afterEach(() => assertStockInvariants(server, orgId));

function advancePastCount() {
  server.clock.setTime('2027-01-11T09:30:00Z');
}

function postCount(counted_qty) {
  const lines = [{ item_id: item.id, counted_qty, counted_at: COUNTED_AT }];
  return requireData(director.post('/stocktakes', { lines }));
}

function addLine(fields = {}, edited_at = BEFORE_COUNT) {
  return createTestOrder(director, {
    lines: [{ ...buildGoodsLine(item, 2), ...fields }],
    edited_at,
  });
}

function removeLineBeforeCount(order) {
  const path = `/orders/${order.id}/lines/${order.lines[0].id}`;
  return requireData(director.delete(path, { edited_at: BEFORE_COUNT }));
}

describe('a count of 4 at 400.00 and 6 at 455.50', () => {
  beforeEach(async () => {
    await receiveTestGoods(director, supplier, item, { qty: 4, price: 40_000 });
    await receiveTestGoods(director, supplier, item, { qty: 6, price: 45_550 });
    advancePastCount();
  });

  it('values a shortage at the oldest lots', async () => {
    expect((await postCount(5)).shortage_amount).toBe(205_550);
  });

  it("values a surplus at the item's cost", async () => {
    expect((await postCount(11)).surplus_amount).toBe(43_330);
  });

  it('gives the lots of its shortage to a line dated before it', async () => {
    await postCount(8);

    const order = await addLine();

    expect(order.lines[0].total_cost).toBe(80_000);
    expect((await getReport(director, 'finance')).stock_losses).toBe(0);
  });

  it('cancels its surplus when a line was removed before it', async () => {
    const order = await addLine();
    await postCount(10);

    await removeLineBeforeCount(order);

    expect((await getReport(director, 'finance')).stock_losses).toBe(0);
  });
});

describe('a count of 0 of an item with a shortfall', () => {
  const AWAITED = { expected_cost: 47_000 };
  beforeEach(advancePastCount);

  async function getDifferenceQty() {
    return (await postCount(0)).lines[0].difference_qty;
  }

  it('ignores a line with an expected_cost', async () => {
    await addLine(AWAITED);

    expect(await getDifferenceQty()).toBe(0);
  });

  it('ignores a line whose item is on a sent supplier order', async () => {
    await addLine();
    const lines = [{ item_id: item.id, qty: 2, price: 40_000 }];
    const order = await requireData(
      director.post('/supplier-orders', { supplier_id: supplier.id, lines }),
    );
    await requireData(director.patch(`/supplier-orders/${order.id}`, { status: 'sent' }));

    expect(await getDifferenceQty()).toBe(0);
  });

  it('covers any other line with a surplus', async () => {
    await addLine();

    expect(await getDifferenceQty()).toBe(2);
  });

  it('ignores an awaited part that arrives between the count and its posting', async () => {
    await addLine(AWAITED);
    await receiveTestGoods(director, supplier, item, { qty: 2, price: 47_000 });

    expect(await getDifferenceQty()).toBe(0);
  });

  it('ignores an awaited line that is added between the count and its posting', async () => {
    await addLine(AWAITED, '2027-01-11T09:25:00Z');

    expect(await getDifferenceQty()).toBe(0);
  });

  it('keeps the shortfall of an awaited line that was added offline before it', async () => {
    await postCount(0);

    await addLine(AWAITED);

    expect(await getItemQty(director, item)).toBe(-2);
  });

  it('posts no shortage for an awaited line that was removed offline before it', async () => {
    const order = await addLine(AWAITED);
    await postCount(0);

    await removeLineBeforeCount(order);

    expect(await getItemQty(director, item)).toBe(0);
  });
});
