import { addDays, addMonths, getLocalDate } from '@domkrat/core/common/localTime';
import { calculatePercentage, convertToKopecks } from '@domkrat/core/common/money';
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import { findNextInstalment } from '@domkrat/core/payments/instalments/schedule';
import { calculateLineRefund } from '@domkrat/core/payments/refunds/lineRefund';
import { suggestRefundTenders } from '@domkrat/core/payments/refunds/refundRules';
import type { PaymentTerms, Tender } from '@domkrat/core/payments/requestSchemas';
import type { TenderMethod } from '@domkrat/core/payments/schemas';
import type { WriteContext } from '@domkrat/server/context';
import type { WorkOrderRow } from '@domkrat/server/database/schema/orders';
import { getOrderDetail } from '@domkrat/server/modules/orders/orderDetails';
import { getOrderRow } from '@domkrat/server/modules/orders/queries';
import {
  applyPaymentTerms,
  getSpendablePoints,
} from '@domkrat/server/modules/payments/applyPaymentTerms';
import { correctPayment } from '@domkrat/server/modules/payments/refunds/correctPayment';
import { createRefund } from '@domkrat/server/modules/payments/refunds/createRefund';
import { range } from 'es-toolkit';
import { roundAmountDown } from './catalogue';
import { scheduleTillWrite, type DemoShop } from './demoShop';
import { getTime, TIME_ZONE } from './demoTime';
import type { DemoOrder } from './orders';

const INSTALMENT_COUNT = 3;
const DOWN_PAYMENT_PERCENT = 15;

/** `mixed` is a part in cash and the rest by card. */
export type DemoPaymentMethod = TenderMethod | 'mixed';

function buildTenders(method: DemoPaymentMethod, amount: number): Tender[] {
  if (method !== 'mixed') {
    return [{ method, amount }];
  }

  const cashAmount = roundAmountDown(amount / 2, 500);
  return [
    { method: 'cash', amount: cashAmount },
    { method: 'card', amount: amount - cashAmount },
  ];
}

function payOrder(
  context: WriteContext,
  order: WorkOrderRow,
  terms: Partial<PaymentTerms>,
): Promise<void> {
  return applyPaymentTerms(context, order, {
    tenders: [],
    points_spent: 0,
    hand_over: false,
    ...terms,
  });
}

/** Takes the whole amount due and hands the order over. */
export function scheduleHandover(
  shop: DemoShop,
  at: Date,
  { id }: DemoOrder,
  method: DemoPaymentMethod,
): void {
  const isSpendingPoints = shop.faker.datatype.boolean(0.4);

  scheduleTillWrite(shop, at, 'cashier', async (context) => {
    const order = await getOrderRow(context, id);
    const points_spent = isSpendingPoints ? await getSpendablePoints(context, order) : 0;
    const tenders = buildTenders(
      method,
      calculateAmountDue(order) - convertToKopecks(points_spent),
    );
    await payOrder(context, order, { tenders, points_spent, hand_over: true });
  });
}

export function schedulePrepayment(
  shop: DemoShop,
  at: Date,
  { id }: DemoOrder,
  percent: number,
): void {
  scheduleTillWrite(shop, at, 'cashier', async (context) => {
    const order = await getOrderRow(context, id);
    const tenders =
      percent === 100
        ? buildTenders('card', order.total)
        : buildTenders('cash', roundAmountDown(calculatePercentage(order.total, percent), 500));
    await payOrder(context, order, { tenders });
  });
}

/** Moves the order's payments to `method`, which issues correction receipts. */
export function schedulePaymentCorrection(
  shop: DemoShop,
  at: Date,
  { id }: DemoOrder,
  method: TenderMethod,
): void {
  scheduleTillWrite(shop, at, 'cashier', async (context) => {
    for (const payment of (await getOrderDetail(context, id)).payments) {
      await correctPayment(context, payment.id, { method });
    }
  });
}

/** Hands the order over on credit. The client then pays `paidInstalmentCount` instalments on time. */
export function scheduleCreditHandover(
  shop: DemoShop,
  at: Date,
  { id }: DemoOrder,
  paidInstalmentCount: number,
): void {
  const first_due_date = addDays(getLocalDate(at, TIME_ZONE), 30);

  scheduleTillWrite(shop, at, 'cashier', async (context) => {
    const order = await getOrderRow(context, id);
    const downPayment = roundAmountDown(
      calculatePercentage(order.total, DOWN_PAYMENT_PERCENT),
      500,
    );
    await payOrder(context, order, {
      tenders: buildTenders('card', downPayment),
      instalment_plan: { instalment_count: INSTALMENT_COUNT, first_due_date },
      hand_over: true,
    });
  });

  for (const index of range(paidInstalmentCount)) {
    scheduleTillWrite(
      shop,
      getTime(addMonths(first_due_date, index), 18.6),
      'cashier',
      async (context) => {
        const { instalment_plan } = await getOrderDetail(context, id);
        const instalment = instalment_plan && findNextInstalment(instalment_plan);
        const tenders = buildTenders('fps', instalment?.unpaidAmount ?? 0);
        await payOrder(context, await getOrderRow(context, id), { tenders });
      },
    );
  }
}

/** Refunds the order's last line and returns it to stock. */
export function scheduleRefund(shop: DemoShop, at: Date, { id }: DemoOrder, reason: string): void {
  scheduleTillWrite(shop, at, 'cashier', async (context) => {
    const order = await getOrderDetail(context, id);
    const lines = order.lines
      .slice(-1)
      .map((line) => ({ line_id: line.id, qty: line.qty, restock: true }));
    const { moneyAmount } = calculateLineRefund(order, order.lines, lines);
    await createRefund(context, id, {
      reason,
      lines,
      tenders: suggestRefundTenders(order.payments, moneyAmount),
    });
  });
}
