import { subtractQuantity, sumQuantities } from '@domkrat/core/common/quantity';
import type { Item } from '@domkrat/core/stock/schemas';
import { keyBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  listKeys,
  readJsonValues,
  removeKeys,
  writeEntries,
  type KeyValueStorage,
} from '../../../sync/keyValueStorage';
import type { DraftCount } from '../model/draftCounts';

/** `qty` is the quantity that the count should find. */
type CountedItem = Pick<Item, 'id' | 'qty'>;

interface Dependencies {
  employeeId: string;
  storage: KeyValueStorage;
  /** Returns the server's time in ISO 8601. */
  getServerTime: () => string;
  onStorageError: (error: unknown) => void;
}

/** One employee's unposted counts. A change is visible at once and resolves when it is stored. */
export interface StocktakeDraft {
  store: StoreApi<{ countsByItemId: Record<string, DraftCount> }>;
  loadStoredCounts: () => Promise<void>;
  setCount: (item: CountedItem, countedQty: number | null) => Promise<void>;
  incrementCount: (item: CountedItem) => Promise<void>;
  /** Adds the counts of a rejected stocktake, except for items that were counted again. */
  restoreCounts: (counts: DraftCount[]) => Promise<void>;
  clearCounts: () => Promise<void>;
}

export function createStocktakeDraft(dependencies: Dependencies): StocktakeDraft {
  const { storage } = dependencies;
  const keyPrefix = `stocktake-draft:${dependencies.employeeId}:`;
  const store: StocktakeDraft['store'] = createStore(() => ({ countsByItemId: {} }));
  let lastStorageTask = Promise.resolve();

  /** Runs the tasks one at a time, so that the last keystroke is the one that stays stored. */
  function enqueueStorageTask(runTask: () => Promise<void>): Promise<void> {
    lastStorageTask = lastStorageTask.then(runTask).catch(dependencies.onStorageError);
    return lastStorageTask;
  }

  function setCount(
    { id, qty }: CountedItem,
    countedQty: number | null,
    isRecountAdvised?: boolean,
  ): Promise<void> {
    const count: DraftCount = {
      item_id: id,
      counted_qty: countedQty,
      counted_at: dependencies.getServerTime(),
      expected_qty: qty,
      is_recount_advised: isRecountAdvised,
    };

    store.setState((state) => ({ countsByItemId: { ...state.countsByItemId, [id]: count } }));
    return enqueueStorageTask(() => storage.setMany({ [keyPrefix + id]: JSON.stringify(count) }));
  }

  return {
    store,
    setCount,

    loadStoredCounts: () =>
      enqueueStorageTask(async () => {
        const counts = await readJsonValues<DraftCount>(
          storage,
          await listKeys(storage, keyPrefix),
        );
        const storedCounts = keyBy(counts, (count) => count.item_id);
        store.setState((state) => ({
          countsByItemId: { ...storedCounts, ...state.countsByItemId },
        }));
      }),

    incrementCount(item) {
      const previous = store.getState().countsByItemId[item.id];
      if (!previous?.counted_qty) {
        return setCount(item, 1);
      }

      // A movement since the last scan is assumed to have changed the units already counted.
      const movedQty = subtractQuantity(item.qty, previous.expected_qty);
      const countedQty = Math.max(sumQuantities([previous.counted_qty, movedQty, 1]), 1);
      return setCount(item, countedQty, previous.is_recount_advised || movedQty !== 0);
    },

    restoreCounts: (counts) =>
      enqueueStorageTask(async () => {
        const { countsByItemId } = store.getState();
        const missingCounts = counts.filter((count) => !countsByItemId[count.item_id]);

        store.setState({
          countsByItemId: { ...keyBy(missingCounts, (count) => count.item_id), ...countsByItemId },
        });
        await writeEntries(
          storage,
          missingCounts.map((count) => [keyPrefix + count.item_id, JSON.stringify(count)]),
        );
      }),

    clearCounts() {
      store.setState({ countsByItemId: {} });
      return enqueueStorageTask(async () =>
        removeKeys(storage, await listKeys(storage, keyPrefix)),
      );
    },
  };
}
