import type { UnconfirmedWrite } from '../../../sync/syncState';
import { useSyncState } from '../../../sync/useCache';

export function useUnconfirmedWrites(): readonly UnconfirmedWrite[] {
  return useSyncState((state) => state.unconfirmedWrites);
}
