import { formatTimeOfDay, SHORT_WEEKDAY_NAMES } from '@domkrat/core/common/dateFormat';
import { DAY_MINUTES, type TimeRange, type WorkingPattern } from '@domkrat/core/schedule/schemas';
import { DEFAULT_HOURS } from '@domkrat/core/schedule/workingHours';
import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../../device/DeviceContext';
import { Button, Chip, Column, ErrorText, ListCard, Row, SwitchField, Text } from '../../../../ui';
import { formatTimeRange } from '../../model/scheduleLabels';

interface WeekdayRowProps {
  name: string;
  hours: TimeRange | null;
  /** The hours that a day off takes when it is switched on. */
  defaultHours: TimeRange;
  error: string | undefined;
  onChange: (hours: TimeRange | null) => void;
}

function TimeChip({
  value,
  onChange,
}: {
  value: number;
  onChange: (minutes: number) => void;
}): ReactNode {
  const { TimePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime(minutes: number): void {
    setIsOpen(false);
    onChange(minutes);
  }

  return (
    <>
      <Chip label={formatTimeOfDay(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TimePicker
          value={value % DAY_MINUTES}
          onConfirm={confirmTime}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function WeekdayRow({ name, hours, defaultHours, error, onChange }: WeekdayRowProps): ReactNode {
  return (
    <Column role="group" aria-label={name} style={styles.row}>
      <Row justify="space-between">
        <View style={styles.daySwitch}>
          <SwitchField
            label={name}
            value={hours !== null}
            onChange={(isOn) => onChange(isOn ? defaultHours : null)}
          />
        </View>
        {hours ? (
          <Row gap={6}>
            <TimeChip value={hours.start} onChange={(start) => onChange({ ...hours, start })} />
            <Text color="secondary">–</Text>
            <TimeChip
              value={hours.end}
              onChange={(end) => onChange({ ...hours, end: end || DAY_MINUTES })}
            />
          </Row>
        ) : (
          <Text color="secondary">Выходной</Text>
        )}
      </Row>
      <ErrorText message={error} align="right" />
    </Column>
  );
}

export function WeeklyFields({ control }: { control: Control<WorkingPattern> }): ReactNode {
  const { value: days, onChange } = useController({ control, name: 'days' }).field;
  const formState = useFormState({ control });
  const firstHours = days.find((hours) => hours !== null) ?? DEFAULT_HOURS;

  function changeDay(dayIndex: number, hours: TimeRange | null): void {
    onChange(days.map((currentHours, index) => (index === dayIndex ? hours : currentHours)));
  }

  return (
    <>
      <ListCard>
        {SHORT_WEEKDAY_NAMES.map((name, index) => (
          <WeekdayRow
            key={name}
            name={name}
            hours={days[index] ?? null}
            defaultHours={firstHours}
            error={control.getFieldState(`days.${index}.end`, formState).error?.message}
            onChange={(hours) => changeDay(index, hours)}
          />
        ))}
      </ListCard>
      {days.some((hours) => hours && !isEqual(hours, firstHours)) && (
        <Button
          label={`Во все рабочие дни ${formatTimeRange(firstHours)}`}
          variant="outlined"
          size="small"
          onPress={() => onChange(days.map((hours) => hours && firstHours))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 4 }, daySwitch: { width: 104 } });
