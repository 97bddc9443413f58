import { formatDuration, formatTime } from '@domkrat/core/common/dateFormat';
import { getDayStart, getLocalDate, type LocalDate } from '@domkrat/core/common/localTime';
import type { Slot } from '@domkrat/core/schedule/schemas';
import { findFreeSlots, SEARCH_DAY_COUNT } from '@domkrat/core/schedule/slotSearch';
import { groupBy, union } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useNow, useToday } from '../../../common/useNow';
import { CORNER_RADII, createStylesHook } from '../../../theme';
import {
  ChipGroup,
  Notice,
  PressableView,
  Row,
  Section,
  SelectField,
  Sheet,
  Text,
} from '../../../ui';
import { useSchedule } from '../hooks/useSchedule';
import { useSlotFormatter } from '../hooks/useSlotFormatter';
import { formatDayTitle } from '../scheduleLabels';

const DURATION_PRESETS = [30, 60, 90, 120, 180, 240, 360, 480];
const SLOT_COUNT = 12;
const ANY_RESOURCE = 'any';

interface Props {
  initialDurationMinutes: number;
  /** The search starts on this date, or now if that is later. */
  firstDate: LocalDate;
  ignoredBookingId?: string;
  onSelect: (slot: Slot) => void;
  onClose: () => void;
}

export function SlotSearchSheet({
  initialDurationMinutes,
  firstDate,
  ignoredBookingId,
  onSelect,
  onClose,
}: Props): ReactNode {
  const styles = useStyles();
  const schedule = useSchedule();
  const now = useNow();
  const today = useToday();
  const formatSlot = useSlotFormatter();
  const [durationMinutes, setDurationMinutes] = useState(initialDurationMinutes);
  const [mechanicFilter, setMechanicFilter] = useState(ANY_RESOURCE);
  const [bayFilter, setBayFilter] = useState<string | null>(ANY_RESOURCE);
  const { mechanics, mechanicIds, bays, timeZone } = schedule;

  const slots = findFreeSlots(schedule, {
    durationMinutes,
    earliestStart: Math.max(now, getDayStart(firstDate, timeZone).getTime()),
    mechanicIds: mechanicFilter === ANY_RESOURCE ? mechanicIds : [mechanicFilter],
    bayIds: bays.map(({ id }) => id).filter((id) => bayFilter === ANY_RESOURCE || id === bayFilter),
    limit: SLOT_COUNT,
    ignoredBookingId,
  });
  const slotsByDate = groupBy(slots, (slot) => getLocalDate(slot.start, timeZone));

  const durationOptions = union(DURATION_PRESETS, [initialDurationMinutes])
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatDuration(value) }));
  const anyOption = { value: ANY_RESOURCE, label: 'Любой' };
  const mechanicOptions = mechanics.map(({ id, name }) => ({ value: id, label: name }));
  const bayOptions = bays.map(({ id, name }) => ({ value: id, label: name }));

  function selectSlot(slot: Slot): void {
    onClose();
    onSelect(slot);
  }

  function renderSlot(slot: Slot): ReactNode {
    const { timeText, resourceText } = formatSlot(slot);
    const bay = bays.find(({ id }) => id === slot.bay_id);

    return (
      <PressableView
        key={slot.mechanic_id + slot.start}
        aria-label={`${timeText}, ${resourceText}`}
        onPress={() => selectSlot(slot)}
        style={styles.slot}
      >
        <Text variant="heading" color="brandText">
          {formatTime(slot.start, timeZone)}
          <Text variant="detail" color="secondary">{` до ${formatTime(slot.end, timeZone)}`}</Text>
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {mechanics.find(({ id }) => id === slot.mechanic_id)?.name}
        </Text>
        {bay && (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {bay.name}
          </Text>
        )}
      </PressableView>
    );
  }

  return (
    <Sheet title="Свободное время" onClose={onClose}>
      <ChipGroup
        layout="wrap"
        options={durationOptions}
        value={durationMinutes}
        onChange={setDurationMinutes}
      />
      <Row align="flex-start">
        <SelectField
          fill
          label="Механик"
          options={[anyOption, ...mechanicOptions]}
          value={mechanicFilter}
          onChange={setMechanicFilter}
        />
        {bays.length > 0 && (
          <SelectField
            fill
            label="Пост"
            options={[anyOption, { value: null, label: 'Не нужен' }, ...bayOptions]}
            value={bayFilter}
            onChange={setBayFilter}
          />
        )}
      </Row>
      {Object.entries(slotsByDate).map(([date, dateSlots]) => (
        <Section key={date} title={formatDayTitle(date, today)}>
          <Row wrap align="stretch">
            {dateSlots.map(renderSlot)}
          </Row>
        </Section>
      ))}
      {slots.length === 0 && (
        <Notice
          tone="neutral"
          title={`Нет такого окна на ${SEARCH_DAY_COUNT} дней вперёд`}
          message="Выберите другого механика или разбейте работу на несколько записей."
        />
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  slot: {
    width: '48.5%',
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: CORNER_RADII.tile,
    backgroundColor: colors.brandTint,
  },
}));
