import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { Item } from '@domkrat/core/stock/schemas';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ListRow, type PressHandler } from '../../../ui';
import { formatItemDetails } from '../model/stockLabels';
import { ItemThumbnail } from './ItemThumbnail';
import { StockBadge } from './StockBadge';

export function ItemRow({ item, onPress }: { item: Item; onPress?: PressHandler }): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        leading={<ItemThumbnail item={item} />}
        title={item.name}
        subtitle={formatItemDetails(item)}
        value={formatMoney(item.price)}
        trailing={<StockBadge item={item} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 10, paddingVertical: 0 } });
