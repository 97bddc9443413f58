import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import type { Doc, DocKind } from '@domkrat/core/knowledge/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { ApiError } from '../../../api/ApiError';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import type { DraftOffer } from '../../../drafts/useDraft';
import { useFormDraft } from '../../../drafts/useFormDraft';
import { showErrorToast } from '../../../stores/toastStore';
import { useRow } from '../../../sync/useCache';
import { docFormSchema, getDocFormValues, type DocFormValues } from '../model/docFormValues';
import { buildCreateDocRequest, buildUpdateDocRequest } from '../services/docRequests';
import { useVideoUpload, type VideoUpload } from './useVideoUpload';

export interface DocEditor {
  control: Control<DocFormValues>;
  values: DocFormValues;
  videoUpload: VideoUpload;
  /** True after a save was refused because of another edit. The next save replaces that edit. */
  hasConflict: boolean;
  draftOffer: DraftOffer | undefined;
  submitForm: () => Promise<void>;
  isSending: boolean;
}

export function useDocEditor(doc: Doc | undefined, kind: DocKind): DocEditor {
  const navigation = useNavigation();
  const [hasConflict, setHasConflict] = useState(false);
  const { sendWrite, isSending } = useOnlineWrite(buildSaveRequest, { onError: reportError });

  const form = useForm({
    resolver: zodResolver(docFormSchema),
    defaultValues: getDocFormValues(doc, kind),
  });
  const { control, formState, handleSubmit, getValues, setValue } = form;
  const values = useWatch({ control, compute: (formValues) => formValues });
  const videoUpload = useVideoUpload((id) =>
    setValue('videoIds', [...getValues('videoIds'), id], { shouldDirty: true }),
  );

  const formName = doc ? 'doc' : `doc:${kind}`;
  const draft = useFormDraft(form, { formName, record: doc, schema: docFormSchema });
  const docId = doc?.id ?? draft.id;
  // A new doc also exists when its creation was committed but the response was lost.
  const isPublished = useRow('docs', docId) !== undefined || doc !== undefined;
  const isUploading = videoUpload.state.status === 'uploading';
  const exitForm = useFormExit(formState.isDirty || isUploading, draft.clearDraft);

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

    const base_revision = hasConflict ? undefined : draft.baseRevision;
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

  return {
    control,
    values,
    videoUpload,
    hasConflict,
    draftOffer: draft.offer,
    submitForm,
    isSending,
  };
}
