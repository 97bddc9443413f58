import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import {
  buildPaymentBody,
  buildTenders,
  createClientWithPoints,
  getPointsBalance,
  payTestOrder,
} from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, owner, order;
beforeEach(async () => {
  ({ director } = await createTestOrganisation(server));
  await openTestShift(director);
  owner = await createClientWithPoints(director);
  order = await createTestOrder(director, owner);
});

function createOrderWithPrices(...prices) {
  return createTestOrder(director, {
    ...owner,
    lines: prices.map((price) => ({ ...SERVICE_LINE, price })),
  });
}

function spendPoints(points_spent, fields = {}) {
  return director.post(
    '/payments',
    buildPaymentBody(order, { tenders: [], points_spent, ...fields }),
  );
}

describe('spending points', () => {
  it('lowers amount_due without money or a receipt', async () => {
    expect((await spendPoints(600)).data).toMatchObject({
      amount_due: 140_000,
      paid: 0,
      receipts: [],
    });
  });

  it('is limited by the cap', async () => {
    expect((await spendPoints(601)).error).toMatchObject({
      code: 'points_exceed_limit',
      details: { max_points: 600 },
    });
  });

  it('is limited by the balance', async () => {
    order = await createOrderWithPrices(1_000_000);

    expect((await spendPoints(1001)).error.details).toEqual({ max_points: 1000 });
  });

  it('is rejected after handover', async () => {
    order = await payTestOrder(director, order, {
      tenders: [],
      instalment_plan: { instalment_count: 2, first_due_date: '2199-01-01' },
      hand_over: true,
    });

    expect((await spendPoints(100)).error.code).toBe('points_after_handover');
  });

  it('issues a receipt of 0 for an order paid wholly by points', async () => {
    await requireData(director.patch('/organisation', { loyalty_max_pay_pct: 100 }));
    order = await createOrderWithPrices(50_000);

    const { data } = await spendPoints(500, { hand_over: true });

    expect(data.receipts).toMatchObject([{ kind: 'settlement', amount: 0 }]);
  });
});

describe('restoring points', () => {
  it('returns the excess when an edit lowers the cap', async () => {
    await requireData(spendPoints(600));

    await requireData(
      director.patch(`/orders/${order.id}/lines/${order.lines[0].id}`, { price: 100_000 }),
    );

    expect(await getPointsBalance(director, order)).toBe(700);
  });

  it('returns all of them when the order is cancelled', async () => {
    await requireData(spendPoints(600));

    await requireData(director.post(`/orders/${order.id}/cancel`, { reason: 'Клиент передумал' }));

    expect(await getPointsBalance(director, order)).toBe(1000);
  });
});

describe('GET /clients/:id/loyalty-entries', () => {
  it('pages the ledger from the newest entry', async () => {
    await requireData(
      spendPoints(600, { tenders: buildTenders({ cash: 140_000 }), hand_over: true }),
    );
    const path = `/clients/${order.client_id}/loyalty-entries`;

    const firstPage = await director.get(path, { limit: 2 });
    const secondPage = await director.get(path, { cursor: firstPage.next_cursor });

    expect([...firstPage.data, ...secondPage.data]).toMatchObject([
      { kind: 'earned', points: 70, order_number: 2 },
      { kind: 'spent', points: -600, order_number: 2 },
      { kind: 'earned', points: 1000, order_number: 1 },
    ]);
  });
});
