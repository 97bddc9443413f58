import type { Booking } from '@domkrat/core/schedule/schemas';
import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { Sheet } from '../../../ui';
import { useBookingDescriber } from '../hooks/useBookingDescriber';
import { BookingDetails } from './BookingDetails';
import { useBookingFooter } from './BookingFooter';

interface Props {
  /** The cached row replaces it when there is one, so that the sheet follows later changes. */
  booking: Booking;
  onClose: () => void;
}

export function BookingSheet({ booking: openedBooking, onClose }: Props): ReactNode {
  const booking = useRow('bookings', openedBooking.id) ?? openedBooking;
  const { vehicleName, clientName } = useBookingDescriber()(booking);
  const footer = useBookingFooter(booking, onClose);

  return (
    <Sheet title={vehicleName || clientName} onClose={onClose} footer={footer}>
      <BookingDetails booking={booking} onLeave={onClose} />
    </Sheet>
  );
}
