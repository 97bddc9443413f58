import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Session } from './SessionContext';

/** Connects the session's sync loop to the app state, the network state and the server queries. */
export function useSessionLifecycle({ sync, queryClient }: Session): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      sync.setForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, [sync]);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => sync.reportConnectivity(isConnected !== false)),
    [sync],
  );

  useEffect(
    () =>
      sync.store.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) void queryClient.invalidateQueries();
      }),
    [sync, queryClient],
  );
}
