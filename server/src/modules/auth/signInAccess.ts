import type { Database } from '../../database/connection';
import { getOrganisation } from '../../database/organisationQueries';
import type { EmployeeRow } from '../../database/schema/employees';
import { ForbiddenError } from '../../errors';
import { assertOrganisationActive } from '../../http/authenticateRequest';
import { findActiveEmployeeByLogin } from './findActiveEmployeeByLogin';

/** Throws a 403 unless `login` belongs to an active employee of an active organisation. */
export async function getEmployeeForSignIn(
  database: Database,
  login: string,
): Promise<EmployeeRow> {
  const employee = await findActiveEmployeeByLogin(database, login);
  if (!employee) {
    throw new ForbiddenError('no_access', 'No access');
  }

  assertOrganisationActive(await getOrganisation(database, employee.org_id));
  return employee;
}
