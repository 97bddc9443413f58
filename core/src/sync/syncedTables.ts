import type { z } from 'zod';
import type { UnionKeys } from '../common/unionKeys';
import * as contracts from '../contracts';

type ModuleTables = (typeof contracts)[keyof typeof contracts]['syncedTables'];

export type SyncedTableName = UnionKeys<ModuleTables>;

type SyncedTableSchemas = {
  [Name in SyncedTableName]: Extract<ModuleTables, Record<Name, z.ZodType<{ id: string }>>>[Name];
};

/** The `syncedTables` of all contracts. */
export const syncedTableSchemas = Object.fromEntries(
  Object.values(contracts).flatMap(({ syncedTables }) => Object.entries<z.ZodType>(syncedTables)),
) as SyncedTableSchemas;

type SyncedRows = { [Name in SyncedTableName]: z.output<(typeof syncedTableSchemas)[Name]> };
export type SyncedRow<Name extends SyncedTableName> = SyncedRows[Name];

export const SYNCED_TABLE_NAMES = Object.keys(syncedTableSchemas) as SyncedTableName[];
