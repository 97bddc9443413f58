import { formatDayAndMonth, SHORT_WEEKDAY_NAMES } from '@domkrat/core/common/dateFormat';
import { addDays, type LocalDate } from '@domkrat/core/common/localTime';
import {
  rotationPatternSchema,
  type RotationPattern,
  type WorkingPattern,
} from '@domkrat/core/schedule/schemas';
import { getPatternHours } from '@domkrat/core/schedule/workingHours';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useToday } from '../../../../common/useNow';
import { CORNER_RADII, createStylesHook } from '../../../../theme';
import {
  Card,
  FormDateField,
  FormNumberField,
  FormTimeField,
  Row,
  Section,
  Text,
} from '../../../../ui';
import { listWeekDates } from '../../model/weekLayout';

const PREVIEW_WEEK_COUNT = 3;

function RotationPreview({ pattern }: { pattern: RotationPattern }): ReactNode {
  const styles = useStyles();
  const today = useToday();

  function renderDay(date: LocalDate): ReactNode {
    const isWorkingDay = getPatternHours(pattern, date) !== null;
    const label = `${formatDayAndMonth(date)}, ${isWorkingDay ? 'рабочий' : 'выходной'}`;

    return (
      <View
        key={date}
        accessible
        aria-label={label}
        style={[styles.day, isWorkingDay && styles.workingDay]}
      >
        <Text variant="label" color={isWorkingDay ? 'onBrand' : 'secondary'}>
          {Number(date.slice(8))}
        </Text>
      </View>
    );
  }

  return (
    <Section title="Рабочие дни">
      <Card gap={4}>
        <Row gap={4}>
          {SHORT_WEEKDAY_NAMES.map((name) => (
            <Text key={name} fill variant="caption" color="secondary" align="center">
              {name}
            </Text>
          ))}
        </Row>
        {range(PREVIEW_WEEK_COUNT).map((weekIndex) => (
          <Row key={weekIndex} gap={4}>
            {listWeekDates(addDays(today, weekIndex * 7)).map(renderDay)}
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function RotationFields({ control }: { control: Control<WorkingPattern> }): ReactNode {
  const validPattern = rotationPatternSchema.safeParse(useWatch({ control })).data;

  return (
    <>
      <Row align="flex-start">
        <FormNumberField
          fill
          control={control}
          name="work_day_count"
          label="Рабочих дней"
          inputMode="numeric"
        />
        <FormNumberField
          fill
          control={control}
          name="rest_day_count"
          label="Выходных"
          inputMode="numeric"
        />
      </Row>
      <Row align="flex-start">
        <FormTimeField fill control={control} name="hours.start" label="Начало дня" />
        <FormTimeField fill control={control} name="hours.end" label="Конец дня" />
      </Row>
      <FormDateField control={control} name="start_date" label="Первый день после выходных" />
      {validPattern && <RotationPreview pattern={validPattern} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: { flex: 1, alignItems: 'center', paddingVertical: 9, borderRadius: CORNER_RADII.badge },
  workingDay: { backgroundColor: colors.brand },
}));
