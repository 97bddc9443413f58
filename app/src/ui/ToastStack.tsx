import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToastStore, type Toast } from '../stores/toastStore';
import {
  CORNER_RADII,
  FLOATING_SHADOW,
  SCREEN_PADDING,
  TONE_COLORS,
  useThemeColors,
} from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Toasts start below the header, so that they do not cover its buttons. */
const HEADER_HEIGHT = 64;

const TOAST_APPEARANCES = {
  success: { tone: 'success', icon: CheckCircleIcon, durationMs: 2600 },
  info: { tone: 'brand', icon: InfoIcon, durationMs: 3000 },
  warning: { tone: 'warning', icon: WarningIcon, durationMs: 5000 },
  error: { tone: 'error', icon: WarningCircleIcon, durationMs: 6000 },
} as const;

const ACTION_TOAST_DURATION_MS = 8000;

function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const colors = useThemeColors();
  const { tone, icon, durationMs } = TOAST_APPEARANCES[toast.kind];
  const { foreground, background } = TONE_COLORS[tone];

  useEffect(() => {
    const timer = setTimeout(
      () => dismissToast(toast.key),
      toast.action ? ACTION_TOAST_DURATION_MS : durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast, durationMs]);

  function runAction(): void {
    dismissToast(toast.key);
    toast.action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(220)}
      style={[
        styles.toast,
        { backgroundColor: colors[background], borderColor: colors[foreground] },
      ]}
    >
      <Icon icon={icon} size={20} color={foreground} />
      <Pressable role="alert" onPress={() => dismissToast(toast.key)} style={styles.text}>
        <Text variant="label">{toast.message}</Text>
        {!!toast.detail && <Text variant="detail">{toast.detail}</Text>}
      </Pressable>
      {toast.action && (
        <Button label={toast.action.label} variant="text" size="small" onPress={runAction} />
      )}
    </Animated.View>
  );
}

export function ToastStack(): ReactNode {
  const toasts = useToastStore((state) => state.toasts);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.stack, { top: insets.top + HEADER_HEIGHT }]}>
      {toasts.map((toast) => (
        <ToastCard key={toast.key} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    gap: 8,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: CORNER_RADII.card,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, gap: 2, paddingVertical: 14 },
});
