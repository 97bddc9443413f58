import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useThemeColors, useIsDarkTheme } from '../theme';
import { linking } from './linking';
import { stackScreens } from './manifests';
import { PermissionGate } from './PermissionGate';
import { SessionOverlays } from './SessionOverlays';
import { TabNavigator } from './TabNavigator';
import type { LinkSource } from './useLinkSource';

const Stack = createNativeStackNavigator();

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
      <SessionOverlays>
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
      </SessionOverlays>
    </NavigationContainer>
  );
}
