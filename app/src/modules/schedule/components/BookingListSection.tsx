import type { Booking } from '@domkrat/core/schedule/schemas';
import { useState, type ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { Badge, Button, Card, ListCard, ListRow, Section, Text } from '../../../ui';
import { useBookingDescriber } from '../hooks/useBookingDescriber';
import { useSlotFormatter } from '../hooks/useSlotFormatter';
import { BookingSheet } from './BookingSheet';

interface Props {
  bookings: readonly Booking[];
  /** Without it an empty section is only its title row. */
  emptyText?: string;
  /** Omit it when nothing more can be booked. */
  onAdd?: () => void;
  children?: ReactNode;
}

/** Renders nothing when there are no bookings and the employee cannot add one. */
export function BookingListSection({ bookings, emptyText, onAdd, children }: Props): ReactNode {
  const describeBooking = useBookingDescriber();
  const formatSlot = useSlotFormatter();
  const [openedBooking, setOpenedBooking] = useState<Booking | null>(null);
  const addButton = useHasPermission('schedule.edit') && onAdd && (
    <Button
      label="+ Записать"
      accessibilityLabel="Добавить запись"
      variant="text"
      size="small"
      onPress={onAdd}
    />
  );
  if (bookings.length === 0 && !addButton) {
    return null;
  }

  function renderBooking(booking: Booking): ReactNode {
    const { timeText, resourceText } = formatSlot(booking);

    return (
      <ListRow
        key={booking.id}
        title={timeText}
        subtitle={resourceText}
        trailing={<Badge {...describeBooking(booking).state} />}
        onPress={() => setOpenedBooking(booking)}
      />
    );
  }

  return (
    <Section title="Записи" action={addButton}>
      {bookings.length > 0 && <ListCard>{bookings.map(renderBooking)}</ListCard>}
      {bookings.length === 0 && emptyText !== undefined && (
        <Card>
          <Text color="secondary">{emptyText}</Text>
        </Card>
      )}
      {children}
      {openedBooking && (
        <BookingSheet booking={openedBooking} onClose={() => setOpenedBooking(null)} />
      )}
    </Section>
  );
}
