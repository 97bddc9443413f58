import { useAsyncAction } from '../../../common/useAsyncAction';
import { useSession } from '../../../session/SessionContext';
import { useSyncState } from '../../../sync/useCache';

interface FirstSync {
  syncError: unknown;
  retrySync: () => Promise<unknown>;
  isRetrying: boolean;
  signOut: () => Promise<void>;
}

export function useFirstSync(): FirstSync {
  const { sync, signOut } = useSession();
  const syncError = useSyncState((state) => state.syncError);
  const { runAction, isRunning } = useAsyncAction();

  return {
    syncError,
    retrySync: () => runAction(sync.refreshCache),
    isRetrying: isRunning,
    signOut,
  };
}
