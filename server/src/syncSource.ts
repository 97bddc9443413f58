import type { PermissionRequirement } from '@domkrat/core/employees/permissions';
import { CACHE_RETENTION_DAYS } from '@domkrat/core/sync/schemas';
import type { SyncedRow, SyncedTableName } from '@domkrat/core/sync/syncedTables';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { EmployeeContext } from './context';
import type { TenantKeyColumns } from './database/columns';

const CACHE_RETENTION_HOURS = CACHE_RETENTION_DAYS * 24;

interface TableSyncSource<Name extends SyncedTableName> {
  name: Name;
  /** The Drizzle table. */
  keyColumns: TenantKeyColumns;
  /** Without it the employee receives nothing from this table. */
  permission?: PermissionRequirement;
  /** Limits the first sync by anything except age. Later syncs return every changed row. */
  matchCachedRows?: (context: EmployeeContext) => SQL | undefined;
  /**
   * The retention rule: the instant at which a row leaves the cached set, or null to keep it. The
   * first sync skips expired rows, and the phone evicts a row after its `cached_until`.
   */
  selectCacheExpiry?: (context: EmployeeContext) => SQL;
  /** Limits a batch of the first sync, where a full one would exceed a page and be discarded. */
  maxBatchRowCount?: number;
  /** Omits rows and fields that the employee may not see. An omitted row is sent as deleted. */
  loadRows: (context: EmployeeContext, ids: string[]) => Promise<SyncedRow<Name>[]>;
}

/** Defines how `GET /sync` reads one table. */
export type SyncSource = { [Name in SyncedTableName]: TableSyncSource<Name> }[SyncedTableName];

/** The cache expiry of a record that finished at `finishedAt`; null when that is null. */
export function addRetentionPeriod(finishedAt: SQLWrapper): SQL {
  // Unlike days, hours are added without a calendar conversion of each scanned row.
  return sql`(${finishedAt} + make_interval(hours => ${CACHE_RETENTION_HOURS}))`;
}
