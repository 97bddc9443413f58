import {
  canManageEmployee,
  listUngrantablePermissions,
  type EmployeeAccess,
} from '@domkrat/core/employees/permissionGrants';
import { PAY_TERM_FIELDS, type EmployeeFields } from '@domkrat/core/employees/schemas';
import { assertPermission, type EmployeeContext } from '../../context';
import { ForbiddenError } from '../../errors';

export function assertEmployeeManageable(context: EmployeeContext, employee: EmployeeAccess): void {
  if (!canManageEmployee(context.employee, employee)) {
    throw new ForbiddenError(
      'director_required',
      `Role ${context.employee.role} cannot manage an employee with role director`,
    );
  }
}

/** `before` is null for a new or a reactivated employee. */
export function assertAccessGrantable(
  context: EmployeeContext,
  change: { before: EmployeeAccess | null; after: EmployeeAccess },
): void {
  assertEmployeeManageable(context, change.after);

  const { employee, organisation } = context;
  const permissions = listUngrantablePermissions(employee, change, organisation.till_mode);
  if (permissions.length > 0) {
    throw new ForbiddenError(
      'permission_not_grantable',
      `Employee ${employee.id} lacks and cannot grant ${permissions.join(', ')}`,
      { permissions },
    );
  }
}

/** An unchanged value is refused too, since accepting it would reveal the current value. */
export function assertPayTermsEditable(
  context: EmployeeContext,
  fields: Partial<EmployeeFields>,
): void {
  if (PAY_TERM_FIELDS.some((field) => fields[field] !== undefined)) {
    assertPermission(context, 'payroll.manage');
  }
}
