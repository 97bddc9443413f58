import { subtractQuantity } from '@domkrat/core/common/quantity';
import { and, eq, gt, isNull, not, or, sql } from 'drizzle-orm';
import { clamp } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchTenant, sumValues } from '../../database/conditions';
import { stockMovements, stocktakeLines } from '../../database/schema/stock';
import {
  allocatedLotCondition,
  stockAllocations,
  stockLots,
} from '../../database/schema/stockLots';
import { isPlannedPurchase, matchOrderedItem } from './awaitedQuantities';
import type { StockMovementInput } from './insertMovements';
import type { ItemBalance } from './itemBalances';

interface PostedCount {
  stocktake_id: string;
  counted_qty: number;
  counted_at: string;
  is_item_ordered: boolean;
}

async function findFollowingCount(
  context: TenantContext,
  { item_id, at }: StockMovementInput,
): Promise<PostedCount | undefined> {
  const { stocktake_id, counted_qty, counted_at } = stocktakeLines;
  // Drizzle omits the table names of the columns in an expression that is selected directly.
  const is_item_ordered = sql<boolean>`${matchOrderedItem(context, stocktakeLines.item_id)}`;

  const [count] = await context.database
    .select({ stocktake_id, counted_qty, counted_at, is_item_ordered })
    .from(stocktakeLines)
    .where(
      and(
        matchTenant(context, stocktakeLines),
        eq(stocktakeLines.item_id, item_id),
        gt(counted_at, at),
        not(stocktakeLines.is_skipped),
      ),
    )
    .orderBy(counted_at, stocktakeLines.sequence)
    .limit(1);
  return count;
}

/** The quantity that `count` expected to find. */
async function getExpectedQty(
  context: TenantContext,
  itemId: string,
  count: PostedCount,
): Promise<number> {
  const [difference] = await context.database
    .select({ qty: sumValues(stockMovements.qty) })
    .from(stockMovements)
    .where(
      and(
        matchTenant(context, stockMovements),
        eq(stockMovements.item_id, itemId),
        eq(stockMovements.at, count.counted_at),
        eq(stockMovements.ref_id, count.stocktake_id),
      ),
    );
  return subtractQuantity(count.counted_qty, difference?.qty ?? 0);
}

/** The part of the order line that no lot covered at the time of `count`. */
async function getUncoveredQty(
  context: TenantContext,
  lineId: string,
  count: PostedCount,
): Promise<number> {
  const [uncovered] = await context.database
    .select({ qty: sumValues(stockAllocations.qty) })
    .from(stockAllocations)
    .leftJoin(stockLots, allocatedLotCondition)
    .where(
      and(
        matchTenant(context, stockAllocations),
        eq(stockAllocations.origin_id, lineId),
        or(isNull(stockAllocations.lot_number), gt(stockLots.at, count.counted_at)),
      ),
    );
  return uncovered?.qty ?? 0;
}

/** The signed part of `movement` that `count` could see: all but the shortfall of an awaited line. */
async function getCountedQty(
  context: TenantContext,
  item: ItemBalance,
  movement: StockMovementInput,
  count: PostedCount,
): Promise<number> {
  const { source, qty } = movement;
  const isAwaited =
    isPlannedPurchase(item, movement) || (source === 'order' && count.is_item_ordered);
  if (!isAwaited) {
    return qty;
  }

  return qty < 0
    ? -clamp(await getExpectedQty(context, movement.item_id, count), 0, -qty)
    : Math.max(subtractQuantity(qty, await getUncoveredQty(context, movement.origin_id, count)), 0);
}

/**
 * A posted count already reflects every movement dated before it. Such a movement is returned with
 * the opposite adjustment of the first count that follows it. The inflow of the two comes first.
 */
export async function addCountAdjustment(
  context: TenantContext,
  item: ItemBalance,
  movement: StockMovementInput,
): Promise<StockMovementInput[]> {
  const isLate = item.last_counted_at !== null && movement.at < item.last_counted_at;
  const count = isLate ? await findFollowingCount(context, movement) : undefined;
  const countedQty = count ? await getCountedQty(context, item, movement, count) : 0;
  if (!count || countedQty === 0) {
    return [movement];
  }

  const adjustment: StockMovementInput = {
    item_id: movement.item_id,
    type: 'adjust',
    source: 'stocktake',
    origin_id: count.stocktake_id,
    ref_id: count.stocktake_id,
    qty: -countedQty,
    at: count.counted_at,
  };
  return movement.qty > 0 ? [movement, adjustment] : [adjustment, movement];
}
