import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { getReport } from '../support/financeFixtures';
import { buildGoodsLine, createTestOrder, getOrder } from '../support/orderFixtures';
import { createTestItem, getItem } from '../support/stockFixtures';
import { assertStockInvariants } from '../support/stockInvariants';
import {
  createTestSupplier,
  getSupplierDebt,
  receiveTestGoods,
  reverseTestEntry,
} from '../support/supplierFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const RECEIVED_LINE = { qty: 6, price: 100_000 };

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2027-01-11T09:00:00Z');
const { orgId, director } = await createTestOrganisation(server);
const supplier = await createTestSupplier(director);

let item, entry;
beforeEach(async () => {
  item = await createTestItem(director, { opening_qty: 0 });
  entry = await receiveTestGoods(director, supplier, item, RECEIVED_LINE);
  await receiveTestGoods(director, supplier, item, { qty: 4, price: 40_000 });
});
afterEach(() => assertStockInvariants(server, orgId));

function postDocument(path, lines, fields = {}) {
  const itemLines = lines.map((line) => ({ item_id: item.id, ...line }));
  return requireData(
    director.post(path, { supplier_id: supplier.id, lines: itemLines, ...fields }),
  );
}

function correctReceipt(lines = [RECEIVED_LINE]) {
  return postDocument('/goods-receipts', lines, { replaced_entry_id: entry.id, invoice_no: '118' });
}

describe('an unchanged line of a corrected goods receipt', () => {
  it('keeps the cost of the order line that used it', async () => {
    const order = await createTestOrder(director, { lines: [buildGoodsLine(item)] });

    await correctReceipt();

    expect((await getOrder(director, order)).lines[0].cost).toBe(100_000);
  });

  it('books no gain on its earlier supplier return', async () => {
    await postDocument('/supplier-returns', [{ qty: 2, goods_receipt_line_id: entry.lines[0].id }]);

    await correctReceipt();

    expect((await getReport(director, 'finance')).stock_losses).toBe(0);
  });

  it('links its lot to the new entry', async () => {
    const { id } = await correctReceipt();

    expect((await requireData(director.get(`/items/${item.id}/lots`)))[0].ref_id).toBe(id);
  });

  it('loses its lot when the correction is reversed', async () => {
    await reverseTestEntry(director, await correctReceipt());

    expect(await getItem(director, item)).toMatchObject({ qty: 4, cost: 40_000 });
  });

  it('is matched once when the correction repeats it', async () => {
    await correctReceipt([RECEIVED_LINE, RECEIVED_LINE]);

    expect((await getItem(director, item)).qty).toBe(16);
  });
});

describe('a supplier return from a corrected line', () => {
  const correctedLine = { qty: 6, price: 10_000 };
  beforeEach(async () => {
    await postDocument('/supplier-returns', [{ qty: 2, goods_receipt_line_id: entry.lines[0].id }]);
  });

  it('takes the corrected price', async () => {
    const previousDebt = await getSupplierDebt(director, supplier);

    await correctReceipt([correctedLine]);

    expect(previousDebt - (await getSupplierDebt(director, supplier))).toBe(360_000);
  });

  it('takes the corrected lot', async () => {
    await correctReceipt([correctedLine]);

    expect(await getItem(director, item)).toMatchObject({ qty: 8, cost: 25_000 });
    expect((await getReport(director, 'finance')).stock_losses).toBe(0);
  });

  it("leaves a later order's shortfall with that order", async () => {
    const order = await createTestOrder(director, { lines: [buildGoodsLine(item, 9)] });

    await correctReceipt([correctedLine]);

    expect((await getOrder(director, order)).lines[0].shortfall_qty).toBe(1);
  });

  it("keeps a later order's shortfall in the item's qty", async () => {
    await createTestOrder(director, { lines: [buildGoodsLine(item, 9)] });

    await correctReceipt([correctedLine]);

    expect((await getItem(director, item)).qty).toBe(-1);
  });

  it('follows the receipt to another supplier', async () => {
    const otherSupplier = await createTestSupplier(director, { name: 'Север' });

    await postDocument('/goods-receipts', [RECEIVED_LINE], {
      replaced_entry_id: entry.id,
      supplier_id: otherSupplier.id,
    });

    expect(await getSupplierDebt(director, otherSupplier)).toBe(400_000);
  });

  it('blocks the removal of its item from the receipt', async () => {
    const { error } = await director.post('/goods-receipts', {
      replaced_entry_id: entry.id,
      supplier_id: supplier.id,
      lines: [{ ...RECEIVED_LINE, item_id: (await createTestItem(director)).id }],
    });

    expect(error.code).toBe('received_line_returned');
  });
});

describe('a corrected goods receipt', () => {
  it('does not deliver a supplier order that was sent after the original', async () => {
    const order = await postDocument('/supplier-orders', [RECEIVED_LINE], { status: 'sent' });

    await correctReceipt([{ qty: 6, price: 10_000 }]);

    expect((await requireData(director.get(`/supplier-orders/${order.id}`))).status).toBe('sent');
  });
});
