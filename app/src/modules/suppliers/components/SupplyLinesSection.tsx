import { multiplyAmount } from '@domkrat/core/common/money';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { SupplyLine } from '@domkrat/core/suppliers/schemas';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { Badge, ListCard, ListRow, Section } from '../../../ui';
import { formatItemDetails } from '../../stock/model/stockLabels';

type Line = SupplyLine & { received_qty?: number };

function SupplyLineRow({
  line: { item_id, qty, price, received_qty = 0 },
}: {
  line: Line;
}): ReactNode {
  const navigation = useNavigation();
  const item = useRow('items', item_id);
  const unit = item?.unit ?? 'piece';
  const pricing = `${formatQuantity(qty, unit)} × ${formatMoney(price)}`;

  return (
    <ListRow
      title={item?.name ?? 'Товар'}
      subtitle={compact([item && formatItemDetails(item), pricing]).join('\n')}
      value={formatMoney(multiplyAmount(price, qty))}
      trailing={
        received_qty > 0 && (
          <Badge
            label={`Пришло ${formatQuantity(received_qty, unit)}`}
            tone={received_qty < qty ? 'warning' : 'success'}
          />
        )
      }
      onPress={() => navigation.navigate('ItemCard', { itemId: item_id })}
    />
  );
}

export function SupplyLinesSection({ lines }: { lines: Line[] }): ReactNode {
  return (
    <Section title="Товары">
      <ListCard>
        {lines.map((line) => (
          <SupplyLineRow key={line.item_id} line={line} />
        ))}
      </ListCard>
    </Section>
  );
}
