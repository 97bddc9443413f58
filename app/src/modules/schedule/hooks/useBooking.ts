import type { Booking } from '@domkrat/core/schedule/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../../api/useServerQuery';
import { useRow } from '../../../sync/useCache';
import { buildGetBookingRequest } from '../services/scheduleRequests';

interface BookingLookup {
  booking: Booking | undefined;
  /** The state of the request while `booking` is undefined. */
  query: UseQueryResult<Booking>;
}

/** A booking outside the cached set is read from the server. */
export function useBooking(bookingId: string | undefined): BookingLookup {
  const cachedBooking = useRow('bookings', bookingId);
  const query = useServerQuery(buildGetBookingRequest(bookingId ?? ''), {
    enabled: !!bookingId && !cachedBooking,
  });

  return { booking: cachedBooking ?? query.data, query };
}
