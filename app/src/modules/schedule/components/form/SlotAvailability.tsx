import { formatCount } from '@domkrat/core/common/numberFormat';
import { findConflictingBooking, getDurationMinutes } from '@domkrat/core/schedule/bookings';
import { MAX_BOOKING_MINUTES, type Slot } from '@domkrat/core/schedule/schemas';
import { findFreeSlots } from '@domkrat/core/schedule/slotSearch';
import { isWithinWorkingHours } from '@domkrat/core/schedule/workingHours';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { formatShortName } from '../../../../common/formatShortName';
import { useDateTimeFormatter, useNow } from '../../../../common/useNow';
import { Chip, Icon, Row, Text } from '../../../../ui';
import type { BookingForm } from '../../hooks/useBookingForm';
import { useSchedule } from '../../hooks/useSchedule';
import { useJobFormatter, useSlotFormatter } from '../../hooks/useSlotFormatter';
import { spreadFormJob } from '../../model/formSlots';
import { formatSlotTimes, NO_FREE_TIME_MESSAGE } from '../../model/scheduleLabels';

const ALTERNATIVE_COUNT = 2;

function StatusLine({
  color,
  text,
  fill,
}: {
  color: 'success' | 'warning' | 'error';
  text: string;
  fill?: boolean;
}): ReactNode {
  return (
    <Row fill={fill} gap={6} aria-live="polite">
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

/** Offers the nearest free slots in place of an occupied one. */
function SlotAlternatives({ form, slot }: { form: BookingForm; slot: Slot }): ReactNode {
  const { schedule, values } = form;
  const { mechanics } = useSchedule();
  const now = useNow();
  const formatDateTime = useDateTimeFormatter();

  const canSpread = (spreadFormJob(schedule, values)?.length ?? 0) > 1;
  const alternatives = findFreeSlots(schedule, {
    durationMinutes: getDurationMinutes(slot),
    earliestStart: Math.max(now, Date.parse(slot.start)),
    mechanicIds: schedule.mechanicIds,
    bayIds: values.is_bay_chosen && slot.bay_id === null ? [] : schedule.bayIds,
    limit: ALTERNATIVE_COUNT,
  });

  function formatAlternative({ mechanic_id, start }: Slot): string {
    const mechanicName = mechanics.find(({ id }) => id === mechanic_id)?.name ?? '';
    const allNames = mechanics.map(({ name }) => name);
    return `${formatShortName(mechanicName, allNames)}, ${formatDateTime(start)}`;
  }

  return (
    <Row wrap>
      {alternatives.map((alternative) => (
        <Chip
          key={alternative.mechanic_id + alternative.start}
          label={formatAlternative(alternative)}
          onPress={() => form.selectSlot(alternative)}
        />
      ))}
      {canSpread && (
        <Chip label="Разбить на части" onPress={() => form.changeTime({ is_spread: true })} />
      )}
    </Row>
  );
}

function SingleSlotStatus({ form, slot }: { form: BookingForm; slot: Slot }): ReactNode {
  const { schedule, values } = form;
  const now = useNow();
  const { timeText } = useSlotFormatter()(slot);
  const conflictingBooking = findConflictingBooking(schedule.bookings, slot);

  if (!schedule.mechanicIds.includes(slot.mechanic_id)) {
    return <StatusLine color="warning" text="Выберите механика" />;
  }
  if (values.duration_minutes > MAX_BOOKING_MINUTES) {
    return <StatusLine color="error" text={NO_FREE_TIME_MESSAGE} />;
  }
  if (conflictingBooking) {
    const resourceLabel = conflictingBooking.mechanic_id === slot.mechanic_id ? 'Механик' : 'Пост';
    return (
      <>
        <StatusLine
          color="error"
          text={`${resourceLabel} занят ${formatSlotTimes(conflictingBooking, schedule.timeZone)}`}
        />
        <SlotAlternatives form={form} slot={slot} />
      </>
    );
  }
  if (Date.parse(slot.end) <= now) {
    return <StatusLine color="warning" text={`${timeText} — время уже прошло`} />;
  }
  if (!isWithinWorkingHours(schedule, slot)) {
    return (
      <Row>
        <StatusLine fill color="warning" text={`${timeText} — вне графика механика`} />
        <Chip label="В рабочее время" onPress={() => form.changeTime({ is_spread: true })} />
      </Row>
    );
  }

  return slot.bay_id === null && !values.is_bay_chosen && schedule.bayIds.length > 0 ? (
    <StatusLine color="warning" text={`${timeText} — все посты заняты`} />
  ) : (
    <StatusLine color="success" text={`${timeText} — свободно`} />
  );
}

/** Checks the form's slots against the cache. */
export function SlotAvailability({ form, slots }: { form: BookingForm; slots: Slot[] }): ReactNode {
  const { timeText } = useJobFormatter()(slots);
  const [slot, secondSlot] = slots;
  if (!secondSlot) {
    return slot && <SingleSlotStatus form={form} slot={slot} />;
  }

  return (
    <Row>
      <StatusLine
        fill
        color="success"
        text={`${timeText}, ${formatCount(slots.length, ['часть', 'части', 'частей'])}`}
      />
      {form.values.duration_minutes <= MAX_BOOKING_MINUTES && (
        <Chip label="Без перерыва" onPress={() => form.changeTime({ is_spread: false })} />
      )}
    </Row>
  );
}
