import { normalizePlate } from '@domkrat/core/clients/plates';
import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import { difference, sortBy } from 'es-toolkit';
import { listRows, type Table } from '../../../sync/tables';
import { getClientSearchKey, getVehicleSearchKey, type ClientEntry } from './clientDirectory';

export interface VehicleMatch {
  client: Client;
  /** Null for a client without a vehicle. */
  vehicle: Vehicle | null;
}

/** The plate is the first field of a vehicle's search key. */
function hasMatchingPlate(vehicle: Vehicle, queryKey: string): boolean {
  return getVehicleSearchKey(vehicle).slice(0, vehicle.plate.length).includes(queryKey);
}

/** Returns the matching vehicles, or all of them when only their owner matches. */
function selectListedVehicles(
  vehicles: Vehicle[],
  matchesQuery: (searchKey: string) => boolean,
): (Vehicle | null)[] {
  if (vehicles.length === 0) {
    return [null];
  }

  const matchingVehicles = vehicles.filter((vehicle) => matchesQuery(getVehicleSearchKey(vehicle)));
  return matchingVehicles.length > 0 ? matchingVehicles : vehicles;
}

/** Finds vehicles by their own or their owner's fields. Matches by plate come first. */
export function searchVehicles(
  directory: ClientEntry[],
  query: string,
  limit: number,
): VehicleMatch[] {
  const matchesQuery = createQueryMatcher(query);
  const queryKey = buildSearchKey([query]);
  const plateMatches: VehicleMatch[] = [];
  const otherMatches: VehicleMatch[] = [];

  for (const { client, vehicles } of directory.filter((entry) => matchesQuery(entry.searchKey))) {
    if (plateMatches.length >= limit) break;
    if (client.archived) continue;

    const vehiclesByPlate = vehicles.filter((vehicle) => hasMatchingPlate(vehicle, queryKey));
    if (vehiclesByPlate.length > 0) {
      plateMatches.push(...vehiclesByPlate.map((vehicle) => ({ client, vehicle })));
    } else if (otherMatches.length < limit) {
      const listedVehicles = selectListedVehicles(vehicles, matchesQuery);
      otherMatches.push(...listedVehicles.map((vehicle) => ({ client, vehicle })));
    }
  }

  return [...plateMatches, ...otherMatches].slice(0, limit);
}

const listArchivedClients = memoizeByReference((clients: Table<'clients'>) =>
  listRows(clients).filter((client) => client.archived),
);

/** Lists what `searchVehicles` omits: archived vehicles, and archived clients with theirs. */
export function listArchivedMatches(
  clients: Table<'clients'>,
  vehicles: Table<'vehicles'>,
): VehicleMatch[] {
  const archivedClients = listArchivedClients(clients);
  const archivedClientIds = new Set(archivedClients.map((client) => client.id));

  const vehicleMatches = listRows(vehicles)
    .filter((vehicle) => vehicle.archived || archivedClientIds.has(vehicle.client_id))
    .flatMap((vehicle) => {
      const client = clients.get(vehicle.client_id);
      return client ? [{ client, vehicle }] : [];
    });
  const clientsWithoutVehicle = difference(
    archivedClients,
    vehicleMatches.map((match) => match.client),
  );

  return [...vehicleMatches, ...clientsWithoutVehicle.map((client) => ({ client, vehicle: null }))];
}

export function filterMatches(matches: VehicleMatch[], query: string): VehicleMatch[] {
  const matchesQuery = createQueryMatcher(query);

  return matches.filter(({ client, vehicle }) =>
    matchesQuery(`${getClientSearchKey(client)}\n${vehicle ? getVehicleSearchKey(vehicle) : ''}`),
  );
}

/** Returns a stored vehicle with the typed plate, archived or not. It prefers the client's own. */
export function findVehicleByPlate(
  vehicles: readonly Vehicle[],
  plateText: string,
  clientId: string,
): Vehicle | undefined {
  const { plate } = normalizePlate(plateText);
  const matches = plate === '' ? [] : vehicles.filter((vehicle) => vehicle.plate === plate);

  return sortBy(matches, [(vehicle) => vehicle.client_id !== clientId, 'archived'])[0];
}
