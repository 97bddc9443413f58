import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { getExpectedCash, openTestShift } from '../support/shiftFixtures';
import { createTestItem, getItemQty, listItemMovements } from '../support/stockFixtures';
import { createTestSupplier, getSupplierDebt } from '../support/supplierFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, mechanic } = await createTestOrganisation(server);
const { admin: otherAdmin } = await createTestOrganisation(server);
const shift = await openTestShift(admin, 1_000_000);

let supplier;
let item;
beforeEach(async () => {
  supplier = await createTestSupplier(admin);
  item = await createTestItem(admin, { opening_qty: 4, cost: 40_000 });
});

function buildDocument(qty, price, fields = {}) {
  return { supplier_id: supplier.id, lines: [{ item_id: item.id, qty, price }], ...fields };
}

function createSupplierOrder() {
  return requireData(admin.post('/supplier-orders', buildDocument(10, 45_000)));
}

function getSupplierOrder(order) {
  return requireData(admin.get(`/supplier-orders/${order.id}`));
}

function receiveGoods(qty, fields = {}, headers = {}) {
  return admin.post('/goods-receipts', buildDocument(qty, 45_550, fields), headers);
}

function paySupplier(amount, payment_source = 'external') {
  return admin.post('/supplier-payments', { supplier_id: supplier.id, amount, payment_source });
}

function reverseEntry({ data }) {
  return admin.post(`/supplier-entries/${data.id}/reverse`);
}

describe('POST /goods-receipts', () => {
  it('adds the received value to the debt, not the ordered value', async () => {
    await requireData(receiveGoods(6, { supplier_order_id: (await createSupplierOrder()).id }));

    expect(await getSupplierDebt(admin, supplier)).toBe(273_300);
  });

  it('adds its lots to the quantity and the cost of the item', async () => {
    await requireData(receiveGoods(6));

    expect((await admin.get(`/items/${item.id}`)).data).toMatchObject({ qty: 10, cost: 43_330 });
  });

  it('links the movement to the goods receipt', async () => {
    const { data } = await receiveGoods(6);

    expect((await listItemMovements(admin, item))[0]).toMatchObject({
      type: 'in',
      source: 'goods_receipt',
      ref_id: data.id,
    });
  });

  it('posts once for a repeated idempotency key', async () => {
    const headers = { 'Idempotency-Key': randomUUID() };

    await Promise.all([
      requireData(receiveGoods(6, {}, headers)),
      requireData(receiveGoods(6, {}, headers)),
    ]);

    expect(await getSupplierDebt(admin, supplier)).toBe(273_300);
  });

  it('warns about a repeated invoice_no in another spelling', async () => {
    await requireData(receiveGoods(1, { invoice_no: 'А-118' }));

    expect((await receiveGoods(1, { invoice_no: 'a 118' })).warnings).toMatchObject([
      { code: 'duplicate_invoice' },
    ]);
  });

  it('does not warn about the invoice_no of a reversed goods receipt', async () => {
    await requireData(reverseEntry(await receiveGoods(1, { invoice_no: '118' })));

    expect((await receiveGoods(1, { invoice_no: '118' })).warnings).toEqual([]);
  });

  it('rejects the order of another supplier', async () => {
    const order = await createSupplierOrder();
    const { id } = await createTestSupplier(admin);

    expect((await receiveGoods(1, { supplier_id: id, supplier_order_id: order.id })).status).toBe(
      422,
    );
  });

  it('rejects a total above the maximum amount', async () => {
    expect((await receiveGoods(999_999)).status).toBe(422);
  });
});

describe('supplier orders', () => {
  it('stays sent after a partial delivery', async () => {
    const order = await createSupplierOrder();

    await requireData(receiveGoods(6, { supplier_order_id: order.id }));

    expect(await getSupplierOrder(order)).toMatchObject({
      status: 'sent',
      lines: [{ received_qty: 6 }],
    });
  });

  it('becomes received with its last delivery', async () => {
    const order = await createSupplierOrder();

    await requireData(receiveGoods(6, { supplier_order_id: order.id, invoice_no: '118' }));
    await requireData(receiveGoods(4, { supplier_order_id: order.id, invoice_no: '131' }));

    expect(await getSupplierOrder(order)).toMatchObject({
      status: 'received',
      invoice_no: '118, 131',
    });
  });

  it('rejects a delivery for a received order', async () => {
    const fields = { supplier_order_id: (await createSupplierOrder()).id };
    await requireData(receiveGoods(10, fields));

    expect((await receiveGoods(10, fields)).error.code).toBe('supplier_order_received');
  });

  it('returns to sent when its delivery is reversed', async () => {
    const order = await createSupplierOrder();

    await requireData(reverseEntry(await receiveGoods(10, { supplier_order_id: order.id })));

    expect(await getSupplierOrder(order)).toMatchObject({
      status: 'sent',
      lines: [{ received_qty: 0 }],
    });
  });

  it('rejects deletion after a delivery', async () => {
    const order = await createSupplierOrder();
    await requireData(receiveGoods(1, { supplier_order_id: order.id }));

    expect((await admin.delete(`/supplier-orders/${order.id}`)).error.code).toBe(
      'supplier_order_locked',
    );
  });

  it('does not reuse the number of a deleted order', async () => {
    const order = await createSupplierOrder();
    await requireData(admin.delete(`/supplier-orders/${order.id}`));

    expect((await createSupplierOrder()).number).toBe(order.number + 1);
  });
});

describe('GET /reorder-lines', () => {
  async function findReorderLine() {
    return (await admin.get('/reorder-lines')).data.find((line) => line.item_id === item.id);
  }

  it('brings a negative item up to zero', async () => {
    await requireData(admin.post('/supplier-returns', buildDocument(6, 40_000)));

    expect(await findReorderLine()).toMatchObject({ qty: 2, price: 40_000 });
  });

  it('subtracts the quantity of sent orders from the shortage', async () => {
    await requireData(admin.patch(`/items/${item.id}`, { min_qty: 15 }));
    await requireData(
      admin.patch(`/supplier-orders/${(await createSupplierOrder()).id}`, { status: 'sent' }),
    );

    expect((await findReorderLine()).qty).toBe(1);
  });
});

describe('POST /supplier-returns', () => {
  it('reduces the stock and the debt', async () => {
    await requireData(receiveGoods(6));

    await requireData(admin.post('/supplier-returns', buildDocument(2, 45_550)));

    expect(await getItemQty(admin, item)).toBe(8);
    expect(await getSupplierDebt(admin, supplier)).toBe(182_200);
  });
});

describe('POST /supplier-payments', () => {
  it('records the remaining debt in the ledger', async () => {
    await requireData(receiveGoods(6));

    await requireData(paySupplier(200_000));

    expect((await admin.get(`/suppliers/${supplier.id}/entries`)).data).toMatchObject([
      { type: 'payment', amount: 200_000, debt_after: 73_300 },
      { type: 'goods_receipt', amount: 273_300, debt_after: 273_300 },
    ]);
  });

  it.each([
    ['till', 200_000],
    ['external', 0],
  ])('with payment_source %s takes %i kopecks from the till', async (source, expectedAmount) => {
    const initialCash = await getExpectedCash(admin, shift);

    await requireData(paySupplier(200_000, source));

    expect(initialCash - (await getExpectedCash(admin, shift))).toBe(expectedAmount);
  });

  it('keeps the debt when the till has too little cash', async () => {
    const { error } = await paySupplier(5_000_000, 'till');

    expect(error.code).toBe('insufficient_cash');
    expect(await getSupplierDebt(admin, supplier)).toBe(0);
  });
});

describe('POST /supplier-entries/:id/reverse', () => {
  it('restores the quantity and the cost of a goods receipt', async () => {
    await requireData(reverseEntry(await receiveGoods(6)));

    expect((await admin.get(`/items/${item.id}`)).data).toMatchObject({ qty: 4, cost: 40_000 });
  });

  it('returns the cash of a till payment', async () => {
    const initialCash = await getExpectedCash(admin, shift);

    await requireData(reverseEntry(await paySupplier(200_000, 'till')));

    expect(await getExpectedCash(admin, shift)).toBe(initialCash);
  });

  it('rejects a second reversal', async () => {
    const payment = await paySupplier(200_000);
    await requireData(reverseEntry(payment));

    expect((await reverseEntry(payment)).error.code).toBe('supplier_entry_irreversible');
  });
});

describe('suppliers', () => {
  it('rejects archiving a supplier with debt', async () => {
    await requireData(receiveGoods(1));

    expect((await admin.patch(`/suppliers/${supplier.id}`, { archived: true })).error.code).toBe(
      'supplier_has_debt',
    );
  });

  it('syncs no suppliers without suppliers.manage', async () => {
    expect(await listSyncedRows(mechanic, 'suppliers')).toEqual([]);
  });

  it.each(['/supplier-orders', '/goods-receipts'])(
    'rejects an item of another organisation in %s',
    async (path) => {
      const { id } = await createTestSupplier(otherAdmin);

      expect((await otherAdmin.post(path, buildDocument(1, 100, { supplier_id: id }))).status).toBe(
        404,
      );
    },
  );
});
