import { useAsyncAction } from '../../../common/useAsyncAction';
import { useSession } from '../../../session/SessionContext';
import { calculateSyncProgress } from '../../../sync/syncProgress';
import { useSyncState } from '../../../sync/useCache';

interface FirstSync {
  syncError: unknown;
  /** From 0 to 1; null until the first of several pages arrives. */
  progress: number | null;
  retrySync: () => Promise<unknown>;
  isRetrying: boolean;
  signOut: () => Promise<void>;
}

export function useFirstSync(): FirstSync {
  const { sync, signOut } = useSession();
  const syncError = useSyncState((state) => state.syncError);
  const progress = useSyncState(calculateSyncProgress);
  const { runAction, isRunning } = useAsyncAction();

  return {
    syncError,
    progress,
    retrySync: () => runAction(sync.refreshCache),
    isRetrying: isRunning,
    signOut,
  };
}
