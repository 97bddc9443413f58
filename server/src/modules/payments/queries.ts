import { and, eq } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import type { ClientRow } from '../../database/schema/clients';
import { fiscalDocuments, type FiscalDocumentRow } from '../../database/schema/fiscal';
import type { WorkOrderRow } from '../../database/schema/orders';
import { payments, type PaymentRow } from '../../database/schema/payments';
import { getClient } from '../clients/queries';

/** Returns the order's ledger in creation order. */
export function listOrderPaymentRows(
  context: TenantContext,
  orderId: string,
): Promise<PaymentRow[]> {
  return context.database
    .select()
    .from(payments)
    .where(and(matchTenant(context, payments), eq(payments.order_id, orderId)))
    .orderBy(payments.sequence);
}

export async function findOrderClient(
  context: TenantContext,
  { client_id }: WorkOrderRow,
): Promise<ClientRow | null> {
  return client_id === null ? null : getClient(context, client_id);
}

export function listReceiptKinds(
  context: TenantContext,
  orderId: string,
): Promise<Pick<FiscalDocumentRow, 'kind'>[]> {
  return context.database
    .select({ kind: fiscalDocuments.kind })
    .from(fiscalDocuments)
    .where(and(matchTenant(context, fiscalDocuments), eq(fiscalDocuments.order_id, orderId)));
}
