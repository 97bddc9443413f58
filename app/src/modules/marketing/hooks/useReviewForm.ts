import { createReviewSchema, type CreateReviewInput } from '@domkrat/core/marketing/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import type { SubmittableForm } from '../../../common/submittableForm';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { buildCreateReviewRequest } from '../services/marketingRequests';

export function useReviewForm(): SubmittableForm<
  z.input<typeof createReviewSchema>,
  CreateReviewInput
> {
  const { sendWrite, isSending } = useOnlineWrite(buildCreateReviewRequest);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createReviewSchema),
    defaultValues: { order_id: null, rating: undefined, text: '', source: 'yandex' },
  });
  const exitForm = useFormExit(formState.isDirty);
  const submitForm = useFormSubmit(handleSubmit, sendWrite, () => exitForm());

  return { control, submitForm, isSending };
}
