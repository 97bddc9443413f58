import { randomUUID } from 'node:crypto';
import type { WriteContext } from '@domkrat/server/context';
import { recordPastOrders } from '@domkrat/server/modules/balances/pastOrders';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { getReport } from '../support/financeFixtures';
import { createTestSale, createTestTill, type TestTill } from '../support/fiscalFixtures';
import { buildMarkedLine, createTestTyre } from '../support/markingFixtures';
import { buildGoodsLine, createTestOrder } from '../support/orderFixtures';
import {
  buildCounterSaleBody,
  buildTenders,
  createClientWithPoints,
  getPointsBalance,
  listSaleEntries,
  sendRefund,
} from '../support/paymentFixtures';
import { closeTestShift } from '../support/shiftFixtures';
import { createTestItem, getItemQty } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2027-01-15T09:00:00Z');

let till: TestTill;
let item;
beforeEach(async () => {
  till = await createTestTill(server);
  item = await createTestItem(till.director);
});

/** By default the cashier sells two filters for 1,299 roubles in cash. */
function sendSale(fields = {}, headers = {}) {
  return till.cashier.post(
    '/counter-sales',
    buildCounterSaleBody([buildGoodsLine(item, 2)], fields),
    headers,
  );
}

describe('POST /counter-sales', () => {
  it('closes an order with one receipt and no client or column', async () => {
    expect(await requireData(sendSale())).toMatchObject({
      kind: 'counter_sale',
      status: 'closed',
      client_id: null,
      column_id: null,
      paid: 129_900,
      receipts: [{ kind: 'settlement', amount: 129_900 }],
    });
  });

  it('records the cost of the sold lots', async () => {
    const order = await requireData(sendSale());

    expect(await listSaleEntries(server, order)).toMatchObject([{ qty: 2, cost: 80_000 }]);
  });

  it('deducts the stock once for a repeated idempotency key', async () => {
    const headers = { 'Idempotency-Key': randomUUID() };
    await Promise.all([requireData(sendSale({}, headers)), requireData(sendSale({}, headers))]);

    expect(await getItemQty(till.director, item)).toBe(3);
  });

  it('takes a split payment', async () => {
    const tenders = buildTenders({ cash: 29_900, card: 100_000 });

    expect((await requireData(sendSale({ tenders }))).payments).toMatchObject(tenders);
  });

  it('gives no credit to a client with payment_term_days', async () => {
    const { client } = await createTestClientWithVehicle(till.director, { payment_term_days: 14 });

    expect((await sendSale({ client_id: client.id, tenders: [] })).error.code).toBe(
      'order_not_paid',
    );
  });

  it('stores no order and moves no stock when the payment is refused', async () => {
    expect((await sendSale({ tenders: buildTenders({ cash: 100 }) })).status).toBe(409);

    expect(await requireData(till.director.get('/orders'))).toEqual([]);
    expect(await getItemQty(till.director, item)).toBe(5);
  });

  it("refuses an expected_total that omits the client's discount", async () => {
    const { client } = await createTestClientWithVehicle(till.director, { goods_discount_pct: 10 });

    expect((await sendSale({ client_id: client.id, expected_total: 129_900 })).error).toMatchObject(
      {
        code: 'amount_due_changed',
        details: { amount_due: 116_910 },
      },
    );
  });

  it('accepts the price that the item had before a change', async () => {
    await requireData(till.director.patch(`/items/${item.id}`, { price: 70_000 }));

    expect((await requireData(sendSale())).total).toBe(129_900);
  });

  it('refuses a discount without orders.manage', async () => {
    const body = buildCounterSaleBody([{ ...buildGoodsLine(item), discount_pct: 10 }]);

    expect((await sendSale(body)).status).toBe(403);
  });

  it('refuses a sale without an open shift', async () => {
    await closeTestShift(till.cashier, till.shift);

    expect((await sendSale()).error.code).toBe('shift_not_open');
  });

  it('spends and earns points', async () => {
    const { client_id } = await createClientWithPoints(till.director);
    await requireData(
      sendSale({ client_id, points_spent: 299, tenders: buildTenders({ cash: 100_000 }) }),
    );

    expect(await getPointsBalance(till.director, { client_id })).toBe(751);
  });

  it('leaves last_visit_at unset', async () => {
    const { client } = await createTestClientWithVehicle(till.director);
    await requireData(sendSale({ client_id: client.id }));

    expect(
      (await requireData(till.director.get(`/clients/${client.id}`))).last_visit_at,
    ).toBeNull();
  });

  it('refuses a marked unit without its code', async () => {
    const body = buildCounterSaleBody([buildGoodsLine(await createTestTyre(till.director))]);

    expect((await sendSale(body)).error.code).toBe('marking_codes_missing');
  });

  it('refuses a marking code that is already sold', async () => {
    const body = buildCounterSaleBody([buildMarkedLine(await createTestTyre(till.director), [1])]);
    await requireData(sendSale(body));

    expect((await sendSale(body)).error.code).toBe('marking_code_sold');
  });
});

describe('a refund of a counter sale', () => {
  async function sellAndRefund(qty: number, cash: number) {
    const order = await requireData(sendSale());
    const lines = [{ line_id: order.lines[0].id, qty, restock: true }];
    return sendRefund(till.cashier, order, { lines, tenders: buildTenders({ cash }) });
  }

  it('restocks the returned unit', async () => {
    await requireData(sellAndRefund(1, 64_950));

    expect(await getItemQty(till.director, item)).toBe(4);
  });

  it('refuses half of a piece that was sold whole', async () => {
    expect((await sellAndRefund(0.5, 32_475)).error.code).toBe('refund_qty_not_whole');
  });
});

describe('GET /reports/sales with one repair of 2,000 roubles', () => {
  const REPAIR_FIGURES = {
    order_count: 1,
    average_order: 200_000,
    new_client_count: 1,
    returning_client_count: 0,
  };
  let owner, repairId;
  beforeEach(async () => {
    const { client, vehicle } = await createTestClientWithVehicle(till.director);
    owner = { client_id: client.id, vehicle_id: vehicle.id };
    repairId = (await createTestSale(till, owner)).order_id;
  });

  it('omits a counter sale from the order and client figures', async () => {
    await requireData(sendSale());

    expect(await getReport(till.director, 'sales')).toMatchObject(REPAIR_FIGURES);
  });

  it('omits a warranty order from the order and client figures', async () => {
    const order = await createTestOrder(till.director, { ...owner, original_order_id: repairId });
    await requireData(till.director.post(`/orders/${order.id}/hand-over`));

    expect(await getReport(till.director, 'sales')).toMatchObject(REPAIR_FIGURES);
  });

  it('counts an imported order only as an earlier visit', async () => {
    const pastOrder = {
      ...owner,
      import_key: '1',
      date: '2027-01-02',
      mileage: null,
      complaint: '',
      notes: '',
      lines: [{ kind: 'service' as const, name: 'Диагностика', qty: 1, price: 90_000 }],
    };
    await runTenantWrite(server.services, till.orgId, (context) =>
      recordPastOrders({ ...context, employee: { id: till.director.id } } as WriteContext, [
        pastOrder,
      ]),
    );

    expect(await getReport(till.director, 'sales')).toMatchObject({
      ...REPAIR_FIGURES,
      new_client_count: 0,
      returning_client_count: 1,
    });
  });
});
