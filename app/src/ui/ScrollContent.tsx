import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SCREEN_PADDING } from '../theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { useRefreshControl } from './useRefreshControl';

/** Keeps the focused field and its error above the footer, which moves with the keyboard. */
const KEYBOARD_CLEARANCE = 120;

interface Props {
  children: ReactNode;
  /** False for a form. */
  isRefreshable?: boolean;
  hasFloatingButton?: boolean;
}

export function ScrollContent({
  children,
  isRefreshable = true,
  hasFloatingButton,
}: Props): ReactNode {
  const refreshControl = useRefreshControl();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={[styles.content, hasFloatingButton && styles.aboveFloatingButton]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SCREEN_PADDING, paddingTop: 12, paddingBottom: 24 },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
