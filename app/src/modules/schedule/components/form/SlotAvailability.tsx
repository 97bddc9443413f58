import { findConflictingBooking, getDurationMinutes } from '@domkrat/core/schedule/bookings';
import type { Slot } from '@domkrat/core/schedule/schemas';
import { findFreeSlots } from '@domkrat/core/schedule/slotSearch';
import { isWithinWorkingHours } from '@domkrat/core/schedule/workingHours';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useDateTimeFormatter, useNow } from '../../../../common/useNow';
import { Chip, Icon, Row, Text } from '../../../../ui';
import { useSchedule } from '../../hooks/useSchedule';
import { useSlotFormatter } from '../../hooks/useSlotFormatter';
import { formatShortName, formatSlotTimes } from '../../model/scheduleLabels';

const ALTERNATIVE_COUNT = 2;

function StatusLine({
  color,
  text,
}: {
  color: 'success' | 'warning' | 'error';
  text: string;
}): ReactNode {
  return (
    <Row gap={6} aria-live="polite">
      <Icon
        icon={color === 'success' ? CheckCircleIcon : WarningCircleIcon}
        size={18}
        color={color}
      />
      <Text fill variant="label" color={color}>
        {text}
      </Text>
    </Row>
  );
}

interface Props {
  slot: Slot;
  bookingId: string;
  onSelectAlternative: (slot: Slot) => void;
}

/** Checks `slot` against the cache, and offers the nearest free slots when it is occupied. */
export function SlotAvailability({ slot, bookingId, onSelectAlternative }: Props): ReactNode {
  const schedule = useSchedule();
  const now = useNow();
  const formatDateTime = useDateTimeFormatter();
  const { timeText } = useSlotFormatter()(slot);

  if (!slot.mechanic_id) {
    return null;
  }

  const conflictingBooking = findConflictingBooking(schedule.bookings, slot, bookingId);
  if (!conflictingBooking) {
    if (Date.parse(slot.end) <= now) {
      return <StatusLine color="warning" text={`${timeText} — время уже прошло`} />;
    }
    return isWithinWorkingHours(schedule, slot) ? (
      <StatusLine color="success" text={`${timeText} — свободно`} />
    ) : (
      <StatusLine color="warning" text={`${timeText} — вне графика механика`} />
    );
  }

  const resourceLabel = conflictingBooking.mechanic_id === slot.mechanic_id ? 'Механик' : 'Пост';
  const alternatives = findFreeSlots(schedule, {
    durationMinutes: getDurationMinutes(slot),
    earliestStart: Math.max(now, Date.parse(slot.start)),
    mechanicIds: schedule.mechanicIds,
    bayIds: slot.bay_id ? schedule.bays.map(({ id }) => id) : [],
    limit: ALTERNATIVE_COUNT,
    ignoredBookingId: bookingId,
  });

  function formatAlternative({ mechanic_id, start }: Slot): string {
    const mechanicName = schedule.mechanics.find(({ id }) => id === mechanic_id)?.name ?? '';
    const allNames = schedule.mechanics.map(({ name }) => name);
    return `${formatShortName(mechanicName, allNames)}, ${formatDateTime(start)}`;
  }

  return (
    <>
      <StatusLine
        color="error"
        text={`${resourceLabel} занят ${formatSlotTimes(conflictingBooking, schedule.timeZone)}`}
      />
      <Row wrap>
        {alternatives.map((alternative) => (
          <Chip
            key={alternative.mechanic_id + alternative.start}
            label={formatAlternative(alternative)}
            onPress={() => onSelectAlternative(alternative)}
          />
        ))}
      </Row>
    </>
  );
}
