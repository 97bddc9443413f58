import { findRow } from '@domkrat/app/sync/findRow';
import { addDays } from '@domkrat/core/common/localTime';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import { listTenderMethods } from '@domkrat/core/payments/clientTerms';
import { paymentEndpoints } from '@domkrat/core/payments/endpoints';
import { calculateSpendablePoints } from '@domkrat/core/payments/loyalty/points';
import { drawItemLine } from '../newLines';
import { pickActiveOrder, pickClient, pickItems, pickOrder } from '../records';
import { TILL_OPERATORS, type Operation, type Operations, type Step } from '../step';

const HANDOVER_CODES: Operation['expectedCodes'] = [
  'shift_not_open',
  'order_overpaid',
  'reschedule_required',
  'part_price_required',
  'marking_codes_missing',
  'marking_codes_exceed_qty',
];

function drawTenders({ random, tables }: Step, clientId: string | null, amount: number) {
  if (amount <= 0) return [];

  const methods = listTenderMethods(findRow(tables.clients, clientId));
  const firstAmount = random.drawPart(amount);
  return [firstAmount, amount - firstAmount]
    .filter((part) => part > 0)
    .map((part) => ({ method: random.pickElement(methods), amount: part }));
}

function drawPoints({ random, tables, orgId }: Step, order) {
  const balance = findRow(tables.clients, order.client_id)?.loyalty_points ?? 0;
  const { loyalty_max_pay_pct } = tables.organisations.get(orgId);
  const maxPoints = calculateSpendablePoints(order, balance, loyalty_max_pay_pct);

  return maxPoints > 0 && random.drawBoolean() ? random.drawPart(maxPoints) : 0;
}

function drawPlanTerms({ random, getToday }: Step) {
  return {
    instalment_count: random.drawInteger(1, 3),
    first_due_date: addDays(getToday(), random.drawInteger(0, 3)),
  };
}

function hasOpenPlan({ instalment_plan }) {
  return instalment_plan !== null && instalment_plan.status !== 'closed';
}

function recordPayment({ model }: Step, order, { tenders = [], points_spent = 0, hand_over }) {
  const ownerId = order.client_id;
  for (const tender of tenders) {
    model.recordEntry({ account: 'revenue', ownerId, ...tender });
  }
  if (hand_over) {
    const amount = order.total - (order.points_spent + points_spent) * 100;
    model.recordEntry({ account: 'sales', ownerId, amount });
  }
}

async function sendPayment(step: Step, order, terms) {
  const body = { order_id: order.id, expected_amount_due: order.amount_due, ...terms };
  await step.sendWrite(paymentEndpoints.createPayment, { body });
  recordPayment(step, order, terms);
}

/** Returns the order. */
export async function sellOverCounter(step: Step, items: object[]) {
  const client_id = step.random.drawBoolean() ? pickClient(step).id : null;
  const discount_pct = findRow(step.tables.clients, client_id)?.goods_discount_pct ?? 0;
  const lines = items.map((item) => drawItemLine(step, item));
  const total = calculateOrderTotal(lines.map((line) => ({ ...line, discount_pct })));
  const order = { client_id, total, paid: 0, points_spent: 0, returned_amount: 0 };

  const points_spent = drawPoints(step, order);
  const tenders = drawTenders(step, client_id, total - points_spent * 100);
  const body = { client_id, lines, tenders, points_spent, expected_total: total };

  const soldOrder = await step.sendWrite(paymentEndpoints.createCounterSale, { body });
  recordPayment(step, order, { tenders, points_spent, hand_over: true });
  return soldOrder;
}

export const paymentOperations: Operations = {
  takePrepayment: {
    roles: TILL_OPERATORS,
    weight: 4,
    expectedCodes: ['shift_not_open'],
    run(step) {
      const order = pickActiveOrder(step, ({ amount_due }) => amount_due > 0);
      const points_spent = drawPoints(step, order);
      const amount = Math.min(step.random.drawAmount(), order.amount_due - points_spent * 100);
      const tenders = drawTenders(step, order.client_id, amount);
      return sendPayment(step, order, { points_spent, tenders });
    },
  },

  payAndHandOver: {
    roles: TILL_OPERATORS,
    weight: 5,
    expectedCodes: HANDOVER_CODES,
    run(step) {
      const order = pickActiveOrder(step);
      const points_spent = drawPoints(step, order);
      const tenders = drawTenders(step, order.client_id, order.amount_due - points_spent * 100);
      return sendPayment(step, order, { points_spent, tenders, hand_over: true });
    },
  },

  createInstalmentPlan: {
    roles: TILL_OPERATORS,
    weight: 4,
    expectedCodes: HANDOVER_CODES,
    run(step) {
      const order = pickActiveOrder(step, (row) => row.amount_due > 1000 && !hasOpenPlan(row));
      const firstAmount = step.random.pickElement([0, Math.floor(order.amount_due / 3)]);
      return sendPayment(step, order, {
        tenders: drawTenders(step, order.client_id, firstAmount),
        instalment_plan: drawPlanTerms(step),
        hand_over: step.random.drawBoolean(70),
      });
    },
  },

  /** Prepayments, the client's advance, a payment term or a plan must cover the order. */
  handOverWithoutMoney: {
    roles: TILL_OPERATORS,
    weight: 4,
    expectedCodes: [...HANDOVER_CODES, 'order_not_paid'],
    async run(step) {
      const order = pickActiveOrder(step);
      await step.sendWrite(paymentEndpoints.handOverOrder, { params: order, body: {} });
      recordPayment(step, order, { hand_over: true });
    },
  },

  payDebt: {
    roles: TILL_OPERATORS,
    weight: 3,
    expectedCodes: ['shift_not_open'],
    run(step) {
      const order = pickOrder(
        step,
        ({ status, amount_due }) => status === 'closed' && amount_due > 0,
      );
      const tenders = drawTenders(step, order.client_id, step.random.drawPart(order.amount_due));
      return sendPayment(step, order, { tenders });
    },
  },

  reschedulePlan: {
    roles: TILL_OPERATORS,
    run: (step) =>
      step.sendWrite(paymentEndpoints.reschedulePlan, {
        params: pickOrder(step, hasOpenPlan),
        body: drawPlanTerms(step),
      }),
  },

  sellOverCounter: {
    roles: TILL_OPERATORS,
    weight: 2,
    expectedCodes: ['shift_not_open', 'part_price_required', 'marking_codes_missing'],
    run: (step) => sellOverCounter(step, pickItems(step, 2)),
  },
};
