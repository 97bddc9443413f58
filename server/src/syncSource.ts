import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import type { PermissionRequirement } from '@domkrat/core/employees/permissions';
import { CACHE_RETENTION_DAYS } from '@domkrat/core/sync/schemas';
import type { SyncedRow, SyncedTableName } from '@domkrat/core/sync/syncedTables';
import type { SQL } from 'drizzle-orm';
import type { EmployeeContext, TenantContext } from './context';
import type { TenantKeyColumns } from './database/columns';

interface TableSyncSource<Name extends SyncedTableName> {
  name: Name;
  /** The Drizzle table. */
  keyColumns: TenantKeyColumns;
  /** Without it the employee receives nothing from this table. */
  permission?: PermissionRequirement;
  /** Limits the first sync. Later syncs return every changed row. */
  matchCachedRows?: (context: EmployeeContext) => SQL | undefined;
  /** Omits rows and fields that the employee may not see. An omitted row is sent as deleted. */
  loadRows: (context: EmployeeContext, ids: string[]) => Promise<SyncedRow<Name>[]>;
}

/** Defines how `GET /sync` reads one table. */
export type SyncSource = { [Name in SyncedTableName]: TableSyncSource<Name> }[SyncedTableName];

/** Returns the instant from which finished records belong to the cached set. */
export function getRetentionStart(context: TenantContext): string {
  return addMilliseconds(context.now, -CACHE_RETENTION_DAYS * DAY_MS);
}
