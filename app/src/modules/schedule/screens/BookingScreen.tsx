import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { Button, Card, QueryContent, ScrollContent, StackScreen } from '../../../ui';
import { BookingDetails } from '../components/BookingDetails';
import { useBookingFooter } from '../components/BookingFooter';
import { useBooking } from '../hooks/useBooking';
import { useBookingDescriber } from '../hooks/useBookingDescriber';

function LoadedBooking({ booking }: { booking: Booking }): ReactNode {
  const navigation = useNavigation();
  const { vehicleName, clientName } = useBookingDescriber()(booking);
  const footer = useBookingFooter(booking);

  return (
    <StackScreen title="Запись" subtitle={vehicleName || clientName} footer={footer}>
      <ScrollContent>
        <Card>
          <BookingDetails booking={booking} />
        </Card>
        <Button
          label="Показать в расписании"
          icon={CalendarBlankIcon}
          variant="outlined"
          onPress={() =>
            navigation.navigate('Schedule', {
              start: booking.start,
              mechanicId: booking.mechanic_id,
            })
          }
        />
      </ScrollContent>
    </StackScreen>
  );
}

/** The target of a notification or a search result. */
export function BookingScreen(): ReactNode {
  const { booking, query } = useBooking(useRouteParams('Booking').bookingId);

  return booking ? (
    <LoadedBooking booking={booking} />
  ) : (
    <StackScreen title="Запись">
      <ScrollContent>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
