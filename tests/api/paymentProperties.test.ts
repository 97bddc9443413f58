import { multiplyAmount } from '@domkrat/core/common/money';
import { calculateSpendablePoints } from '@domkrat/core/payments/loyalty/points';
import { calculateLineRefund, getReturnableQty } from '@domkrat/core/payments/refunds/lineRefund';
import { suggestRefundTenders } from '@domkrat/core/payments/refunds/refundRules';
import { sumMethodAmounts, sumMoney } from '@domkrat/core/payments/tenders';
import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import {
  buildPaymentBody,
  createClientWithPoints,
  getPointsBalance,
  listSaleEntries,
  listStoredReceipts,
  sendRefund,
} from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const PLAN_TERMS = { instalment_count: 3, first_due_date: '2199-01-31' };

const server = await startTestServer();
afterAll(() => server.stop());
const { director } = await createTestOrganisation(server);

function calculateShare(amount, percent) {
  return Math.ceil((amount * percent) / 100);
}

function sendPayment(order, fields) {
  return director.post('/payments', buildPaymentBody(order, { tenders: [], ...fields }));
}

/** Each sends one request, which the server may accept or reject. */
const ACTIONS = {
  payAmount: (order, { method, percent }) =>
    sendPayment(order, {
      tenders: [{ method, amount: calculateShare(order.amount_due, percent) }],
    }),

  async spendPoints(order, { percent }) {
    const maxPoints = calculateSpendablePoints(order, await getPointsBalance(director, order), 30);
    return sendPayment(order, { points_spent: calculateShare(maxPoints, percent) });
  },

  createPlan: (order) => sendPayment(order, { instalment_plan: PLAN_TERMS }),

  reschedulePlan: (order) =>
    director.post(`/orders/${order.id}/instalment-plan/reschedule`, PLAN_TERMS),

  changeDiscount: (order, { percent }) =>
    director.patch(`/orders/${order.id}/lines/${order.lines[0].id}`, { discount_pct: percent }),

  handOverOrder(order, { method }) {
    const plan = order.instalment_plan;
    const amount = order.amount_due - (plan ? plan.total - plan.paid : 0);
    return sendPayment(order, { tenders: amount > 0 ? [{ method, amount }] : [], hand_over: true });
  },

  refundPrepayment: (order, { percent }) =>
    sendRefund(director, order, {
      tenders: suggestRefundTenders(order.payments, calculateShare(order.paid, percent)),
    }),

  refundLines(order, { percent }) {
    const lines = order.lines
      .map((line) => ({
        line_id: line.id,
        qty: calculateShare(Math.round(getReturnableQty(line) * 1000), percent) / 1000,
      }))
      .filter(({ qty }) => qty > 0);
    const { moneyAmount } = calculateLineRefund(order, order.lines, lines);
    return sendRefund(director, order, {
      lines,
      tenders: suggestRefundTenders(order.payments, moneyAmount),
    });
  },

  correctMethod(order, { method, percent }) {
    const payment = order.payments[percent % order.payments.length];
    return director.post(`/payments/${payment?.id}/correct`, { method });
  },
};

function createStepArbitrary(...actionNames) {
  return fc.record({
    actionName: fc.constantFrom(...actionNames),
    method: fc.constantFrom('cash', 'card', 'fps'),
    percent: fc.integer({ min: 1, max: 100 }),
  });
}

const scenarioArbitrary = fc.record({
  lines: fc.array(
    fc.record({
      qty: fc.integer({ min: 1, max: 20_000 }).map((thousandths) => thousandths / 1000),
      price: fc.nat(500_000),
      discount_pct: fc.nat(5000).map((hundredths) => hundredths / 100),
    }),
    { minLength: 1, maxLength: 4 },
  ),
  openSteps: fc.array(
    createStepArbitrary(
      'payAmount',
      'spendPoints',
      'createPlan',
      'changeDiscount',
      'refundPrepayment',
      'correctMethod',
    ),
    { minLength: 3, maxLength: 7 },
  ),
  handoverStep: createStepArbitrary('handOverOrder'),
  closedSteps: fc.array(
    createStepArbitrary('payAmount', 'refundLines', 'correctMethod', 'reschedulePlan'),
    { minLength: 2, maxLength: 6 },
  ),
});

async function runScenario({ lines, openSteps, handoverStep, closedSteps }) {
  let order = await createTestOrder(director, {
    ...(await createClientWithPoints(director)),
    lines: lines.map((line) => ({ ...SERVICE_LINE, ...line })),
  });

  for (const step of [...openSteps, handoverStep, ...closedSteps]) {
    const { status, data } = await ACTIONS[step.actionName](order, step);
    expect(status, step.actionName).toBeLessThan(500);
    order = data ?? order;
  }

  return { order, receipts: await listStoredReceipts(server, order) };
}

function sumReceiptTenders(receipts, tenderType) {
  return sumBy(receipts, ({ kind, tenders }) => (kind === 'return' ? -1 : 1) * tenders[tenderType]);
}

describe('after generated payments, edits, plans, handovers, refunds and corrections', () => {
  const results = [];

  beforeAll(async () => {
    await openTestShift(director);
    for (const scenario of fc.sample(scenarioArbitrary, {
      seed: 2027,
      numRuns: 30,
      unbiased: true,
    })) {
      results.push(await runScenario(scenario));
    }
  }, 120_000);

  it('every kind of receipt has been issued', () => {
    const kinds = results.flatMap(({ receipts }) => receipts.map(({ kind }) => kind));

    expect(new Set(kinds)).toEqual(
      new Set(['prepayment', 'settlement', 'credit_payment', 'return']),
    );
  });

  it('the positions of each receipt sum to its tenders', () => {
    for (const { positions, tenders } of results.flatMap(({ receipts }) => receipts)) {
      expect(sumBy(positions, ({ price, quantity }) => multiplyAmount(price, quantity))).toBe(
        sum(Object.values(tenders)),
      );
    }
  });

  it("each order's paid equals its payment ledger", () => {
    for (const { order } of results) {
      expect(sumMoney(order.payments)).toBe(order.paid);
    }
  });

  it('the receipts hold the same cash and electronic money as the ledger', () => {
    for (const { order, receipts } of results) {
      const cashAmount = sumMethodAmounts(order.payments, 'cash');

      expect(sumReceiptTenders(receipts, 'cash')).toBe(cashAmount);
      expect(sumReceiptTenders(receipts, 'electronically')).toBe(order.paid - cashAmount);
    }
  });

  it("each client's loyalty_points equal their ledger", async () => {
    for (const { order } of results) {
      const entries = await requireData(
        director.get(`/clients/${order.client_id}/loyalty-entries`),
      );

      expect(sumBy(entries, ({ points }) => points)).toBe(await getPointsBalance(director, order));
    }
  });

  it("each closed order's debt equals the remainder of its plan", () => {
    for (const { order } of results.filter(({ order }) => order.status === 'closed')) {
      const { total = 0, paid = 0 } = order.instalment_plan ?? {};

      expect(total - paid).toBe(order.amount_due);
    }
  });

  it("each closed order's sale entries sum to its money and debt", async () => {
    for (const { order } of results.filter(({ order }) => order.status === 'closed')) {
      const entries = await listSaleEntries(server, order);

      expect(sumBy(entries, ({ amount }) => amount)).toBe(order.paid + order.amount_due);
    }
  });

  it('the register accepts every receipt', { timeout: 90_000 }, async () => {
    async function listUnregisteredDocuments() {
      const query = `select kind, failure_reason from fiscal_documents where status <> 'fiscalised'`;
      return (await server.services.pool.query(query)).rows;
    }

    await expect.poll(listUnregisteredDocuments, { timeout: 60_000 }).toEqual([]);
  });
});
