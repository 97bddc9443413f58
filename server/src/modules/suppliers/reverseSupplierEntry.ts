import { isSupplierEntryReversible } from '@domkrat/core/suppliers/supplierRules';
import { pick } from 'es-toolkit';
import { assertPermission, type WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { supplierEntries } from '../../database/schema/suppliers';
import { ConflictError } from '../../errors';
import { getSupplierEntry } from './queries';
import { recordSupplierEntry } from './recordSupplierEntries';

/** Appends the opposite entry, dated today. Cash of a till payment returns to the open shift. */
export async function reverseSupplierEntry(context: WriteContext, id: string): Promise<string> {
  const entry = await getSupplierEntry(context, id);
  if (entry.type === 'opening_debt') {
    assertPermission(context, 'balances.adjust');
  }
  if (!isSupplierEntryReversible(entry)) {
    throw new ConflictError(
      'supplier_entry_irreversible',
      `Supplier entry ${id} is a reversal or is already reversed`,
    );
  }

  await context.database
    .update(supplierEntries)
    .set({ reversed_at: context.now })
    .where(matchRow(context, supplierEntries, id));
  await recordSupplierEntry(context, {
    ...pick(entry, [
      'supplier_id',
      'supplier_order_id',
      'type',
      'lines',
      'invoice_no',
      'invoice_date',
      'payment_source',
    ]),
    amount: -entry.amount,
    reversed_entry_id: id,
  });
  return id;
}
