import type { Vehicle } from '@domkrat/core/clients/schemas';
import { createQueryMatcher } from '@domkrat/core/common/search';
import { getVehicleSearchKey } from '../../clients/model/clientDirectory';

/** Matches any part of a plate, VIN, make or model. */
export function filterVehicles(vehicles: readonly Vehicle[], query: string): Vehicle[] {
  const matchesQuery = createQueryMatcher(query);
  return vehicles.filter((vehicle) => matchesQuery(getVehicleSearchKey(vehicle)));
}
