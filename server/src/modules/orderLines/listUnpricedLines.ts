import { isPartPriceRequired } from '@domkrat/core/parts/partRules';
import { compact } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { listRowsByIds } from '../../database/rowsById';
import type { OrderLineRow } from '../../database/schema/orders';
import { items } from '../../database/schema/stock';
import { isLineFree } from './isLineFree';

/** Returns the requested parts among `lines` that still need a price. */
export async function listUnpricedLines(
  context: TenantContext,
  lines: readonly OrderLineRow[],
): Promise<OrderLineRow[]> {
  const zeroPriceLines = lines.filter((line) => line.price === 0 && !isLineFree(line));
  const itemIds = compact(zeroPriceLines.map((line) => line.item_id));
  const itemRows = await listRowsByIds(context, items, itemIds);

  return zeroPriceLines.filter((line) => {
    const item = itemRows.find(({ id }) => id === line.item_id);
    return isPartPriceRequired(line, item);
  });
}
