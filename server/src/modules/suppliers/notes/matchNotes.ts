import { setImmediate } from 'node:timers/promises';
import { addDays } from '@domkrat/core/common/localTime';
import type { MatchedLine, MatchedNote, PrintedNote } from '@domkrat/core/deliveryNotes/schemas';
import { allocateSupplies } from '@domkrat/core/suppliers/supplyAllocation';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { and, desc, eq, gte, isNull, or } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { getToday, type TenantContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import type { OrderLineRow } from '../../../database/schema/orders';
import {
  supplierEntries,
  suppliers,
  type SupplierOrderRow,
  type SupplierRow,
} from '../../../database/schema/suppliers';
import { listAwaitedLines } from '../awaitedLines';
import { listSentOrders } from '../orderDeliveries';
import { effectiveEntryCondition, matchInvoice } from '../queries';
import { findSupplier } from './findSupplier';
import { listItemMatches } from './itemMatches';
import { buildLineTerms } from './lineTerms';
import { loadItemIndex } from './loadItemIndex';
import { matchItems, type LineWithItem } from './matchItems';

const REPEAT_DAY_COUNT = 3;

/**
 * A supplier can restart its numbering, so the dates must not differ. A note without a number
 * repeats a recent goods receipt of the same amount.
 */
async function findPostedEntryId(
  context: TenantContext,
  supplierId: string,
  { invoice_no, invoice_date, lines }: PrintedNote,
): Promise<string | null> {
  const isRecentRepeat = and(
    effectiveEntryCondition,
    eq(supplierEntries.type, 'goods_receipt'),
    eq(supplierEntries.amount, calculateSupplyTotal(lines)),
    gte(supplierEntries.local_date, addDays(getToday(context), -REPEAT_DAY_COUNT)),
  );

  const [entry] = await context.database
    .select({ id: supplierEntries.id })
    .from(supplierEntries)
    .where(
      and(
        matchTenant(context, supplierEntries),
        eq(supplierEntries.supplier_id, supplierId),
        invoice_no ? matchInvoice(invoice_no) : isRecentRepeat,
        invoice_date
          ? or(isNull(supplierEntries.invoice_date), eq(supplierEntries.invoice_date, invoice_date))
          : undefined,
      ),
    )
    .orderBy(desc(supplierEntries.sequence))
    .limit(1);
  return entry?.id ?? null;
}

/** The order lines for which the part was ordered from this supplier come first. */
function matchOrderLines(
  lines: readonly LineWithItem[],
  awaitedLines: readonly OrderLineRow[],
  sentOrders: readonly SupplierOrderRow[],
): MatchedLine[] {
  const shortfalls = partition(awaitedLines, (line) =>
    sentOrders.some(({ id }) => id === line.supplier_order_id),
  )
    .flat()
    .map(({ id, item_id, shortfall_qty }) => ({ item_id, order_line_id: id, qty: shortfall_qty }));

  return allocateSupplies(lines, shortfalls).map(({ demand: line, supplies }) => ({
    ...line,
    order_line_id: supplies[0]?.order_line_id ?? null,
  }));
}

export async function matchNotes(
  context: TenantContext,
  notes: readonly PrintedNote[],
  defaultSupplier: SupplierRow | undefined,
): Promise<MatchedNote[]> {
  const supplierRows = await context.database
    .select()
    .from(suppliers)
    .where(matchTenant(context, suppliers))
    .orderBy(suppliers.archived, suppliers.name);
  const awaitedLines = await listAwaitedLines(context);
  const itemIndex = await loadItemIndex(
    context,
    notes.flatMap((note) => note.lines.map(buildLineTerms)),
    new Set(awaitedLines.map((line) => line.item_id)),
  );

  const matchedNotes: MatchedNote[] = [];
  for (const note of notes) {
    const supplierId = findSupplier(note, supplierRows, defaultSupplier)?.id ?? null;
    const savedMatches = supplierId ? await listItemMatches(context, supplierId, note.lines) : [];
    const sentOrders = supplierId ? await listSentOrders(context, supplierId) : [];
    const lines = matchItems(note.lines, itemIndex, savedMatches);

    matchedNotes.push({
      ...note,
      supplier_id: supplierId,
      total: calculateSupplyTotal(lines),
      posted_entry_id: supplierId && (await findPostedEntryId(context, supplierId, note)),
      lines: matchOrderLines(lines, awaitedLines, sentOrders),
    });
    // Other requests run between the documents of a long file.
    await setImmediate();
  }
  return matchedNotes;
}
