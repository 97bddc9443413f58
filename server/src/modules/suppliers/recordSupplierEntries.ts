import { randomUUID } from 'node:crypto';
import { buildSearchKey } from '@domkrat/core/common/search';
import { calculateDebtChange } from '@domkrat/core/suppliers/supplierRules';
import { getToday, type TenantWriteContext, type WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import {
  supplierEntries,
  suppliers,
  type SupplierEntryRow,
  type SupplierRow,
} from '../../database/schema/suppliers';
import { addSupplierEntriesToDailyTotals } from '../dailyTotals/ledgerTotals';
import { recordCashCollections } from '../shifts/recordCashCollections';
import type { StockResult } from '../stock/lots/saveItemStocks';
import { recordStockMovements } from '../stock/recordStockMovements';
import { listDeliveredOrderIds } from './orderDeliveries';
import { getSupplier } from './queries';
import { reconcileDeliveries } from './reconcileDeliveries';

type NewSupplierEntry = Omit<
  typeof supplierEntries.$inferInsert,
  'org_id' | 'debt_after' | 'invoice_key' | 'created_by' | 'at' | 'local_date'
>;

function moveStock(
  context: WriteContext,
  supplier: SupplierRow,
  { id, type, lines, invoice_no, reversed_entry_id }: SupplierEntryRow,
): Promise<StockResult> {
  const isGoodsReceipt = type === 'goods_receipt';
  const isIncoming = reversed_entry_id ? !isGoodsReceipt : isGoodsReceipt;
  const description = invoice_no ? `${supplier.name}, накладная № ${invoice_no}` : supplier.name;
  const unchangedLineIds = context.receiptCorrection?.unchangedLineIds ?? [];
  const movedLines = lines.filter((line) => !unchangedLineIds.includes(line.id));

  return recordStockMovements(
    context,
    movedLines.map((line) => ({
      item_id: line.item_id,
      type: isIncoming ? 'in' : 'out',
      source: isGoodsReceipt ? 'goods_receipt' : 'supplier_return',
      origin_id: line.id,
      ref_id: id,
      qty: isIncoming ? line.qty : -line.qty,
      supplier_amount: isIncoming ? line.total : -line.total,
      order_line_id: line.order_line_id,
      goods_receipt_line_id: line.goods_receipt_line_id,
      is_replaced: !isGoodsReceipt && isIncoming && context.receiptCorrection !== undefined,
      at: context.now,
      comment: reversed_entry_id ? `Отмена: ${description}` : description,
    })),
  );
}

/** Returns the new debt. An archived supplier is restored, so that no debt is hidden in the archive. */
async function addToSupplierDebt(
  context: TenantWriteContext,
  entry: NewSupplierEntry,
): Promise<number> {
  const supplier = await getSupplier(context, entry.supplier_id);
  const debt = supplier.debt + calculateDebtChange(entry);

  await context.database
    .update(suppliers)
    .set({ debt, archived: false })
    .where(matchRow(context, suppliers, supplier.id));
  return debt;
}

async function applyEntryEffects(context: WriteContext, entry: SupplierEntryRow): Promise<void> {
  const { id, type, amount, invoice_no, reversed_entry_id } = entry;
  const supplier = await getSupplier(context, entry.supplier_id);

  await moveStock(context, supplier, entry);
  if (entry.payment_source === 'till') {
    await recordCashCollections(context, [
      { kind: 'supplier', amount, ref_id: id, comment: supplier.name },
    ]);
  }
  for (const orderId of listDeliveredOrderIds(entry)) {
    await reconcileDeliveries(context, orderId);
  }

  context.auditEvents.push({
    action: reversed_entry_id ? 'supplier_entry.reversed' : 'supplier_entry.created',
    entity_id: reversed_entry_id ?? id,
    details: { name: supplier.name, type, invoice_no },
  });
}

/** The only writer of supplier entries and of the debts that they sum to. */
async function insertEntries(
  context: TenantWriteContext,
  entries: readonly NewSupplierEntry[],
  authorId: string,
): Promise<SupplierEntryRow[]> {
  if (entries.length === 0) {
    return [];
  }

  const newRows: (typeof supplierEntries.$inferInsert)[] = [];
  for (const entry of entries) {
    const debt = await addToSupplierDebt(context, entry);
    newRows.push({
      ...entry,
      org_id: context.organisation.id,
      debt_after: debt,
      invoice_key: buildSearchKey([entry.invoice_no]),
      created_by: authorId,
      at: context.now,
      local_date: getToday(context),
    });
  }

  const rows = await context.database.insert(supplierEntries).values(newRows).returning();
  await addSupplierEntriesToDailyTotals(context, rows);
  return rows;
}

/** An opening debt has no effect on stock, the till or profit. */
export async function recordImportedDebts(
  context: TenantWriteContext,
  debts: readonly Pick<NewSupplierEntry, 'supplier_id' | 'amount'>[],
  authorId: string,
): Promise<void> {
  await insertEntries(
    context,
    debts.map((debt) => ({ ...debt, type: 'opening_debt' })),
    authorId,
  );
}

/** Each entry changes the debt, the stock, the till and its order. */
export async function recordSupplierEntries(
  context: WriteContext,
  entries: readonly NewSupplierEntry[],
): Promise<void> {
  for (const row of await insertEntries(context, entries, context.employee.id)) {
    await applyEntryEffects(context, row);
  }
}

export async function recordSupplierEntry(
  context: WriteContext,
  { id = randomUUID(), ...entry }: NewSupplierEntry,
): Promise<string> {
  await recordSupplierEntries(context, [{ ...entry, id }]);
  return id;
}
