import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { getReport } from '../support/financeFixtures';
import { createImportClient } from '../support/importFixtures';
import { buildGoodsLine, createTestOrder, getOrder } from '../support/orderFixtures';
import { createTestItem, getItem } from '../support/stockFixtures';
import { assertStockInvariants } from '../support/stockInvariants';
import {
  createTestSupplier,
  receiveTestGoods,
  reverseTestEntry,
} from '../support/supplierFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2027-01-11T09:00:00Z');

// The item starts with 4 at 400.00.
let orgId, director, supplier, item;
beforeEach(async () => {
  ({ orgId, director } = await createTestOrganisation(server));
  supplier = await createTestSupplier(director);
  item = await createTestItem(director, { opening_qty: 4 });
});
afterEach(() => assertStockInvariants(server, orgId));

function receiveGoods(line) {
  return receiveTestGoods(director, supplier, item, line);
}

function sendDocument(path, lines, fields = {}) {
  const itemLines = lines.map((line) => ({ item_id: item.id, ...line }));
  return director.post(path, { supplier_id: supplier.id, lines: itemLines, ...fields });
}

function returnReceivedGoods(receipt, qty) {
  const line = { qty, goods_receipt_line_id: receipt.lines[0].id };
  return requireData(sendDocument('/supplier-returns', [line]));
}

function setCost(cost) {
  return requireData(director.patch(`/items/${item.id}`, { cost }));
}

function writeOff(qty) {
  return requireData(director.post(`/items/${item.id}/write-offs`, { qty, comment: 'Брак' }));
}

async function getStockLosses() {
  return (await getReport(director, 'finance')).stock_losses;
}

describe('POST /goods-receipts', () => {
  it('stores the date of the delivery note', async () => {
    const { data } = await sendDocument('/goods-receipts', [{ qty: 1, price: 1 }], {
      invoice_date: '2027-01-09',
    });

    expect(data.invoice_date).toBe('2027-01-09');
  });

  it("prefers a line's total to its price", async () => {
    const receipt = await receiveGoods({ qty: 3, price: 27_322, total: 100_000 });

    expect(receipt).toMatchObject({ amount: 100_000, lines: [{ price: 33_333, total: 100_000 }] });
  });

  it('creates a lot for each line of one item', async () => {
    await requireData(
      sendDocument('/goods-receipts', [
        { qty: 1, price: 45_000 },
        { qty: 2, price: 47_000 },
      ]),
    );

    expect(await requireData(director.get(`/items/${item.id}/lots`))).toMatchObject([
      { source: 'opening_stock', remaining_qty: 4, cost: 40_000 },
      { supplier_name: 'Автодеталь-Урал', remaining_qty: 1, cost: 45_000 },
      { supplier_name: 'Автодеталь-Урал', remaining_qty: 2, cost: 47_000 },
    ]);
  });

  it('rejects a line without a price and a total', async () => {
    expect((await sendDocument('/goods-receipts', [{ qty: 1 }])).status).toBe(422);
  });

  it('rejects an order line of another item', async () => {
    const order = await createTestOrder(director);
    const line = { qty: 1, price: 1, order_line_id: order.lines[0].id };

    expect((await sendDocument('/goods-receipts', [line])).status).toBe(422);
  });

  it('keeps a part in stock when its order line was deleted', async () => {
    const order = await createTestOrder(director, { lines: [buildGoodsLine(item)] });
    await requireData(director.delete(`/orders/${order.id}/lines/${order.lines[0].id}`));

    await receiveGoods({ qty: 1, price: 40_000, order_line_id: order.lines[0].id });

    expect((await getItem(director, item)).qty).toBe(5);
  });
});

describe('the reversal of a goods receipt', () => {
  it('corrects a mistyped price without moving profit', async () => {
    const receipt = await receiveGoods({ qty: 6, price: 455_500 });
    const order = await createTestOrder(director, { lines: [buildGoodsLine(item)] });

    await reverseTestEntry(director, receipt);
    await receiveGoods({ qty: 6, price: 45_550 });

    expect((await getOrder(director, order)).lines[0].cost).toBe(40_000);
    expect((await getReport(director, 'balances')).stock_value).toBe(393_300);
    expect((await getReport(director, 'finance')).profit).toBe(0);
  });

  it('allocates the used units to the next lot', async () => {
    const receipt = await receiveGoods({ qty: 6, price: 455_500 });
    const order = await createTestOrder(director, { lines: [buildGoodsLine(item, 5)] });
    await receiveGoods({ qty: 6, price: 45_550 });

    await reverseTestEntry(director, receipt);

    expect((await getOrder(director, order)).lines[0].total_cost).toBe(205_550);
  });

  it('restores the cost of an item without stock', async () => {
    await writeOff(4);

    await reverseTestEntry(director, await receiveGoods({ qty: 6, price: 455_500 }));

    expect(await getItem(director, item)).toMatchObject({ qty: 0, cost: 40_000 });
  });

  it('makes the opening cost that it supplied unknown again', async () => {
    item = await createTestItem(director, { sku: 'H20', cost: undefined });

    await reverseTestEntry(director, await receiveGoods({ qty: 5, price: 40_000 }));

    expect(await getItem(director, item)).toMatchObject({ cost: 0, is_cost_unknown: true });
  });

  it('leaves a supplier order closed that was closed by hand', async () => {
    const order = await requireData(sendDocument('/supplier-orders', [{ qty: 6, price: 45_550 }]));
    const path = `/supplier-orders/${order.id}`;
    const receipt = await requireData(
      sendDocument('/goods-receipts', [{ qty: 2, price: 45_550 }], { supplier_order_id: order.id }),
    );
    await requireData(director.patch(path, { status: 'received' }));

    await reverseTestEntry(director, receipt);

    expect((await requireData(director.get(path))).status).toBe('received');
  });
});

describe('POST /supplier-returns', () => {
  it('takes the price of the received line', async () => {
    const entry = await returnReceivedGoods(await receiveGoods({ qty: 6, price: 45_550 }), 1);

    expect(entry.amount).toBe(45_550);
  });

  it('takes the lot of the received line', async () => {
    await returnReceivedGoods(await receiveGoods({ qty: 6, price: 100_000 }), 6);

    expect((await getItem(director, item)).cost).toBe(40_000);
  });

  it('clears the debt when a line is returned in parts', async () => {
    const receipt = await receiveGoods({ qty: 3, total: 100_000 });
    await returnReceivedGoods(receipt, 1);
    await returnReceivedGoods(receipt, 1);

    expect((await returnReceivedGoods(receipt, 1)).debt_after).toBe(0);
  });

  it('books the difference from the value of the oldest lot as a stock loss', async () => {
    await requireData(sendDocument('/supplier-returns', [{ qty: 1, price: 35_000 }]));

    expect(await getStockLosses()).toBe(5000);
  });

  it('returns the units to their lot when it is reversed', async () => {
    const entry = await returnReceivedGoods(await receiveGoods({ qty: 6, price: 45_550 }), 6);

    await reverseTestEntry(director, entry);

    expect((await getItem(director, item)).cost).toBe(43_330);
  });

  it('warns about an item that the supplier never delivered', async () => {
    const { warnings } = await sendDocument('/supplier-returns', [{ qty: 1, price: 40_000 }]);

    expect(warnings).toMatchObject([{ code: 'item_not_delivered', details: { item_id: item.id } }]);
  });

  it('does not warn about a delivered item', async () => {
    await receiveGoods({ qty: 1, price: 40_000 });

    const { warnings } = await sendDocument('/supplier-returns', [{ qty: 1, price: 40_000 }]);

    expect(warnings).toEqual([]);
  });

  it('answers 404 for an unknown received line', async () => {
    const line = { qty: 1, goods_receipt_line_id: randomUUID() };

    expect((await sendDocument('/supplier-returns', [line])).status).toBe(404);
  });
});

describe('a change of cost', () => {
  it('reprices a write-off of opening stock', async () => {
    item = await createTestItem(director, { sku: 'H20', opening_qty: 10 });
    await setCost(0);
    await writeOff(5);

    await setCost(40_000);

    expect(await getStockLosses()).toBe(200_000);
  });

  it('books only the revaluation of received lots as a stock loss', async () => {
    await receiveGoods({ qty: 6, price: 45_550 });

    expect((await setCost(42_000)).cost).toBe(42_000);
    expect(await getStockLosses()).toBe(21_300);
  });

  it('revalues no received lot in an import', async () => {
    await receiveGoods({ qty: 6, price: 45_550 });
    const file = 'Наименование;Артикул;Закупочная цена\nФильтр масляный;W712/95;300';

    await requireData(createImportClient(server, director).importFile('items', file));

    expect(await requireData(director.get(`/items/${item.id}/lots`))).toMatchObject([
      { cost: 30_000 },
      { cost: 45_550 },
    ]);
  });
});
