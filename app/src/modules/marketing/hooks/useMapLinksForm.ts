import { mapLinksSchema, type MapLinks } from '@domkrat/core/marketing/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useServerQuery } from '../../../api/useServerQuery';
import type { SubmittableForm } from '../../../common/submittableForm';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { showToast } from '../../../stores/toastStore';
import { buildGetMapLinksRequest, buildSaveMapLinksRequest } from '../services/marketingRequests';

interface MapLinksForm extends SubmittableForm<MapLinks> {
  query: UseQueryResult<MapLinks>;
}

export function useMapLinksForm(): MapLinksForm {
  const query = useServerQuery(buildGetMapLinksRequest());
  const { sendWrite, isSending } = useOnlineWrite(buildSaveMapLinksRequest);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(mapLinksSchema),
    defaultValues: { yandex: '', two_gis: '', google: '' },
    values: query.data,
    resetOptions: { keepDirtyValues: true },
  });
  const exitForm = useFormExit(Object.keys(formState.dirtyFields).length > 0);

  const submitForm = useFormSubmit(handleSubmit, sendWrite, () => {
    showToast('success', 'Ссылки сохранены');
    exitForm();
  });

  return { query, control, submitForm, isSending };
}
