import { SECOND_MS } from '@domkrat/core/common/localTime';
import { isEqual, throttle } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import type { OrderActivity, WidgetAdapter, WidgetSnapshot } from '../../../device/widgetAdapter';
import type { SyncState } from '../../../sync/syncState';
import { buildOrderActivity, buildWidgetSnapshot } from '../model/widgetSnapshot';
import { selectWidgetSource } from '../model/widgetSource';

const PUBLISH_INTERVAL_MS = 2 * SECOND_MS;

interface PublisherOptions {
  store: StoreApi<SyncState>;
  employeeId: string;
  widgets: Pick<WidgetAdapter, 'setSnapshot' | 'setActivity'>;
  isActivityEnabled: () => boolean;
}

interface RunningPublisher {
  /** Publishes without waiting for the throttle interval. */
  publishContent: () => void;
  stopPublisher: () => void;
}

/** Publishes nothing before a successful sync: a cache restored from disk has an unknown age. */
export function startWidgetPublisher({
  store,
  employeeId,
  widgets,
  isActivityEnabled,
}: PublisherOptions): RunningPublisher {
  let syncedAt: number | undefined;
  let publishedSnapshot: WidgetSnapshot | undefined;
  let publishedActivity: OrderActivity | null | undefined;

  function recordSyncCycle({ completedCycleCount, syncError, cache }: SyncState): void {
    if (completedCycleCount > 0 && syncError === null) {
      syncedAt = Date.now() + cache.clockOffsetMs;
    }
  }

  function publishContent(): void {
    const source = selectWidgetSource(store.getState(), employeeId);
    if (!source || syncedAt === undefined) return;

    const snapshot = buildWidgetSnapshot(source, syncedAt);
    if (!isEqual(snapshot, publishedSnapshot)) widgets.setSnapshot(snapshot);
    publishedSnapshot = snapshot;

    const activity = isActivityEnabled() ? buildOrderActivity(source, syncedAt) : null;
    if (!isEqual(activity, publishedActivity)) widgets.setActivity(activity);
    publishedActivity = activity;
  }

  const schedulePublication = throttle(publishContent, PUBLISH_INTERVAL_MS);
  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.completedCycleCount !== previousState.completedCycleCount) recordSyncCycle(state);
    schedulePublication();
  });

  recordSyncCycle(store.getState());
  publishContent();

  return {
    publishContent,
    stopPublisher() {
      unsubscribe();
      schedulePublication.cancel();
    },
  };
}
