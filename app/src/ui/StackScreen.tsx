import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useMemo, useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, SCREEN_PADDING, useIsDarkTheme } from '../theme';
import { BottomControls } from './BottomControls';
import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { ScreenFooterContext } from './ScreenFooterContext';
import { StateMessage } from './StateMessage';
import { SyncStatusStrip } from './SyncStatusStrip';

const FOOTER_PADDING = 12;

interface Props {
  title: string;
  subtitle?: string;
  /** Icon buttons on the right of the title. */
  actions?: ReactNode;
  /** The main action. It stays above the keyboard, except during a search. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen that opens above the tabs. */
export function StackScreen({ title, subtitle, actions, footer, children }: Props): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDarkTheme = useIsDarkTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isSearching, setIsSearching] = useState(false);
  const screenFooter = useMemo(() => ({ footerHeight, setIsSearching }), [footerHeight]);

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: footer ? 0 : insets.bottom }]}
    >
      {isFocused && <StatusBar barStyle={isDarkTheme ? 'light-content' : 'dark-content'} />}
      <Row style={styles.header}>
        <IconButton icon={ArrowLeftIcon} label="Назад" onPress={() => navigation.goBack()} />
        <HeaderTitle title={title} subtitle={subtitle} />
        {actions}
      </Row>
      <SyncStatusStrip />
      <Column fill>
        <ScreenFooterContext value={screenFooter}>{children}</ScreenFooterContext>
      </Column>
      {!!footer && (
        <KeyboardStickyView enabled={!isSearching} offset={{ opened: insets.bottom }}>
          <BottomControls
            style={[styles.footer, { paddingBottom: insets.bottom + FOOTER_PADDING }]}
          >
            <Column
              gap={8}
              onLayout={({ nativeEvent }) =>
                setFooterHeight(nativeEvent.layout.height + 2 * FOOTER_PADDING)
              }
            >
              {footer}
            </Column>
          </BottomControls>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** Replaces a screen whose record is not in the cache, as after following an outdated link. */
export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  return (
    <StackScreen title={title}>
      <StateMessage
        icon={QuestionIcon}
        tone="neutral"
        title="Данные не найдены"
        hint="Возможно, их удалили или у вас нет к ним доступа."
      />
    </StackScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: SCREEN_PADDING, paddingTop: 12, paddingBottom: 6 },
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: FOOTER_PADDING,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
