import { pick } from 'es-toolkit';
import { getToday, type TenantWriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import type { OrderLineRow } from '../../database/schema/orders';
import { saleEntries } from '../../database/schema/payments';
import { addSaleEntriesToDailyTotals } from '../dailyTotals/ledgerTotals';

const COPIED_FIELDS = ['order_id', 'kind', 'item_id', 'service_id', 'mechanic_id', 'name'] as const;

export const SOLD_LINE_FIELDS = [...COPIED_FIELDS, 'id', 'mechanic_shares'] as const;

/** `qty`, `amount` and `cost` are negative for a return. */
interface NewSaleEntry {
  line: Pick<OrderLineRow, (typeof SOLD_LINE_FIELDS)[number]>;
  client_id: string | null;
  qty: number;
  amount: number;
  cost: number;
}

/** The only writer of `sale_entries`. */
export async function recordSaleEntries(
  context: TenantWriteContext,
  entries: readonly NewSaleEntry[],
): Promise<void> {
  const date = getToday(context);
  const rows = entries.map(({ line, client_id, qty, amount, cost }) => ({
    ...pick(line, COPIED_FIELDS),
    mechanic_shares: line.mechanic_shares.length > 1 ? line.mechanic_shares : null,
    date,
    client_id,
    line_id: line.id,
    qty,
    amount,
    cost,
  }));

  await insertRows(context, saleEntries, rows);
  await addSaleEntriesToDailyTotals(context, rows);
}
