import {
  getPartItemFields,
  getPartLineFields,
  isPartUnpriced,
} from '@domkrat/core/parts/partRules';
import type { PricePartInput } from '@domkrat/core/parts/schemas';
import { omit, pick } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { ConflictError } from '../../errors';
import { saveLineChanges } from '../orderLines/lineWrites';
import { listOrderLineRows } from '../orders/queries';
import { updateLine } from '../orders/updateLines';
import { assertSupplierExists } from '../stock/itemChecks';
import { getItemRow } from '../stock/queries';
import { updateItem } from '../stock/updateItem';

/** Completes the item and the line of a requested part. A deleted line gives only a warning. */
export async function pricePart(
  context: WriteContext,
  orderId: string,
  lineId: string,
  { edited_at, ...part }: PricePartInput,
): Promise<string> {
  await assertSupplierExists(context, part.supplier_id);
  const line = (await listOrderLineRows(context, orderId)).find(({ id }) => id === lineId);

  if (line) {
    const item = line.item_id ? await getItemRow(context, line.item_id) : undefined;
    if (!item || !isPartUnpriced(line, item)) {
      throw new ConflictError(
        'part_already_priced',
        `Order line ${lineId} is not a made-to-order part with price 0`,
      );
    }

    const itemFields = getPartItemFields(part);
    // A part that has already arrived keeps the cost of its goods receipt.
    const changed_fields = item.is_cost_unknown ? itemFields : omit(itemFields, ['cost']);
    await updateItem(context, item.id, { changed_fields, edited_at });
    await saveLineChanges(context, lineId, pick(itemFields, ['sku', 'manufacturer']));
  }
  return updateLine(context, orderId, lineId, {
    changed_fields: getPartLineFields(part),
    edited_at,
  });
}
