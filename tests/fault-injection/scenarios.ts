import { calculateLineRefund } from '@domkrat/core/payments/refunds/lineRefund';
import { range } from 'es-toolkit';
import { buildMarkedLine } from '../support/markingFixtures';
import { buildGoodsLine } from '../support/orderFixtures';
import { buildCounterSaleBody, buildPaymentBody } from '../support/paymentFixtures';
import type { ServerCluster } from './serverCluster';

export interface ScenarioContext {
  cluster: ServerCluster;
  orderOwner: { client_id: string; vehicle_id: string };
  tyre: { id: string; name: string; price: number };
  /** Has an open container. */
  bulkOil: { id: string; name: string; price: number };
  generateSerialNumber: () => number;
}

interface Sale {
  lines: object[];
  method: 'cash' | 'card' | 'fps';
}

/** Three tyres whose total does not divide by three, oil from a barrel, and the sale's own lines. */
function buildMarkedLines(context: ScenarioContext, { lines }: Sale) {
  const serialNumbers = range(3).map(() => context.generateSerialNumber());

  return [
    { ...buildMarkedLine(context.tyre, serialNumbers), price: 499_999, discount_pct: 33.33 },
    buildGoodsLine(context.bulkOil, 4.3),
    ...lines,
  ];
}

function createOrder({ cluster, orderOwner }: ScenarioContext, lines: object[]) {
  return cluster.sendRequest('POST', '/orders', { ...orderOwner, lines });
}

/** Hands the order over when `amount` is all that is due. */
function payOrder({ cluster }: ScenarioContext, order, method: string, amount = order.amount_due) {
  const terms = { tenders: [{ method, amount }], hand_over: amount === order.amount_due };
  return cluster.sendRequest('POST', '/payments', buildPaymentBody(order, terms));
}

function refundSecondTyre({ cluster }: ScenarioContext, order, method: string) {
  const [{ id, marking_codes }] = order.lines;
  const lines = [{ line_id: id, qty: 1, restock: true, marking_codes: [marking_codes[1]] }];
  const { moneyAmount } = calculateLineRefund(order, order.lines, lines);

  return cluster.sendRequest('POST', `/orders/${order.id}/refunds`, {
    reason: 'Не подошла',
    tenders: [{ method, amount: moneyAmount }],
    lines,
  });
}

function correctMethod({ cluster }: ScenarioContext, { payments: [payment] }) {
  const method = payment.method === 'cash' ? 'card' : 'cash';
  return cluster.sendRequest('POST', `/payments/${payment.id}/correct`, { method });
}

async function sellLines(context: ScenarioContext, { lines, method }: Sale) {
  return payOrder(context, await createOrder(context, lines), method);
}

async function sellWithPrepayment(context: ScenarioContext, { lines, method }: Sale) {
  const order = await createOrder(context, lines);
  const prepaidOrder = await payOrder(context, order, method, Math.floor(order.amount_due / 3));
  return payOrder(context, prepaidOrder, method);
}

function sellMarkedGoods(context: ScenarioContext, sale: Sale) {
  return sellLines(context, { ...sale, lines: buildMarkedLines(context, sale) });
}

async function sellAndRefund(context: ScenarioContext, sale: Sale) {
  return refundSecondTyre(context, await sellMarkedGoods(context, sale), sale.method);
}

async function sellAndCorrect(context: ScenarioContext, sale: Sale) {
  return correctMethod(context, await sellLines(context, sale));
}

async function sellRefundAndCorrect(context: ScenarioContext, sale: Sale) {
  return correctMethod(context, await sellAndRefund(context, sale));
}

async function sellAtCounterAndRefund(context: ScenarioContext, sale: Sale) {
  const { lines, tenders } = buildCounterSaleBody(buildMarkedLines(context, sale));
  const order = await context.cluster.sendRequest('POST', '/counter-sales', {
    lines,
    tenders: [{ ...tenders[0], method: sale.method }],
  });
  return refundSecondTyre(context, order, sale.method);
}

/** Every round runs each of these. A scenario returns its order after its last write. */
export const SCENARIOS = [
  sellLines,
  sellWithPrepayment,
  sellMarkedGoods,
  sellAndRefund,
  sellAndCorrect,
  sellRefundAndCorrect,
  sellAtCounterAndRefund,
];
