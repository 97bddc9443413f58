import { subtractQuantity, sumQuantities } from '@domkrat/core/common/quantity';
import type { ReturnableLine } from '@domkrat/core/suppliers/schemas';
import { and, desc, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { supplierEntries } from '../../database/schema/suppliers';
import { getSupplier } from './queries';
import { matchEffectiveEntries } from './returnGoods';

/** A return follows its receipt, so the newest entries hold every return of their receipts. */
const MAX_ENTRY_COUNT = 30;

/** Lists the supplier's latest deliveries of the item, newest first. */
export async function listReturnableLines(
  context: TenantContext,
  supplierId: string,
  itemId: string,
): Promise<ReturnableLine[]> {
  const supplier = await getSupplier(context, supplierId);
  const entries = await context.database
    .select()
    .from(supplierEntries)
    .where(
      and(
        matchEffectiveEntries(context, supplier.id),
        sql`${supplierEntries.lines} @> ${JSON.stringify([{ item_id: itemId }])}::jsonb`,
      ),
    )
    .orderBy(desc(supplierEntries.sequence))
    .limit(MAX_ENTRY_COUNT);

  const lines = entries.flatMap((entry) =>
    entry.lines.filter((line) => line.item_id === itemId).map((line) => ({ ...line, entry })),
  );
  return lines
    .filter(({ entry }) => entry.type === 'goods_receipt')
    .map(({ id, qty, price, entry }) => {
      const returns = lines.filter((line) => line.goods_receipt_line_id === id);
      const returnedQty = sumQuantities(returns.map((line) => line.qty));

      return {
        id,
        qty: Math.max(subtractQuantity(qty, returnedQty), 0),
        price,
        invoice_no: entry.invoice_no,
        received_at: entry.at,
      };
    });
}
