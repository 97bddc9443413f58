import type { LocalDate } from '@domkrat/core/common/localTime';
import type { ReactNode } from 'react';
import DateTimePickerModal, {
  type ReactNativeModalDateTimePickerProps,
} from 'react-native-modal-datetime-picker';
import { useThemeColors, useIsDarkTheme } from '../../theme';
import type { DatePickerProps, TimePickerProps } from '../deviceAdapters';

// The system pickers work in the device's time zone, which can differ from the organisation's,
// so these functions use only the wall-clock fields of a Date.
function createDeviceDate(date: LocalDate, time: string): Date {
  return new Date(`${date}T${time}`);
}

function getDeviceLocalDate(date: Date): LocalDate {
  const utcDate = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return utcDate.toISOString().slice(0, 10);
}

function SystemPicker(props: ReactNativeModalDateTimePickerProps): ReactNode {
  const colors = useThemeColors();
  const isDarkTheme = useIsDarkTheme();

  return (
    <DateTimePickerModal
      isVisible
      locale="ru-RU"
      confirmTextIOS="Готово"
      cancelTextIOS="Отмена"
      buttonTextColorIOS={colors.brand}
      accentColor={colors.accent}
      isDarkModeEnabled={isDarkTheme}
      themeVariant={isDarkTheme ? 'dark' : 'light'}
      {...props}
    />
  );
}

export function DatePicker({
  value,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  return (
    <SystemPicker
      mode="date"
      date={createDeviceDate(value, '12:00:00')}
      minimumDate={minDate ? createDeviceDate(minDate, '00:00:00') : undefined}
      maximumDate={maxDate ? createDeviceDate(maxDate, '23:59:59') : undefined}
      onConfirm={(date) => onConfirm(getDeviceLocalDate(date))}
      onCancel={onCancel}
    />
  );
}

export function TimePicker({ value, onConfirm, onCancel }: TimePickerProps): ReactNode {
  return (
    <SystemPicker
      mode="time"
      is24Hour
      // The date is arbitrary: it only must have no daylight saving transition.
      date={new Date(2025, 0, 15, 0, value)}
      onConfirm={(date) => onConfirm(date.getHours() * 60 + date.getMinutes())}
      onCancel={onCancel}
    />
  );
}
