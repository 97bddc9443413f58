import type { StockBalance } from '@domkrat/core/stock/stockBalance';
import { and, eq, max, sql } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchIdsPlaceholder, matchReference } from '../../database/conditions';
import { definePreparedQuery } from '../../database/connection';
import { items, stocktakeLines, type ItemRow } from '../../database/schema/stock';
import { NotFoundError } from '../../errors';

export interface ItemBalance extends Pick<ItemRow, 'id' | 'name' | 'unit' | 'qty' | 'cost'> {
  /** The time of the item's last posted count. */
  last_counted_at: string | null;
}

export type ItemBalances = ReadonlyMap<string, ItemBalance>;

const itemCondition = and(
  eq(items.org_id, sql.placeholder('orgId')),
  matchIdsPlaceholder(items.id),
);

const prepareBalanceSelect = definePreparedQuery((database) => {
  const lastCount = database
    .select({ counted_at: max(stocktakeLines.counted_at).as('last_counted_at') })
    .from(stocktakeLines)
    .where(matchReference(stocktakeLines, stocktakeLines.item_id, items))
    .as('last_count');
  const { id, name, unit, qty, cost } = items;

  return database
    .select({ id, name, unit, qty, cost, last_counted_at: lastCount.counted_at })
    .from(items)
    .crossJoinLateral(lastCount)
    .where(itemCondition)
    .prepare('select_item_balances');
});

// `ids`, `quantities` and `costs` are parallel arrays, so one statement serves any number of items.
const prepareBalanceUpdate = definePreparedQuery((database) => {
  const arrayIndex = sql`array_position(${sql.placeholder('ids')}::uuid[], ${items.id})`;

  return database
    .update(items)
    .set({
      qty: sql`(${sql.placeholder('quantities')}::numeric[])[${arrayIndex}]`,
      cost: sql`(${sql.placeholder('costs')}::bigint[])[${arrayIndex}]`,
    })
    .where(itemCondition)
    .prepare('update_item_balances');
});

export async function loadItemBalances(
  context: TenantContext,
  ids: readonly string[],
): Promise<ItemBalances> {
  const rows = await prepareBalanceSelect(context.database).execute({
    orgId: context.organisation.id,
    ids,
  });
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
  const balances = [...balancesByItemId.values()];

  await prepareBalanceUpdate(context.database).execute({
    orgId: context.organisation.id,
    ids: [...balancesByItemId.keys()],
    quantities: balances.map(({ qty }) => qty),
    costs: balances.map(({ cost }) => cost),
  });
}
