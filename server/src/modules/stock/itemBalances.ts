import type { StockBalance } from '@domkrat/core/stock/stockBalance';
import { and, eq, max, sql } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchReference, matchRows } from '../../database/conditions';
import { items, stocktakeLines, type ItemRow } from '../../database/schema/stock';
import { NotFoundError } from '../../errors';

export interface ItemBalance extends Pick<ItemRow, 'id' | 'name' | 'unit' | 'qty' | 'cost'> {
  /** The time of the item's last posted count. */
  last_counted_at: string | null;
}

export type ItemBalances = ReadonlyMap<string, ItemBalance>;

export async function loadItemBalances(
  context: TenantContext,
  ids: readonly string[],
): Promise<ItemBalances> {
  const lastCount = context.database
    .select({ counted_at: max(stocktakeLines.counted_at).as('last_counted_at') })
    .from(stocktakeLines)
    .where(matchReference(stocktakeLines, stocktakeLines.item_id, items))
    .as('last_count');
  const { id, name, unit, qty, cost } = items;

  const rows = await context.database
    .select({ id, name, unit, qty, cost, last_counted_at: lastCount.counted_at })
    .from(items)
    .crossJoinLateral(lastCount)
    .where(matchRows(context, items, ids));
  return new Map(rows.map((row) => [row.id, row]));
}

export function getItemBalance(balances: ItemBalances, itemId: string): ItemBalance {
  const balance = balances.get(itemId);

  if (!balance) {
    throw new NotFoundError('Item', itemId);
  }
  return balance;
}

/** Only for `recordStockMovements`, which keeps `qty` equal to the sum of the movements. */
export async function updateItemBalances(
  context: TenantWriteContext,
  balancesByItemId: ReadonlyMap<string, StockBalance>,
): Promise<void> {
  const balances = Array.from(balancesByItemId, ([id, balance]) => ({ id, ...balance }));

  await context.database
    .update(items)
    .set({ qty: sql`balances.qty`, cost: sql`balances.cost` })
    .from(
      sql`json_to_recordset(${JSON.stringify(balances)}) as balances(id uuid, qty numeric, cost bigint)`,
    )
    .where(
      and(matchRows(context, items, [...balancesByItemId.keys()]), eq(items.id, sql`balances.id`)),
    );
}
