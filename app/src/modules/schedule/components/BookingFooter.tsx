import { isOpenRequest } from '@domkrat/core/onlineBooking/requests';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import { isActiveBooking } from '@domkrat/core/schedule/bookings';
import type { Booking } from '@domkrat/core/schedule/schemas';
import type { ReactNode } from 'react';
import { useNow } from '../../../common/useNow';
import { usePermissions } from '../../../sync/useCache';
import { useBookingDescriber } from '../hooks/useBookingDescriber';
import { ArrivalButton } from './ArrivalButton';
import { BookingActions } from './BookingActions';
import { RequestActions } from './requests/RequestActions';

/** Returns the employee's actions on `booking`, or false when there are none and so no footer. */
export function useBookingFooter(booking: Booking, onDone?: () => void): ReactNode {
  const permissions = usePermissions();
  const now = useNow();
  const { order, isAwaitingArrival, isRequest } = useBookingDescriber()(booking);
  const canRecordArrival = isAwaitingArrival && permissions.has('orders.edit');
  // An order that is not cached is finished, and the server refuses to restore its bookings.
  const hasFinishedOrder = booking.order_id !== null && (!order || isOrderFinished(order));
  const canEdit =
    permissions.has('schedule.edit') && (isActiveBooking(booking) || !hasFinishedOrder);

  if (isRequest) {
    return (
      canEdit && isOpenRequest(booking, now) && <RequestActions booking={booking} onDone={onDone} />
    );
  }

  return (
    (canRecordArrival || canEdit) && (
      <>
        {canEdit && <BookingActions booking={booking} onDone={onDone} />}
        {canRecordArrival && <ArrivalButton booking={booking} size="large" onArrived={onDone} />}
      </>
    )
  );
}
