import { findClientByPhone } from '@domkrat/core/onlineBooking/requests';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useRows } from '../../../../sync/useCache';
import { Button, Row, Text } from '../../../../ui';
import { useRequestDecision } from '../../hooks/useRequestDecision';

interface Props {
  booking: Booking;
  onDone?: () => void;
}

function ClientMatchHint({ phone }: { phone: string }): ReactNode {
  const clients = useRows('clients');
  const client = useMemo(() => findClientByPhone(clients, phone), [clients, phone]);

  return (
    <Text variant="detail" color="secondary" align="center">
      {client
        ? `Этот телефон уже есть в базе: ${client.name}`
        : 'Новый клиент: создадим ему карточку'}
    </Text>
  );
}

export function RequestActions({ booking, onDone }: Props): ReactNode {
  const navigation = useNavigation();
  const { confirmRequest, declineRequest, isSending } = useRequestDecision(booking.id, onDone);
  const buttonProps = { variant: 'outlined', size: 'small', isDisabled: isSending } as const;

  function openForm(): void {
    onDone?.();
    navigation.navigate('BookingForm', { bookingId: booking.id });
  }

  return (
    <>
      {booking.client_id === null && booking.contact_phone !== null && (
        <ClientMatchHint phone={booking.contact_phone} />
      )}
      <Row>
        <Button {...buttonProps} fill label="Изменить" onPress={openForm} />
        <Button {...buttonProps} fill label="Отклонить" onPress={declineRequest} />
      </Row>
      <Button label="Подтвердить" size="large" isLoading={isSending} onPress={confirmRequest} />
    </>
  );
}
