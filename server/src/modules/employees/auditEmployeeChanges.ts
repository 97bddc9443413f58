import type { Details } from '@domkrat/core/api/envelope';
import {
  listGainedPermissions,
  type EmployeeAccess,
} from '@domkrat/core/employees/permissionGrants';
import type { Permission } from '@domkrat/core/employees/permissions';
import { PAY_TERM_FIELDS } from '@domkrat/core/employees/schemas';
import { isEqual } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import type { EmployeeRow } from '../../database/schema/employees';

export function comparePermissions(
  { organisation }: TenantContext,
  before: EmployeeAccess,
  after: EmployeeAccess,
): Record<'granted_permissions' | 'revoked_permissions', Permission[]> {
  return {
    granted_permissions: listGainedPermissions(before, after, organisation.till_mode),
    revoked_permissions: listGainedPermissions(after, before, organisation.till_mode),
  };
}

/** Omits the values of pay terms, which the audit log never stores. */
export function auditEmployeeChanges(
  context: TenantWriteContext,
  before: EmployeeRow,
  after: EmployeeRow,
): void {
  function auditChange(
    fields: readonly (keyof EmployeeRow)[],
    action: string,
    details?: Details,
  ): void {
    if (fields.some((field) => !isEqual(before[field], after[field]))) {
      context.auditEvents.push({
        action,
        entity_id: after.id,
        details: { name: after.name, ...details },
      });
    }
  }

  auditChange(['name'], 'employee.renamed', { previous_name: before.name });
  auditChange(['phone', 'email'], 'employee.login_changed', {
    phone: after.phone,
    email: after.email,
  });
  auditChange(['role', 'permissions'], 'employee.access_changed', {
    previous_role: before.role,
    role: after.role,
    ...comparePermissions(context, before, after),
  });
  auditChange(PAY_TERM_FIELDS, 'employee.pay_terms_changed');
  auditChange(['active'], after.active ? 'employee.reactivated' : 'employee.deactivated');
}
