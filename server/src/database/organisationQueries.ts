import { eq } from 'drizzle-orm';
import type { TenantContext } from '../context';
import { NotFoundError } from '../errors';
import type { Services } from '../services';
import type { Database } from './connection';
import { organisations, type OrganisationRow } from './schema/organisations';

export async function getOrganisation(database: Database, orgId: string): Promise<OrganisationRow> {
  const [organisation] = await database
    .select()
    .from(organisations)
    .where(eq(organisations.id, orgId));

  if (!organisation) {
    throw new NotFoundError('Organisation', orgId);
  }
  return organisation;
}

export async function loadTenantContext(services: Services, orgId: string): Promise<TenantContext> {
  const { database, clock } = services;
  const organisation = await getOrganisation(database, orgId);

  return { services, database, organisation, now: clock.now().toISOString() };
}
