import { SECOND_MS } from '@domkrat/core/common/localTime';
import NetInfo from '@react-native-community/netinfo';
import { throttle } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Session } from './SessionContext';

const QUERY_INVALIDATION_INTERVAL_MS = SECOND_MS;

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

  useEffect(() => {
    const invalidateQueries = throttle(
      () => void queryClient.invalidateQueries(),
      QUERY_INVALIDATION_INTERVAL_MS,
    );

    const unsubscribe = sync.store.subscribe((state, previousState) => {
      const hasReconnected = state.isOnline && !previousState.isOnline;
      if (hasReconnected || state.cache.revision !== previousState.cache.revision) {
        invalidateQueries();
      }
    });

    return () => {
      unsubscribe();
      invalidateQueries.cancel();
    };
  }, [sync, queryClient]);
}
