import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { SupplyLine } from '@domkrat/core/suppliers/schemas';
import { calculateSupplyLineTotal } from '@domkrat/core/suppliers/supplyTotal';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { Badge, ListCard, ListRow, Section } from '../../../ui';
import { formatItemDetails } from '../../stock/model/stockLabels';
import { useOrderLineLabel } from '../hooks/useOrderLineLabel';

type Line = SupplyLine & { total?: number; received_qty?: number };

function SupplyLineRow({
  line: { item_id, qty, price, total, received_qty = 0, order_line_id },
}: {
  line: Line;
}): ReactNode {
  const navigation = useNavigation();
  const item = useRow('items', item_id);
  const orderLabel = useOrderLineLabel(order_line_id);
  const unit = item?.unit ?? 'piece';
  const pricing = `${formatQuantity(qty, unit)} × ${formatMoney(price)}`;

  return (
    <ListRow
      title={item?.name ?? 'Товар'}
      subtitle={compact([item && formatItemDetails(item), pricing, orderLabel]).join('\n')}
      value={formatMoney(calculateSupplyLineTotal({ qty, price, total }))}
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
        {lines.map((line, index) => (
          <SupplyLineRow key={index} line={line} />
        ))}
      </ListCard>
    </Section>
  );
}
