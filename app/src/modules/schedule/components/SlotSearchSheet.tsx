import { formatDuration, formatTime } from '@domkrat/core/common/dateFormat';
import { addMilliseconds, MINUTE_MS } from '@domkrat/core/common/localTime';
import type { Slot } from '@domkrat/core/schedule/schemas';
import { SEARCH_DAY_COUNT } from '@domkrat/core/schedule/slotSearch';
import type { BookableSchedule } from '@domkrat/core/schedule/workingHours';
import { union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatShortName } from '../../../common/formatShortName';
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
import { ANY_RESOURCE, useSlotSearch, type SlotFilter } from '../hooks/useSlotSearch';
import { formatDayTitle } from '../model/scheduleLabels';
import { JobPlanList } from './JobPlanList';
import { WeekStrip } from './WeekStrip';

const DURATION_PRESETS = [30, 60, 90, 120, 180, 240, 360, 480, 960];

interface Props {
  schedule: BookableSchedule;
  initialFilter: SlotFilter;
  /** A job of several parts is passed as its first slot with the whole duration. */
  onSelect: (slot: Slot) => void;
  onClose: () => void;
}

export function SlotSearchSheet({ schedule, initialFilter, onSelect, onClose }: Props): ReactNode {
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
    spreadPlans,
  } = useSlotSearch(schedule, initialFilter);

  const durationOptions = union(DURATION_PRESETS, [initialFilter.durationMinutes])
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

  function selectPlan([firstSlot]: Slot[]): void {
    if (firstSlot) {
      selectSlot({
        ...firstSlot,
        end: addMilliseconds(firstSlot.start, durationMinutes * MINUTE_MS),
      });
    }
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
        {slotDate && (
          <Section title={formatDayTitle(slotDate, today)}>
            <Row wrap align="stretch">
              {slots.map(renderSlot)}
            </Row>
          </Section>
        )}
        {spreadPlans.length > 0 && (
          <Section title="В несколько частей">
            <JobPlanList plans={spreadPlans} onSelect={selectPlan} />
          </Section>
        )}
        {!slotDate && spreadPlans.length === 0 && (
          <Notice
            tone="neutral"
            title={`Нет такого окна на ${SEARCH_DAY_COUNT} дней вперёд`}
            message="Выберите другого механика, пост или более позднюю дату."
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
