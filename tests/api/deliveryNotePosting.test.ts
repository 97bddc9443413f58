import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildNoteCsv, parseNoteFile, SELLER_TAX_ID } from '../support/deliveryNoteFixtures';
import { buildGoodsLine, createTestOrder, getOrder } from '../support/orderFixtures';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import { createTestItem, getItem } from '../support/stockFixtures';
import {
  createTestSupplier,
  getSupplierDebt,
  receiveTestGoods,
  reverseTestEntry,
} from '../support/supplierFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
parseFilesInProcess(server);

let admin;
let supplier;
let item;
beforeEach(async () => {
  ({ admin } = await createTestOrganisation(server));
  supplier = await createTestSupplier(admin, { tax_id: SELLER_TAX_ID });
  item = await createTestItem(admin, { opening_qty: 0, alternative_skus: ['OC 977/1'] });
});

async function parseNote(lines, seller?) {
  const { documents } = await requireData(
    parseNoteFile(server, admin, buildNoteCsv(lines, seller)),
  );
  return documents[0];
}

function postReceipt(fields) {
  const lines = [{ item_id: item.id, qty: 6, price: 45_550 }];
  return admin.post('/goods-receipts', { supplier_id: supplier.id, lines, ...fields });
}

function sendSupplierOrder(line) {
  const lines = [{ item_id: item.id, price: 45_000, ...line }];
  return requireData(
    admin.post('/supplier-orders', { supplier_id: supplier.id, status: 'sent', lines }),
  );
}

function getSupplierOrder(order) {
  return requireData(admin.get(`/supplier-orders/${order.id}`));
}

describe('matching a delivery note', () => {
  it('finds the supplier by INN', async () => {
    expect((await parseNote([['A1', 'Свеча', 1, 250]])).supplier_id).toBe(supplier.id);
  });

  it('finds the supplier by its name without the legal form', async () => {
    const note = await parseNote([['A1', 'Свеча', 1, 250]], 'ООО «АВТОДЕТАЛЬ УРАЛ»');

    expect(note.supplier_id).toBe(supplier.id);
  });

  it('matches an article in any spelling, an alternative one and one inside the name', async () => {
    const { lines } = await parseNote([
      ['w 712-95', 'Oil filter', 1, 450],
      ['ОС9771', 'Элемент фильтрующий', 1, 450],
      ['00000017', 'Фильтр MANN W 712/95 для VAG', 1, 450],
    ]);

    expect(lines.map((line) => line.item_id)).toEqual([item.id, item.id, item.id]);
  });

  it('does not match an internal code, an analogue or a name with another article', async () => {
    await createTestItem(admin, { name: 'Антифриз', sku: '00000017' });

    const { lines } = await parseNote([
      ['00000017', 'Ремень ГРМ', 1, 900],
      ['', 'Фильтр Filtron OP616, аналог W712/95', 1, 300],
      ['HU7008Z', 'Фильтр масляный', 1, 700],
    ]);

    expect(lines.map((line) => line.item_id)).toEqual([null, null, null]);
  });

  it('suggests an awaited item with a similar name', async () => {
    const pads = await createTestItem(admin, { name: 'Колодки передние', sku: '', opening_qty: 0 });
    await createTestOrder(admin, { lines: [buildGoodsLine(pads)] });

    const { lines } = await parseNote([['GDB1550', 'Колодки TRW GDB1550', 1, 2900]]);

    expect(lines).toMatchObject([{ item_id: null, suggested_item_id: pads.id }]);
  });

  it('prefers the order line for which the part was ordered from this supplier', async () => {
    await createTestOrder(admin, { lines: [buildGoodsLine(item)] });
    const order = await createTestOrder(admin, { lines: [buildGoodsLine(item)] });
    await sendSupplierOrder({ qty: 1, order_line_id: order.lines[0].id });

    const { lines } = await parseNote([['W712/95', 'Фильтр', 1, 450]]);

    expect(lines[0].order_line_id).toBe(order.lines[0].id);
  });

  it('uses the latest confirmed match of the supplier', async () => {
    const printedLine = { sku: '17', name: 'Эл-т смен.', qty: 1, total: 45_000 };
    const wrongItem = await createTestItem(admin, { sku: 'C27009' });
    await receiveTestGoods(admin, supplier, wrongItem, printedLine);
    await receiveTestGoods(admin, supplier, item, printedLine);
    await receiveTestGoods(admin, await createTestSupplier(admin), wrongItem, printedLine);

    const { lines } = await parseNote([['17', 'Эл-т смен.', 1, 450]]);

    expect(lines[0].item_id).toBe(item.id);
  });

  it('multiplies the quantity by the pack size of the last delivery', async () => {
    const line = { item_id: item.id, sku: 'A1', name: 'Масло 4 л', qty: 4, total: 100 };
    await requireData(postReceipt({ lines: [{ ...line, pack_size: 4 }] }));

    const { lines } = await parseNote([['A1', 'Масло 4 л', 3, 9000]]);

    expect(lines).toMatchObject([{ qty: 12, pack_size: 4, total: 900_000 }]);
  });

  it('keeps the pack size after a correction of that delivery', async () => {
    const line = { item_id: item.id, sku: 'A1', name: 'Масло 4 л', qty: 4, total: 100 };
    const entry = await requireData(postReceipt({ lines: [{ ...line, pack_size: 4 }] }));
    await requireData(postReceipt({ lines: [line], replaced_entry_id: entry.id }));

    expect((await parseNote([['A1', 'Масло 4 л', 3, 9000]])).lines[0].pack_size).toBe(4);
  });

  it('recognises a posted note, and not its number from another year', async () => {
    const entry = await requireData(
      postReceipt({ invoice_no: '2088', invoice_date: '2027-01-08' }),
    );
    await requireData(postReceipt({ invoice_no: '2088', invoice_date: '2026-01-08' }));

    expect((await parseNote([['A1', 'Свеча', 1, 250]])).posted_entry_id).toBe(entry.id);
  });
});

describe('POST /goods-receipts', () => {
  it('creates new_items at the price of the markup', async () => {
    const id = randomUUID();
    const lines = [{ item_id: id, qty: 2, total: 940_000 }];

    await requireData(postReceipt({ lines, new_items: [{ id, name: 'Стойка KYB' }] }));

    expect(await getItem(admin, { id })).toMatchObject({ qty: 2, cost: 470_000, price: 635_000 });
  });

  it('creates no item or supplier when a line fails', async () => {
    const id = randomUUID();

    const { status } = await postReceipt({
      supplier_id: randomUUID(),
      new_supplier_name: 'ООО Юг',
      new_items: [{ id, name: 'Стойка KYB' }],
      lines: [id, randomUUID()].map((item_id) => ({ item_id, qty: 1, total: 100 })),
    });

    expect(status).toBe(404);
    expect(await listSyncedRows(admin, 'items')).toHaveLength(1);
    expect(await listSyncedRows(admin, 'suppliers')).toHaveLength(1);
  });

  it("copies a line's origin to its item", async () => {
    const origin = { country_code: '156', customs_declaration: '10702070/150126/0001234' };

    await requireData(postReceipt({ lines: [{ item_id: item.id, qty: 1, total: 1, ...origin }] }));

    expect(await getItem(admin, item)).toMatchObject(origin);
  });

  it('stores supplier_tax_id for a supplier without an INN', async () => {
    const { id } = await createTestSupplier(admin);

    await requireData(postReceipt({ supplier_id: id, supplier_tax_id: '5000583168' }));

    expect((await requireData(admin.get(`/suppliers/${id}`))).tax_id).toBe('5000583168');
  });

  it('distributes a line over the sent orders of its supplier, oldest first', async () => {
    const orders = [await sendSupplierOrder({ qty: 4 }), await sendSupplierOrder({ qty: 4 })];

    await requireData(postReceipt({ invoice_no: '118' }));

    expect(await Promise.all(orders.map(getSupplierOrder))).toMatchObject([
      { status: 'received', invoice_no: '118', lines: [{ received_qty: 4 }] },
      { status: 'sent', invoice_no: '118', lines: [{ received_qty: 2 }] },
    ]);
  });

  it('reopens those orders when the receipt is reversed', async () => {
    const order = await sendSupplierOrder({ qty: 4 });

    await reverseTestEntry(admin, await requireData(postReceipt({})));

    expect(await getSupplierOrder(order)).toMatchObject({
      status: 'sent',
      lines: [{ received_qty: 0 }],
    });
  });

  it('corrects the debt and the cost of a used part with replaced_entry_id', async () => {
    const lines = [{ item_id: item.id, qty: 6, price: 455_500 }];
    const entry = await requireData(postReceipt({ invoice_no: '118', lines }));
    const order = await createTestOrder(admin, { lines: [buildGoodsLine(item)] });

    const response = await postReceipt({ invoice_no: '118', replaced_entry_id: entry.id });

    expect(response).toMatchObject({ status: 200, warnings: [], data: { debt_after: 273_300 } });
    expect((await getOrder(admin, order)).lines[0].cost).toBe(45_550);
  });

  it('keeps the replaced receipt when its correction fails', async () => {
    const entry = await requireData(postReceipt({}));
    const lines = [{ item_id: randomUUID(), qty: 1, price: 100 }];

    const { status } = await postReceipt({ replaced_entry_id: entry.id, lines });

    expect(status).toBe(404);
    expect(await getSupplierDebt(admin, supplier)).toBe(273_300);
  });

  it('refuses a second correction of one receipt', async () => {
    const entry = await requireData(postReceipt({}));
    await requireData(postReceipt({ replaced_entry_id: entry.id }));

    const { error } = await postReceipt({ replaced_entry_id: entry.id });

    expect(error.code).toBe('supplier_entry_irreversible');
  });
});
