import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ListCard, ListRow, StackScreen, StateMessage, VirtualList } from '../../../ui';
import { BookingSheet } from '../components/BookingSheet';
import { useBookingDescriber } from '../hooks/useBookingDescriber';
import { useOpenRequests } from '../hooks/useOpenRequests';
import { useSlotFormatter } from '../hooks/useSlotFormatter';

export function BookingRequestsScreen(): ReactNode {
  const requests = useOpenRequests();
  const describeBooking = useBookingDescriber();
  const formatSlot = useSlotFormatter();
  const [openedBooking, setOpenedBooking] = useState<Booking | null>(null);

  function renderRequest(booking: Booking): ReactElement {
    const { clientName, vehicleName, workText } = describeBooking(booking);

    return (
      <ListCard>
        <ListRow
          icon={GlobeIcon}
          title={formatSlot(booking).timeText}
          subtitle={joinDetails([clientName, vehicleName, workText || booking.notes])}
          onPress={() => setOpenedBooking(booking)}
        />
      </ListCard>
    );
  }

  return (
    <StackScreen title="Заявки с сайта">
      <VirtualList
        rows={requests}
        renderRow={renderRequest}
        emptyState={
          <StateMessage
            icon={GlobeIcon}
            title="Все заявки разобраны"
            hint="О новой заявке придёт уведомление."
          />
        }
      />
      {openedBooking && (
        <BookingSheet booking={openedBooking} onClose={() => setOpenedBooking(null)} />
      )}
    </StackScreen>
  );
}
