import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import { calculateOfferTotal, type Recommendation } from '@domkrat/core/recommendations/schemas';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';
import type { Tone } from '../../../theme';
import { Badge, Card, Column, Row, Text } from '../../../ui';
import { PhotoStrip } from '../../media/components/PhotoStrip';

const STATUS_BADGES: Record<Recommendation['status'], { label: string; tone: Tone }> = {
  pending: { label: 'Ждёт ответа', tone: 'warning' },
  approved: { label: 'Согласовано', tone: 'success' },
  declined: { label: 'Отказ', tone: 'neutral' },
  removed: { label: 'Удалена', tone: 'neutral' },
};

/** Returns when and by whom the recommendation was answered or, while it is pending, made. */
function useLastEventText(recommendation: Recommendation): string {
  const formatDateTime = useDateTimeFormatter();
  const author = useRow('employees', recommendation.created_by);
  const recorder = useRow('employees', recommendation.answer_recorded_by);
  const { status, answered_at, created_at } = recommendation;

  return status === 'pending' || answered_at === null
    ? joinDetails([formatDateTime(created_at), author?.name])
    : joinDetails([formatDateTime(answered_at), recorder?.name ?? 'по ссылке']);
}

interface Props {
  recommendation: Recommendation;
  /** The actions at the bottom of the card. */
  children?: ReactNode;
}

export function RecommendationCard({ recommendation, children }: Props): ReactNode {
  const { offer, comment, photos, status } = recommendation;
  const lastEventText = useLastEventText(recommendation);

  return (
    <Card gap={10}>
      <Row gap={12} align="flex-start">
        <Column fill gap={2}>
          <Text variant="rowTitle">{offer.name}</Text>
          <Text variant="detail" color="secondary">
            {formatQuantity(offer.qty, offer.unit)} × {formatMoney(offer.price)}
          </Text>
        </Column>
        <Text variant="amount">{formatMoney(calculateOfferTotal(offer))}</Text>
      </Row>
      {comment !== '' && <Text>{comment}</Text>}
      {photos.length > 0 && <PhotoStrip photoIds={photos} />}
      <Row>
        <Badge {...STATUS_BADGES[status]} />
        <Text fill variant="detail" color="secondary">
          {lastEventText}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
