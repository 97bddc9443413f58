import {
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useCallback, useContext, useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmDiscard } from '../stores/confirmationStore';
import { useInterruptionLock } from '../stores/interruptionStore';
import { reserveBottomArea } from '../stores/toastPlacementStore';
import { CORNER_RADII, createStylesHook, SCREEN_PADDING } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';

const ANIMATION = { duration: 220 };
const HANDLE_HEIGHT = 20;
/** The part of the backdrop that stays visible above a tall sheet while the keyboard is closed. */
const TOP_CLEARANCE = 24;

interface Props {
  title: string;
  /** The parent unmounts the sheet in response. */
  onClose: () => void;
  /** Closing then asks for confirmation. */
  hasUnsavedInput?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

function Backdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable accessible={false} onPress={onPress} style={styles.backdrop} />
    </Animated.View>
  );
}

/**
 * A bottom sheet that is open while it is mounted. Its content renders in a portal, outside the
 * screen's own context providers.
 */
export function Sheet({
  title,
  onClose,
  hasUnsavedInput = false,
  footer,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight =
    useSafeAreaFrame().height - insets.top - HANDLE_HEIGHT - (keyboardHeight || TOP_CLEARANCE);
  // Undefined for a sheet that belongs to no screen.
  const screenNavigation = useContext(NavigationContext);
  const modal = useRef<BottomSheetModal>(null);
  const closeHandler = useRef<() => Promise<void>>(null);
  useInterruptionLock();
  useEffect(() => reserveBottomArea('sheet'), []);

  useEffect(() => {
    closeHandler.current = async () => {
      if (!hasUnsavedInput || (await confirmDiscard())) onClose();
    };
    // The library reports the dismissal of an unmounted sheet, when another one may be open.
    return () => {
      closeHandler.current = null;
    };
  });

  const requestClose = useCallback(() => void closeHandler.current?.(), []);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <Backdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  useEffect(() => {
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet?.present();
    // Without this call, a sheet unmounted before its opening animation stays in the portal.
    return () => sheet?.dismiss();
  }, []);

  // The portal would cover the next screen, and a frozen tab cannot unmount the sheet later.
  useEffect(
    () => screenNavigation?.addListener('blur', requestClose),
    [screenNavigation, requestClose],
  );

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      topInset={insets.top}
      enableContentPanningGesture={false}
      // Over-drag adds padding below the screen, into which a focused field can scroll the sheet.
      overDragResistanceFactor={0}
      enablePanDownToClose={!hasUnsavedInput}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
      onDismiss={requestClose}
    >
      <BottomSheetView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={{ maxHeight, paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom }}
        >
          <Row style={styles.header}>
            <Text fill variant="heading" role="heading">
              {title}
            </Text>
            <IconButton icon={XIcon} label="Закрыть" onPress={requestClose} />
          </Row>
          <SheetScrollView>{children}</SheetScrollView>
          {!!footer && (
            <Column gap={8} style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

function Handle(): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    borderTopLeftRadius: CORNER_RADII.sheet,
    borderTopRightRadius: CORNER_RADII.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.border },
  header: { paddingHorizontal: SCREEN_PADDING },
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
