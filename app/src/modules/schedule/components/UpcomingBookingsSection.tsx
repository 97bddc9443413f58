import { formatTime } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { formatShortName } from '../../../common/formatShortName';
import { useNow } from '../../../common/useNow';
import { useCurrentEmployee, useTable } from '../../../sync/useCache';
import { Badge, Button, Card, Column, ListCard, ListRow, Row, Section, Text } from '../../../ui';
import { useBookingDescriber } from '../hooks/useBookingDescriber';
import { useSchedule } from '../hooks/useSchedule';
import { useUpcomingBookings } from '../hooks/useUpcomingBookings';
import { ArrivalButton } from './ArrivalButton';
import { BookingSheet } from './BookingSheet';

const MAX_ROW_COUNT = 3;

function getTitle(isMechanic: boolean, isTomorrow: boolean): string {
  if (isMechanic) return isTomorrow ? 'Мои записи на завтра' : 'Мои записи';
  return isTomorrow ? 'Записи на завтра' : 'Ближайшие записи';
}

export function UpcomingBookingsSection(): ReactNode {
  const navigation = useNavigation();
  const isMechanic = useCurrentEmployee().role === 'mechanic';
  const employees = useTable('employees');
  const schedule = useSchedule();
  const { timeZone } = schedule;
  const describeBooking = useBookingDescriber();
  const now = useNow();
  const [openedBooking, setOpenedBooking] = useState<Booking | null>(null);

  const mechanicNames = schedule.mechanics.map(({ name }) => name);
  const { bookings, isTomorrow } = useUpcomingBookings(now);

  function renderBooking(booking: Booking): ReactNode {
    const { vehicleName, clientName, workText, state, isAwaitingArrival, isUnstaffed } =
      describeBooking(booking);
    const mechanicName = employees.get(booking.mechanic_id)?.name ?? '';
    const isLate = Date.parse(booking.start) <= now;

    return (
      <Row key={booking.id} gap={0}>
        <Column fill>
          <ListRow
            leading={
              <Text variant="amount" color={isLate ? 'warning' : 'text'}>
                {formatTime(booking.start, timeZone)}
              </Text>
            }
            title={vehicleName || clientName}
            subtitle={joinDetails([
              isLate && 'Опаздывает',
              isUnstaffed
                ? state.label
                : !isMechanic && formatShortName(mechanicName, mechanicNames),
              workText,
            ])}
            trailing={!isAwaitingArrival && <Badge {...state} />}
            onPress={() => setOpenedBooking(booking)}
          />
        </Column>
        {isAwaitingArrival && !isTomorrow && <ArrivalButton booking={booking} size="small" />}
      </Row>
    );
  }

  return (
    <Section
      title={getTitle(isMechanic, isTomorrow)}
      action={
        <Button
          label="Все записи"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Schedule')}
        />
      }
    >
      {bookings.length > 0 ? (
        <ListCard>{bookings.slice(0, MAX_ROW_COUNT).map(renderBooking)}</ListCard>
      ) : (
        <Card>
          <Text color="secondary">На сегодня больше никто не записан</Text>
        </Card>
      )}
      {openedBooking && (
        <BookingSheet booking={openedBooking} onClose={() => setOpenedBooking(null)} />
      )}
    </Section>
  );
}
