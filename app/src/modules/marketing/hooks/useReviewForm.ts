import {
  createReviewSchema,
  type CreateReviewInput,
  type Review,
} from '@domkrat/core/marketing/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import type { SubmittableForm } from '../../../common/submittableForm';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { requestConfirmation } from '../../../stores/confirmationStore';
import {
  buildCreateReviewRequest,
  buildDeleteReviewRequest,
  buildReplaceReviewRequest,
} from '../services/marketingRequests';

interface ReviewForm extends SubmittableForm<
  z.input<typeof createReviewSchema>,
  CreateReviewInput
> {
  deleteReview: (reviewId: string) => Promise<void>;
}

/** Edits `review`, or enters a new one. */
export function useReviewForm(review: Review | undefined): ReviewForm {
  const { sendWrite, isSending } = useOnlineWrite((body: CreateReviewInput) =>
    review ? buildReplaceReviewRequest(review.id, body) : buildCreateReviewRequest(body),
  );
  const deletion = useOnlineWrite(buildDeleteReviewRequest);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createReviewSchema),
    defaultValues: { order_id: null, rating: undefined, text: '', source: 'yandex' },
    values: createReviewSchema.safeParse(review).data,
    resetOptions: { keepDirtyValues: true },
  });
  const exitForm = useFormExit(Object.keys(formState.dirtyFields).length > 0);
  const submitForm = useFormSubmit(handleSubmit, sendWrite, () => exitForm());

  async function deleteReview(reviewId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить отзыв?',
      message: 'Он перестанет влиять на среднюю оценку. Запись останется в журнале действий.',
      confirmLabel: 'Удалить',
      isDestructive: true,
    });
    if (isConfirmed && (await deletion.sendWrite(reviewId))) {
      exitForm();
    }
  }

  return { control, submitForm, deleteReview, isSending: isSending || deletion.isSending };
}
