import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { registerCodeMessages } from './api/getErrorMessage';
import { AppErrorBoundary } from './common/AppErrorBoundary';
import type { DeviceAdapters } from './device/deviceAdapters';
import { DeviceContext } from './device/DeviceContext';
import { ManifestsContext } from './manifest/ManifestsContext';
import { manifests, moduleCodeMessages } from './root/manifests';
import { RootNavigator } from './root/RootNavigator';
import { SessionGate } from './root/SessionGate';
import { useLinkSource } from './root/useLinkSource';
import { ThemeProvider } from './theme/ThemeProvider';
import { ToastHost } from './ui/ToastHost';

registerCodeMessages(moduleCodeMessages);

interface Props {
  apiUrl: string;
  device: DeviceAdapters;
}

export function App({ apiUrl, device }: Props): ReactNode {
  const linkSource = useLinkSource();

  return (
    <DeviceContext value={device}>
      <ManifestsContext value={manifests}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <AppErrorBoundary>
                  <SessionGate apiUrl={apiUrl}>
                    {/* A screen's error stops here, so the session keeps sending its outbox. */}
                    <AppErrorBoundary>
                      <RootNavigator linkSource={linkSource} />
                    </AppErrorBoundary>
                  </SessionGate>
                </AppErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ManifestsContext>
    </DeviceContext>
  );
}
