import { compareByStart, isActiveBooking } from '@domkrat/core/schedule/bookings';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { unionBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useServerList } from '../../../api/legacy/useServerQuery';
import { useNow } from '../../../common/useNow';
import { useRows } from '../../../sync/useCache';
import { Button } from '../../../ui';
import { BookingListSection } from './BookingListSection';

/** Omits the past bookings that became orders, since the client's order history lists those. */
export function ClientBookingsSection({ clientId }: { clientId: string }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const cachedBookings = useRows('bookings').filter((booking) => booking.client_id === clientId);
  const history = useServerList<Booking>(`/clients/${clientId}/bookings`);

  const isPastVisit = (booking: Booking): boolean =>
    isActiveBooking(booking) && booking.order_id !== null && Date.parse(booking.end) <= now;
  const bookings = unionBy(cachedBookings, history.rows ?? [], ({ id }) => id)
    .filter((booking) => !isPastVisit(booking))
    .sort(compareByStart)
    .reverse();

  return (
    <BookingListSection
      bookings={bookings}
      emptyText="Предстоящих записей нет"
      onAdd={() => navigation.navigate('BookingForm', { clientId })}
    >
      {history.hasNextPage && (
        <Button
          label="Показать более ранние"
          variant="text"
          size="small"
          onPress={history.loadNextPage}
        />
      )}
    </BookingListSection>
  );
}
