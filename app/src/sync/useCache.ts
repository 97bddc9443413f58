import {
  hasPermission,
  resolvePermissions,
  type Permission,
  type PermissionRequirement,
} from '@domkrat/core/employees/permissions';
import type { Employee } from '@domkrat/core/employees/schemas';
import type { Organisation } from '@domkrat/core/organisations/schemas';
import type { SyncedRow, SyncedTableName } from '@domkrat/core/sync/syncedTables';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../session/SessionContext';
import { findRemainingRow } from './mergedIds';
import type { SyncState } from './syncState';
import { listRows, type Table } from './tables';

/** `selectValue` must return a primitive or a stable reference. */
export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useStore(useSession().sync.store, selectValue);
}

export function useTable<Name extends SyncedTableName>(name: Name): Table<Name> {
  return useSyncState((state) => state.tables[name]);
}

/** The order of the rows is unspecified. */
export function useRows<Name extends SyncedTableName>(name: Name): readonly SyncedRow<Name>[] {
  return listRows(useTable(name));
}

export function useRow<Name extends SyncedTableName>(
  name: Name,
  id: string | null | undefined,
): SyncedRow<Name> | undefined {
  return useSyncState((state) => (id ? findRemainingRow(state.tables, name, id) : undefined));
}

export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}

export function useOrganisation(): Organisation {
  const [organisation] = useRows('organisations');
  if (!organisation) {
    throw new Error('useOrganisation was called before the first sync');
  }
  return organisation;
}

export function useCurrentEmployee(): Employee {
  const employee = useRow('employees', useSession().employeeId);
  if (!employee) {
    throw new Error('useCurrentEmployee was called before the first sync');
  }
  return employee;
}

export function usePermissions(): ReadonlySet<Permission> {
  const employee = useCurrentEmployee();
  const { till_mode } = useOrganisation();

  return useMemo(() => resolvePermissions(employee, till_mode), [employee, till_mode]);
}

export function useHasPermission(requirement: PermissionRequirement): boolean {
  return hasPermission(usePermissions(), requirement);
}
