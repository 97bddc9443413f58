import {
  createReviewSchema,
  MANUAL_REVIEW_SOURCES,
  REVIEW_SOURCE_LABELS,
} from '@domkrat/core/marketing/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import {
  Button,
  Card,
  FieldFrame,
  FormChipField,
  FormTextField,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { ClosedOrderField } from '../components/ClosedOrderField';
import { RatingInput } from '../components/RatingStars';
import { buildCreateReviewRequest } from '../services/marketingRequests';

const SOURCE_OPTIONS = MANUAL_REVIEW_SOURCES.map((value) => ({
  value,
  label: REVIEW_SOURCE_LABELS[value],
}));

export function ReviewFormScreen(): ReactNode {
  const { sendWrite, isSending } = useOnlineWrite();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createReviewSchema),
    defaultValues: { order_id: null, rating: undefined, text: '', source: 'yandex' },
  });
  const rating = useController({ control, name: 'rating' });
  const orderId = useController({ control, name: 'order_id' });
  const exitForm = useFormExit(formState.isDirty);
  const submitForm = useFormSubmit(
    handleSubmit,
    (review) => sendWrite(buildCreateReviewRequest(review)),
    () => exitForm(),
  );

  return (
    <StackScreen
      title="Новый отзыв"
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <FieldFrame label="Оценка" error={rating.fieldState.error?.message}>
          <Card>
            <RatingInput rating={rating.field.value} onChange={rating.field.onChange} />
          </Card>
        </FieldFrame>
        <FormChipField control={control} name="source" label="Источник" options={SOURCE_OPTIONS} />
        <FormTextField control={control} name="text" label="Текст отзыва" multiline />
        <ClosedOrderField orderId={orderId.field.value} onChange={orderId.field.onChange} />
      </ScrollContent>
    </StackScreen>
  );
}
