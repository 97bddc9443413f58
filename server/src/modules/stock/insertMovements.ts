import { divideAmount } from '@domkrat/core/common/money';
import type { LotMovement } from '@domkrat/core/stock/lots/applyMovement';
import type { MovementType } from '@domkrat/core/stock/schemas';
import type { TenantWriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import { stockMovements } from '../../database/schema/stock';
import { addStockMovementsToDailyTotals } from '../dailyTotals/ledgerTotals';

export interface StockMovementInput extends LotMovement {
  item_id: string;
  type: MovementType;
  comment?: string;
  /** True when `origin_id` holds no stock yet, so that its allocations need no loading. */
  isNewOrigin?: boolean;
}

export interface ValuedMovement extends StockMovementInput {
  /** The value of the whole `qty`, with its sign. */
  value: number;
}

/** Returns the value that refunds brought back, by order line id. */
export function getRestockedCosts(movements: readonly ValuedMovement[]): Map<string, number> {
  const refunds = movements.filter(({ source }) => source === 'refund');

  return new Map(refunds.map(({ origin_id, value }) => [origin_id, value]));
}

/** The only insert into the ledger. Other modules call `recordStockMovements`, which updates the items. */
export async function insertMovements(
  context: TenantWriteContext,
  movements: readonly ValuedMovement[],
): Promise<void> {
  const rows = movements.map((movement) => ({
    ...movement,
    cost: divideAmount(movement.supplier_amount ?? movement.value, movement.qty),
    comment: movement.comment ?? '',
    created_by: context.employee?.id,
  }));

  await insertRows(context, stockMovements, rows);
  await addStockMovementsToDailyTotals(context, rows);
}
