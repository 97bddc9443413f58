import { isPartPriceRequired } from '@domkrat/core/parts/partRules';
import { compact } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { listRowsByIds } from '../../database/rowsById';
import type { OrderLineRow } from '../../database/schema/orders';
import { items } from '../../database/schema/stock';
import { ConflictError } from '../../errors';
import { isLineFree } from '../orderLines/isLineFree';

export async function assertPartsPriced(
  context: TenantContext,
  lines: readonly OrderLineRow[],
): Promise<void> {
  const zeroPriceLines = lines.filter((line) => line.price === 0 && !isLineFree(line));
  const itemIds = compact(zeroPriceLines.map((line) => line.item_id));
  const itemRows = await listRowsByIds(context, items, itemIds);

  for (const line of zeroPriceLines) {
    const item = itemRows.find(({ id }) => id === line.item_id);
    if (isPartPriceRequired(line, item)) {
      throw new ConflictError(
        'part_price_required',
        `Order line ${line.id} is a requested part whose price is not set`,
        { line_id: line.id, name: line.name },
      );
    }
  }
}
