import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatCount } from '@domkrat/core/common/numberFormat';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { useMemo, useState, type ReactNode } from 'react';
import { useNow } from '../../../common/useNow';
import { useRow, useTable } from '../../../sync/useCache';
import { OptionSheet } from '../../../ui';
import { useBookingDescriber } from '../hooks/useBookingDescriber';
import { useSchedule } from '../hooks/useSchedule';
import { useSlotFormatter } from '../hooks/useSlotFormatter';
import { listOverrunBookings } from '../model/bookingFlags';
import { ExtensionSheet } from './ExtensionSheet';
import { ScheduleStrip } from './ScheduleStrip';

/** Offers to extend the bookings whose time has run out before the work is ready. */
export function OverrunStrip(): ReactNode {
  const schedule = useSchedule();
  const orders = useTable('work_orders');
  const now = useNow();
  const describeBooking = useBookingDescriber();
  const formatSlot = useSlotFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedBooking = useRow('bookings', selectedId);

  const bookings = useMemo(
    () => listOverrunBookings(schedule, orders, now),
    [schedule, orders, now],
  );
  const options = bookings.map((booking) => {
    const { vehicle, vehicleName, clientName } = describeBooking(booking);
    const { timeText, resourceText } = formatSlot(booking);
    return {
      value: booking.id,
      label: vehicleName || clientName,
      description: `${joinDetails([vehicle?.plate, timeText])}\n${resourceText}`,
    };
  });
  const onlyOption = options.length === 1 ? options[0] : undefined;

  return (
    <>
      {options.length > 0 && (
        <ScheduleStrip
          tone="warning"
          icon={ClockCountdownIcon}
          text={
            onlyOption
              ? `${onlyOption.label}: время вышло`
              : formatCount(options.length, [
                  'работа затянулась',
                  'работы затянулись',
                  'работ затянулись',
                ])
          }
          actionLabel="Продлить"
          onPress={() => (onlyOption ? setSelectedId(onlyOption.value) : setIsPickerOpen(true))}
        />
      )}
      {isPickerOpen && (
        <OptionSheet
          title="Какую работу продлить?"
          options={options}
          onSelect={setSelectedId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {selectedBooking && (
        <ExtensionSheet booking={selectedBooking} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
