import { getOrganisation } from '../../database/organisationQueries';
import { listRowsByIds } from '../../database/rowsById';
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
    loadRows: (context, ids) => listRowsByIds(context, integrations, ids),
  },
];
