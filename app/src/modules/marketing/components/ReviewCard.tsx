import { joinDetails } from '@domkrat/core/common/joinDetails';
import {
  isUnhandledLowRating,
  REVIEW_SOURCE_LABELS,
  type Review,
} from '@domkrat/core/marketing/schemas';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRow, useTable } from '../../../sync/useCache';
import { Button, CallButton, Card, Column, IconButton, Notice, Row, Text } from '../../../ui';
import { formatOrderNumber } from '../../orders/model/orderLabels';
import { RatingStars } from './RatingStars';

interface Props {
  review: Review;
  onHandle: (review: Review) => void;
}

export function ReviewCard({ review, onHandle }: Props): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const employees = useTable('employees');
  const client = useRow('clients', review.client_id);
  const handler = useRow('employees', review.handled_by);

  const { order_id: orderId } = review;
  const sourceLabel = getEnumEntry(REVIEW_SOURCE_LABELS, review.source, 'Другой источник');
  const mechanicNames = review.mechanic_ids.map((id) => employees.get(id)?.name);

  return (
    <Card>
      <Row>
        <Column fill gap={4}>
          <Text variant="rowTitle">{client?.name ?? sourceLabel}</Text>
          <RatingStars rating={review.rating} />
        </Column>
        {orderId !== null && (
          <Button
            label={`Заказ ${formatOrderNumber({ number: review.order_number })}`}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('Order', { orderId })}
          />
        )}
        {review.is_private && (
          <IconButton
            icon={PencilSimpleIcon}
            label="Изменить отзыв"
            onPress={() => navigation.navigate('ReviewForm', { reviewId: review.id })}
          />
        )}
      </Row>
      {review.text !== '' && <Text selectable>{review.text}</Text>}
      <Text variant="detail" color="secondary">
        {joinDetails([formatDateTime(review.created_at), client && sourceLabel, ...mechanicNames])}
      </Text>
      {review.previous_rating !== null && review.previous_rating !== review.rating && (
        <Text variant="label">{`Клиент изменил оценку: было ${review.previous_rating} из 5`}</Text>
      )}
      {review.handled_at === null && review.handling_note !== '' && (
        <Notice tone="neutral" title="Разбор прежнего отзыва" message={review.handling_note} />
      )}
      {review.handled_at !== null && (
        <Notice
          tone="success"
          icon={CheckCircleIcon}
          title={joinDetails(['Разобран', handler?.name])}
          message={review.handling_note}
        />
      )}
      {isUnhandledLowRating(review) && (
        <Row>
          <Button
            fill
            label="Отметить разобранным"
            variant="outlined"
            size="small"
            onPress={() => onHandle(review)}
          />
          {!!client?.phone && <CallButton phone={client.phone} />}
        </Row>
      )}
    </Card>
  );
}
