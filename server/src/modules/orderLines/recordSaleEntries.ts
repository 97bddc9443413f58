import type { LineAmount } from '@domkrat/core/payments/receipts/positions';
import { pick } from 'es-toolkit';
import { getToday, type TenantWriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import type { OrderLineRow } from '../../database/schema/orders';
import { saleEntries } from '../../database/schema/payments';
import { addSaleEntriesToDailyTotals } from '../dailyTotals/ledgerTotals';

/** `qty`, `amount` and `cost` are negative for a return. */
type NewSaleEntry = LineAmount<OrderLineRow> & { client_id: string | null; cost: number };

/** The only writer of `sale_entries`. */
export async function recordSaleEntries(
  context: TenantWriteContext,
  entries: readonly NewSaleEntry[],
): Promise<void> {
  const date = getToday(context);
  const rows = entries.map(({ line, client_id, qty, amount, cost }) => ({
    ...pick(line, ['kind', 'item_id', 'service_id', 'mechanic_id', 'name']),
    mechanic_shares: line.mechanic_shares.length > 1 ? line.mechanic_shares : null,
    date,
    order_id: line.order_id,
    client_id,
    line_id: line.id,
    qty,
    amount,
    cost,
  }));

  await insertRows(context, saleEntries, rows);
  await addSaleEntriesToDailyTotals(context, rows);
}
