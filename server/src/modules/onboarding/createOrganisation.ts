import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { insertSystemColumns } from '../board/insertSystemColumns';
import { insertEmployee } from '../employees/insertEmployee';
import { insertDefaultInspectionTemplates } from '../inspections/templateWrites';
import {
  deleteEmptyOrganisation,
  insertOrganisation,
  type InitialSettings,
} from '../organisations/organisationWrites';

export interface NewOrganisation extends InitialSettings {
  director: { name: string; phone?: string; email?: string };
}

/** Creates an organisation with its board columns, inspection templates and first director. */
export async function createOrganisation(
  services: Services,
  { director, ...settings }: NewOrganisation,
): Promise<{ org_id: string; director_id: string }> {
  const orgId = await insertOrganisation(services, settings);

  try {
    return await runTenantWrite(services, orgId, async (context) => {
      await insertSystemColumns(context);
      await insertDefaultInspectionTemplates(context);
      const directorId = await insertEmployee(context, { ...director, role: 'director' });
      return { org_id: orgId, director_id: directorId };
    });
  } catch (error) {
    // A write locks a committed organisation row, so the rollback does not remove that row.
    await deleteEmptyOrganisation(services, orgId);
    throw error;
  }
}
