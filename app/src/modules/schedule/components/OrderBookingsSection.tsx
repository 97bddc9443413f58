import { formatDuration } from '@domkrat/core/common/dateFormat';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { compareByStart } from '@domkrat/core/schedule/bookings';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useRows, useTable } from '../../../sync/useCache';
import { Text } from '../../../ui';
import { calculateUnscheduledMinutes } from '../model/bookingSelectors';
import { BookingListSection } from './BookingListSection';

export function OrderBookingsSection({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const allBookings = useRows('bookings');
  const bookings = useMemo(
    () => allBookings.filter((booking) => booking.order_id === order.id).sort(compareByStart),
    [allBookings, order.id],
  );
  const unscheduledMinutes = calculateUnscheduledMinutes(order, useTable('services'), bookings);
  const isBookable = !isOrderFinished(order);

  return (
    <BookingListSection
      bookings={bookings}
      onAdd={
        isBookable ? () => navigation.navigate('BookingForm', { orderId: order.id }) : undefined
      }
    >
      {isBookable && bookings.length > 0 && unscheduledMinutes > 0 && (
        <Text variant="detail" color="secondary">
          По нормо-часам нужно ещё {formatDuration(unscheduledMinutes)}
        </Text>
      )}
    </BookingListSection>
  );
}
