import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { organisations } from '../../database/schema/organisations';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { insertSystemColumns } from '../board/insertSystemColumns';
import { insertEmployee } from '../employees/insertEmployee';

export interface NewOrganisation {
  name: string;
  tax_id?: string;
  time_zone: string;
  director: { name: string; phone?: string; email?: string };
}

/** Creates an organisation with its board columns and first director. */
export async function createOrganisation(
  services: Services,
  { director, ...settings }: NewOrganisation,
): Promise<{ org_id: string; director_id: string }> {
  const orgId = randomUUID();
  const createdAt = services.clock.now().toISOString();
  await services.database
    .insert(organisations)
    .values({ ...settings, id: orgId, created_at: createdAt });

  try {
    return await runTenantWrite(services, orgId, async (context) => {
      await insertSystemColumns(context);
      const directorId = await insertEmployee(context, { ...director, role: 'director' });
      return { org_id: orgId, director_id: directorId };
    });
  } catch (error) {
    // A write locks a committed organisation row, so the rollback does not remove that row.
    await services.database.delete(organisations).where(eq(organisations.id, orgId));
    throw error;
  }
}
