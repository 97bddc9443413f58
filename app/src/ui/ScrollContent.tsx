import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_PADDING } from '../theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { FormScrollView } from './FormScrollView';
import { useRefreshControl } from './useRefreshControl';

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
    <FormScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={[styles.content, hasFloatingButton && styles.aboveFloatingButton]}
    >
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SCREEN_PADDING, paddingTop: 12, paddingBottom: 24 },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
