import { valueShortfalls } from '@domkrat/core/stock/lots/allocations';
import type { ItemStock } from '@domkrat/core/stock/lots/itemStock';
import { applyEditedCost, applyEnteredCost } from '@domkrat/core/stock/lots/lotCosts';
import { sql } from 'drizzle-orm';
import type { TenantWriteContext } from '../../../context';
import { stockLots } from '../../../database/schema/stockLots';
import { loadItemBalances } from '../itemBalances';
import { loadItemStocks, type StockScope, type StoredItemStock } from './loadItemStocks';
import { saveItemStocks } from './saveItemStocks';

const ENTERED_COST_SCOPE: StockScope = {
  changedLots: sql`(${stockLots.source} = 'opening_stock' or ${stockLots.is_cost_unknown})`,
};

/** Applies a change that moves no quantity. */
export async function changeItemStocks(
  context: TenantWriteContext,
  itemIds: readonly string[],
  changeStock: (stock: StoredItemStock) => ItemStock,
  scope?: StockScope,
): Promise<void> {
  if (itemIds.length === 0) {
    return;
  }

  const balances = await loadItemBalances(context, itemIds);
  const stocks = await loadItemStocks(context, [...balances.values()], scope);
  await saveItemStocks(
    context,
    stocks.map((stock) => ({ before: stock, after: changeStock(stock), movements: [] })),
  );
}

export function editItemCost(
  context: TenantWriteContext,
  itemId: string,
  cost: number,
): Promise<void> {
  return changeItemStocks(
    context,
    [itemId],
    (stock) => applyEditedCost(stock, cost),
    ENTERED_COST_SCOPE,
  );
}

/** Unlike `editItemCost`, revalues no received lot. */
export function enterItemCosts(
  context: TenantWriteContext,
  costsByItemId: ReadonlyMap<string, number>,
): Promise<void> {
  return changeItemStocks(
    context,
    [...costsByItemId.keys()],
    (stock) => applyEnteredCost(stock, costsByItemId.get(stock.item.id) ?? stock.item.cost),
    ENTERED_COST_SCOPE,
  );
}

/** Call it after the `expected_cost` of a posted line has been saved. */
export function revalueShortfalls(
  context: TenantWriteContext,
  itemIds: readonly string[],
): Promise<void> {
  return changeItemStocks(context, itemIds, valueShortfalls);
}
