import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { RouteParams } from '../navigation/routeParams';
import { useThemeColors, useIsDarkTheme } from '../theme';
import { stackScreens } from './manifests';
import { PermissionGate } from './PermissionGate';
import { SessionOverlays } from './SessionOverlays';
import { TabNavigator } from './TabNavigator';
import type { LinkSource } from './useLinkSource';

const Stack = createNativeStackNavigator();

const linking: LinkingOptions<RouteParams> = {
  prefixes: ['domkrat://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Board: 'board',
          Orders: 'orders',
          Stock: 'stock',
          Clients: 'clients',
          More: 'more',
        },
      },
      ...Object.fromEntries(stackScreens.map(({ name, path }) => [name, path])),
    },
  },
};

export function RootNavigator({ linkSource }: { linkSource: LinkSource }): ReactNode {
  const colors = useThemeColors();
  const theme = {
    ...DefaultTheme,
    dark: useIsDarkTheme(),
    colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.brand },
  };

  return (
    <NavigationContainer
      linking={{ ...linking, ...linkSource }}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {stackScreens.map(({ name, component: Screen, permission }) => (
            <Stack.Screen key={name} name={name}>
              {() => (
                <PermissionGate permission={permission}>
                  <Screen />
                </PermissionGate>
              )}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
        <SessionOverlays />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
