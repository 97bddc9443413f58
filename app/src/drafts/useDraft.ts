import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../session/SessionContext';
import { useSyncState } from '../sync/useCache';
import { deleteDraft, releaseDraft, saveDraft, useDraftStore } from './draftStore';
import { mergeDraftValues } from './mergeDraftValues';
import type { StoredDraft } from './storedDrafts';
import { isRecordSubmitted } from './submittedDrafts';

export interface DraftIdentity {
  /** A stored name, such as `client` or `vehicle:<client id>`. */
  formName: string;
  /** The edited row. Its draft holds only the changed fields, so a colleague's edits stay. */
  record?: StoredDraft['record'];
  /** The form's schema. Only its types are checked, so unfinished input is restored too. */
  schema: z.ZodType;
}

interface DraftOptions<Values> extends DraftIdentity {
  /** Must survive `JSON.stringify`. */
  values: Values;
  hasInput: boolean;
  onRestore: (values: Values) => void;
}

export interface DraftOffer {
  savedAt: string | undefined;
  restoreDraft: () => void;
  discardDraft: () => void;
}

export interface Draft {
  /** Send it as the id of the new record: a draft whose record exists is never offered. */
  id: string;
  /** The revision of `record` from which the input started. */
  baseRevision: number | undefined;
  /** Input left by an earlier run of the form, for `DraftNotice`. Ignoring it keeps it stored. */
  offer: DraftOffer | undefined;
  /** Deletes the stored input and stops storing it. Pass it to `useFormExit`. */
  clearDraft: () => void;
  /** Deletes the stored input and generates a new `id`, for a form that is emptied and reused. */
  restartDraft: () => void;
}

type DraftTarget = Pick<StoredDraft, 'id' | 'record'> & { isCleared: boolean };

function omitEqualFields(values: object, baseValues: object): Record<string, unknown> {
  const baseFields = new Map(Object.entries(baseValues));
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => !isEqual(value, baseFields.get(field))),
  );
}

/** Stores `values` on each change, and offers them again if the app ends while the form is open. */
export function useDraft<Values extends object>(options: DraftOptions<Values>): Draft {
  const { formName, schema, values, hasInput, onRestore } = options;
  const { employeeId, sync } = useSession();
  const [initialValues] = useState(values);
  const [{ id, record, isCleared }, setState] = useState<DraftTarget>(() => ({
    id: randomUUID(),
    record: options.record && { id: options.record.id, revision: options.record.revision },
    isCleared: false,
  }));
  const isSubmitted = useSyncState((state) => isRecordSubmitted(state, id));

  function isEarlierDraft(draft: StoredDraft & { isOpen?: boolean }): boolean {
    const isSameForm = draft.formName === formName && draft.record?.id === record?.id;
    return isSameForm && draft.employeeId === employeeId && !draft.isOpen && draft.id !== id;
  }
  const earlierDrafts = useDraftStore(useShallow((state) => state.drafts.filter(isEarlierDraft)));

  const shouldStore = hasInput && !isCleared && !isSubmitted;
  const valuesJson = JSON.stringify(values);
  const storeValues = useEffectEvent(() =>
    saveDraft({
      id,
      employeeId,
      formName,
      record,
      values: omitEqualFields(values, record ? initialValues : {}),
      savedAt: new Date().toISOString(),
      isOpen: true,
    }),
  );

  useEffect(() => {
    if (shouldStore) storeValues();
    else deleteDraft(id);
  }, [id, shouldStore, valuesJson]);

  useEffect(() => () => releaseDraft(id), [id]);

  function createOffer(draft: StoredDraft): DraftOffer[] {
    const draftValues = mergeDraftValues(schema, initialValues, draft.values);
    // An edit that was saved already equals the row with which the form opened.
    if (isEqual(draftValues, initialValues) || isRecordSubmitted(sync.store.getState(), draft.id)) {
      return [];
    }

    function restoreDraft(): void {
      // Input typed before the restore is released, and becomes the next offer.
      setState({ id: draft.id, record: draft.record, isCleared: false });
      onRestore(draftValues);
    }

    return [{ savedAt: draft.savedAt, restoreDraft, discardDraft: () => deleteDraft(draft.id) }];
  }

  return {
    id,
    baseRevision: record?.revision,
    offer: earlierDrafts.flatMap(createOffer).at(-1),
    clearDraft() {
      deleteDraft(id);
      setState({ id, record, isCleared: true });
    },
    restartDraft() {
      deleteDraft(id);
      setState({ id: randomUUID(), record, isCleared: false });
    },
  };
}
