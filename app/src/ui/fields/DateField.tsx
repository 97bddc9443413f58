import { formatDate, formatTimeOfDay } from '@domkrat/core/common/dateFormat';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../common/useNow';
import { useDevice } from '../../device/DeviceContext';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

const NOON_MINUTES = 12 * 60;

export interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...props
}: DateFieldProps): ReactNode {
  const { DatePicker } = useDevice();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date: LocalDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        icon={CalendarBlankIcon}
        valueText={value ? formatDate(value, today) : undefined}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <DatePicker
          value={value ?? today}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export interface TimeFieldProps extends FieldProps {
  /** Minutes after midnight. */
  value: number | null;
  onChange: (minutes: number) => void;
}

export function TimeField({ value, onChange, ...props }: TimeFieldProps): ReactNode {
  const { TimePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime(minutes: number): void {
    setIsOpen(false);
    onChange(minutes);
  }

  return (
    <>
      <PickerField
        icon={ClockIcon}
        valueText={value === null ? undefined : formatTimeOfDay(value)}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <TimePicker
          value={(value ?? NOON_MINUTES) % (24 * 60)}
          onConfirm={confirmTime}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
