import type { TenantWriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import { items, stockMovements, type ItemRow } from '../../database/schema/stock';

type NewItemRow = Omit<typeof items.$inferInsert, 'org_id'> & Pick<ItemRow, 'id' | 'qty' | 'cost'>;

/**
 * Inserts items with their `qty` and the opening movement that equals it. A new item has no balance
 * and no counts, so this needs neither the select nor the update of `recordStockMovements`.
 */
export async function insertItemsWithOpeningStock(
  context: TenantWriteContext,
  rows: readonly NewItemRow[],
): Promise<void> {
  const stockedRows = rows.filter(({ qty }) => qty !== 0);

  await insertRows(context, items, rows);
  await insertRows(
    context,
    stockMovements,
    stockedRows.map(({ id, qty, cost }) => ({
      item_id: id,
      type: 'adjust',
      source: 'opening_stock',
      qty,
      cost,
      cost_variance: 0,
      created_by: context.employee?.id,
      at: context.now,
    })),
  );
}
