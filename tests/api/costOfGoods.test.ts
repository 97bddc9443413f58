import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { getDayTotals, getReport } from '../support/financeFixtures';
import { buildGoodsLine, createTestOrder, getColumnId, getOrder } from '../support/orderFixtures';
import {
  buildTenders,
  listSaleEntries,
  payTestOrder,
  sendRefund,
} from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem, getItem } from '../support/stockFixtures';
import { assertStockInvariants } from '../support/stockInvariants';
import { createTestSupplier, receiveTestGoods } from '../support/supplierFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const LINE_WITHOUT_ITEM = { kind: 'goods', name: 'Рычаг', qty: 1, price: 640_000 };

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, mechanic, supplier, item;
beforeEach(async () => {
  // 23:50 on 11 January in the organisation's time zone.
  server.clock.setTime('2027-01-11T20:50:00Z');
  ({ orgId, director, mechanic } = await createTestOrganisation(server));
  await openTestShift(director);
  supplier = await createTestSupplier(director);
  item = await createTestItem(director, { opening_qty: 0, cost: undefined, price: 500_000 });
});
afterEach(() => assertStockInvariants(server, orgId));

function createOrder(line, fields = {}) {
  return createTestOrder(director, { lines: [line], ...fields });
}

async function sellLine(line) {
  return payTestOrder(director, await createOrder(line), { hand_over: true });
}

function getLinePath(order) {
  return `/orders/${order.id}/lines/${order.lines[0].id}`;
}

async function getLine(order, employee = director) {
  return (await getOrder(employee, order)).lines[0];
}

async function getProfit() {
  return (await getReport(director, 'finance')).profit;
}

describe('a part that is added before its delivery', () => {
  let order;
  beforeEach(async () => {
    order = await createOrder(buildGoodsLine(item, 2));
  });

  it('has an unknown cost', () => {
    expect(order.lines[0]).toMatchObject({ cost: 0, is_cost_unknown: true });
  });

  it('takes an expected_cost that is entered later', async () => {
    const { lines } = await requireData(
      director.patch(getLinePath(order), { expected_cost: 370_000 }),
    );

    expect(lines[0]).toMatchObject({ cost: 370_000, total_cost: 740_000, is_cost_unknown: false });
  });

  it('changes no profit until the handover', async () => {
    await receiveTestGoods(director, supplier, item, { qty: 2, price: 380_000 });

    expect(await getProfit()).toBe(0);
  });

  it('is sold with the margin over the received price', async () => {
    await receiveTestGoods(director, supplier, item, { qty: 2, price: 380_000 });

    await payTestOrder(director, order, { hand_over: true });

    expect(await getReport(director, 'top-sales', { kind: 'goods' })).toMatchObject([
      { margin: 240_000 },
    ]);
  });

  it('takes more of a lot that it already uses when another line returns its units', async () => {
    await receiveTestGoods(director, supplier, item, { qty: 3, price: 380_000 });
    const laterOrder = await createOrder({ ...buildGoodsLine(item, 2), expected_cost: 450_000 });

    await requireData(director.delete(getLinePath(order)));

    expect((await getLine(laterOrder)).total_cost).toBe(760_000);
  });

  it('leaves the received cost to the item when it is removed', async () => {
    await receiveTestGoods(director, supplier, item, { qty: 2, price: 500_000 });

    await requireData(director.delete(getLinePath(order)));

    expect(await getItem(director, item)).toMatchObject({ qty: 2, cost: 500_000 });
  });

  it('takes the delivery that names it, although another line is older', async () => {
    const laterOrder = await createOrder(buildGoodsLine(item));
    const order_line_id = laterOrder.lines[0].id;

    await receiveTestGoods(director, supplier, item, { qty: 1, price: 410_000, order_line_id });
    await receiveTestGoods(director, supplier, item, { qty: 2, price: 380_000 });

    expect((await getLine(laterOrder)).cost).toBe(410_000);
  });
});

describe('a line of a draft', () => {
  it('takes the lot that was received for it when the order opens', async () => {
    await receiveTestGoods(director, supplier, item, { qty: 1, price: 380_000 });
    const draft = await createOrder(buildGoodsLine(item), { status: 'draft' });
    const order_line_id = draft.lines[0].id;
    await receiveTestGoods(director, supplier, item, { qty: 1, price: 410_000, order_line_id });

    const column_id = await getColumnId(director, 'intake');
    const { lines } = await requireData(director.patch(`/orders/${draft.id}`, { column_id }));

    expect(lines[0].cost).toBe(410_000);
  });
});

describe('a goods line without an item', () => {
  it('costs its expected_cost', async () => {
    await sellLine({ ...LINE_WITHOUT_ITEM, expected_cost: 470_000 });

    expect(await getProfit()).toBe(170_000);
  });

  it('recalculates total_cost when its quantity changes', async () => {
    const order = await createOrder({ ...LINE_WITHOUT_ITEM, expected_cost: 470_000 });

    const { lines } = await requireData(director.patch(getLinePath(order), { qty: 2 }));

    expect(lines[0].total_cost).toBe(940_000);
  });

  it("has a known cost of 0 as a client's part", async () => {
    const order = await createOrder({ ...LINE_WITHOUT_ITEM, price: 0, is_client_part: true });

    expect(order.lines[0]).toMatchObject({ cost: 0, is_cost_unknown: false });
  });
});

describe('a cost that changes after the handover', () => {
  it('is booked on the day of the change', async () => {
    await sellLine(buildGoodsLine(item));
    server.clock.setTime('2027-01-11T21:10:00Z');

    await receiveTestGoods(director, supplier, item, { qty: 1, price: 380_000 });

    expect((await getDayTotals(director, '2027-01-11')).cost_of_goods).toBe(0);
    expect((await getDayTotals(director, '2027-01-12')).cost_of_goods).toBe(380_000);
  });

  it('is a sale entry of the difference', async () => {
    const order = await sellLine({ ...LINE_WITHOUT_ITEM, expected_cost: 400_000 });

    await requireData(director.post(`${getLinePath(order)}/cost`, { cost: 470_000 }));

    expect(await listSaleEntries(server, order)).toMatchObject([
      { qty: 1, amount: 640_000, cost: 400_000 },
      { qty: 0, amount: 0, cost: 70_000 },
    ]);
  });

  it('also prices the unknown opening stock that the line came from', async () => {
    const clamp = await createTestItem(director, { sku: 'H20', cost: undefined });
    const order = await sellLine(buildGoodsLine(clamp));

    const { lines } = await requireData(
      director.post(`${getLinePath(order)}/cost`, { cost: 3000 }),
    );

    expect(lines[0]).toMatchObject({ cost: 3000, is_cost_unknown: false });
    expect(await getItem(director, clamp)).toMatchObject({ cost: 3000, is_cost_unknown: false });
  });
});

describe('a restocked refund', () => {
  it('takes the cost of the returned lot out of the cost of goods', async () => {
    await receiveTestGoods(director, supplier, item, { qty: 1, price: 380_000 });
    await receiveTestGoods(director, supplier, item, { qty: 1, price: 410_000 });
    const order = await sellLine(buildGoodsLine(item, 2));

    await requireData(
      sendRefund(director, order, {
        tenders: buildTenders({ cash: 500_000 }),
        lines: [{ line_id: order.lines[0].id, qty: 1, restock: true }],
      }),
    );

    expect(await listSaleEntries(server, order)).toMatchObject([
      { cost: 790_000 },
      { cost: -410_000 },
    ]);
  });
});

describe('an employee without cost.view', () => {
  let order;
  beforeEach(async () => {
    order = await createOrder({ ...LINE_WITHOUT_ITEM, expected_cost: 470_000 });
  });

  it('reads no cost field of a line', async () => {
    const fieldNames = Object.keys(await getLine(order, mechanic));

    expect(fieldNames.filter((name) => name.includes('cost'))).toEqual([]);
  });

  it('cannot add a line with an expected_cost', async () => {
    const line = { ...LINE_WITHOUT_ITEM, expected_cost: 1 };

    expect((await mechanic.post(`/orders/${order.id}/lines`, line)).status).toBe(403);
  });

  it('cannot change an expected_cost', async () => {
    expect((await mechanic.patch(getLinePath(order), { expected_cost: 470_000 })).status).toBe(403);
  });

  it("finds no expected_cost in the order's history after a conflict", async () => {
    const edited_at = '2027-01-11T20:00:00Z';
    await requireData(director.patch(getLinePath(order), { expected_cost: 471_111 }));
    await requireData(
      director.patch(getLinePath(order), { expected_cost: 472_222 }, { edited_at }),
    );

    const history = await requireData(mechanic.get(`/orders/${order.id}/history`));

    expect(JSON.stringify(history.map(({ details }) => details))).not.toMatch(
      /470000|471111|472222/,
    );
  });
});
