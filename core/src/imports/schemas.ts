import { z } from 'zod';
import { nameSchema, shortTextSchema } from '../common/fieldSchemas';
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

/** A group row names the category of the items below it, is an item itself, or is skipped. */
export const GROUP_ROLES = ['category', 'record', 'ignored'] as const;
export type GroupRole = (typeof GROUP_ROLES)[number];

export const groupOverrideSchema = z.object({
  role: z.enum(GROUP_ROLES),
  /** The category's name. The default is the text of the row. */
  name: nameSchema.optional(),
});
export type GroupOverride = z.output<typeof groupOverrideSchema>;

/** The multipart fields of `POST /imports` other than `file`. */
export const importOptionsSchema = z.object({
  entity_type: z.enum(IMPORT_ENTITY_TYPES),
  /** Overrides the recognised columns: a zero-based index, a title, or null to ignore the field. */
  column_mapping: jsonTextSchema
    .pipe(z.record(z.string(), z.union([z.int().min(0), shortTextSchema, z.null()])))
    .optional(),
  /** By the row number of a group. */
  group_overrides: jsonTextSchema.pipe(z.record(z.string(), groupOverrideSchema)).optional(),
  dry_run: z.stringbool().default(false),
  /** For `orders`: removes the file's orders from the history instead of adding them. */
  is_removal: z.stringbool().optional(),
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

const importLayoutSchema = fileLayoutSchema.extend({
  /** Fields whose column is not read because the employee lacks their permission. */
  forbidden_fields: z.array(z.string()).default([]),
  /** The price and the quantity of a delivery note are read only through `column_mapping`. */
  is_delivery_note: z.boolean().default(false),
});
export type ImportLayout = z.output<typeof importLayoutSchema>;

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

const rowGroupSchema = z.object({
  row_number: z.number(),
  name: z.string(),
  role: z.enum(GROUP_ROLES),
  /** The number of rows that take `name` as their category. */
  row_count: z.number(),
});
export type RowGroup = z.output<typeof rowGroupSchema>;

const fieldValuesSchema = z.record(z.string(), z.union([z.string(), z.number()]).nullish());

const recordChangeSchema = z.object({
  row_number: z.number(),
  name: z.string(),
  /** The values that are written, by field. */
  values: fieldValuesSchema,
  /** The stored values that `values` replace. */
  previous_values: fieldValuesSchema.optional(),
});
export type RecordChange = z.output<typeof recordChangeSchema>;

/** Each list is truncated; the counts cover the whole file. */
export const importResultSchema = importLayoutSchema
  .extend({
    created_count: z.number(),
    updated_count: z.number(),
    unchanged_count: z.number(),
    rejected_count: z.number(),
    notice_count: z.number(),
    created_records: z.array(recordChangeSchema),
    updated_records: z.array(recordChangeSchema),
    groups: z.array(rowGroupSchema).default([]),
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
