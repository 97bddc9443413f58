import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { Booking, Slot } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { useNow } from '../../../common/useNow';
import {
  Button,
  CallButton,
  Card,
  Column,
  Notice,
  Row,
  StackScreen,
  StateMessage,
  Text,
  VirtualList,
} from '../../../ui';
import { useBookingTables } from '../hooks/useBookingTables';
import { useMoveBooking } from '../hooks/useMoveBooking';
import { useReplacementSlot } from '../hooks/useReplacementSlot';
import { useSchedule } from '../hooks/useSchedule';
import { useSlotFormatter } from '../hooks/useSlotFormatter';
import { listUnstaffedBookings } from '../model/bookingSelectors';
import { describeBooking } from '../model/describeBooking';
import { formatBookingCount } from '../model/scheduleLabels';

interface CardProps {
  booking: Booking;
  isMoving: boolean;
  onMove: (booking: Booking, slot: Slot) => Promise<void>;
}

function UnstaffedBookingCard({ booking, isMoving, onMove }: CardProps): ReactNode {
  const navigation = useNavigation();
  const formatSlot = useSlotFormatter();
  const { vehicleName, clientName, phone } = describeBooking(booking, useBookingTables());

  const freeSlot = useReplacementSlot(booking);
  const { timeText, resourceText } = formatSlot(booking);

  return (
    <Card gap={10}>
      <Row>
        <Column fill gap={2}>
          <Text variant="rowTitle">{joinDetails([vehicleName, clientName])}</Text>
          <Text variant="detail" color="secondary">{`${timeText}\n${resourceText}`}</Text>
        </Column>
        {phone !== null && <CallButton phone={phone} />}
      </Row>
      {freeSlot && (
        <Notice
          tone="brand"
          title={
            freeSlot.start === booking.start
              ? 'В то же время свободен'
              : formatSlot(freeSlot).timeText
          }
          message={formatSlot(freeSlot).resourceText}
        />
      )}
      <Row>
        <Button
          fill
          label="Другое время"
          variant="outlined"
          size="small"
          onPress={() => navigation.navigate('BookingForm', { bookingId: booking.id })}
        />
        {freeSlot && (
          <Button
            fill
            label="Перенести"
            size="small"
            isLoading={isMoving}
            onPress={() => onMove(booking, freeSlot)}
          />
        )}
      </Row>
    </Card>
  );
}

/** Lists the bookings whose mechanic is absent or inactive, each with the nearest replacement. */
export function UnstaffedBookingsScreen(): ReactNode {
  const schedule = useSchedule();
  const bookings = listUnstaffedBookings(schedule, schedule.mechanicIds, useNow());
  const { moveBooking, pendingBooking } = useMoveBooking();

  return (
    <StackScreen
      title="Перенос записей"
      subtitle={
        bookings.length > 0 ? `${formatBookingCount(bookings.length)} без механика` : undefined
      }
    >
      <VirtualList
        rows={bookings}
        renderRow={(booking) => (
          <UnstaffedBookingCard
            booking={booking}
            isMoving={booking.id === pendingBooking?.id}
            onMove={moveBooking}
          />
        )}
        emptyState={
          <StateMessage
            icon={CheckCircleIcon}
            tone="success"
            title="Переносить нечего"
            hint="У каждой записи есть механик."
          />
        }
      />
    </StackScreen>
  );
}
