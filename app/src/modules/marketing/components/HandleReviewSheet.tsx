import { handleReviewSchema, type Review } from '@domkrat/core/marketing/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { Button, FormTextField, Sheet, Text } from '../../../ui';
import { useHandleReviewWrite } from '../hooks/useMarketingWrites';
import { RatingStars } from './RatingStars';

export function HandleReviewSheet({
  review,
  onClose,
}: {
  review: Review;
  onClose: () => void;
}): ReactNode {
  const { sendWrite, isSending } = useHandleReviewWrite(review.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(handleReviewSchema),
    defaultValues: { note: review.handling_note },
  });
  const submitForm = useFormSubmit(handleSubmit, sendWrite, onClose);

  return (
    <Sheet
      title="Разбор отзыва"
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
      onClose={onClose}
    >
      <RatingStars rating={review.rating} />
      {review.text !== '' && (
        <Text color="secondary" numberOfLines={4}>
          {review.text}
        </Text>
      )}
      <FormTextField
        control={control}
        name="note"
        label="Что сделали"
        hint="Клиент эту заметку не увидит"
        multiline
      />
    </Sheet>
  );
}
