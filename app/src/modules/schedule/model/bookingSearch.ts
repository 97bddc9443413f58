import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import { compareByStart } from '@domkrat/core/schedule/bookings';
import { getJobId } from '@domkrat/core/schedule/jobs';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { uniqBy } from 'es-toolkit';
import { findRow } from '../../../sync/findRow';
import type { Tables } from '../../../sync/tables';
import { getClientSearchKey, getVehicleSearchKey } from '../../clients/model/clientDirectory';

const getCallerSearchKey = memoizeByReference(
  ({ contact_name, contact_phone, vehicle_name }: Booking) =>
    buildSearchKey([contact_name, contact_phone, vehicle_name]),
);

/** Matches the name, phone, plate or car of a client or a caller. Returns each job once, latest first. */
export function searchBookings(
  bookings: readonly Booking[],
  query: string,
  { clients, vehicles }: Pick<Tables, 'clients' | 'vehicles'>,
): Booking[] {
  if (query.trim() === '') {
    return [];
  }

  const matchesQuery = createQueryMatcher(query);
  const matches = bookings.filter((booking) => {
    const client = findRow(clients, booking.client_id);
    const vehicle = findRow(vehicles, booking.vehicle_id);
    const keys = [
      getCallerSearchKey(booking),
      client && getClientSearchKey(client),
      vehicle && getVehicleSearchKey(vehicle),
    ];

    return matchesQuery(keys.join('\n'));
  });
  return uniqBy(matches.sort(compareByStart), getJobId).reverse();
}
