import {
  calculateMovementLoss,
  calculateOpeningShortfallChange,
  calculateStockLosses,
  type ItemStockChange,
} from '@domkrat/core/stock/lots/valueChanges';
import { sumBy } from 'es-toolkit';
import { getToday, type TenantWriteContext } from '../../../context';
import { insertRows } from '../../../database/insertRows';
import { costCorrections } from '../../../database/schema/stockLots';
import { addCostCorrectionsToDailyTotals } from '../../dailyTotals/ledgerTotals';
import type { ValuedMovement } from '../insertMovements';
import type { StoredItemStock } from './loadItemStocks';

export interface StockChange extends ItemStockChange {
  before: StoredItemStock;
  /** The movements that caused the change; none for a change of cost. */
  movements: readonly ValuedMovement[];
}

/** Books, dated today, each effect on profit that neither a movement nor an order line holds. */
export async function recordCostCorrections(
  context: TenantWriteContext,
  changes: readonly StockChange[],
): Promise<void> {
  const rows = changes
    .map((change) => {
      const supplierAmount = sumBy(change.movements, (movement) => movement.supplier_amount ?? 0);
      const movementLosses = sumBy(change.movements, calculateMovementLoss);
      return {
        item_id: change.before.item.id,
        stock_losses: calculateStockLosses(change, supplierAmount) - movementLosses,
        cost_of_goods: calculateOpeningShortfallChange(change),
      };
    })
    .filter((row) => row.stock_losses !== 0 || row.cost_of_goods !== 0)
    .map((row) => ({ ...row, date: getToday(context), created_by: context.employee?.id }));

  await insertRows(context, costCorrections, rows);
  await addCostCorrectionsToDailyTotals(context, rows);
}
