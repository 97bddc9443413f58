import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney, formatNumber, formatQuantity } from '@domkrat/core/common/numberFormat';
import { getUnitLabel, sumQuantities } from '@domkrat/core/common/quantity';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { Badge, IconButton, PressableView, Row, Text } from '../../../ui';
import { describeMarking } from '../../orders/model/markedLines';
import type { BasketEditor } from '../hooks/useBasket';
import type { SaleEntry } from '../model/pricedSale';

interface Props {
  entry: SaleEntry;
  basket: BasketEditor;
  onPress: () => void;
}

export function BasketRow({ entry, basket, onPress }: Props): ReactNode {
  const { line, item } = entry;
  const priceText =
    formatMoney(line.price) + (line.unit === 'piece' ? '' : `/${getUnitLabel(line.unit)}`);

  function addQty(change: number): void {
    const qty = sumQuantities([line.qty, change]);
    if (qty > 0) {
      basket.changeItem(item, { qty });
    } else {
      basket.removeItem(item);
    }
  }

  return (
    <Row gap={4}>
      <PressableView
        accessibilityHint="Открывает количество"
        onPress={onPress}
        style={styles.description}
      >
        <Text variant="rowTitle" numberOfLines={3}>
          {line.name}
        </Text>
        <Row wrap gap={6}>
          <Text variant="detail" color="secondary">
            {joinDetails([
              priceText,
              line.discount_pct > 0 && `−${formatNumber(line.discount_pct)}%`,
            ])}
          </Text>
          {item.is_marked && <Badge {...describeMarking([entry])} />}
        </Row>
        {!basket.soldOrder && line.qty > item.qty && (
          <Text variant="detail" color="warning">
            На складе {formatQuantity(Math.max(0, item.qty), item.unit)}
          </Text>
        )}
      </PressableView>
      <IconButton icon={MinusIcon} label={`Меньше: ${line.name}`} onPress={() => addQty(-1)} />
      <PressableView
        aria-label={`Количество: ${formatQuantity(line.qty, line.unit)}`}
        onPress={onPress}
        style={styles.qty}
      >
        <Text variant="amount">{formatNumber(line.qty)}</Text>
      </PressableView>
      <IconButton icon={PlusIcon} label={`Больше: ${line.name}`} onPress={() => addQty(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1, gap: 2, paddingVertical: 10 },
  qty: { minWidth: 28, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
