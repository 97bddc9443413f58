import { listClientPhones } from '@domkrat/core/clients/clientFields';
import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import { once } from 'es-toolkit';
import {
  diffRows,
  createIncrementalSelector,
  type PreviousCall,
} from '../../../common/createIncrementalSelector';
import { findSortedIndex, sortByNameInSteps } from '../../../common/sortByName';
import { forEachInSteps, mapInSteps, runSteps, type Steps } from '../../../common/steps';
import { listRows, type Table, type Tables } from '../../../sync/tables';
import { getCarSearchKey } from './carNames';

export interface ClientEntry {
  id: string;
  name: string;
  client: Client;
  /** Without the archived ones. */
  vehicles: Vehicle[];
  searchKey: string;
}

type DirectoryTables = Pick<Tables, 'clients' | 'vehicles'>;

export const getClientSearchKey = memoizeByReference((client: Client) =>
  buildSearchKey([client.name, client.tax_id, client.phone_suffix, ...listClientPhones(client)]),
);

export const getVehicleSearchKey = memoizeByReference(
  ({ plate, vin, make, model }: Vehicle) =>
    `${buildSearchKey([plate, vin])}\n${getCarSearchKey([make, model].join(' '))}`,
);

function buildEntry(client: Client, vehicles: Vehicle[]): ClientEntry {
  const searchKey = [getClientSearchKey(client), ...vehicles.map(getVehicleSearchKey)].join('\n');
  return { id: client.id, name: client.name, client, vehicles, searchKey };
}

function* groupActiveVehicles(vehicles: readonly Vehicle[]): Steps<Map<string, Vehicle[]>> {
  const vehiclesByClientId = new Map<string, Vehicle[]>();

  yield* forEachInSteps(vehicles, (vehicle) => {
    if (!vehicle.archived) {
      const ownedVehicles = vehiclesByClientId.get(vehicle.client_id) ?? [];
      vehiclesByClientId.set(vehicle.client_id, ownedVehicles.concat([vehicle]));
    }
  });
  return vehiclesByClientId;
}

function* buildDirectory({ clients, vehicles }: DirectoryTables): Steps<ClientEntry[]> {
  const vehiclesByClientId = yield* groupActiveVehicles(listRows(vehicles));
  const sortedClients = yield* sortByNameInSteps(listRows(clients));

  return yield* mapInSteps(sortedClients, (client) =>
    buildEntry(client, vehiclesByClientId.get(client.id) ?? []),
  );
}

function updateDirectory(
  tables: DirectoryTables,
  previous: PreviousCall<DirectoryTables, ClientEntry[]>,
): ClientEntry[] | null {
  const clients = diffRows(listRows(previous.source.clients), listRows(tables.clients));
  const vehicles = diffRows(listRows(previous.source.vehicles), listRows(tables.vehicles));
  if (!clients || !vehicles) {
    return null;
  }

  const ownerIds = [...vehicles.removedRows, ...vehicles.addedRows].map((row) => row.client_id);
  const clientIds = [...clients.removedRows, ...clients.addedRows].map((row) => row.id);
  const changedIds = new Set([...ownerIds, ...clientIds]);
  if (changedIds.size === 0) {
    return previous.result;
  }

  const getVehiclesByClientId = once(() => {
    const ownedVehicles = listRows(tables.vehicles).filter((row) => changedIds.has(row.client_id));
    return runSteps(groupActiveVehicles(ownedVehicles));
  });

  const entries = previous.result.slice();
  for (const id of changedIds) {
    const oldClient = previous.source.clients.get(id);
    const [oldEntry] = oldClient ? entries.splice(findSortedIndex(entries, oldClient), 1) : [];

    const client = tables.clients.get(id);
    if (client) {
      const ownedVehicles =
        oldEntry && !ownerIds.includes(id)
          ? oldEntry.vehicles
          : (getVehiclesByClientId().get(id) ?? []);
      entries.splice(findSortedIndex(entries, client), 0, buildEntry(client, ownedVehicles));
    }
  }
  return entries;
}

/** Incremental: a full build of 80,000 clients takes about 1 s; an edit's target is 40 ms. */
export const getClientDirectoryInSteps = createIncrementalSelector(buildDirectory, updateDirectory);

/** Returns all clients with their vehicles, sorted by name: the same array until a row changes. */
export function getClientDirectory(
  clients: Table<'clients'>,
  vehicles: Table<'vehicles'>,
): ClientEntry[] {
  return runSteps(getClientDirectoryInSteps({ clients, vehicles }));
}

/** Matches any part of a name, INN, phone, plate, VIN, make or model. */
export function searchClients(directory: ClientEntry[], query: string): ClientEntry[] {
  if (query === '') {
    return directory;
  }

  const matchesQuery = createQueryMatcher(query);
  return directory.filter((entry) => matchesQuery(entry.searchKey));
}
