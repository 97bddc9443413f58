import { formatNumber, formatQuantity } from '@domkrat/core/common/numberFormat';
import { subtractQuantity } from '@domkrat/core/common/quantity';
import type { StocktakeLine } from '@domkrat/core/stock/stocktakeSchemas';
import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { Badge, Card, Row, Text, type PressHandler } from '../../../ui';
import { DifferenceBadge } from './DifferenceBadge';

interface Props {
  line: Pick<StocktakeLine, 'item_id' | 'counted_qty' | 'difference_qty' | 'cost'>;
  isSkipped?: boolean;
  onPress?: PressHandler;
}

export function StocktakeLineRow({ line, isSkipped, onPress }: Props): ReactNode {
  const item = useRow('items', line.item_id);
  if (!item) {
    return null;
  }

  const expectedQty = subtractQuantity(line.counted_qty, line.difference_qty);

  return (
    <Card gap={4} onPress={onPress}>
      <Text variant="rowTitle" numberOfLines={3}>
        {item.name}
      </Text>
      <Row wrap justify="space-between">
        <Text variant="detail" color="secondary">
          Факт {formatQuantity(line.counted_qty, item.unit)}
          {!isSkipped && ` · по учёту ${formatNumber(expectedQty)}`}
        </Text>
        {isSkipped ? (
          <Badge label="Пропущен: пересчитан позже" tone="neutral" />
        ) : (
          <DifferenceBadge difference={line} unit={item.unit} />
        )}
      </Row>
    </Card>
  );
}
