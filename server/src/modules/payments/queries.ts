import { and, eq } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { payments, type PaymentRow } from '../../database/schema/payments';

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
