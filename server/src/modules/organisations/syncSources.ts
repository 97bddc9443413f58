import { matchRows } from '../../database/conditions';
import { getOrganisation } from '../../database/organisationQueries';
import { integrations, organisations } from '../../database/schema/organisations';
import type { SyncSource } from '../../syncSource';

export const organisationSyncSources: SyncSource[] = [
  {
    name: 'organisations',
    keyColumns: { org_id: organisations.id, id: organisations.id },
    loadRows: async (context) => [await getOrganisation(context.database, context.organisation.id)],
  },
  {
    name: 'integrations',
    keyColumns: integrations,
    loadRows: (context, ids) =>
      context.database
        .select()
        .from(integrations)
        .where(matchRows(context, integrations, ids)),
  },
];
