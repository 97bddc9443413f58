import { useState } from 'react';
import { useSession } from '../../../session/SessionContext';
import { useSyncState } from '../../../sync/useCache';

interface DownloadFailure {
  hasFailed: boolean;
  recordFailure: () => void;
}

/**
 * Holds a failure until the next sync cycle, by which time the connection, the access token or the
 * author's upload may have changed.
 */
export function useDownloadFailure(sourceKey: string): DownloadFailure {
  const { sync } = useSession();
  const [failure, setFailure] = useState<{ sourceKey: string; cycleCount: number }>();
  const hasFailed = useSyncState(
    ({ completedCycleCount, isOnline }) =>
      failure?.sourceKey === sourceKey && (failure.cycleCount === completedCycleCount || !isOnline),
  );
  if (failure && !hasFailed) {
    setFailure(undefined);
  }

  function recordFailure(): void {
    setFailure({ sourceKey, cycleCount: sync.store.getState().completedCycleCount });
  }

  return { hasFailed, recordFailure };
}
