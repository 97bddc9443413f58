import { LOT_STATE_FIELDS, type LotState } from '@domkrat/core/stock/lots/itemStock';
import { and, lte, max, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchReference, matchRows } from '../../database/conditions';
import { selectInstant } from '../../database/opaqueValues';
import { items, priceChanges, stocktakeLines, type ItemRow } from '../../database/schema/stock';
import { NotFoundError } from '../../errors';

export interface ItemBalance extends Pick<
  ItemRow,
  'id' | 'name' | 'unit' | 'qty' | 'cost' | 'is_made_to_order'
> {
  lotState: LotState;
  /** The time of the item's first price. */
  created_at: string | null;
  /** The time of the item's last posted count that is not dated after now. */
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
    .where(
      and(
        matchReference(stocktakeLines, stocktakeLines.item_id, items),
        lte(stocktakeLines.counted_at, selectInstant(context.now)),
      ),
    )
    .as('last_count');
  const firstPrice = context.database
    .select({ at: priceChanges.at })
    .from(priceChanges)
    .where(matchReference(priceChanges, priceChanges.item_id, items))
    .orderBy(priceChanges.sequence)
    .limit(1)
    .as('first_price');
  const { id, name, unit, qty, cost, is_made_to_order } = items;
  const lotState = pick(items, LOT_STATE_FIELDS);

  const rows = await context.database
    .select({
      id,
      name,
      unit,
      qty,
      cost,
      is_made_to_order,
      lotState,
      created_at: firstPrice.at,
      last_counted_at: lastCount.counted_at,
    })
    .from(items)
    .crossJoinLateral(lastCount)
    .leftJoinLateral(firstPrice, sql`true`)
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
