import { listClientPhones } from '@domkrat/core/clients/clientFields';
import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import { compact, union, uniq } from 'es-toolkit';
import {
  createIncrementalSelector,
  type PreviousCall,
} from '../../../common/createIncrementalSelector';
import { findSortedIndex, sortByNameInSteps } from '../../../common/sortByName';
import { forEachInSteps, mapInSteps, runSteps, type Steps } from '../../../common/steps';
import { diffTables, listRows, type Table, type Tables } from '../../../sync/tables';
import { getCarSearchKey } from './carNames';

export interface ClientEntry {
  id: string;
  name: string;
  archived: boolean;
  client: Client;
  /** Without the archived ones. */
  vehicles: Vehicle[];
  searchKey: string;
}

interface Directory {
  entries: ClientEntry[];
  /** Vehicles whose client is not in the tables, as after the rejection of a new client. */
  ownerlessVehicles: Vehicle[];
}

type DirectoryTables = Pick<Tables, 'clients' | 'vehicles'>;

export const getClientSearchKey = memoizeByReference((client: Client) =>
  buildSearchKey([client.name, client.tax_id, client.phone_suffix, ...listClientPhones(client)]),
);

export const getVehicleSearchKey = memoizeByReference(
  ({ plate, vin, make, model }: Vehicle) =>
    `${buildSearchKey([plate, vin])}\n${getCarSearchKey([make, model].join(' '))}`,
);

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

/** Builds the client's entry and removes their vehicles from `vehiclesByClientId`. */
function takeEntry(client: Client, vehiclesByClientId: Map<string, Vehicle[]>): ClientEntry {
  const vehicles = vehiclesByClientId.get(client.id) ?? [];
  vehiclesByClientId.delete(client.id);

  const searchKey = [getClientSearchKey(client), ...vehicles.map(getVehicleSearchKey)].join('\n');
  return {
    id: client.id,
    name: client.name,
    archived: client.archived,
    client,
    vehicles,
    searchKey,
  };
}

function* buildDirectory({ clients, vehicles }: DirectoryTables): Steps<Directory> {
  const vehiclesByClientId = yield* groupActiveVehicles(listRows(vehicles));
  const sortedClients = yield* sortByNameInSteps(listRows(clients));
  const entries = yield* mapInSteps(sortedClients, (client) =>
    takeEntry(client, vehiclesByClientId),
  );

  return { entries, ownerlessVehicles: [...vehiclesByClientId.values()].flat() };
}

function updateDirectory(
  tables: DirectoryTables,
  previous: PreviousCall<DirectoryTables, Directory>,
): Directory | null {
  const clients = diffTables(previous.source.clients, tables.clients);
  const vehicles = diffTables(previous.source.vehicles, tables.vehicles);
  if (!clients || !vehicles) {
    return null;
  }

  const changedIds = union(
    [...vehicles.removedRows, ...vehicles.addedRows].map((row) => row.client_id),
    [...clients.removedRows, ...clients.addedRows].map((row) => row.id),
  );
  if (changedIds.length === 0) {
    return previous.result;
  }

  const entries = previous.result.entries.slice();
  const oldEntries = compact(changedIds.map((id) => previous.source.clients.get(id))).flatMap(
    (client) => entries.splice(findSortedIndex(entries, client), 1),
  );

  const vehicleIds = [
    ...oldEntries.flatMap((entry) => entry.vehicles),
    ...previous.result.ownerlessVehicles,
    ...vehicles.addedRows,
  ].map(({ id }) => id);
  const vehiclesByClientId = runSteps(
    groupActiveVehicles(compact(uniq(vehicleIds).map((id) => tables.vehicles.get(id)))),
  );

  for (const client of compact(changedIds.map((id) => tables.clients.get(id)))) {
    entries.splice(findSortedIndex(entries, client), 0, takeEntry(client, vehiclesByClientId));
  }
  return { entries, ownerlessVehicles: [...vehiclesByClientId.values()].flat() };
}

/** Incremental: a full build of 80,000 clients takes about 1 s; an edit's target is 40 ms. */
export const getClientDirectoryInSteps = createIncrementalSelector(buildDirectory, updateDirectory);

/** Returns all clients with their vehicles, sorted by name: the same array until a row changes. */
export function getClientDirectory(
  clients: Table<'clients'>,
  vehicles: Table<'vehicles'>,
): ClientEntry[] {
  return runSteps(getClientDirectoryInSteps({ clients, vehicles })).entries;
}

/** Matches any part of a name, INN, phone, plate, VIN, make or model. */
export function searchClients(directory: ClientEntry[], query: string): ClientEntry[] {
  if (query === '') {
    return directory;
  }

  const matchesQuery = createQueryMatcher(query);
  return directory.filter((entry) => matchesQuery(entry.searchKey));
}
