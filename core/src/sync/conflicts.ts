import { z } from 'zod';

const fieldValuesSchema = z.record(z.string(), z.unknown());

/** Two edits of the same fields of one row. Only their authors receive it. */
export const editConflictSchema = z.object({
  id: z.string(),
  table_name: z.string(),
  row_id: z.string(),
  /** The row's own name, if it has one. */
  row_name: z.string().nullable(),
  /** Set for a row that belongs to an order, such as a line. */
  order_id: z.string().nullable(),
  /** Null when no employee made the edit. */
  winner_id: z.string().nullable(),
  loser_id: z.string().nullable(),
  winning_values: fieldValuesSchema,
  losing_values: fieldValuesSchema,
  created_at: z.string(),
  revision: z.number(),
});
export type EditConflict = z.output<typeof editConflictSchema>;
