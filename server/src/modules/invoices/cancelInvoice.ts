import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { invoices } from '../../database/schema/invoices';
import { ConflictError } from '../../errors';

/** Frees the orders for another invoice. The number and the payments stay. */
export async function cancelInvoice(
  context: WriteContext,
  id: string,
  reason: string,
): Promise<string> {
  const { number, total, buyer, cancellation_reason } = await getRowById(context, invoices, id);
  if (cancellation_reason !== null) {
    throw new ConflictError('invoice_cancelled', `Invoice ${id} has status cancelled`);
  }

  await context.database
    .update(invoices)
    .set({ cancellation_reason: reason })
    .where(matchRow(context, invoices, id));

  context.auditEvents.push({
    action: 'invoice.cancelled',
    entity_id: id,
    details: { name: buyer.name, number, amount: total, reason },
  });
  return id;
}
