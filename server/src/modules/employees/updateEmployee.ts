import { getLocalDate } from '@domkrat/core/common/localTime';
import { hasLogin, type EmployeeFields } from '@domkrat/core/employees/schemas';
import { buildBasePayHistory, buildInactiveIntervals } from '@domkrat/core/payroll/employment';
import { and, eq, ne } from 'drizzle-orm';
import { getToday, type WriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { employees, type EmployeeRow } from '../../database/schema/employees';
import { ConflictError, ForbiddenError, ValidationError } from '../../errors';
import { deleteAllDeviceSessions } from '../auth/deviceSessions';
import {
  assertAccessGrantable,
  assertEmployeeManageable,
  assertPayTermsEditable,
} from './accessChecks';
import { auditEmployeeChanges } from './auditEmployeeChanges';
import { assertLoginsAvailable } from './insertEmployee';
import { getEmployeeRow } from './queries';

function isActiveDirector({ role, active }: EmployeeRow): boolean {
  return active && role === 'director';
}

async function assertOtherDirectorExists(context: WriteContext, id: string): Promise<void> {
  const directorCount = await context.database.$count(
    employees,
    and(
      matchTenant(context, employees),
      employees.active,
      eq(employees.role, 'director'),
      ne(employees.id, id),
    ),
  );

  if (directorCount === 0) {
    throw new ConflictError('last_director', `Employee ${id} is the last active director`);
  }
}

function assertLoginChangeAllowed(context: WriteContext, employee: EmployeeRow): void {
  if (context.employee.role !== 'director') {
    throw new ForbiddenError(
      'director_required',
      `Role ${context.employee.role} cannot change phone or email`,
    );
  }
  if (!hasLogin(employee)) {
    throw new ValidationError('login_required', 'phone and email cannot both be null');
  }
}

/** Returns what base pay needs to know about the time before this change. */
function buildEmploymentHistory(
  context: WriteContext,
  before: EmployeeRow,
  after: EmployeeRow,
): Pick<EmployeeRow, 'inactive_intervals' | 'base_pay_history'> {
  const today = getToday(context);
  const created_on = getLocalDate(before.created_at, context.organisation.time_zone);

  return {
    inactive_intervals: buildInactiveIntervals(before, after.active, today),
    base_pay_history: buildBasePayHistory({ ...before, created_on }, after.monthly_base_pay, today),
  };
}

export async function updateEmployee(
  context: WriteContext,
  id: string,
  changes: Partial<EmployeeFields>,
): Promise<string> {
  const before = await getEmployeeRow(context, id);
  const after = { ...before, ...changes };
  const isLoginChanged = after.phone !== before.phone || after.email !== before.email;
  const isReactivated = after.active && !before.active;

  assertEmployeeManageable(context, before);
  if (Object.keys(changes).length === 0) {
    return id;
  }

  assertAccessGrantable(context, { before: isReactivated ? null : before, after });
  assertPayTermsEditable(context, changes);
  if (isLoginChanged) {
    assertLoginChangeAllowed(context, after);
  }
  if (isReactivated || (isLoginChanged && after.active)) {
    await assertLoginsAvailable(context, after);
  }
  if (isActiveDirector(before) && !isActiveDirector(after)) {
    await assertOtherDirectorExists(context, id);
  }

  await context.database
    .update(employees)
    .set({ ...changes, ...buildEmploymentHistory(context, before, after) })
    .where(matchRow(context, employees, id));
  if (isLoginChanged || !after.active) {
    await deleteAllDeviceSessions(context, id);
  }

  auditEmployeeChanges(context, before, after);
  return id;
}
