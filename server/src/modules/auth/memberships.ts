import { and, eq, isNull, or } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { lastUsedOrganisations, type SignInRow } from '../../database/schema/auth';
import { employees, type EmployeeRow } from '../../database/schema/employees';
import { organisations, type OrganisationRow } from '../../database/schema/organisations';

export interface Membership {
  employee: EmployeeRow;
  organisation: OrganisationRow;
}

/**
 * Lists the active employees of all organisations who have `login`, a normalised phone or email.
 * The last used organisation is first, unless it is suspended.
 */
export function listMemberships(database: Database, login: string): Promise<Membership[]> {
  return database
    .select({ employee: employees, organisation: organisations })
    .from(employees)
    .innerJoin(organisations, eq(organisations.id, employees.org_id))
    .leftJoin(
      lastUsedOrganisations,
      and(
        eq(lastUsedOrganisations.login, login),
        eq(lastUsedOrganisations.org_id, employees.org_id),
      ),
    )
    .where(and(employees.active, or(eq(employees.phone, login), eq(employees.email, login))))
    .orderBy(organisations.suspended, isNull(lastUsedOrganisations.login), employees.created_at);
}

export async function listSwitchableMemberships(
  database: Database,
  { login, revoked_org_ids }: SignInRow,
): Promise<Membership[]> {
  const memberships = login === null ? [] : await listMemberships(database, login);
  return memberships.filter(({ organisation }) => !revoked_org_ids.includes(organisation.id));
}

export async function saveLastUsedOrganisation(
  database: Database,
  login: string,
  orgId: string,
): Promise<void> {
  await database
    .insert(lastUsedOrganisations)
    .values({ login, org_id: orgId })
    .onConflictDoUpdate({ target: lastUsedOrganisations.login, set: { org_id: orgId } });
}
