import { formatCount, formatNumber } from '@domkrat/core/common/numberFormat';
import { MAX_LOW_RATING, type ReviewSummary } from '@domkrat/core/marketing/schemas';
import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, ProgressBar, Row, Text } from '../../../ui';
import { RatingStars } from './RatingStars';

export function ReviewSummaryCard({ summary }: { summary: ReviewSummary }): ReactNode {
  if (summary.average_rating === null) {
    return null;
  }

  return (
    <Card>
      <Row gap={20}>
        <Column gap={4} align="center">
          <Text variant="figure" color="brandText">
            {formatNumber(summary.average_rating)}
          </Text>
          <RatingStars rating={Math.round(summary.average_rating)} />
          <Text variant="detail" color="secondary">
            {formatCount(summary.review_count, ['отзыв', 'отзыва', 'отзывов'])}
          </Text>
        </Column>
        <Column fill gap={4}>
          {orderBy(summary.distribution, ['rating'], ['desc']).map(({ rating, review_count }) => (
            <Row key={rating}>
              <Text variant="caption">{rating}</Text>
              <Column fill>
                <ProgressBar
                  label={`Оценка ${rating}`}
                  fraction={review_count / summary.review_count}
                  color={rating > MAX_LOW_RATING ? 'accent' : 'warning'}
                />
              </Column>
              <Text variant="caption" color="secondary" align="right" style={styles.count}>
                {formatNumber(review_count)}
              </Text>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ count: { minWidth: 24 } });
