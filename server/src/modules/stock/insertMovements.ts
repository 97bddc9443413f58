import type { TenantWriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import { stockMovements } from '../../database/schema/stock';
import { addStockMovementsToDailyTotals } from '../dailyTotals/ledgerTotals';

export type NewMovement = Omit<typeof stockMovements.$inferInsert, 'org_id' | 'created_by'>;

/** The only insert into the ledger. Other modules call `recordStockMovements`, which updates the items. */
export async function insertMovements(
  context: TenantWriteContext,
  movements: readonly NewMovement[],
): Promise<void> {
  const rows = movements.map((movement) => ({
    ...movement,
    comment: movement.comment ?? '',
    created_by: context.employee?.id,
  }));

  await insertRows(context, stockMovements, rows);
  await addStockMovementsToDailyTotals(context, rows);
}
