import { and, eq } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { payments, type PaymentRow } from '../../database/schema/payments';
import { NotFoundError } from '../../errors';

export async function getPaymentRow(context: TenantContext, id: string): Promise<PaymentRow> {
  const [payment] = await context.database
    .select()
    .from(payments)
    .where(matchRow(context, payments, id));

  if (!payment) {
    throw new NotFoundError('Payment', id);
  }
  return payment;
}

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
