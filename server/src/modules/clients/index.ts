import { listRowsByIds } from '../../database/rowsById';
import { bankTransfers } from '../../database/schema/bankTransfers';
import { clients, vehicles } from '../../database/schema/clients';
import { loyaltyEntries } from '../../database/schema/payments';
import type { ServerModule } from '../../serverModule';
import { redactContacts } from './redactContacts';
import { clientRoutes } from './routes';

export const clientModule: ServerModule = {
  routes: clientRoutes,
  syncSources: [
    {
      name: 'clients',
      keyColumns: clients,
      loadRows: async (context, ids) =>
        (await listRowsByIds(context, clients, ids)).map((row) => redactContacts(context, row)),
    },
    {
      name: 'vehicles',
      keyColumns: vehicles,
      loadRows: (context, ids) => listRowsByIds(context, vehicles, ids),
    },
  ],
  mergeReferences: [
    { entity: 'client', table: vehicles, column: vehicles.client_id },
    { entity: 'client', table: loyaltyEntries, column: loyaltyEntries.client_id },
    { entity: 'client', table: bankTransfers, column: bankTransfers.client_id },
  ],
};
