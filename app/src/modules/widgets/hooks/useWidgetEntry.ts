import { useNow } from '../../../common/useNow';
import type { WidgetEntry } from '../../../device/widgetAdapter';
import { useSession } from '../../../session/SessionContext';
import { useSyncState } from '../../../sync/useCache';
import { buildWidgetSnapshot } from '../model/widgetSnapshot';
import { selectWidgetSource } from '../model/widgetSource';

/** Returns what the widgets would show after a sync at the current time. */
export function useWidgetEntry(): WidgetEntry | null {
  const tables = useSyncState((state) => state.tables);
  const cache = useSyncState((state) => state.cache);
  const now = useNow();

  const source = selectWidgetSource({ tables, cache }, useSession().employeeId);
  return source && buildWidgetSnapshot(source, now).beforeExpiry;
}
