import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import {
  applyAlternative,
  formatDeliveryTime,
  formatOfferTotal,
  hasChoice,
} from '@domkrat/core/recommendations/alternatives';
import type { Recommendation } from '@domkrat/core/recommendations/schemas';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import type { Tone } from '../../../theme';
import { Badge, Card, Column, Row, Text, ValueRow } from '../../../ui';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import { useLastEventText } from '../hooks/useLastEventText';

const STATUS_BADGES: Record<Recommendation['status'], { label: string; tone: Tone }> = {
  pending: { label: 'Ждёт ответа', tone: 'warning' },
  approved: { label: 'Согласовано', tone: 'success' },
  declined: { label: 'Отказ', tone: 'neutral' },
  removed: { label: 'Удалена', tone: 'neutral' },
};

const UNKNOWN_STATUS_BADGE = { label: 'Другой статус', tone: 'neutral' } as const;

export function RecommendationBadge({ status }: Pick<Recommendation, 'status'>): ReactNode {
  return <Badge {...getEnumEntry(STATUS_BADGES, status, UNKNOWN_STATUS_BADGE)} />;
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
            {formatQuantity(offer.qty, offer.unit)}
            {!hasChoice(offer) && ` × ${formatMoney(offer.price)}`}
          </Text>
        </Column>
        <Text variant="amount">{formatOfferTotal(offer)}</Text>
      </Row>
      {offer.alternatives?.map((alternative, index) => (
        <ValueRow
          key={index}
          label={`${alternative.manufacturer}, ${formatDeliveryTime(alternative)}`}
          value={formatOfferTotal(applyAlternative(offer, alternative))}
        />
      ))}
      {comment !== '' && <Text>{comment}</Text>}
      {photos.length > 0 && <PhotoStrip photoIds={photos} />}
      <Row>
        <RecommendationBadge status={status} />
        <Text fill variant="detail" color="secondary">
          {lastEventText}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
