import { formatPhone } from '@domkrat/core/common/phone';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import { usePermissions, useRow } from '../../../sync/useCache';
import { Badge, CallButton, Column, ListRow, Notice, Row, Sheet } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { formatOrderNumber } from '../../orders/model/orderLabels';
import { useBookingTables } from '../hooks/useBookingTables';
import { useSlotFormatter } from '../hooks/useSlotFormatter';
import { describeBooking } from '../model/describeBooking';
import { ArrivalButton } from './ArrivalButton';
import { BookingActions } from './BookingActions';

interface Props {
  /** The cached row replaces it when there is one, so that the sheet follows later changes. */
  booking: Booking;
  onClose: () => void;
}

export function BookingSheet({ booking: openedBooking, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const permissions = usePermissions();
  const booking = useRow('bookings', openedBooking.id) ?? openedBooking;
  const { timeText, resourceText } = useSlotFormatter()(booking);
  const { order, vehicle, vehicleName, clientName, phone, workText, state, isAwaitingArrival } =
    describeBooking(booking, useBookingTables());

  const orderId = booking.order_id;
  const clientId = (order ?? booking).client_id;
  const canRecordArrival = isAwaitingArrival && permissions.has('orders.edit');
  const canEdit = permissions.has('schedule.edit');

  function openOrder(id: string): void {
    onClose();
    navigation.navigate('Order', { orderId: id });
  }

  function openClient(id: string): void {
    onClose();
    navigation.navigate('ClientCard', { clientId: id });
  }

  const footer = (canRecordArrival || canEdit) && (
    <>
      {canEdit && (
        <BookingActions booking={booking} isAwaitingArrival={isAwaitingArrival} onDone={onClose} />
      )}
      {canRecordArrival && <ArrivalButton booking={booking} size="large" onArrived={onClose} />}
    </>
  );

  return (
    <Sheet title={vehicleName || clientName} onClose={onClose} footer={footer}>
      <Row>
        {vehicle && <PlateBadge vehicle={vehicle} />}
        <Badge label={state.label} tone={state.tone} />
      </Row>
      <Column>
        <ListRow icon={ClockIcon} title={timeText} subtitle={resourceText} />
        {workText !== '' && <ListRow icon={WrenchIcon} title={workText} />}
        <Row>
          <Column fill>
            <ListRow
              icon={UserIcon}
              title={clientName}
              subtitle={phone ? formatPhone(phone) : undefined}
              trailing={null}
              onPress={clientId ? () => openClient(clientId) : undefined}
            />
          </Column>
          {phone !== null && <CallButton phone={phone} />}
        </Row>
        {orderId !== null && (
          <ListRow
            icon={ClipboardTextIcon}
            title={order?.number ? `Заказ ${formatOrderNumber(order)}` : 'Заказ'}
            onPress={() => openOrder(orderId)}
          />
        )}
      </Column>
      {booking.notes !== '' && <Notice tone="neutral" message={booking.notes} />}
    </Sheet>
  );
}
