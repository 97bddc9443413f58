import { MAX_SEARCH_ID_COUNT } from '@domkrat/core/orders/inputSchemas';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { unionBy } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useServerList, type ServerList } from '../../../api/useServerQuery';
import { useDebouncedText } from '../../../common/useDebouncedText';
import { useRows, useTable } from '../../../sync/useCache';
import { findMatchingIds } from '../../orders/model/orderList';
import { searchBookings } from '../model/bookingSearch';
import { buildSearchBookingsRequest } from '../services/scheduleRequests';

interface BookingSearch {
  bookings: Booking[];
  /** The request for the bookings that are not cached. */
  history: ServerList<Booking>;
  /** True when the text matches more clients than a request can name. */
  isTooBroad: boolean;
}

/** Searches the cache at once, also offline, and the server for older bookings. */
export function useBookingSearch(query: string): BookingSearch {
  const cachedBookings = useRows('bookings');
  const clients = useTable('clients');
  const vehicles = useTable('vehicles');
  const deferredQuery = useDeferredValue(query);
  const debouncedQuery = useDebouncedText(query.trim());

  const { clientIds, vehicleIds } = useMemo(
    () => findMatchingIds(debouncedQuery, { clients, vehicles }),
    [debouncedQuery, clients, vehicles],
  );
  const isTooBroad = clientIds.length + vehicleIds.length > MAX_SEARCH_ID_COUNT;
  const history = useServerList(
    isTooBroad
      ? buildSearchBookingsRequest(debouncedQuery, [], [])
      : buildSearchBookingsRequest(debouncedQuery, clientIds, vehicleIds),
    { enabled: debouncedQuery !== '' },
  );

  const bookings = useMemo(() => {
    const candidates = unionBy(cachedBookings, history.rows ?? [], ({ id }) => id);
    return searchBookings(candidates, deferredQuery, { clients, vehicles });
  }, [cachedBookings, history.rows, deferredQuery, clients, vehicles]);

  return { bookings, history, isTooBroad: isTooBroad && debouncedQuery !== '' };
}
