import { unionBy } from 'es-toolkit';
import { create } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';
import { appStorage } from '../common/appStorage';
import { showToast } from '../stores/toastStore';
import { DRAFTS_KEY, readStoredDrafts, type StoredDraft } from './storedDrafts';

interface DraftState {
  /** Oldest first. `isOpen` marks the draft of a mounted form; loading from storage drops it. */
  drafts: (StoredDraft & { isOpen?: boolean })[];
}

const storage: PersistStorage<DraftState> = {
  getItem: async () => ({ state: { drafts: await readStoredDrafts(appStorage) } }),
  removeItem: (key) => appStorage.removeItem(key),
  setItem: (key, value) =>
    appStorage
      .setItem(key, JSON.stringify(value))
      .catch(() => showToast('error', 'Черновик не сохранён', 'Освободите память телефона.')),
};

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: [] }), {
    name: DRAFTS_KEY,
    storage,
    merge: (storedState, { drafts }) => ({
      drafts: unionBy(drafts, (storedState as DraftState).drafts, (draft) => draft.id),
    }),
  }),
);

export function saveDraft(draft: DraftState['drafts'][number]): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: [...drafts.filter(({ id }) => id !== draft.id), draft],
  }));
}

export function deleteDraft(id: string): void {
  const { drafts } = useDraftStore.getState();
  if (drafts.some((draft) => draft.id === id)) {
    useDraftStore.setState({ drafts: drafts.filter((draft) => draft.id !== id) });
  }
}

/** Lets another form offer the draft of a form that unmounted without a save or a discard. */
export function releaseDraft(id: string): void {
  const draft = useDraftStore.getState().drafts.find((candidate) => candidate.id === id);
  if (draft) saveDraft({ ...draft, isOpen: false });
}
