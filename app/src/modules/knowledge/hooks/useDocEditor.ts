import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import type { Doc, DocKind } from '@domkrat/core/knowledge/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { ApiError } from '../../../api/ApiError';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useSession } from '../../../session/SessionContext';
import { showErrorToast } from '../../../stores/toastStore';
import { useRow } from '../../../sync/useCache';
import { docFormSchema, getDocFormValues, type DocFormValues } from '../model/docFormValues';
import { buildCreateDocRequest, buildUpdateDocRequest } from '../services/docRequests';
import { deleteDraft, findDraft, saveDraft, type DocDraft } from '../services/draftStore';
import { useVideoUpload, type VideoUpload } from './useVideoUpload';

export interface DocEditor {
  control: Control<DocFormValues>;
  values: DocFormValues;
  videoUpload: VideoUpload;
  /** True after a save was refused because of another edit. The next save replaces that edit. */
  hasConflict: boolean;
  submitForm: () => Promise<void>;
  isSending: boolean;
}

/** Stores the input as a draft, which the editor restores if the app is closed before a save. */
export function useDocEditor(doc: Doc | undefined, kind: DocKind): DocEditor {
  const navigation = useNavigation();
  const draftKey = `${useSession().employeeId}:${doc?.id ?? kind}`;
  const [savedValues] = useState(() => getDocFormValues(doc, kind));
  const [initialDraft] = useState(
    (): DocDraft =>
      findDraft(draftKey) ?? {
        docId: doc?.id ?? randomUUID(),
        baseRevision: doc?.revision,
        values: savedValues,
      },
  );
  const { docId, baseRevision } = initialDraft;
  // A new doc also exists when its creation was committed but the response was lost.
  const isPublished = useRow('docs', docId) !== undefined || doc !== undefined;
  const [hasConflict, setHasConflict] = useState(false);
  const { sendWrite, isSending } = useOnlineWrite(buildSaveRequest, { onError: reportError });

  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(docFormSchema),
    defaultValues: initialDraft.values,
  });
  const values = useWatch({ control, compute: (formValues) => formValues });
  const videoUpload = useVideoUpload((id) => setValue('videoIds', [...getValues('videoIds'), id]));
  const isEdited = !isEqual(values, savedValues);
  const exitForm = useFormExit(isEdited || videoUpload.state.status === 'uploading', () =>
    deleteDraft(draftKey),
  );

  useEffect(() => {
    if (isEdited) saveDraft(draftKey, { docId, baseRevision, values });
    else deleteDraft(draftKey);
  }, [draftKey, docId, baseRevision, values, isEdited]);

  function reportError(error: unknown): void {
    if (error instanceof ApiError && error.code === 'doc_changed') setHasConflict(true);
    else showErrorToast(error);
  }

  function buildSaveRequest(formValues: DocFormValues): WriteRequest {
    const { photoIds, videoIds, require_ack_again, ...otherFields } = formValues;
    const fields = { ...otherFields, media: [...photoIds, ...videoIds] };
    if (!isPublished) {
      return buildCreateDocRequest({ ...fields, id: docId, kind });
    }

    const base_revision = hasConflict ? undefined : baseRevision;
    return buildUpdateDocRequest(docId, {
      changed_fields: fields,
      base_revision,
      require_ack_again,
    });
  }

  function openNewDoc(): void {
    navigation.dispatch(StackActions.replace('Doc', { docId }));
  }

  const submitForm = useFormSubmit(handleSubmit, sendWrite, () =>
    exitForm(doc ? undefined : openNewDoc),
  );

  return { control, values, videoUpload, hasConflict, submitForm, isSending };
}
