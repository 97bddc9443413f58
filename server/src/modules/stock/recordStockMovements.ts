import { applyMovement } from '@domkrat/core/stock/lots/applyMovement';
import { calculateItemQty, type ItemStock } from '@domkrat/core/stock/lots/itemStock';
import { calculateMovementValue } from '@domkrat/core/stock/lots/valueChanges';
import type { MovementSource } from '@domkrat/core/stock/schemas';
import { eq, or, sql } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { matchAny } from '../../database/conditions';
import { stockLots } from '../../database/schema/stockLots';
import { addCountAdjustment } from './addCountAdjustment';
import { isPlannedPurchase } from './awaitedQuantities';
import type { StockMovementInput, ValuedMovement } from './insertMovements';
import { getItemBalance, loadItemBalances, type ItemBalance } from './itemBalances';
import { loadItemStocks, type StockScope, type StoredItemStock } from './lots/loadItemStocks';
import type { StockChange } from './lots/recordCostCorrections';
import { saveItemStocks, type StockResult } from './lots/saveItemStocks';
import { resolveStockTime } from './stockTime';

/** A movement of any other source is audited with its document. */
const AUDIT_ACTIONS: Partial<Record<MovementSource, string>> = {
  write_off: 'stock.written_off',
  adjustment: 'stock.adjusted',
};

/** A receipt prices the lots of an unknown cost. Its reversal also needs the other received costs. */
function buildScope(movements: readonly StockMovementInput[]): StockScope {
  const originIds = uniq(
    movements.filter(({ isNewOrigin }) => !isNewOrigin).map(({ origin_id }) => origin_id),
  );
  const receipts = movements.filter(({ source }) => source === 'goods_receipt');
  const isUnknown = sql`${stockLots.is_cost_unknown}`;

  if (receipts.some(({ qty }) => qty < 0)) {
    const { origin_id, cost_origin_id, source } = stockLots;
    return {
      originIds,
      changedLots: or(
        isUnknown,
        matchAny(origin_id, originIds),
        matchAny(cost_origin_id, originIds),
      ),
      readLots: eq(source, 'goods_receipt'),
    };
  }
  return { originIds, changedLots: receipts.length > 0 ? isUnknown : undefined };
}

function applyMovements(
  before: StoredItemStock,
  inputs: readonly StockMovementInput[],
): StockChange {
  let stock: ItemStock = before;
  const movements: ValuedMovement[] = [];

  for (const input of inputs) {
    const nextStock = applyMovement(stock, input);
    const value = calculateMovementValue({ before: stock, after: nextStock }, input.origin_id);

    movements.push({ ...input, value });
    stock = nextStock;
  }
  return { before, after: stock, movements };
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

function warnAboutNegativeStock(
  context: TenantWriteContext,
  { before: { item }, after, movements }: StockChange,
): void {
  const qty = calculateItemQty(after);
  const isAwaited = movements.every((movement) => isPlannedPurchase(item, movement));

  if (qty < 0 && qty < item.qty && !isAwaited) {
    context.warnings.push({
      code: 'negative_stock',
      details: {
        item_id: item.id,
        name: item.name,
        unit: item.unit,
        qty,
        source: movements[0]?.source,
      },
    });
  }
}

/**
 * Appends the movements of each item in the given order and allocates them to lots. A movement of 0
 * is ignored. Nothing else changes the `qty` of a stored item.
 */
export async function recordStockMovements(
  context: TenantWriteContext,
  inputs: readonly StockMovementInput[],
): Promise<StockResult> {
  const nonZeroInputs = inputs.filter(({ qty }) => qty !== 0);
  if (nonZeroInputs.length === 0) {
    return { movements: [], changedLines: [] };
  }

  const itemIds = nonZeroInputs.map(({ item_id }) => item_id);
  const balances = await loadItemBalances(context, itemIds);

  const movements: StockMovementInput[] = [];
  for (const input of nonZeroInputs) {
    const item = getItemBalance(balances, input.item_id);
    const at = resolveStockTime(context, input.at, item.created_at);

    movements.push(...(await addCountAdjustment(context, item, { ...input, at })));
    auditMovement(context, item, input);
  }

  const stocks = await loadItemStocks(context, [...balances.values()], buildScope(movements));
  const movementsByItemId = groupBy(movements, ({ item_id }) => item_id);
  const changes = stocks.map((stock) =>
    applyMovements(stock, movementsByItemId[stock.item.id] ?? []),
  );

  for (const change of changes) {
    warnAboutNegativeStock(context, change);
  }
  return saveItemStocks(context, changes);
}
