import { unionBy } from 'es-toolkit';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { appStorage } from '../common/appStorage';
import { showToast } from '../stores/toastStore';

const storedDraftSchema = z.object({
  /** Also the id of the record that the form creates. */
  id: z.string(),
  employeeId: z.string(),
  formName: z.string(),
  /** The edited row as the form opened it. `values` then holds only the changed fields. */
  record: z.object({ id: z.string(), revision: z.number() }).optional(),
  values: z.record(z.string(), z.unknown()),
  savedAt: z.string().optional(),
});
export type StoredDraft = z.output<typeof storedDraftSchema>;

const storedStateSchema = z
  .object({ drafts: z.array(storedDraftSchema.nullable().catch(null)) })
  .catch({ drafts: [] });

interface DraftState {
  /** Oldest first. `isOpen` marks the draft of a mounted form; loading from storage drops it. */
  drafts: (StoredDraft & { isOpen?: boolean })[];
}

const storage: StateStorage = {
  getItem: (key) => appStorage.getItem(key),
  removeItem: (key) => appStorage.removeItem(key),
  setItem: (key, value) =>
    appStorage
      .setItem(key, value)
      .catch(() => showToast('error', 'Черновик не сохранён', 'Освободите память телефона.')),
};

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: [] }), {
    name: 'form-drafts',
    storage: createJSONStorage(() => storage),
    merge(storedState, { drafts }) {
      const storedDrafts = storedStateSchema.parse(storedState).drafts.filter((draft) => !!draft);
      return { drafts: unionBy(drafts, storedDrafts, (draft) => draft.id) };
    },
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
