import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { appStorage } from '../../../common/appStorage';

const MAX_ID_COUNT = 500;

/** The edit conflicts that this phone has shown in a toast, and those that the user has closed. */
type ConflictState = Record<'announcedIds' | 'dismissedIds', string[]>;

export const useConflictStore = create<ConflictState>()(
  persist((): ConflictState => ({ announcedIds: [], dismissedIds: [] }), {
    name: 'edit-conflicts',
    storage: createJSONStorage(() => appStorage),
  }),
);

export function addConflictId(listName: keyof ConflictState, id: string): void {
  useConflictStore.setState((state) => ({
    [listName]: [...state[listName], id].slice(-MAX_ID_COUNT),
  }));
}
