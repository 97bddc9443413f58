import { omit } from 'es-toolkit';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { appStorage } from '../../../common/appStorage';
import type { DocFormValues } from '../model/docFormValues';

/** The unsaved input of an editor, as it is stored. */
export interface DocDraft {
  docId: string;
  /** The revision that the edit started from. A new doc has none. */
  baseRevision: number | undefined;
  values: DocFormValues;
}

interface DraftState {
  drafts: Partial<Record<string, DocDraft>>;
}

const draftStore = createStore<DraftState>()(
  persist((): DraftState => ({ drafts: {} }), {
    name: 'doc-drafts',
    storage: createJSONStorage(() => appStorage),
  }),
);

export function findDraft(key: string): DocDraft | undefined {
  return draftStore.getState().drafts[key];
}

export function saveDraft(key: string, draft: DocDraft): void {
  draftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

export function deleteDraft(key: string): void {
  draftStore.setState(({ drafts }) => ({ drafts: omit(drafts, [key]) }));
}
