import type { OrganisationSummary } from '@domkrat/core/dashboard/schemas';
import { resolvePermissions } from '@domkrat/core/employees/permissions';
import { canViewShiftAmounts } from '@domkrat/core/shifts/shiftAccess';
import { calculateExpectedCash } from '@domkrat/core/shifts/shiftTotals';
import { getToday, type EmployeeContext } from '../../context';
import { getSignIn } from '../auth/deviceSessions';
import { listSwitchableMemberships } from '../auth/memberships';
import { getShiftTotals } from '../shifts/cashBalance';
import { findOpenShift } from '../shifts/queries';
import { getDashboard } from './queries';

async function findExpectedCash(context: EmployeeContext): Promise<number | undefined> {
  if (!canViewShiftAmounts(context.permissions, null, getToday(context))) {
    return undefined;
  }

  const shift = await findOpenShift(context);
  return shift && calculateExpectedCash(shift.float, await getShiftTotals(context, shift.id));
}

async function getOrganisationSummary(context: EmployeeContext): Promise<OrganisationSummary> {
  const { organisation, employee } = context;

  return {
    ...(await getDashboard(context)),
    org_id: organisation.id,
    name: organisation.name,
    employee_id: employee.id,
    role: employee.role,
    expected_cash: await findExpectedCash(context),
  };
}

/** Returns the caller's organisation, then the others, each by its own employee's permissions. */
export async function listOrganisationSummaries(
  context: EmployeeContext,
): Promise<OrganisationSummary[]> {
  const memberships = await listSwitchableMemberships(context.database, await getSignIn(context));
  const summaries = [await getOrganisationSummary(context)];

  for (const { organisation, employee } of memberships) {
    if (organisation.id === context.organisation.id || organisation.suspended) continue;

    const permissions = resolvePermissions(employee, organisation.till_mode);
    summaries.push(
      await getOrganisationSummary({ ...context, organisation, employee, permissions }),
    );
  }
  return summaries;
}
