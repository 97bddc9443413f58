import { z } from 'zod';
import { shortTextSchema } from '../common/fieldSchemas';
import { IMPORT_ENTITY_TYPES } from './fields';

export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 100_000;

export const DECIMAL_SEPARATORS = [',', '.'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'Нужен объект JSON' });
    return z.NEVER;
  }
});

/** The multipart fields of `POST /imports` other than `file`. */
export const importOptionsSchema = z.object({
  entity_type: z.enum(IMPORT_ENTITY_TYPES),
  /** Overrides the recognised columns: a zero-based index, a title, or null to ignore the field. */
  column_mapping: jsonTextSchema
    .pipe(z.record(z.string(), z.union([z.int().min(0), shortTextSchema, z.null()])))
    .optional(),
  dry_run: z.stringbool().default(false),
  sheet_name: z.string().max(100).optional(),
  decimal_separator: z.enum(DECIMAL_SEPARATORS).optional(),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

/** How a file was read. Also the `details` of the error `column_mapping_required`. */
export const fileLayoutSchema = z.object({
  sheet_name: z.string(),
  sheet_names: z.array(z.string()),
  columns: z.array(z.object({ title: z.string(), example: z.string() })),
  /** The index in `columns` of each field that is read. */
  column_mapping: z.record(z.string(), z.number()),
  /** Required fields without a column, and fields that several columns match equally well. */
  unresolved_fields: z.array(z.string()),
});
export type FileLayout = z.output<typeof fileLayoutSchema>;

const rowMessageSchema = z.object({ row_number: z.number(), message: z.string() });
export type RowMessage = z.output<typeof rowMessageSchema>;

const rowErrorSchema = rowMessageSchema.extend({
  code: z.enum([
    'invalid_value',
    'missing_value',
    'ambiguous_number',
    'duplicate_row',
    'ambiguous_record',
  ]),
});
export type RowError = z.output<typeof rowErrorSchema>;

const recordChangeSchema = z.object({
  row_number: z.number(),
  name: z.string(),
  /** The values that are written, by field. */
  values: z.record(z.string(), z.union([z.string(), z.number()]).nullish()),
});
export type RecordChange = z.output<typeof recordChangeSchema>;

/** Each list is truncated; the counts cover the whole file. */
export const importResultSchema = fileLayoutSchema
  .extend({
    created_count: z.number(),
    updated_count: z.number(),
    unchanged_count: z.number(),
    rejected_count: z.number(),
    notice_count: z.number(),
    created_records: z.array(recordChangeSchema),
    updated_records: z.array(recordChangeSchema),
    row_errors: z.array(rowErrorSchema),
    /** Rows that are not records, and values that were deliberately not applied. */
    row_notices: z.array(rowMessageSchema),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.output<typeof importResultSchema>;

export const importProgressSchema = z
  .object({ written_count: z.number(), total_count: z.number() })
  .meta({ id: 'ImportProgress' });
export type ImportProgress = z.output<typeof importProgressSchema>;
