import { useIsFocused } from '@react-navigation/native';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { Modal, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModuleOverlays } from '../../../manifest/ModuleOverlays';
import { darkColors, IsDarkThemeContext, SCREEN_PADDING } from '../../../theme';
import { Column, IconButton, Row, Text } from '../../../ui';
import { ModalToastHost } from '../../../ui/ToastHost';

interface Props {
  title: string;
  actions?: ReactNode;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of the camera and the photo viewer. It is dark in both themes and covers sheets. */
export function FullScreenModal({ title, actions, footer, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  // An incoming call can open another screen, which the modal must not cover.
  const isFocused = useIsFocused();

  return (
    <Modal
      visible={isFocused}
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <IsDarkThemeContext value>
        <GestureHandlerRootView
          style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <Row gap={12} style={styles.bar}>
            <IconButton icon={XIcon} label="Закрыть" onPress={onClose} />
            <Text fill variant="heading" role="heading">
              {title}
            </Text>
            {actions}
          </Row>
          <Column fill style={styles.content}>
            {children}
            <ModalToastHost />
          </Column>
          <Column gap={12} style={styles.bar}>
            {footer}
          </Column>
          <ModuleOverlays isAboveSheets />
        </GestureHandlerRootView>
      </IsDarkThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: darkColors.page },
  bar: { padding: SCREEN_PADDING },
  content: { overflow: 'hidden' },
});
