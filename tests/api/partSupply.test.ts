import { utils } from '@e965/xlsx';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { readFirstSheet } from '../support/importFixtures';
import { buildGoodsLine, createTestOrder, getOrder, SERVICE_LINE } from '../support/orderFixtures';
import { addTestPart, buildPartDocument } from '../support/partFixtures';
import { createTestItem } from '../support/stockFixtures';
import { createTestSupplier, reverseTestEntry } from '../support/supplierFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2027-01-15T09:00:00Z');
const { director, admin, mechanic } = await createTestOrganisation(server);
const supplier = await createTestSupplier(admin);

const EXPECTED_AT = '2027-03-01T10:00:00.000Z';

let order, line;
beforeEach(async () => {
  order = await createTestOrder(admin, { lines: [{ ...SERVICE_LINE, mechanic_id: mechanic.id }] });
  line = await addTestPart(admin, order);
});

async function reloadLine({ id, order_id } = line) {
  return (await getOrder(admin, { id: order_id })).lines.find((other) => other.id === id);
}

function sendSupplierOrder(lines = [line], fields = {}) {
  return admin.post('/supplier-orders', {
    ...buildPartDocument(supplier, lines),
    status: 'sent',
    expected_at: EXPECTED_AT,
    ...fields,
  });
}

function receiveParts(lines = [line], fields = {}) {
  return requireData(
    director.post('/goods-receipts', { ...buildPartDocument(supplier, lines), ...fields }),
  );
}

async function addSameItemToNewOrder() {
  const lines = [buildGoodsLine({ ...line, id: line.item_id }, 2)];
  return (await createTestOrder(admin, { lines })).lines[0];
}

function setLineQty(qty) {
  return requireData(director.patch(`/orders/${order.id}/lines/${line.id}`, { qty }));
}

describe('supply_status', () => {
  it('is in_stock for a part on hand', async () => {
    const lines = [buildGoodsLine(await createTestItem(admin, { opening_qty: 1 }))];

    expect((await createTestOrder(admin, { lines })).lines[0].supply_status).toBe('in_stock');
  });

  it('stays to_order on a draft supplier order', async () => {
    await requireData(sendSupplierOrder([line], { status: 'draft' }));

    expect((await reloadLine()).supply_status).toBe('to_order');
  });

  it('is ordered, with the time of the sent supplier order', async () => {
    await requireData(sendSupplierOrder());

    expect(await reloadLine()).toMatchObject({
      supply_status: 'ordered',
      expected_at: EXPECTED_AT,
    });
  });

  it('is ordered for a new line that the excess of a sent order covers', async () => {
    await requireData(sendSupplierOrder([{ ...line, id: null, qty: 4 }]));

    expect((await addSameItemToNewOrder()).supply_status).toBe('ordered');
  });

  it('stays to_order when the item is ordered for another line', async () => {
    await requireData(sendSupplierOrder([await addSameItemToNewOrder()]));

    expect((await reloadLine()).supply_status).toBe('to_order');
  });

  it('returns to to_order when qty rises above ordered_qty', async () => {
    await requireData(sendSupplierOrder());

    await setLineQty(3);

    expect(await reloadLine()).toMatchObject({ supply_status: 'to_order', ordered_qty: 2 });
  });

  it.each([
    ['deleted', (path) => admin.delete(path)],
    ['closed', (path) => admin.patch(path, { status: 'received' })],
  ])('returns to to_order when the supplier order is %s', async (_name, endOrder) => {
    const { id } = await requireData(sendSupplierOrder());

    await requireData(endOrder(`/supplier-orders/${id}`));

    expect(await reloadLine()).toMatchObject({ supply_status: 'to_order', expected_at: null });
  });

  it('is received only for the line that a partial delivery names', async () => {
    const otherLine = await addSameItemToNewOrder();
    const { id } = await requireData(sendSupplierOrder([line, otherLine]));

    await receiveParts([otherLine], { supplier_order_id: id });

    expect([await reloadLine(), await reloadLine(otherLine)]).toMatchObject([
      { supply_status: 'ordered' },
      { supply_status: 'received' },
    ]);
  });

  it('stays to_order after a count of 0 for a made-to-order part without expected_cost', async () => {
    const requestedLine = await addTestPart(admin, order, { expected_cost: null });
    const lines = [{ item_id: requestedLine.item_id, counted_qty: 0 }];

    await requireData(director.post('/stocktakes', { lines }));

    expect((await reloadLine(requestedLine)).supply_status).toBe('to_order');
  });

  it('returns to ordered when the delivery is reversed', async () => {
    const { id } = await requireData(sendSupplierOrder());

    await reverseTestEntry(admin, await receiveParts([line], { supplier_order_id: id }));

    expect((await reloadLine()).supply_status).toBe('ordered');
  });
});

describe('a supplier order for order lines', () => {
  it('is refused for the second of two concurrent requests', async () => {
    const responses = await Promise.all([sendSupplierOrder(), sendSupplierOrder()]);

    expect(responses.map(({ error }) => error?.code).sort()).toEqual([
      'part_not_awaited',
      undefined,
    ]);
  });

  it('cannot leave the draft status after the part was ordered elsewhere', async () => {
    const draft = await requireData(sendSupplierOrder([line], { status: 'draft' }));
    await requireData(sendSupplierOrder());

    const { error } = await admin.patch(`/supplier-orders/${draft.id}`, { status: 'sent' });

    expect(error.code).toBe('part_not_awaited');
  });

  it('is refused for a deleted line', async () => {
    await requireData(admin.delete(`/orders/${order.id}/lines/${line.id}`));

    expect((await sendSupplierOrder()).error.code).toBe('part_not_awaited');
  });

  it('exports one workbook row for each item', async () => {
    const { id } = await requireData(sendSupplierOrder([line, await addSameItemToNewOrder()]));

    const response = await fetch(`${server.apiUrl}/supplier-orders/${id}/workbook`, {
      headers: { Authorization: `Bearer ${admin.tokens.access_token}` },
    });

    const sheet = readFirstSheet(new Uint8Array(await response.arrayBuffer()));
    expect(utils.sheet_to_json(sheet, { header: 1 })).toEqual([
      ['Производитель', 'Артикул', 'Наименование', 'Количество', 'Единица'],
      ['KYB', '339196', 'Стойка передняя', 4, 'шт'],
    ]);
  });
});

describe('the parts_arrived notification', () => {
  async function countNotifications(employee = mechanic) {
    return (await listSyncedRows(employee, 'notifications')).filter(
      ({ kind, screen_path }) => kind === 'parts_arrived' && screen_path === `order/${order.id}`,
    ).length;
  }

  it('goes to the mechanic and the advisor', async () => {
    await receiveParts([line, await addTestPart(admin, order)]);

    expect([await countNotifications(mechanic), await countNotifications(admin)]).toEqual([1, 1]);
  });

  it('is not sent while another part is awaited', async () => {
    await addTestPart(admin, order);

    await receiveParts();

    expect(await countNotifications()).toBe(0);
  });

  it('is sent when a stock adjustment covers the shortfall', async () => {
    await requireData(
      director.post(`/items/${line.item_id}/adjustments`, { qty: 2, comment: 'Нашлись' }),
    );

    expect(await countNotifications()).toBe(1);
  });

  it('is not repeated when the price of the receipt is corrected', async () => {
    const { id } = await receiveParts();
    const lines = [{ item_id: line.item_id, order_line_id: line.id, qty: 2, price: 47_000 }];

    await receiveParts([line], { replaced_entry_id: id, lines });

    expect(await countNotifications()).toBe(1);
  });

  it('is sent when a corrected qty completes the order', async () => {
    const { id } = await receiveParts([{ ...line, qty: 1 }]);

    await receiveParts([line], { replaced_entry_id: id });

    expect(await countNotifications()).toBe(1);
  });

  it('is not sent when qty is reduced to what has arrived', async () => {
    await receiveParts([{ ...line, qty: 1 }]);

    await setLineQty(1);

    expect(await countNotifications()).toBe(0);
  });
});
