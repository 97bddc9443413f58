import { z } from 'zod';
import { patchShape } from '../api/envelope';
import { createTextSchema, idSchema } from '../common/fieldSchemas';

export const SYSTEM_STATUSES = ['intake', 'in_progress', 'ready', 'handed_over', 'custom'] as const;
export type SystemStatus = (typeof SYSTEM_STATUSES)[number];

export const boardColumnSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    /** The zero-based index on the board. */
    position: z.number(),
    system_status: z.enum(SYSTEM_STATUSES),
    revision: z.number(),
  })
  .meta({ id: 'BoardColumn' });
export type BoardColumn = z.output<typeof boardColumnSchema>;

export const columnFieldsSchema = z.object({
  title: createTextSchema(30).min(1, 'Введите название'),
});
export type ColumnFields = z.output<typeof columnFieldsSchema>;

export const createColumnSchema = columnFieldsSchema.extend({ id: idSchema.optional() });
export type CreateColumnInput = z.output<typeof createColumnSchema>;

export const updateColumnSchema = z.object({
  changed_fields: columnFieldsSchema
    .extend({ position: z.int().min(0) })
    .partial()
    .strict(),
  ...patchShape,
});
export type ColumnChanges = z.output<typeof updateColumnSchema>['changed_fields'];

/** `target_column_id` receives the cards of the deleted column. */
export const deleteColumnSchema = z.object({ target_column_id: idSchema });
