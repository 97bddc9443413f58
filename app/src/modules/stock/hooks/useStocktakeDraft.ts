import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { useStore } from 'zustand';
import { appStorage } from '../../../common/appStorage';
import { useSession, type Session } from '../../../session/SessionContext';
import { showToast } from '../../../stores/toastStore';
import { estimateServerTime } from '../../../sync/serverTime';
import type { DraftCount } from '../model/draftCounts';
import { createStocktakeDraft, type StocktakeDraft } from '../services/createStocktakeDraft';

const getSessionDraft = memoizeByReference(({ employeeId, sync }: Session) => {
  const draft = createStocktakeDraft({
    employeeId,
    storage: appStorage,
    getServerTime: () => estimateServerTime(sync.store.getState()),
    onStorageError: () =>
      showToast(
        'error',
        'Черновик не сохранён',
        'Освободите память телефона или проведите его сейчас.',
      ),
  });

  void draft.loadStoredCounts();
  return draft;
});

const listEnteredCounts = memoizeByReference((countsByItemId: Record<string, DraftCount>) =>
  Object.values(countsByItemId).filter((count) => count.counted_qty !== null),
);

/** Returns the same draft for as long as the employee is signed in. */
export function useStocktakeDraft(): StocktakeDraft {
  return getSessionDraft(useSession());
}

/** Returns the counts whose field is not empty. */
export function useEnteredCounts(): DraftCount[] {
  return useStore(useStocktakeDraft().store, (state) => listEnteredCounts(state.countsByItemId));
}

export function useDraftCount(itemId: string): DraftCount | undefined {
  return useStore(useStocktakeDraft().store, (state) => state.countsByItemId[itemId]);
}
