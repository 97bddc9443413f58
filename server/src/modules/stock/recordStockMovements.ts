import type { MovementSource, MovementType } from '@domkrat/core/stock/schemas';
import { applyMovement, type StockBalance } from '@domkrat/core/stock/stockBalance';
import { and, eq, gt, not } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { stocktakeLines } from '../../database/schema/stock';
import { insertMovements, type NewMovement } from './insertMovements';
import {
  getItemBalance,
  loadItemBalances,
  updateItemBalances,
  type ItemBalance,
} from './itemBalances';

export interface StockMovementInput {
  item_id: string;
  type: MovementType;
  source: MovementSource;
  ref_id: string | null;
  /** Signed: negative when stock decreases. A movement of 0 is ignored. */
  qty: number;
  /** The cost of one unit. The default is the item's moving average. */
  cost?: number;
  at: string;
  comment?: string;
}

/** A movement of any other source is audited with its document. */
const AUDIT_ACTIONS: Partial<Record<MovementSource, string>> = {
  write_off: 'stock.written_off',
  adjustment: 'stock.adjusted',
};

/**
 * A posted count already reflects every movement dated before it. For such a movement this returns
 * the opposite adjustment, dated at the first count that follows the movement.
 */
async function findOppositeAdjustment(
  context: TenantContext,
  { last_counted_at }: ItemBalance,
  { item_id, qty, at }: StockMovementInput,
): Promise<StockMovementInput | undefined> {
  if (last_counted_at === null || at >= last_counted_at) {
    return undefined;
  }

  const [count] = await context.database
    .select({
      ref_id: stocktakeLines.stocktake_id,
      cost: stocktakeLines.cost,
      at: stocktakeLines.counted_at,
    })
    .from(stocktakeLines)
    .where(
      and(
        matchTenant(context, stocktakeLines),
        eq(stocktakeLines.item_id, item_id),
        gt(stocktakeLines.counted_at, at),
        not(stocktakeLines.is_skipped),
      ),
    )
    .orderBy(stocktakeLines.counted_at, stocktakeLines.sequence)
    .limit(1);

  return count && { ...count, item_id, type: 'adjust', source: 'stocktake', qty: -qty };
}

function auditMovement(
  context: TenantWriteContext,
  { id, name, unit }: ItemBalance,
  { source, qty, comment }: StockMovementInput,
): void {
  const action = AUDIT_ACTIONS[source];
  if (action) {
    context.auditEvents.push({ action, entity_id: id, details: { name, qty, unit, comment } });
  }
}

function warnAboutNegativeStock(context: TenantWriteContext, item: ItemBalance, qty: number): void {
  if (qty < 0 && qty < item.qty) {
    context.warnings.push({
      code: 'negative_stock',
      details: { item_id: item.id, name: item.name, unit: item.unit, qty },
    });
  }
}

/**
 * Appends movements in the given order and updates `qty` and the moving average `cost` of their
 * items. Nothing else changes the `qty` of a stored item.
 */
export async function recordStockMovements(
  context: TenantWriteContext,
  inputs: readonly StockMovementInput[],
): Promise<void> {
  const nonZeroInputs = inputs.filter(({ qty }) => qty !== 0);
  if (nonZeroInputs.length === 0) {
    return;
  }

  const itemIds = nonZeroInputs.map(({ item_id }) => item_id);
  const initialBalances = await loadItemBalances(context, itemIds);

  const movements: StockMovementInput[] = [];
  for (const input of nonZeroInputs) {
    const item = getItemBalance(initialBalances, input.item_id);
    const oppositeAdjustment = await findOppositeAdjustment(context, item, input);

    movements.push(input);
    if (oppositeAdjustment) movements.push(oppositeAdjustment);
    auditMovement(context, item, input);
  }

  const balances = new Map<string, StockBalance>();
  const rows: NewMovement[] = [];
  for (const movement of movements) {
    const { item_id } = movement;
    const previousBalance = balances.get(item_id) ?? getItemBalance(initialBalances, item_id);
    const valuedMovement = { ...movement, cost: movement.cost ?? previousBalance.cost };
    const { balance, costVariance } = applyMovement(previousBalance, valuedMovement);

    balances.set(item_id, balance);
    rows.push({ ...valuedMovement, cost_variance: costVariance });
  }

  await insertMovements(context, rows);
  await updateItemBalances(context, balances);

  for (const [itemId, { qty }] of balances) {
    warnAboutNegativeStock(context, getItemBalance(initialBalances, itemId), qty);
  }
}
