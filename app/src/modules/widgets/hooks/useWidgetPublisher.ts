import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import { useSession } from '../../../session/SessionContext';
import { useActivityStore } from '../services/activityStore';
import { startWidgetPublisher } from '../services/startWidgetPublisher';

/** Unmounting keeps the content, since Android unmounts the app when its activity closes. */
export function useWidgetPublisher(): void {
  const { widgets } = useDevice();
  const { sync, employeeId } = useSession();

  useEffect(() => {
    const { publishContent, stopPublisher } = startWidgetPublisher({
      store: sync.store,
      employeeId,
      widgets,
      isActivityEnabled: () => useActivityStore.getState().isEnabled,
    });
    const unsubscribeFromOptIn = useActivityStore.subscribe(publishContent);
    // Timers stop in the background, so a throttled change is published on the way there.
    const appStateSubscription = AppState.addEventListener('change', publishContent);

    return () => {
      appStateSubscription.remove();
      unsubscribeFromOptIn();
      stopPublisher();
    };
  }, [sync, employeeId, widgets]);

  useEffect(() => {
    widgets.setNavigationReady(true);
    return () => widgets.setNavigationReady(false);
  }, [widgets]);
}
