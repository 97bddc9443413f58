import { omit } from 'es-toolkit';
import {
  PERMISSIONS,
  resolvePermissions,
  type Permission,
  type PermissionOverrides,
  type TillMode,
} from './permissions';
import type { Employee } from './schemas';

export type EmployeeAccess = Pick<Employee, 'role' | 'permissions'>;

/** Only a director edits, appoints or signs out a director. */
export function canManageEmployee(
  manager: Pick<Employee, 'role'>,
  employee: Pick<Employee, 'role'>,
): boolean {
  return manager.role === 'director' || employee.role !== 'director';
}

/** `before` is null for a new or a reactivated employee, who gains every permission of `after`. */
export function listGainedPermissions(
  before: EmployeeAccess | null,
  after: EmployeeAccess,
  tillMode: TillMode,
): Permission[] {
  const previousPermissions = before && resolvePermissions(before, tillMode);
  return [...resolvePermissions(after, tillMode)].filter((name) => !previousPermissions?.has(name));
}

/**
 * Returns the permissions that the change grants although `manager` lacks them. Mechanic mode is
 * always checked too, because cashier mode hides a grant of the till until the mode changes.
 */
export function listUngrantablePermissions(
  manager: EmployeeAccess,
  { before, after }: { before: EmployeeAccess | null; after: EmployeeAccess },
  tillMode: TillMode,
): Permission[] {
  const checkedModes: TillMode[] = [tillMode, 'mechanic'];
  const ungrantablePermissions = checkedModes.flatMap((mode) => {
    const managerPermissions = resolvePermissions(manager, mode);
    return listGainedPermissions(before, after, mode).filter(
      (name) => !managerPermissions.has(name),
    );
  });

  return PERMISSIONS.filter((name) => ungrantablePermissions.includes(name));
}

/** Returns the overrides after a toggle. A value that equals the role's default is not stored. */
export function setPermissionOverride(
  { role, permissions }: EmployeeAccess,
  permission: Permission,
  isGranted: boolean,
  tillMode: TillMode,
): PermissionOverrides {
  const otherOverrides: PermissionOverrides = omit(permissions, [permission]);
  const defaultPermissions = resolvePermissions({ role, permissions: otherOverrides }, tillMode);

  return defaultPermissions.has(permission) === isGranted
    ? otherOverrides
    : { ...otherOverrides, [permission]: isGranted };
}
