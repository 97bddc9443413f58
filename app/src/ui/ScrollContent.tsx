import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SCREEN_PADDING } from '../theme';
import { useRefreshControl } from './useRefreshControl';

/** Keeps the focused field and its error above the footer, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = 120;

interface Props {
  children: ReactNode;
  /** False for a form. */
  isRefreshable?: boolean;
}

export function ScrollContent({ children, isRefreshable = true }: Props): ReactNode {
  const refreshControl = useRefreshControl();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SCREEN_PADDING, paddingTop: 12, paddingBottom: 24 },
});
