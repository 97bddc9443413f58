import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type {
  CorrectPaymentInput,
  CreateRefundInput,
  PaymentTerms,
} from '@domkrat/core/payments/requestSchemas';
import { sumMoney } from '@domkrat/core/payments/tenders';
import { useMoneyWrite, type MoneyWrite } from '../../../api/useMoneyWrite';
import { formatOrderNumber } from '../../orders/model/orderLabels';
import {
  buildCorrectionRequest,
  buildPaymentRequest,
  buildRefundRequest,
} from '../services/paymentRequests';

export type PaymentWrite = MoneyWrite<
  { order: WorkOrder; terms: PaymentTerms; changeAmount: number },
  WorkOrder
>;
export type CorrectionWrite = MoneyWrite<CorrectPaymentInput & { payment_id: string }>;

function describeTerms(terms: PaymentTerms): string {
  if (terms.tenders.length > 0) return `Оплата ${formatMoney(sumMoney(terms.tenders))}`;
  if (terms.hand_over) return 'Выдача автомобиля';
  return terms.instalment_plan ? 'Рассрочка' : 'Списание баллов';
}

/** Refunds and method corrections share a scope, because they share their limits. */
function getRefundScope(orderId: string): string {
  return `refund:${orderId}`;
}

export function usePaymentWrite(orderId: string): PaymentWrite {
  return useMoneyWrite({
    scope: `payment:${orderId}`,
    buildRequest: ({ order, terms }) => buildPaymentRequest(order, terms),
    describeWrite: ({ order, terms }) =>
      `${describeTerms(terms)}, заказ ${formatOrderNumber(order)}`,
    getChangeAmount: ({ changeAmount }) => changeAmount,
  });
}

export function useRefundWrite(order: WorkOrder): MoneyWrite<CreateRefundInput> {
  return useMoneyWrite({
    scope: getRefundScope(order.id),
    buildRequest: (refund) => buildRefundRequest(order.id, refund),
    describeWrite: ({ tenders }) =>
      `Возврат ${formatMoney(sumMoney(tenders))}, заказ ${formatOrderNumber(order)}`,
  });
}

export function useCorrectionWrite(order: WorkOrder): CorrectionWrite {
  return useMoneyWrite({
    scope: getRefundScope(order.id),
    buildRequest: ({ payment_id, method }) =>
      buildCorrectionRequest(order.id, payment_id, { method }),
    describeWrite: () => `Исправление способа оплаты, заказ ${formatOrderNumber(order)}`,
  });
}
