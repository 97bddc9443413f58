import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';
import { UNITS } from '../common/quantity';
import { fileLayoutSchema, importOptionsSchema, jsonTextSchema } from '../imports/schemas';

const columnIndexSchema = z.int('Выберите столбец').min(0);

export const noteColumnMappingSchema = z
  .object({
    name: columnIndexSchema,
    sku: columnIndexSchema.nullish(),
    qty: columnIndexSchema,
    price: columnIndexSchema.nullish(),
    total: columnIndexSchema.nullish(),
  })
  .refine(({ price, total }) => typeof (total ?? price) === 'number', {
    path: ['total'],
    error: 'Выберите столбец с суммой или с ценой',
  });
export type NoteColumnMapping = z.output<typeof noteColumnMappingSchema>;

/** The multipart fields of `POST /goods-receipts/parse` other than `file`. */
export const noteOptionsSchema = importOptionsSchema
  .pick({ sheet_name: true, decimal_separator: true })
  .extend({
    /** Zero-based column indexes, which replace the recognised header. */
    column_mapping: jsonTextSchema.pipe(noteColumnMappingSchema).optional(),
    /** The supplier of a document that names no known one. */
    supplier_id: idSchema.optional(),
  });
export type NoteOptions = z.output<typeof noteOptionsSchema>;

const printedLineSchema = z.object({
  name: z.string(),
  sku: z.string(),
  barcode: z.string(),
  manufacturer: z.string(),
  unit: z.enum(UNITS).nullable(),
  qty: z.number(),
  /** With VAT. */
  total: z.number(),
  /** A charge such as delivery, which is not an item. */
  is_service: z.boolean(),
  /** The document lists marking codes for the line. */
  is_marked: z.boolean(),
  country_code: z.string(),
  customs_declaration: z.string(),
});
export type PrintedLine = z.output<typeof printedLineSchema>;

const printedNoteSchema = z.object({
  kind: z.enum(['delivery_note', 'upd', 'invoice']),
  invoice_no: z.string(),
  invoice_date: z.string().nullable(),
  supplier_name: z.string(),
  supplier_tax_id: z.string(),
  printed_total: z.number().nullable(),
  printed_qty: z.number().nullable(),
  warnings: z.array(z.enum(['vat_unknown', 'replaces_earlier_document'])),
  lines: z.array(printedLineSchema),
});
/** A document as its file states it, before matching. */
export type PrintedNote = z.output<typeof printedNoteSchema>;

export const matchedLineSchema = printedLineSchema.extend({
  item_id: z.string().nullable(),
  /** The item's units in one printed unit, as at the last delivery. `qty` includes it. */
  pack_size: z.number(),
  /** A similar item, for a line without `item_id`. */
  suggested_item_id: z.string().nullable(),
  /** The first awaited order line that the quantity covers. */
  order_line_id: z.string().nullable(),
});
export type MatchedLine = z.output<typeof matchedLineSchema>;

export const matchedNoteSchema = printedNoteSchema.extend({
  supplier_id: z.string().nullable(),
  /** The sum of the lines. */
  total: z.number(),
  /** The goods receipt that already holds this document. */
  posted_entry_id: z.string().nullable(),
  lines: z.array(matchedLineSchema),
});
export type MatchedNote = z.output<typeof matchedNoteSchema>;

export const parsedNoteFileSchema = z
  .object({ documents: z.array(matchedNoteSchema), layout: fileLayoutSchema })
  .meta({ id: 'ParsedNoteFile' });
export type ParsedNoteFile = z.output<typeof parsedNoteFileSchema>;
