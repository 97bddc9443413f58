import { buildRequest, type ListRequest } from '@domkrat/core/api/buildRequest';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { paymentEndpoints } from '@domkrat/core/payments/endpoints';
import type {
  CorrectPaymentInput,
  CreateRefundInput,
  PaymentTerms,
  PlanTerms,
} from '@domkrat/core/payments/requestSchemas';
import type { LoyaltyEntry } from '@domkrat/core/payments/schemas';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

/** A handover alone uses its own route, which needs no till permission. */
export function buildPaymentRequest(
  order: WorkOrder,
  terms: PaymentTerms,
): OnlineWriteRequest<WorkOrder> {
  const { tenders, points_spent, instalment_plan, receipt_contact } = terms;
  const orderId = order.id;

  if (tenders.length === 0 && points_spent === 0 && !instalment_plan) {
    return {
      ...buildRequest(paymentEndpoints.handOverOrder, {
        params: { id: orderId },
        body: { receipt_contact },
      }),
      orderId,
    };
  }

  const body = { ...terms, order_id: orderId, expected_amount_due: order.amount_due };
  return { ...buildRequest(paymentEndpoints.createPayment, { body }), orderId };
}

export function buildRefundRequest(orderId: string, body: CreateRefundInput): OnlineWriteRequest {
  return {
    ...buildRequest(paymentEndpoints.createRefund, { params: { id: orderId }, body }),
    orderId,
  };
}

export function buildCorrectionRequest(
  orderId: string,
  paymentId: string,
  body: CorrectPaymentInput,
): OnlineWriteRequest {
  return {
    ...buildRequest(paymentEndpoints.correctPayment, { params: { id: paymentId }, body }),
    orderId,
  };
}

export function buildRescheduleRequest(orderId: string, body: PlanTerms): OnlineWriteRequest {
  return {
    ...buildRequest(paymentEndpoints.reschedulePlan, { params: { id: orderId }, body }),
    orderId,
  };
}

export function buildListLoyaltyEntriesRequest(clientId: string): ListRequest<LoyaltyEntry> {
  return buildRequest(paymentEndpoints.listLoyaltyEntries, { params: { id: clientId }, query: {} });
}
