import {
  calculateItemCost,
  calculateItemQty,
  LOT_STATE_FIELDS,
  type Allocation,
  type Lot,
} from '@domkrat/core/stock/lots/itemStock';
import { compact, isEqual, pick, uniq } from 'es-toolkit';
import type { TenantWriteContext } from '../../../context';
import { deleteRows } from '../../../database/deleteRows';
import { insertRows } from '../../../database/insertRows';
import { items } from '../../../database/schema/stock';
import { stockAllocations, stockLots } from '../../../database/schema/stockLots';
import { updateRows } from '../../../writes/patchRows';
import { notifyPartsArrived } from '../../orderLines/notifyPartsArrived';
import { refreshLineCosts, type LineCostChange } from '../../orderLines/refreshLineCosts';
import { refreshLineSupply } from '../../orderLines/refreshLineSupply';
import { getRestockedCosts, insertMovements, type ValuedMovement } from '../insertMovements';
import { recordCostCorrections, type StockChange } from './recordCostCorrections';

export interface StockResult {
  movements: ValuedMovement[];
  /** The order lines whose cost or shortfall changed. */
  changedLines: LineCostChange[];
}

interface RowChanges<Row> {
  newRows: (Row & { item_id: string })[];
  changesById: Record<string, Partial<Row>>;
  removedIds: string[];
  /** Every row that is new, changed or removed. */
  affectedRows: Row[];
}

function compareRows<Row extends object>(
  versions: readonly { item_id: string; before: (Row & { id: string })[]; after: readonly Row[] }[],
  getKey: (row: Row) => string | number,
  mutableFields: readonly (keyof Row)[],
): RowChanges<Row> {
  const changes: RowChanges<Row> = {
    newRows: [],
    changesById: {},
    removedIds: [],
    affectedRows: [],
  };

  for (const { item_id, before, after } of versions) {
    const unmatchedRows = new Map(before.map((row) => [getKey(row), row]));

    for (const row of after) {
      const storedRow = unmatchedRows.get(getKey(row));
      unmatchedRows.delete(getKey(row));

      const fields = pick(row, mutableFields);
      if (storedRow && isEqual(pick(storedRow, mutableFields), fields)) continue;

      if (storedRow) changes.changesById[storedRow.id] = fields;
      else changes.newRows.push({ ...row, item_id, id: undefined, sequence: undefined });
      changes.affectedRows.push(row);
    }

    for (const row of unmatchedRows.values()) {
      changes.removedIds.push(row.id);
      changes.affectedRows.push(row);
    }
  }
  return changes;
}

function compareLots(changes: readonly StockChange[]): RowChanges<Lot> {
  return compareRows<Lot>(
    changes.map(({ before, after }) => ({
      item_id: before.item.id,
      before: before.lots,
      after: after.lots,
    })),
    (lot) => lot.number,
    [
      'qty',
      'value',
      'remaining_qty',
      'remaining_value',
      'is_cost_unknown',
      'cost_origin_id',
      'order_line_id',
    ],
  );
}

function compareAllocations(changes: readonly StockChange[]): RowChanges<Allocation> {
  return compareRows<Allocation>(
    changes.map(({ before, after }) => ({
      item_id: before.item.id,
      before: before.allocations,
      after: after.allocations,
    })),
    ({ origin_id, lot_number }) => `${origin_id}:${lot_number}`,
    ['qty', 'value', 'is_cost_unknown'],
  );
}

function saveItemTotals(
  context: TenantWriteContext,
  changes: readonly StockChange[],
): Promise<void> {
  const totals = changes.map(({ before, after }): [string, object] => [
    before.item.id,
    { qty: calculateItemQty(after), ...calculateItemCost(after), ...pick(after, LOT_STATE_FIELDS) },
  ]);

  return updateRows(context, items, Object.fromEntries(totals));
}

async function propagateShortfallChanges(
  context: TenantWriteContext,
  { movements, changedLines }: StockResult,
): Promise<void> {
  const lines = changedLines
    .filter(({ before, after }) => before.shortfall_qty !== after.shortfall_qty)
    .map(({ after }) => after);
  await refreshLineSupply(context, uniq(compact(lines.map((line) => line.item_id))));

  // A shortfall that the line's own movement removes was reduced, not delivered.
  const movedLineIds = new Set(movements.map(({ origin_id }) => origin_id));
  const coveredLines = lines.filter(
    (line) => line.shortfall_qty === 0 && !movedLineIds.has(line.id),
  );
  await notifyPartsArrived(context, uniq(coveredLines.map((line) => line.order_id)));
}

/**
 * The only writer of the lots, allocations, `qty` and `cost` of stored items. It also books what
 * the changes mean for order lines and profit.
 */
export async function saveItemStocks(
  context: TenantWriteContext,
  changes: readonly StockChange[],
): Promise<StockResult> {
  const lots = compareLots(changes);
  const allocations = compareAllocations(changes);
  const movements = changes.flatMap((change) => change.movements);

  await insertMovements(context, movements);
  await insertRows(context, stockLots, lots.newRows);
  await updateRows(context, stockLots, lots.changesById);
  await insertRows(context, stockAllocations, allocations.newRows);
  await updateRows(context, stockAllocations, allocations.changesById);
  await deleteRows(context, stockAllocations, allocations.removedIds);
  await deleteRows(context, stockLots, lots.removedIds);
  await saveItemTotals(context, changes);
  await recordCostCorrections(context, changes);

  const lineIds = allocations.affectedRows
    .filter(({ source }) => source === 'order')
    .map(({ origin_id }) => origin_id);
  const changedLines = await refreshLineCosts(context, uniq(lineIds), getRestockedCosts(movements));
  await propagateShortfallChanges(context, { movements, changedLines });
  return { movements, changedLines };
}
