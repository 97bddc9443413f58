import type { z } from 'zod';
import { boardSyncedTables } from '../board/contract';
import { catalogueSyncedTables } from '../catalogue/contract';
import { clientSyncedTables } from '../clients/contract';
import { employeeSyncedTables } from '../employees/contract';
import { knowledgeSyncedTables } from '../knowledge/contract';
import { marketingSyncedTables } from '../marketing/contract';
import { messageSyncedTables } from '../messages/contract';
import { notificationSyncedTables } from '../notifications/contract';
import { orderSyncedTables } from '../orders/contract';
import { organisationSyncedTables } from '../organisations/contract';
import { payrollSyncedTables } from '../payroll/contract';
import { recommendationSyncedTables } from '../recommendations/contract';
import { scheduleSyncedTables } from '../schedule/contract';
import { shiftSyncedTables } from '../shifts/contract';
import { stockSyncedTables } from '../stock/contract';
import { supplierSyncedTables } from '../suppliers/contract';
import { telephonySyncedTables } from '../telephony/contract';

/** The row schema of each table that `GET /sync` delivers, keyed by its database name. */
export const syncedTableSchemas = {
  ...boardSyncedTables,
  ...catalogueSyncedTables,
  ...clientSyncedTables,
  ...employeeSyncedTables,
  ...knowledgeSyncedTables,
  ...marketingSyncedTables,
  ...messageSyncedTables,
  ...notificationSyncedTables,
  ...orderSyncedTables,
  ...organisationSyncedTables,
  ...payrollSyncedTables,
  ...recommendationSyncedTables,
  ...scheduleSyncedTables,
  ...shiftSyncedTables,
  ...stockSyncedTables,
  ...supplierSyncedTables,
  ...telephonySyncedTables,
};

export type SyncedTableName = keyof typeof syncedTableSchemas;

type SyncedRows = { [Name in SyncedTableName]: z.output<(typeof syncedTableSchemas)[Name]> };
export type SyncedRow<Name extends SyncedTableName> = SyncedRows[Name];

export const SYNCED_TABLE_NAMES = Object.keys(syncedTableSchemas) as SyncedTableName[];
