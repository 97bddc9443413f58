import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { reserveBottomArea, useReservedBottomArea } from '../stores/toastPlacementStore';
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
import { useKeyboardHeight } from './useKeyboardHeight';

const EDGE_MARGIN = 8;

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
      entering={FadeIn.duration(220)}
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

/** Shows one toast above the bottom controls, or at the top while a sheet or the keyboard is open. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toasts[0]);
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const reservedArea = useReservedBottomArea();
  if (reservedArea === 'screen') {
    return null;
  }

  const position =
    reservedArea === 'sheet' || isKeyboardOpen
      ? { top: insets.top + EDGE_MARGIN }
      : { bottom: Math.max(insets.bottom, reservedArea) + EDGE_MARGIN };

  return (
    <View style={[styles.host, position]}>
      {toast && <ToastCard key={toast.key} toast={toast} />}
    </View>
  );
}

/** A native modal covers `ToastHost`. This shows the toast instead, at the bottom of its parent. */
export function ModalToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toasts[0]);
  useEffect(() => reserveBottomArea('screen'), []);

  return (
    <View style={[styles.host, { bottom: EDGE_MARGIN }]}>
      {toast && <ToastCard key={toast.key} toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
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
