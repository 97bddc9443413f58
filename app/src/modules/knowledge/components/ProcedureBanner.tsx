import { formatCount } from '@domkrat/core/common/numberFormat';
import type { Doc } from '@domkrat/core/knowledge/schemas';
import { useNavigation } from '@react-navigation/native';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useCanInterrupt } from '../../../stores/interruptionStore';
import { CORNER_RADII, createStylesHook, FLOATING_SHADOW, SCREEN_PADDING } from '../../../theme';
import { Button, Column, IconTile, Row, Text } from '../../../ui';
import { usePendingProcedures } from '../hooks/usePendingProcedures';

/** Covers the gap between two sheets of one flow, such as opening a shift and then paying. */
const APPEARANCE_DELAY_MS = 300;

interface Props {
  procedure: Doc;
  remainingCount: number;
}

function BlockingOverlay({
  procedure,
  remainingCount,
  onOpen,
}: Props & { onOpen: () => void }): ReactNode {
  const styles = useStyles();

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label="Обязательный регламент"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Column gap={12} style={styles.banner}>
        <Row gap={10}>
          <IconTile icon={BookOpenTextIcon} tone="warning" />
          <Text fill variant="smallStrong" color="warning">
            {procedure.required_version === 1 ? 'Новый регламент' : 'Регламент обновлён'}
          </Text>
        </Row>
        <Text variant="title" role="heading" numberOfLines={4}>
          {procedure.title}
        </Text>
        <Text color="secondary">
          Прочитайте его и нажмите «Ознакомлен», чтобы продолжить работу.
          {remainingCount > 0 &&
            ` После него ещё ${formatCount(remainingCount, ['регламент', 'регламента', 'регламентов'])}.`}
        </Text>
        <Button label="Прочитать" size="large" onPress={onOpen} />
      </Column>
    </View>
  );
}

/** Once visible it stays until the procedure is opened, even if a link opens a form beneath it. */
function DeferredBanner(props: Props): ReactNode {
  const navigation = useNavigation();
  const canInterrupt = useCanInterrupt();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (isVisible || !canInterrupt) return undefined;

    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible, canInterrupt]);

  function openProcedure(): void {
    setIsVisible(false);
    navigation.navigate('Doc', { docId: props.procedure.id });
  }

  return isVisible && <BlockingOverlay {...props} onOpen={openProcedure} />;
}

/**
 * Blocks the work screens while a required procedure is unacknowledged. It waits for an open sheet,
 * a form or a screen of the knowledge base to close.
 */
export function ProcedureBanner(): ReactNode {
  const [procedure, ...otherProcedures] = usePendingProcedures();

  return (
    procedure && <DeferredBanner procedure={procedure} remainingCount={otherProcedures.length} />
  );
}

const useStyles = createStylesHook((colors) => ({
  // At the bottom, a double tap on the button would also press «Ознакомлен» on the next screen.
  overlay: { justifyContent: 'center', padding: SCREEN_PADDING, backgroundColor: colors.backdrop },
  banner: {
    padding: 20,
    borderRadius: CORNER_RADII.band,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
