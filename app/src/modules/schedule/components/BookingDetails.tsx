import { formatPhone } from '@domkrat/core/common/phone';
import { listJobParts } from '@domkrat/core/schedule/jobs';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { Badge, CallButton, Column, ListRow, Notice, Row } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { formatOrderNumber } from '../../orders/model/orderLabels';
import { StoredTyreSets } from '../../tyreSets/components/StoredTyreSets';
import { useBookingDescriber } from '../hooks/useBookingDescriber';
import { JobPartRows } from './JobPartRows';

interface Props {
  booking: Booking;
  /** Called before another screen opens. */
  onLeave?: () => void;
}

export function BookingDetails({ booking, onLeave }: Props): ReactNode {
  const navigation = useNavigation();
  const parts = listJobParts(useRows('bookings'), booking);
  const { order, vehicle, clientName, phone, workText, state } = useBookingDescriber()(booking);
  const orderId = booking.order_id;
  const clientId = (order ?? booking).client_id;

  function openOrder(id: string): void {
    onLeave?.();
    navigation.navigate('Order', { orderId: id });
  }

  function openClient(id: string): void {
    onLeave?.();
    navigation.navigate('ClientCard', { clientId: id });
  }

  return (
    <>
      <Row>
        {vehicle && <PlateBadge vehicle={vehicle} />}
        <Badge label={state.label} tone={state.tone} />
      </Row>
      <Column>
        <JobPartRows slots={parts} />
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
      <StoredTyreSets clientId={clientId} vehicleId={vehicle?.id} onLeave={onLeave} />
      {booking.notes !== '' && <Notice tone="neutral" message={booking.notes} />}
    </>
  );
}
