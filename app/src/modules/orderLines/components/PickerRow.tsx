import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconButton, ListCard, ListRow, Row, Text } from '../../../ui';
import { calculateNewLinesTotal, type PickerEntry } from '../../catalogue/model/pickerEntry';
import {
  isUsedOnVehicle,
  listPreviousParts,
  type LineUsage,
} from '../../catalogue/model/pickerSearch';
import type { IdentifiedLine } from '../../orders/model/orderPrediction';
import { StockBadge } from '../../stock/components/StockBadge';
import type { LinePicks } from '../hooks/useLinePicks';
import { calculatePickedQty } from '../model/linePicks';
import { PreviousParts } from './PreviousParts';

interface Props {
  entry: PickerEntry;
  usage: LineUsage;
  orderLines: readonly IdentifiedLine[];
  picks: LinePicks;
}

function getHistoryLabel(entry: PickerEntry, usage: LineUsage): string | false {
  if (usage.get(entry.id)?.isUsedWithService) return 'Было с этой работой';
  return isUsedOnVehicle(entry, usage) && 'Было у этого авто';
}

export function PickerRow({ entry, usage, orderLines, picks }: Props): ReactNode {
  const pickedQty = calculatePickedQty(orderLines, entry);
  const lineUnit = entry.lines.length === 1 ? entry.lines[0]?.unit : undefined;

  return (
    <ListCard>
      <ListRow
        title={entry.name}
        subtitle={joinDetails([getHistoryLabel(entry, usage), entry.detail])}
        value={formatMoney(calculateNewLinesTotal(entry.lines))}
        trailing={entry.item && <StockBadge item={entry.item} />}
        onPress={() => picks.addEntry(entry)}
      />
      {pickedQty > 0 && (
        <Column gap={8} style={styles.stepper}>
          <Row>
            <Column fill>
              <Text variant="smallStrong" color="brandText" aria-live="polite">
                В заказе {formatQuantity(pickedQty, lineUnit ?? 'set')}
              </Text>
              {entry.item && entry.item.qty < 0 && !entry.item.is_made_to_order && (
                <Text variant="detail" color="warning">
                  На складе не хватает {formatQuantity(-entry.item.qty, entry.item.unit)}
                </Text>
              )}
            </Column>
            <IconButton
              icon={MinusIcon}
              label={`Убавить: ${entry.name}`}
              onPress={() => picks.removeEntry(entry)}
            />
            <IconButton
              icon={PlusIcon}
              tone="brand"
              label={`Прибавить: ${entry.name}`}
              onPress={() => picks.addEntry(entry)}
            />
          </Row>
          <PreviousParts
            partLines={listPreviousParts(entry.lines, usage)}
            orderLines={orderLines}
            picks={picks}
          />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ stepper: { paddingVertical: 8 } });
