import { hasNewTime, type JobChange } from '@domkrat/core/schedule/jobs';
import { lowerFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTable } from '../../../sync/useCache';
import { CallButton, Column, ListCard, ListRow, Row } from '../../../ui';
import { useBookingDescriber } from '../hooks/useBookingDescriber';
import { useJobFormatter } from '../hooks/useSlotFormatter';

/** Lists each client with the previous and the new time, and a button to call them. */
export function JobChangeList({ changes }: { changes: JobChange[] }): ReactNode {
  const bookings = useTable('bookings');
  const describeBooking = useBookingDescriber();
  const formatJob = useJobFormatter();

  function renderChange(change: JobChange): ReactNode {
    const booking = bookings.get(change.booking_id);
    if (!booking) {
      return null;
    }

    const { clientName, phone } = describeBooking(booking);
    const { timeText, resourceText } = formatJob(change.slots);
    const previousText = formatJob(change.expected_slots).timeText;
    const subtitle = hasNewTime(change)
      ? `${timeText}\nБыло: ${lowerFirst(previousText)}`
      : `Время то же\n${resourceText}`;

    return (
      <Row key={booking.id}>
        <Column fill>
          <ListRow title={clientName} subtitle={subtitle} />
        </Column>
        {phone !== null && hasNewTime(change) && <CallButton phone={phone} />}
      </Row>
    );
  }

  return <ListCard>{changes.map(renderChange)}</ListCard>;
}
