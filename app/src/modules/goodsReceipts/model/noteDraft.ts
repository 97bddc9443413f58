import { distributeAmount, prorateAmount } from '@domkrat/core/common/money';
import { subtractQuantity } from '@domkrat/core/common/quantity';
import { buildSearchKey } from '@domkrat/core/common/search';
import {
  matchedLineSchema,
  matchedNoteSchema,
  type MatchedNote,
} from '@domkrat/core/deliveryNotes/schemas';
import {
  MAX_SUPPLY_LINE_COUNT,
  type GoodsReceiptInput,
  type Supplier,
} from '@domkrat/core/suppliers/schemas';
import { allocateSupplies } from '@domkrat/core/suppliers/supplyAllocation';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { pick, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { NEW_SUPPLIER, receiptHeadingSchema } from './receiptHeading';

/** A line without `item_id` that is not a service becomes a new item with the line's `id`. */
const noteLineSchema = matchedLineSchema.extend({
  id: z.string(),
  /** Of a new item. Null follows the markup. */
  sale_price: z.number().nullable(),
  /** Of a new item. `name` stays as printed, since it identifies the line in later notes. */
  item_name: z.string(),
  is_edited: z.boolean(),
});
export type NoteLine = z.output<typeof noteLineSchema>;

export const noteDraftSchema = matchedNoteSchema
  .omit({
    supplier_id: true,
    supplier_name: true,
    invoice_no: true,
    invoice_date: true,
    total: true,
  })
  .extend({
    /** Among the documents of the file. */
    index: z.number(),
    heading: receiptHeadingSchema,
    lines: z.array(noteLineSchema),
  });
export type NoteDraft = z.output<typeof noteDraftSchema>;

/** The part of a line that goes to one order line, or with a null `order_line_id` to stock. */
export interface NotePortion {
  line: NoteLine;
  order_line_id: string | null;
  qty: number;
  total: number;
}

/** An unmatched supplier is new only if no listed one could be the same company. */
export function createNoteDraft(
  { supplier_id, supplier_name, invoice_no, invoice_date, lines, ...note }: MatchedNote,
  suppliers: readonly Supplier[],
  generateId: () => string,
): Omit<NoteDraft, 'index'> {
  const isNewSupplier =
    supplier_name !== '' && suppliers.every(({ tax_id }) => tax_id && note.supplier_tax_id);

  return {
    ...note,
    heading: {
      supplier_id: supplier_id ?? (isNewSupplier ? NEW_SUPPLIER : ''),
      new_supplier_name: supplier_name,
      invoice_no,
      invoice_date,
    },
    lines: lines.map((line) => ({
      ...line,
      id: generateId(),
      sale_price: null,
      item_name: line.name,
      is_edited: false,
    })),
  };
}

/** Takes the matches that the server found once it knew the supplier, and keeps the user's own. */
export function applyMatches(
  note: NoteDraft,
  { supplier_id, lines, posted_entry_id }: MatchedNote,
): NoteDraft {
  return {
    ...note,
    heading: { ...note.heading, supplier_id: note.heading.supplier_id || (supplier_id ?? '') },
    posted_entry_id,
    lines: note.lines.map((line, index) => (line.is_edited ? line : { ...line, ...lines[index] })),
  };
}

/** An earlier document of the file can have created the new supplier already. */
export function resolveNewSupplier(note: NoteDraft, suppliers: readonly Supplier[]): NoteDraft {
  const { heading } = note;
  const supplier = suppliers.find(
    ({ name, tax_id }) => name === heading.new_supplier_name && tax_id === note.supplier_tax_id,
  );

  return supplier && heading.supplier_id === NEW_SUPPLIER
    ? { ...note, heading: { ...heading, supplier_id: supplier.id } }
    : note;
}

/** A line that did not arrive has quantity 0. */
export function listReceivedLines({ lines }: NoteDraft): NoteLine[] {
  return lines.filter((line) => line.qty > 0);
}

export function splitIntoPortions(
  note: NoteDraft,
  shortfalls: readonly { item_id: string | null; order_line_id: string; qty: number }[],
): NotePortion[] {
  const goodsLines = listReceivedLines(note).filter((line) => !line.is_service);

  return allocateSupplies(goodsLines, shortfalls).flatMap(({ demand: line, qty, supplies }) => {
    const stockPortion = { order_line_id: null, qty: subtractQuantity(line.qty, qty) };
    const remainder = { qty: line.qty, total: line.total };

    return [...supplies, stockPortion]
      .filter((portion) => portion.qty > 0)
      .map((portion) => {
        const total = prorateAmount(remainder.total, portion.qty, remainder.qty);
        remainder.total -= total;
        remainder.qty = subtractQuantity(remainder.qty, portion.qty);
        return { line, order_line_id: portion.order_line_id, qty: portion.qty, total };
      });
  });
}

function buildItemKey({ sku, name, manufacturer }: NoteLine): string {
  return buildSearchKey([sku, name, manufacturer]);
}

/** Lines that repeat one new article create one item. */
export function listNewItemLines(lines: readonly NoteLine[]): NoteLine[] {
  return uniqBy(
    lines.filter((line) => !line.item_id && !line.is_service),
    buildItemKey,
  );
}

/** Services are distributed over the goods, so the debt equals the note and the costs include them. */
export function buildNoteLines(
  note: NoteDraft,
  allPortions: readonly NotePortion[],
): Pick<GoodsReceiptInput, 'lines' | 'new_items'> {
  const lines = listReceivedLines(note);
  const newItemLines = listNewItemLines(lines);
  const newItemIds = new Map(newItemLines.map((line) => [buildItemKey(line), line.id]));
  // A whole line covers the same shortfalls, but names only its first order.
  const portions =
    allPortions.length > MAX_SUPPLY_LINE_COUNT
      ? uniqBy(allPortions, ({ line }) => line).map((portion) => ({
          ...portion,
          ...pick(portion.line, ['qty', 'total']),
        }))
      : allPortions;

  const serviceShares = distributeAmount(
    calculateSupplyTotal(lines.filter((line) => line.is_service)),
    portions.map(({ total }) => Math.max(total, 1)),
  );

  return {
    lines: portions.map(({ line, order_line_id, qty, total }, index) => ({
      item_id: line.item_id ?? newItemIds.get(buildItemKey(line)) ?? line.id,
      ...pick(line, ['name', 'sku', 'pack_size', 'country_code', 'customs_declaration']),
      order_line_id,
      qty,
      total: total + (serviceShares[index] ?? 0),
    })),
    new_items: newItemLines.map((line) => ({
      ...pick(line, ['id', 'sku', 'barcode', 'manufacturer', 'is_marked']),
      name: line.item_name,
      unit: line.unit ?? 'piece',
      price: line.sale_price,
    })),
  };
}
