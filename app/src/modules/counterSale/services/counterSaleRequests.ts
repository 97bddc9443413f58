import { buildRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { paymentEndpoints } from '@domkrat/core/payments/endpoints';
import type { PaymentTerms } from '@domkrat/core/payments/requestSchemas';
import type { PricedSale } from '../model/pricedSale';

export function buildCounterSaleRequest(
  { id, client_id, entries, total }: PricedSale,
  { tenders, points_spent, receipt_contact }: PaymentTerms,
  mechanic_id: string | null,
): WriteRequest<WorkOrder> {
  const lines = entries.map(({ input }) => ({ ...input, mechanic_id }));

  return buildRequest(paymentEndpoints.createCounterSale, {
    body: { id, client_id, lines, expected_total: total, tenders, points_spent, receipt_contact },
  });
}
