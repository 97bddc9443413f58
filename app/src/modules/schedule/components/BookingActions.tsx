import { isActiveBooking } from '@domkrat/core/schedule/bookings';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useNow } from '../../../common/useNow';
import { Button, Row } from '../../../ui';
import { useBookingDescriber } from '../hooks/useBookingDescriber';
import { useBookingStatusActions } from '../hooks/useBookingStatusActions';
import { ProgressButton } from './ProgressButton';

interface Props {
  booking: Booking;
  onDone?: () => void;
}

/** The actions that need `schedule.edit`. */
export function BookingActions({ booking, onDone }: Props): ReactNode {
  const navigation = useNavigation();
  const { isAwaitingArrival } = useBookingDescriber()(booking);
  const hasStarted = Date.parse(booking.start) <= useNow();
  const canMarkNoShow = isAwaitingArrival && hasStarted;
  const { releaseSlot, restoreBooking, isSending } = useBookingStatusActions(booking.id, onDone);

  function openForm(): void {
    onDone?.();
    navigation.navigate('BookingForm', { bookingId: booking.id });
  }

  if (!isActiveBooking(booking)) {
    return (
      <Button
        label="Восстановить запись"
        variant="outlined"
        isLoading={isSending}
        onPress={restoreBooking}
      />
    );
  }

  const buttonProps = {
    variant: 'outlined',
    size: 'small',
    fill: true,
    isDisabled: isSending,
  } as const;
  return (
    <>
      <Row>
        <Button {...buttonProps} label="Изменить" onPress={openForm} />
        {canMarkNoShow && (
          <Button {...buttonProps} label="Не приехал" onPress={() => releaseSlot('no_show')} />
        )}
        <Button
          {...buttonProps}
          label={canMarkNoShow ? 'Отменить' : 'Отменить запись'}
          accessibilityLabel="Отменить запись"
          onPress={() => releaseSlot('cancelled')}
        />
      </Row>
      <ProgressButton booking={booking} onDone={onDone} />
    </>
  );
}
