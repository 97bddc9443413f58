import { divideAmount } from '@domkrat/core/common/money';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import { isMeasuredUnit } from '@domkrat/core/marking/lineMarking';
import type { Item } from '@domkrat/core/stock/schemas';
import type { ReactNode } from 'react';
import { useRow } from '../../../../sync/useCache';
import { Badge, ListRow, Text } from '../../../../ui';
import type { NoteLine, NotePortion } from '../../model/noteDraft';

interface Props {
  portion: NotePortion;
  /** The purchase price on which the order's line was priced. */
  expectedCost: number | null | undefined;
  needsChoice: boolean;
  onPress: () => void;
}

function findWarning(
  line: NoteLine,
  item: Item | undefined,
  excessCost: number,
): string | undefined {
  if (
    !line.is_edited &&
    line.pack_size === 1 &&
    line.unit &&
    item &&
    isMeasuredUnit(line.unit) !== isMeasuredUnit(item.unit)
  ) {
    return `в накладной ${getUnitLabel(line.unit)}, проверьте количество`;
  }
  return excessCost > 0 ? `дороже на ${formatMoney(excessCost)}` : undefined;
}

export function NotePortionRow({
  portion: { line, qty, total },
  expectedCost,
  needsChoice,
  onPress,
}: Props): ReactNode {
  const item = useRow('items', line.item_id);
  const suggestedItem = useRow('items', line.suggested_item_id);

  if (needsChoice) {
    return (
      <ListRow
        title={line.name}
        subtitle={
          suggestedItem ? `Похоже на «${suggestedItem.name}»` : 'Такого товара нет на складе'
        }
        trailing={<Badge label="Выбрать" tone="warning" />}
        onPress={onPress}
      />
    );
  }
  if (qty === 0) {
    return <ListRow title={line.name} subtitle="Не привезли" onPress={onPress} />;
  }
  if (line.is_service) {
    return (
      <ListRow
        title={line.name}
        subtitle="Услуга войдёт в себестоимость товаров"
        value={formatMoney(total)}
        onPress={onPress}
      />
    );
  }

  const price = divideAmount(line.total, line.qty);
  const unit = item?.unit ?? line.unit ?? 'piece';
  const warning = findWarning(line, item, expectedCost ? price - expectedCost : 0);

  return (
    <ListRow
      title={item?.name ?? line.item_name}
      subtitle={
        <>
          {formatQuantity(qty, unit)} × {formatMoney(price)}
          {line.pack_size !== 1 && ` · по ${formatQuantity(line.pack_size, unit)} в упаковке`}
          {!!warning && (
            <Text variant="detail" color="warning">
              {` · ${warning}`}
            </Text>
          )}
        </>
      }
      value={formatMoney(total)}
      trailing={!line.item_id && <Badge label="Новый" />}
      onPress={onPress}
    />
  );
}
