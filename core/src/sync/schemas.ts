import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { revenueByDateSchema, type RevenueByDate } from '../dashboard/schemas';
import { packedRowsSchema, type PackedRows } from './packedRows';
import { syncedTableSchemas, type SyncedRow, type SyncedTableName } from './syncedTables';

/** Finished records stay in the phone's cache for this many days. */
export const CACHE_RETENTION_DAYS = 30;

/** The phone keeps the last result of a query for this many days. */
export const QUERY_RETENTION_DAYS = 7;

export const MAX_LONG_POLL_SECONDS = 10;

export const syncQuerySchema = z.object({
  since: z.string().max(1000).optional(),
  timeout_seconds: z.coerce.number().min(0).max(MAX_LONG_POLL_SECONDS).default(0),
  format: z.enum(['plain', 'packed']).default('plain'),
});
export type RowFormat = z.output<typeof syncQuerySchema>['format'];

export interface CachedRow {
  id: string;
  /** The instant after which the phone evicts the row. A row without it stays. */
  cached_until?: string;
}

export type SyncChanges = { [Name in SyncedTableName]?: SyncedRow<Name>[] };

export interface SyncPage {
  changes: SyncChanges;
  /** With `format=packed`, it holds each table's rows in batches, and `changes` is empty. */
  packed_changes?: Record<string, PackedRows[]>;
  /** Ids of rows that were deleted or that the employee may not see. */
  deletions: Partial<Record<SyncedTableName, string[]>>;
  /** Present with `revenue.view` when it may have changed. */
  revenue_by_date?: RevenueByDate;
  /** The changed database tables, including those that are not synced. */
  changed_tables: string[];
  /** The size of the cached set, on the first of several pages of a full sync. */
  total_row_count?: number;
  revision: number;
  cursor: string;
  has_more: boolean;
  reset_required: boolean;
  server_time: string;
}

// `mapValues` widens every value to the union of all row schemas, which the assertion narrows again.
export const syncChangesSchema = z.object(
  mapValues(syncedTableSchemas, (rowSchema) =>
    z.array(z.object({ ...rowSchema.shape, cached_until: z.string().optional() })).optional(),
  ),
) as z.ZodType<SyncChanges>;

export const syncPageSchema = z.object({
  changes: syncChangesSchema,
  packed_changes: z.record(z.string(), z.array(packedRowsSchema)).optional(),
  deletions: z.record(z.string(), z.array(z.string())),
  revenue_by_date: revenueByDateSchema.optional(),
  changed_tables: z.array(z.string()),
  total_row_count: z.number().optional(),
  revision: z.number(),
  cursor: z.string(),
  has_more: z.boolean(),
  reset_required: z.boolean(),
  server_time: z.string(),
});
