import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import { getVehicleSearchKey, type ClientEntry } from './clientDirectory';

export interface VehicleMatch {
  client: Client;
  /** Null for a client without a vehicle. */
  vehicle: Vehicle | null;
}

/** The plate is the first field of a vehicle's search key. */
function hasMatchingPlate(vehicle: Vehicle, queryKey: string): boolean {
  return getVehicleSearchKey(vehicle).slice(0, vehicle.plate.length).includes(queryKey);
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
      const listedVehicles = vehicles.length > 0 ? vehicles : [null];
      otherMatches.push(...listedVehicles.map((vehicle) => ({ client, vehicle })));
    }
  }

  return [...plateMatches, ...otherMatches].slice(0, limit);
}
