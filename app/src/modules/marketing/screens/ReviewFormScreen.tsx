import {
  MANUAL_REVIEW_SOURCES,
  REVIEW_SOURCE_LABELS,
  type Review,
} from '@domkrat/core/marketing/schemas';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useRouteParams } from '../../../navigation/routeParams';
import {
  Button,
  Card,
  FieldFrame,
  FormChipField,
  FormTextField,
  QueryContent,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { ClosedOrderField } from '../components/ClosedOrderField';
import { RatingInput } from '../components/RatingStars';
import { useReviewForm } from '../hooks/useReviewForm';
import { useReviewQuery } from '../hooks/useReviews';

const SOURCE_OPTIONS = MANUAL_REVIEW_SOURCES.map((value) => ({
  value,
  label: REVIEW_SOURCE_LABELS[value],
}));

function ReviewForm({ review }: { review?: Review }): ReactNode {
  const { control, submitForm, deleteReview, isSending } = useReviewForm(review);
  const rating = useController({ control, name: 'rating' });
  const orderId = useController({ control, name: 'order_id' });

  return (
    <StackScreen
      title={review ? 'Отзыв' : 'Новый отзыв'}
      subtitle="Клиент эту запись не увидит"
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
        {review && (
          <Button
            label="Удалить отзыв"
            variant="destructiveText"
            onPress={() => deleteReview(review.id)}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

function StoredReviewForm({ reviewId }: { reviewId: string }): ReactNode {
  const query = useReviewQuery(reviewId);

  return query.data ? (
    <ReviewForm review={query.data} />
  ) : (
    <StackScreen title="Отзыв">
      <ScrollContent>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}

export function ReviewFormScreen(): ReactNode {
  const reviewId = useRouteParams('ReviewForm')?.reviewId;

  return reviewId ? <StoredReviewForm reviewId={reviewId} /> : <ReviewForm />;
}
