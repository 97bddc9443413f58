import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatQuantity } from '@domkrat/core/common/numberFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRow, useRows } from '../../../sync/useCache';
import { Card, Column, ErrorText, NumberField, Row, Text } from '../../../ui';
import { useDraftCount, useStocktakeDraft } from '../hooks/useStocktakeDraft';
import { convertToPostedCount, getCountError } from '../model/draftCounts';
import { excludeAwaitedQty, sumOpenOrderQuantities } from '../model/stockSelectors';
import { DifferenceBadge } from './DifferenceBadge';

/** An item with the field for its count. Each keystroke is saved to the draft. */
export function CountRow({ itemId }: { itemId: string }): ReactNode {
  const item = useRow('items', itemId);
  const orders = useRows('work_orders');
  const openOrderQty = sumOpenOrderQuantities(orders).get(itemId);
  const { setCount } = useStocktakeDraft();
  const count = useDraftCount(itemId);
  if (!item) {
    return null;
  }

  const error = count && getCountError(count);
  const postedCount = count && convertToPostedCount(count);
  const countedItem = excludeAwaitedQty(item, orders);
  const expectedQty = postedCount ? count.expected_qty : countedItem.qty;
  const identification = joinDetails([item.sku, item.storage_location]);

  return (
    <Card gap={6}>
      <Row gap={12} align="flex-start">
        <Column fill gap={2}>
          <Text variant="rowTitle" numberOfLines={3}>
            {item.name}
          </Text>
          {!!identification && (
            <Text variant="detail" color="secondary" numberOfLines={2}>
              {identification}
            </Text>
          )}
          <Text variant="detail">По учёту {formatQuantity(expectedQty, item.unit)}</Text>
          {postedCount && (
            <Row>
              <DifferenceBadge difference={{ ...postedCount, cost: item.cost }} unit={item.unit} />
            </Row>
          )}
        </Column>
        <View style={styles.field}>
          {/* The key keeps a recycled row from passing its focus to another item. */}
          <NumberField
            key={item.id}
            label="Факт"
            aria-label={`Факт: ${item.name}`}
            value={count?.counted_qty ?? null}
            onChange={(countedQty) => void setCount(countedItem, countedQty)}
          />
        </View>
      </Row>
      <ErrorText message={error} align="right" />
      {expectedQty !== countedItem.qty && (
        <Text variant="detail" color="secondary">
          После подсчёта остаток изменился, это учтётся само. Если меняете число, пересчитайте всё
          заново.
        </Text>
      )}
      {count?.is_recount_advised && (
        <Text variant="detail" color="warning">
          Пока вы считали, остаток изменился. Пересчитайте этот товар.
        </Text>
      )}
      {!!openOrderQty && (
        <Text variant="detail" color="warning">
          В открытых заказах {formatQuantity(openOrderQty, item.unit)} — не считайте
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ field: { width: 96 } });
