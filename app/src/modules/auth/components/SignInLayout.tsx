import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER_RADII, createStylesHook } from '../../../theme';
import { Column, Text } from '../../../ui';
import { Logo } from './Logo';

interface Props {
  title: string;
  description: string;
  children: ReactNode;
}

export function SignInLayout({ title, description, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={140}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <StatusBar barStyle="light-content" />
      <Column align="center" gap={4} style={[styles.band, { paddingTop: insets.top + 48 }]}>
        <Logo size={92} />
        <Text variant="display" color="onBand">
          Домкрат
        </Text>
        <Text color="onBandSecondary">Заказы, касса и склад автосервиса</Text>
      </Column>
      <Column gap={20} style={styles.body}>
        <Column gap={6}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="secondary">{description}</Text>
        </Column>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  band: {
    paddingBottom: 36,
    borderBottomLeftRadius: CORNER_RADII.sheet,
    borderBottomRightRadius: CORNER_RADII.sheet,
    backgroundColor: colors.band,
  },
  body: { padding: 24 },
}));
