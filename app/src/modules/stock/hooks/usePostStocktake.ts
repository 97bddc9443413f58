import { randomUUID } from 'expo-crypto';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useSyncState } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import type { PostedCount } from '../model/draftCounts';
import { postStocktakeOperation } from '../services/stockOperations';
import { useStocktakeDraft } from './useStocktakeDraft';

interface StocktakePosting {
  postStocktake: () => Promise<unknown>;
  isPosting: boolean;
}

export function usePostStocktake(lines: PostedCount[], onPosted: () => void): StocktakePosting {
  const { clearCounts } = useStocktakeDraft();
  const enqueueOperation = useEnqueueOperation();
  const { runAction, isRunning } = useAsyncAction();

  async function postStocktake(): Promise<void> {
    // A crash here leaves the draft stored. Posting its counts again is idempotent.
    if (await enqueueOperation(postStocktakeOperation, { id: randomUUID(), lines })) {
      await clearCounts();
      onPosted();
    }
  }

  return { postStocktake: () => runAction(postStocktake), isPosting: isRunning };
}

/** True while a posted stocktake waits in the outbox. */
export function useHasPendingStocktake(): boolean {
  return useSyncState(({ operations }) =>
    operations.some(
      ({ type, status }) => type === postStocktakeOperation.type && status === 'pending',
    ),
  );
}
