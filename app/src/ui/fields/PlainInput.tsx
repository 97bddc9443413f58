import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors, useIsDarkTheme } from '../../theme';
import { IsInsideSheetContext } from '../Sheet';
import { MAX_FONT_SCALE } from '../Text';
import { useFieldStyles } from './FieldFrame';

export interface PlainInputProps extends TextInputProps {
  inputRef?: (input: TextInput | null | undefined) => void;
}

/** A themed text input without a box or a label. */
export function PlainInput({ inputRef, style, ...props }: PlainInputProps): ReactNode {
  const styles = useFieldStyles();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const Input = useContext(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Input
      ref={inputRef}
      placeholderTextColor={colors.secondary}
      keyboardAppearance={isDarkTheme ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, props.multiline && styles.multilineInput, style]}
      {...props}
    />
  );
}
