// What a change of an item's lots and allocations means for profit.
import { sumBy } from 'es-toolkit';
import type { MovementSource } from '../schemas';
import type { ItemStock, Origin } from './itemStock';

const LOSS_SOURCES: readonly MovementSource[] = ['write_off', 'adjustment', 'stocktake'];

export interface ItemStockChange {
  before: ItemStock;
  after: ItemStock;
}

function sumValueChange(
  { before, after }: ItemStockChange,
  collection: 'lots' | 'allocations',
  isIncluded: (origin: Origin) => boolean,
): number {
  function sumValues(rows: readonly (Origin & { value: number })[]): number {
    return sumBy(rows.filter(isIncluded), (row) => row.value);
  }

  return sumValues(after[collection]) - sumValues(before[collection]);
}

/** The signed value that the movement of `originId` added to stock. */
export function calculateMovementValue(change: ItemStockChange, originId: string): number {
  function hasOrigin({ origin_id }: Origin): boolean {
    return origin_id === originId;
  }

  return (
    sumValueChange(change, 'lots', hasOrigin) - sumValueChange(change, 'allocations', hasOrigin)
  );
}

/** The value that a write-off, an adjustment or a count removes; negative for a surplus. */
export function calculateMovementLoss(movement: { source: MovementSource; value: number }): number {
  return LOSS_SOURCES.includes(movement.source) ? -movement.value : 0;
}

/**
 * The whole effect on `stock_losses`: what suppliers charged beyond the value that lots gained,
 * plus the value that left without a sale. A change of opening stock is neither.
 */
export function calculateStockLosses(change: ItemStockChange, supplierAmount: number): number {
  const gainedValue = sumValueChange(change, 'lots', ({ source }) => source !== 'opening_stock');
  const unsoldValue = sumValueChange(
    change,
    'allocations',
    ({ source }) => source !== 'opening_stock' && source !== 'order',
  );

  return supplierAmount - gainedValue + unsoldValue;
}

/** Negative stock of release 1.0.0 was sold but has no line, so its change is cost of goods. */
export function calculateOpeningShortfallChange(change: ItemStockChange): number {
  return sumValueChange(change, 'allocations', ({ source }) => source === 'opening_stock');
}
