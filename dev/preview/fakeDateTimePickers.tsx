import type { DatePickerProps, TimePickerProps } from '@domkrat/app/device/deviceAdapters';
import { Button, Sheet } from '@domkrat/app/ui';
import { formatTimeOfDay } from '@domkrat/core/common/dateFormat';
import { useRef, type InputHTMLAttributes, type ReactNode } from 'react';

interface Props {
  title: string;
  inputProps: InputHTMLAttributes<HTMLInputElement>;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

function BrowserPicker({ title, inputProps, onConfirm, onCancel }: Props): ReactNode {
  const input = useRef<HTMLInputElement>(null);

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        ref={input}
        aria-label="Значение"
        required
        style={{ fontSize: 20, padding: 12 }}
        {...inputProps}
      />
      <Button
        label="Готово"
        onPress={() => input.current?.reportValidity() && onConfirm(input.current.value)}
      />
    </Sheet>
  );
}

export function FakeDatePicker({
  value,
  minDate,
  maxDate,
  ...handlers
}: DatePickerProps): ReactNode {
  return (
    <BrowserPicker
      title="Выбор даты"
      inputProps={{ type: 'date', defaultValue: value, min: minDate, max: maxDate }}
      {...handlers}
    />
  );
}

export function FakeTimePicker({ value, onConfirm, onCancel }: TimePickerProps): ReactNode {
  return (
    <BrowserPicker
      title="Выбор времени"
      inputProps={{ type: 'time', defaultValue: formatTimeOfDay(value) }}
      onConfirm={(time) => onConfirm(Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5)))}
      onCancel={onCancel}
    />
  );
}
