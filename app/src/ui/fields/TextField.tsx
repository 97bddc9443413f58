import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { PlainInput, type PlainInputProps } from './PlainInput';

export interface TextFieldProps
  extends FieldProps, Omit<PlainInputProps, 'onFocus' | 'onBlur' | 'onChange'> {
  /** A unit after the value. */
  suffix?: string;
  onBlur?: () => void;
}

export function TextField({
  label,
  error,
  hint,
  fill,
  suffix,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} fill={fill}>
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        <PlainInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {!!suffix && <Text color="secondary">{suffix}</Text>}
      </View>
    </FieldFrame>
  );
}
