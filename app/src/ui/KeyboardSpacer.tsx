import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardHeight } from './useKeyboardHeight';

/** Ends a list, so that its last row can scroll above the keyboard. */
export function KeyboardSpacer(): ReactNode {
  return <View testID="keyboard-spacer" style={{ height: useKeyboardHeight() }} />;
}
