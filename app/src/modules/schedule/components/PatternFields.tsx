import { SHORT_WEEKDAY_NAMES, WEEKDAY_NAMES } from '@domkrat/core/common/dateFormat';
import type { WorkingPattern } from '@domkrat/core/schedule/schemas';
import { DEFAULT_HOURS } from '@domkrat/core/schedule/workingHours';
import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import {
  Button,
  Chip,
  FieldFrame,
  FormDateField,
  FormNumberField,
  FormTimeField,
  Row,
  TimeField,
} from '../../../ui';

interface Props {
  control: Control<WorkingPattern>;
}

export function WeeklyFields({ control }: Props): ReactNode {
  const { value: days, onChange } = useController({ control, name: 'days' }).field;
  const formState = useFormState({ control });
  const firstHours = days.find((hours) => hours !== null) ?? DEFAULT_HOURS;
  const hasDifferentHours = days.some((hours) => hours && !isEqual(hours, firstHours));

  function changeDay(dayIndex: number, hours: (typeof days)[number]): void {
    onChange(days.map((currentHours, index) => (index === dayIndex ? hours : currentHours)));
  }

  return (
    <>
      <FieldFrame label="Рабочие дни">
        <Row wrap>
          {SHORT_WEEKDAY_NAMES.map((name, index) => (
            <Chip
              key={name}
              label={name}
              isSelected={!!days[index]}
              onPress={() => changeDay(index, days[index] ? null : firstHours)}
            />
          ))}
        </Row>
      </FieldFrame>
      {days.map(
        (hours, index) =>
          hours && (
            <Row key={index} align="flex-start">
              <TimeField
                fill
                label={`${WEEKDAY_NAMES[index]}, с`}
                value={hours.start}
                onChange={(start) => changeDay(index, { ...hours, start })}
              />
              <TimeField
                fill
                label="до"
                value={hours.end}
                error={control.getFieldState(`days.${index}.end`, formState).error?.message}
                onChange={(end) => changeDay(index, { ...hours, end })}
              />
            </Row>
          ),
      )}
      {hasDifferentHours && (
        <Button
          label="Всем дням — часы первого"
          variant="outlined"
          size="small"
          onPress={() => onChange(days.map((hours) => hours && firstHours))}
        />
      )}
    </>
  );
}

export function RotationFields({ control }: Props): ReactNode {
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
      <FormDateField
        control={control}
        name="start_date"
        label="Первый рабочий день"
        hint="Любой день выхода после выходных: от него считается чередование"
      />
    </>
  );
}
