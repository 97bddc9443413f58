import { findRow } from '@domkrat/app/sync/findRow';
import { listTenderMethods } from '@domkrat/core/payments/clientTerms';
import { paymentEndpoints } from '@domkrat/core/payments/endpoints';
import { getCorrectableAmount, isCorrectable } from '@domkrat/core/payments/refunds/corrections';
import { calculateLineRefund, getReturnableQty } from '@domkrat/core/payments/refunds/lineRefund';
import { suggestRefundTenders } from '@domkrat/core/payments/refunds/refundRules';
import { sumBy, without } from 'es-toolkit';
import { isSold, listOrders, pickOrder } from '../records';
import type { Operations, Step } from '../step';

/** Money that came from a transfer returns to the client's advance, so it does not leave the shop. */
async function sendRefund({ model, sendWrite }: Step, order, moneyAmount: number, lines = []) {
  const tenders = suggestRefundTenders(order.payments, moneyAmount);
  const body = { reason: 'Не подошло', tenders, lines };
  await sendWrite(paymentEndpoints.createRefund, { params: order, body });

  const allocations = order.payments.filter(({ bank_transfer_id }) => bank_transfer_id);
  const allocatedAmount = sumBy(allocations, ({ amount }) => amount);
  for (const { method, amount } of tenders) {
    const tillAmount = method === 'bank_transfer' ? Math.max(0, amount - allocatedAmount) : amount;
    model.recordEntry({
      account: 'revenue',
      ownerId: order.client_id,
      method,
      amount: -tillAmount,
    });
  }
}

function listReturnableLines(order) {
  return order.lines.filter((line) => getReturnableQty(line) > 0);
}

export const refundOperations: Operations = {
  /** Returns a prepayment, or a payment of an opening debt. */
  refundAmount: {
    roles: ['cashier', 'director'],
    weight: 3,
    expectedCodes: ['shift_not_open', 'insufficient_cash'],
    run(step) {
      const order = pickOrder(
        step,
        (row) => !isSold(row) && row.paid > 0 && row.payments.length > 0,
      );
      const amount = order.amount_due < 0 ? -order.amount_due : step.random.drawPart(order.paid);
      return sendRefund(step, order, amount);
    },
  },

  refundLines: {
    roles: ['cashier', 'director'],
    weight: 7,
    expectedCodes: ['shift_not_open', 'insufficient_cash'],
    async run(step) {
      const { random, model } = step;
      const order = pickOrder(step, (row) => isSold(row) && listReturnableLines(row).length > 0);
      const lines = random.pickElements(listReturnableLines(order), 2).map((line) => ({
        line_id: line.id,
        qty: Math.min(getReturnableQty(line), random.drawQty(line.unit)),
        restock: random.drawBoolean(70),
      }));
      const refund = calculateLineRefund(order, order.lines, lines);

      await sendRefund(step, order, refund.moneyAmount, lines);
      const ownerId = order.client_id;
      model.recordEntry({ account: 'returns', ownerId, amount: refund.amount });
      model.recordEntry({ account: 'bad_debts', ownerId, amount: -refund.writtenOffAmount });
    },
  },

  correctPaymentMethod: {
    roles: ['cashier', 'director'],
    weight: 3,
    expectedCodes: ['insufficient_cash'],
    async run({ random, model, tables, sendWrite }) {
      const candidates = listOrders(tables).flatMap(({ payments }) =>
        payments.filter(
          (row) => row.shift_id === model.openShiftId && isCorrectable(payments, row),
        ),
      );
      const payment = random.pickElement(candidates);
      const { client_id: ownerId, payments } = tables.work_orders.get(payment.order_id);
      const methods = listTenderMethods(findRow(tables.clients, ownerId));
      const method = random.pickElement(without(methods, payment.method));

      await sendWrite(paymentEndpoints.correctPayment, { params: payment, body: { method } });
      const amount = getCorrectableAmount(payments, payment);
      model.recordEntry({ account: 'revenue', ownerId, method: payment.method, amount: -amount });
      model.recordEntry({ account: 'revenue', ownerId, method, amount });
    },
  },
};
