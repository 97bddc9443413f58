import { formatDuration, formatTime } from '@domkrat/core/common/dateFormat';
import type { LocalDate } from '@domkrat/core/common/localTime';
import type { Slot } from '@domkrat/core/schedule/schemas';
import { SEARCH_DAY_COUNT } from '@domkrat/core/schedule/slotSearch';
import { union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../common/useNow';
import { CORNER_RADII, createStylesHook, SCREEN_PADDING } from '../../../theme';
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
import { ANY_RESOURCE, useSlotSearch } from '../hooks/useSlotSearch';
import { formatDayTitle, formatShortName } from '../model/scheduleLabels';
import { WeekStrip } from './WeekStrip';

const DURATION_PRESETS = [30, 60, 90, 120, 180, 240, 360, 480];

interface Props {
  initialDurationMinutes: number;
  /** A past date is replaced by today. */
  initialDate: LocalDate;
  ignoredBookingId?: string;
  onSelect: (slot: Slot) => void;
  onClose: () => void;
}

export function SlotSearchSheet({
  initialDurationMinutes,
  initialDate,
  ignoredBookingId,
  onSelect,
  onClose,
}: Props): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const formatSlot = useSlotFormatter();
  const { mechanics, bays, timeZone } = useSchedule();
  const {
    durationMinutes,
    setDurationMinutes,
    date,
    setSelectedDate,
    mechanicFilter,
    setMechanicFilter,
    bayFilter,
    setBayFilter,
    slots,
    slotDate,
  } = useSlotSearch(initialDurationMinutes, initialDate, ignoredBookingId);

  const durationOptions = union(DURATION_PRESETS, [initialDurationMinutes])
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatDuration(value) }));
  const anyOption = { value: ANY_RESOURCE, label: 'Любой' };
  const mechanicOptions = mechanics.map(({ id, name }) => ({ value: id, label: name }));
  const mechanicNames = mechanics.map(({ name }) => name);
  const bayOptions = bays.map(({ id, name }) => ({ value: id, label: name }));

  function selectSlot(slot: Slot): void {
    onClose();
    onSelect(slot);
  }

  function renderSlot(slot: Slot): ReactNode {
    const { timeText, resourceText } = formatSlot(slot);
    const mechanicName = mechanics.find(({ id }) => id === slot.mechanic_id)?.name ?? '';
    const bay = bays.find(({ id }) => id === slot.bay_id);

    return (
      <PressableView
        key={slot.start}
        aria-label={`${timeText}, ${resourceText}`}
        onPress={() => selectSlot(slot)}
        style={styles.slot}
      >
        <Text variant="heading" color="brandText">
          {formatTime(slot.start, timeZone)}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {formatShortName(mechanicName, mechanicNames)}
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
      <View style={styles.dates}>
        <WeekStrip
          date={date}
          isDateHighlighted
          onSelectDay={setSelectedDate}
          onChangeWeek={setSelectedDate}
        />
      </View>
      <View style={styles.results}>
        {slotDate !== undefined && slotDate !== date && (
          <Text variant="detail" color="warning">
            В этот день такого окна нет. Ближайшее время:
          </Text>
        )}
        {slotDate ? (
          <Section title={formatDayTitle(slotDate, today)}>
            <Row wrap align="stretch">
              {slots.map(renderSlot)}
            </Row>
          </Section>
        ) : (
          <Notice
            tone="neutral"
            title={`Нет такого окна на ${SEARCH_DAY_COUNT} дней вперёд`}
            message="Выберите другого механика или разбейте работу на несколько записей."
          />
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  dates: { marginHorizontal: -SCREEN_PADDING, marginVertical: -6 },
  // Holds four rows, so the controls above stay in position when the number of slots changes.
  results: { minHeight: 356, gap: 8 },
  slot: {
    width: '31.4%',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: CORNER_RADII.tile,
    backgroundColor: colors.brandTint,
  },
}));
