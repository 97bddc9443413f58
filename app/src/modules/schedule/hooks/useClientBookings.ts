import { compareByStart, isActiveBooking } from '@domkrat/core/schedule/bookings';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { unionBy } from 'es-toolkit';
import { useServerList } from '../../../api/useServerQuery';
import { useNow } from '../../../common/useNow';
import { useRows } from '../../../sync/useCache';
import { buildListClientBookingsRequest } from '../services/scheduleRequests';

interface ClientBookings {
  bookings: Booking[];
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/** Omits the past bookings that became orders, since the client's order history lists those. */
export function useClientBookings(clientId: string): ClientBookings {
  const now = useNow();
  const cachedBookings = useRows('bookings').filter((booking) => booking.client_id === clientId);
  const history = useServerList(buildListClientBookingsRequest(clientId));

  const isPastVisit = (booking: Booking): boolean =>
    isActiveBooking(booking) && booking.order_id !== null && Date.parse(booking.end) <= now;
  const bookings = unionBy(cachedBookings, history.rows ?? [], ({ id }) => id)
    .filter((booking) => !isPastVisit(booking))
    .sort(compareByStart)
    .reverse();

  return { bookings, hasNextPage: history.hasNextPage, loadNextPage: history.loadNextPage };
}
