// The supplier and the items that a goods receipt creates or completes.
import { calculateSalePrice } from '@domkrat/core/stock/markup';
import type { GoodsReceiptInput, SupplierEntryLine } from '@domkrat/core/suppliers/schemas';
import { assertPermission, type WriteContext } from '../../context';
import { ValidationError } from '../../errors';
import { createItems } from '../stock/createItem';
import { updateItems } from '../stock/updateItem';
import { getSupplier } from './queries';
import { createSupplier, updateSupplier } from './supplierWrites';

/** A stored INN identifies the supplier in its later delivery notes. */
export async function saveReceiptSupplier(
  context: WriteContext,
  { supplier_id: id, new_supplier_name: name, supplier_tax_id: tax_id }: GoodsReceiptInput,
): Promise<void> {
  if (name) {
    await createSupplier(context, { id, name, tax_id });
    return;
  }

  const supplier = await getSupplier(context, id);
  if (tax_id && !supplier.tax_id) {
    await updateSupplier(context, id, { changed_fields: { tax_id } });
  }
}

export async function createReceivedItems(
  context: WriteContext,
  { supplier_id, new_items = [] }: GoodsReceiptInput,
  lines: readonly SupplierEntryLine[],
): Promise<void> {
  if (new_items.length === 0) {
    return;
  }
  assertPermission(context, 'stock.edit');

  const inputs = new_items.map((item) => {
    const line = lines.find(({ item_id }) => item_id === item.id);
    if (!line) {
      throw new ValidationError('invalid_value', `No line has item_id ${item.id} of new_items`);
    }

    const price = item.price ?? calculateSalePrice(line.price, context.organisation.markup_tiers);
    return { ...item, price, supplier_id };
  });
  await createItems(context, inputs);

  for (const { id, name, price } of inputs) {
    context.auditEvents.push({
      action: 'item.created',
      entity_id: id,
      details: { name, price, opening_qty: 0 },
    });
  }
}

export async function saveItemOrigins(
  context: WriteContext,
  { lines }: GoodsReceiptInput,
): Promise<void> {
  const patches = lines
    .filter((line) => line.country_code || line.customs_declaration)
    .map(({ item_id, country_code = '', customs_declaration = '' }) => ({
      id: item_id,
      changed_fields: { country_code, customs_declaration },
    }));

  if (patches.length > 0) {
    await updateItems(context, patches);
  }
}
