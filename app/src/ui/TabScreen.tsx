import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER_RADII, createStylesHook, SCREEN_PADDING } from '../theme';
import { HeaderTitle } from './HeaderTitle';
import { IconButton, IsOnBandContext } from './IconButton';
import { Column, Row } from './layout';
import { SyncStatusStrip } from './SyncStatusStrip';

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  searchField?: ReactNode;
  children: ReactNode;
}

/** The frame of Home and of each tab. */
export function TabScreen({ title, subtitle, actions, searchField, children }: Props): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isHome = useRoute().name === 'Home';
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <IsOnBandContext value>
        <Column gap={12} style={[styles.band, { paddingTop: insets.top + 12 }]}>
          <Row>
            {!isHome && (
              <IconButton
                icon={HouseIcon}
                label="На главную"
                onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
              />
            )}
            <HeaderTitle title={title} subtitle={subtitle} isOnBand canWrap />
            {actions}
          </Row>
          {searchField}
        </Column>
      </IsOnBandContext>
      <SyncStatusStrip />
      <Column fill>{children}</Column>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  band: {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING,
    borderBottomLeftRadius: CORNER_RADII.band,
    borderBottomRightRadius: CORNER_RADII.band,
    backgroundColor: colors.band,
  },
}));
