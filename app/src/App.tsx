import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { DeviceAdapters } from './device/deviceAdapters';
import { DeviceContext } from './device/DeviceContext';
import { RootNavigator } from './navigation/RootNavigator';
import { SessionGate } from './session/SessionGate';
import { ThemeProvider } from './theme/ThemeProvider';
import { ToastStack } from './ui/ToastStack';

interface Props {
  apiUrl: string;
  device: DeviceAdapters;
}

export function App({ apiUrl, device }: Props): ReactNode {
  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <SessionGate apiUrl={apiUrl}>
                <RootNavigator />
              </SessionGate>
              <ToastStack />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}
