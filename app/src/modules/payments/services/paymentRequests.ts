import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type {
  CorrectPaymentInput,
  CreateRefundInput,
  PaymentTerms,
  PlanTerms,
} from '@domkrat/core/payments/requestSchemas';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function getPaymentScope(orderId: string): string {
  return `payment:${orderId}`;
}

/** Refunds and method corrections share a scope, because they share their limits. */
export function getRefundScope(orderId: string): string {
  return `refund:${orderId}`;
}

/** A handover alone uses its own route, which needs no till permission. */
export function buildPaymentRequest(order: WorkOrder, terms: PaymentTerms): OnlineWriteRequest {
  const { tenders, points_spent, instalment_plan, receipt_contact } = terms;
  const orderId = order.id;

  if (tenders.length === 0 && points_spent === 0 && !instalment_plan) {
    return {
      method: 'post',
      path: `/orders/${orderId}/hand-over`,
      body: { receipt_contact },
      orderId,
    };
  }

  const body = { ...terms, order_id: orderId, expected_amount_due: order.amount_due };
  return { method: 'post', path: '/payments', body, orderId };
}

export function buildRefundRequest(orderId: string, body: CreateRefundInput): OnlineWriteRequest {
  return { method: 'post', path: `/orders/${orderId}/refunds`, body, orderId };
}

export function buildCorrectionRequest(
  orderId: string,
  paymentId: string,
  body: CorrectPaymentInput,
): OnlineWriteRequest {
  return { method: 'post', path: `/payments/${paymentId}/correct`, body, orderId };
}

export function buildRescheduleRequest(orderId: string, body: PlanTerms): OnlineWriteRequest {
  return { method: 'post', path: `/orders/${orderId}/instalment-plan/reschedule`, body, orderId };
}
