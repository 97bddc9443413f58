import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { startTransition, useContext, useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useThemeColors, useIsDarkTheme } from '../../theme';
import { SheetFocusContext } from '../SheetScrollView';
import { MAX_FONT_SCALE } from '../Text';
import { useFieldStyles } from './FieldFrame';

export interface PlainInputProps extends TextInputProps {
  inputRef?: (input: TextInput | null | undefined) => void;
}

/**
 * A sheet's portal delivers `value` one render after the keystroke. The typed text is shown
 * meanwhile, because TextInput would restore the previous `value` and move the cursor.
 */
function SheetInput({
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: ComponentProps<typeof BottomSheetTextInput>): ReactNode {
  const setFocusedInput = useContext(SheetFocusContext);
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(text: string): void {
    setTypedText(text);
    onChangeText?.(text);
    startTransition(() => setTypedText(null));
  }

  return (
    <BottomSheetTextInput
      {...props}
      value={typedText ?? value}
      onChangeText={changeText}
      onFocus={(event) => {
        setFocusedInput?.(event.currentTarget);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocusedInput?.(null);
        onBlur?.(event);
      }}
    />
  );
}

/** A themed text input without a box or a label. */
export function PlainInput({ inputRef, style, ...props }: PlainInputProps): ReactNode {
  const styles = useFieldStyles();
  const colors = useThemeColors();
  const isDarkTheme = useIsDarkTheme();
  const Input = useContext(SheetFocusContext) ? SheetInput : TextInput;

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
