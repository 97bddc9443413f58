import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { memoizeWeakly } from '@domkrat/core/common/memoizeWeakly';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import { groupBy, union } from 'es-toolkit';
import {
  diffRows,
  memoizeIncrementally,
  type PreviousCall,
} from '../../common/memoizeIncrementally';
import { findSortedIndex, sortByName } from '../../common/sortByName';
import { listRows, type Table, type Tables } from '../../sync/tables';

export interface ClientEntry {
  id: string;
  name: string;
  client: Client;
  /** Without the archived ones. */
  vehicles: Vehicle[];
  searchKey: string;
}

type DirectoryTables = Pick<Tables, 'clients' | 'vehicles'>;

export const getClientSearchKey = memoizeWeakly(({ name, phone }: Client) =>
  buildSearchKey([name, phone]),
);

export const getVehicleSearchKey = memoizeWeakly(({ plate, vin, make, model }: Vehicle) =>
  buildSearchKey([plate, vin, make, model]),
);

function buildEntry(client: Client, vehicles: Vehicle[]): ClientEntry {
  const searchKey = [getClientSearchKey(client), ...vehicles.map(getVehicleSearchKey)].join('\n');
  return { id: client.id, name: client.name, client, vehicles, searchKey };
}

const groupActiveVehicles = memoizeWeakly((vehicles: Table<'vehicles'>) =>
  groupBy(
    listRows(vehicles).filter((vehicle) => !vehicle.archived),
    (vehicle) => vehicle.client_id,
  ),
);

function buildDirectory({ clients, vehicles }: DirectoryTables): ClientEntry[] {
  const vehiclesByClientId = groupActiveVehicles(vehicles);
  return sortByName(listRows(clients)).map((client) =>
    buildEntry(client, vehiclesByClientId[client.id] ?? []),
  );
}

function updateDirectory(
  tables: DirectoryTables,
  previous?: PreviousCall<DirectoryTables, ClientEntry[]>,
): ClientEntry[] {
  const clients = previous && diffRows(listRows(previous.source.clients), listRows(tables.clients));
  const vehicles =
    previous && diffRows(listRows(previous.source.vehicles), listRows(tables.vehicles));
  if (!clients || !vehicles) {
    return buildDirectory(tables);
  }

  const ownerIds = [...vehicles.removedRows, ...vehicles.addedRows].map((row) => row.client_id);
  const clientIds = [...clients.removedRows, ...clients.addedRows].map((row) => row.id);
  const changedIds = union(ownerIds, clientIds);
  if (changedIds.length === 0) {
    return previous.result;
  }

  const entries = previous.result.slice();
  for (const id of changedIds) {
    const oldClient = previous.source.clients.get(id);
    const [oldEntry] = oldClient ? entries.splice(findSortedIndex(entries, oldClient), 1) : [];

    const client = tables.clients.get(id);
    if (client) {
      const ownedVehicles =
        oldEntry && !ownerIds.includes(id)
          ? oldEntry.vehicles
          : (groupActiveVehicles(tables.vehicles)[id] ?? []);
      entries.splice(findSortedIndex(entries, client), 0, buildEntry(client, ownedVehicles));
    }
  }
  return entries;
}

const getDirectory = memoizeIncrementally(updateDirectory);

/** Returns all clients with their vehicles, sorted by name: the same array until a row changes. */
export function getClientDirectory(
  clients: Table<'clients'>,
  vehicles: Table<'vehicles'>,
): ClientEntry[] {
  return getDirectory({ clients, vehicles });
}

/** Matches any part of a name, phone, plate, VIN, make or model. */
export function searchClients(directory: ClientEntry[], query: string): ClientEntry[] {
  if (query === '') {
    return directory;
  }

  const matchesQuery = createQueryMatcher(query);
  return directory.filter((entry) => matchesQuery(entry.searchKey));
}
