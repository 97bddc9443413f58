import { MANUAL_REVIEW_SOURCES, REVIEW_SOURCE_LABELS } from '@domkrat/core/marketing/schemas';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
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
import { useReviewForm } from '../hooks/useReviewForm';

const SOURCE_OPTIONS = MANUAL_REVIEW_SOURCES.map((value) => ({
  value,
  label: REVIEW_SOURCE_LABELS[value],
}));

export function ReviewFormScreen(): ReactNode {
  const { control, submitForm, isSending } = useReviewForm();
  const rating = useController({ control, name: 'rating' });
  const orderId = useController({ control, name: 'order_id' });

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
