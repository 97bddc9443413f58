import type { Database } from '../../database/connection';
import type { EmployeeRow } from '../../database/schema/employees';
import { ForbiddenError } from '../../errors';
import { assertOrganisationActive } from '../../http/authenticateRequest';
import { listMemberships } from './memberships';

/** Throws a 403 unless `login` belongs to an active employee of an active organisation. */
export async function getEmployeeForSignIn(
  database: Database,
  login: string,
): Promise<EmployeeRow> {
  const [membership] = await listMemberships(database, login);
  if (!membership) {
    throw new ForbiddenError('no_access', 'No access');
  }

  assertOrganisationActive(membership.organisation);
  return membership.employee;
}
