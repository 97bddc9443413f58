import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { memoizeWeakly } from '@domkrat/core/common/memoizeWeakly';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import { groupBy } from 'es-toolkit';
import { sortByName } from '../../common/sortByName';
import { listRows, type Table } from '../../sync/tables';

export interface ClientEntry {
  id: string;
  client: Client;
  /** Without the archived ones. */
  vehicles: Vehicle[];
  searchKey: string;
}

export const getClientSearchKey = memoizeWeakly(({ name, phone }: Client) =>
  buildSearchKey([name, phone]),
);

export const getVehicleSearchKey = memoizeWeakly(({ plate, vin, make, model }: Vehicle) =>
  buildSearchKey([plate, vin, make, model]),
);

function buildDirectory(clients: Table<'clients'>, vehicles: Table<'vehicles'>): ClientEntry[] {
  const activeVehicles = listRows(vehicles).filter((vehicle) => !vehicle.archived);
  const vehiclesByClientId = groupBy(activeVehicles, (vehicle) => vehicle.client_id);

  return sortByName(listRows(clients)).map((client) => {
    const ownedVehicles = vehiclesByClientId[client.id] ?? [];
    const searchKey = [getClientSearchKey(client), ...ownedVehicles.map(getVehicleSearchKey)].join(
      '\n',
    );
    return { id: client.id, client, vehicles: ownedVehicles, searchKey };
  });
}

const getDirectoryBuilder = memoizeWeakly((clients: Table<'clients'>) =>
  memoizeWeakly((vehicles: Table<'vehicles'>) => buildDirectory(clients, vehicles)),
);

/** Returns all clients with their vehicles, sorted by name. It is rebuilt when a table changes. */
export function getClientDirectory(
  clients: Table<'clients'>,
  vehicles: Table<'vehicles'>,
): ClientEntry[] {
  return getDirectoryBuilder(clients)(vehicles);
}

/** Matches any part of a name, phone, plate, VIN, make or model. */
export function searchClients(directory: ClientEntry[], query: string): ClientEntry[] {
  const matchesQuery = createQueryMatcher(query);
  return directory.filter((entry) => matchesQuery(entry.searchKey));
}
