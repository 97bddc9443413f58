import { convertToKopecks, convertToRoubles } from '@domkrat/core/common/money';
import { formatNumber, parseDecimal } from '@domkrat/core/common/numberFormat';
import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur'
> {
  /** Null for an empty field and NaN for text that is not a number; schemas reject NaN. */
  value: number | null;
  onChange: (value: number | null) => void;
}

function formatValue(value: number | null): string {
  return value === null || Number.isNaN(value) ? '' : formatNumber(value);
}

function parseValue(text: string): number | null {
  return text.trim() === '' ? null : (parseDecimal(text) ?? NaN);
}

/** Accepts `1 234,5` and `1234.5`, and reports the value on every keystroke. */
export function NumberField({ value, onChange, ...props }: NumberFieldProps): ReactNode {
  const [typedText, setTypedText] = useState('');

  // The typed text, such as `12,`, is kept for as long as it stands for the current value.
  const text = Object.is(parseValue(typedText), value) ? typedText : formatValue(value);

  function changeText(newText: string): void {
    setTypedText(newText);
    onChange(parseValue(newText));
  }

  /** Invalid text stays, so that the user can correct it. */
  function formatValidText(): void {
    if (!Number.isNaN(value)) {
      setTypedText('');
    }
  }

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      maxLength={16}
      value={text}
      onChangeText={changeText}
      onBlur={formatValidText}
      {...props}
    />
  );
}

/** Shows roubles; `value` is in kopecks. */
export function MoneyField({ value, onChange, ...props }: NumberFieldProps): ReactNode {
  return (
    <NumberField
      suffix="₽"
      value={value && convertToRoubles(value)}
      onChange={(roubles) => onChange(roubles && convertToKopecks(roubles))}
      {...props}
    />
  );
}
