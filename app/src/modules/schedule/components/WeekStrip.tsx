import { formatDayAndMonth, formatWeekday } from '@domkrat/core/common/dateFormat';
import { addDays, type LocalDate } from '@domkrat/core/common/localTime';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { CORNER_RADII, createStylesHook, MIN_TOUCH_SIZE } from '../../../theme';
import { Icon, PressableView, Row, Text } from '../../../ui';
import { listWeekDates } from '../model/weekLayout';

/** Equals the inset of the week view's cells, so that the dates are their column headers. */
const ARROW_WIDTH = 33;

interface Props {
  date: LocalDate;
  /** False in the week view. */
  isDateHighlighted: boolean;
  onSelectDay: (date: LocalDate) => void;
  onChangeWeek: (date: LocalDate) => void;
}

export function WeekStrip({
  date,
  isDateHighlighted,
  onSelectDay,
  onChangeWeek,
}: Props): ReactNode {
  const styles = useStyles();
  const today = useToday();

  function renderDay(day: LocalDate): ReactNode {
    const isSelected = isDateHighlighted && day === date;
    const color = isSelected ? 'onBrand' : 'text';

    return (
      <PressableView
        key={day}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDayAndMonth(day) + (day === today ? ', сегодня' : '')}
        onPress={() => onSelectDay(day)}
        style={[styles.day, day === today && styles.today, isSelected && styles.selectedDay]}
      >
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
          {formatWeekday(day)}
        </Text>
        <Text variant="strong" color={color} maxFontSizeMultiplier={1.3}>
          {Number(day.slice(8))}
        </Text>
      </PressableView>
    );
  }

  return (
    <Row gap={0} style={styles.strip}>
      <PressableView
        aria-label="Предыдущая неделя"
        hitSlop={6}
        onPress={() => onChangeWeek(addDays(date, -7))}
        style={styles.arrow}
      >
        <Icon icon={CaretLeftIcon} size={18} color="secondary" />
      </PressableView>
      {listWeekDates(date).map(renderDay)}
      <PressableView
        aria-label="Следующая неделя"
        hitSlop={6}
        onPress={() => onChangeWeek(addDays(date, 7))}
        style={styles.arrow}
      >
        <Icon icon={CaretRightIcon} size={18} color="secondary" />
      </PressableView>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { paddingTop: 4, paddingBottom: 8 },
  arrow: {
    width: ARROW_WIDTH,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.tile,
  },
  today: { borderWidth: 1.5, borderColor: colors.brand },
  selectedDay: { backgroundColor: colors.brand },
}));
