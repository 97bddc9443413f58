import { formatQuantity } from '@domkrat/core/common/numberFormat';
import type { OrderLineSummary } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { findRow } from '../../../sync/findRow';
import { useTable } from '../../../sync/useCache';
import { Chip, Column, Row, Text } from '../../../ui';
import { buildRepeatedItemEntry } from '../../catalogue/model/pickerEntry';
import type { IdentifiedLine } from '../../orders/model/orderPrediction';
import type { LinePicks } from '../hooks/useLinePicks';
import { calculatePickedQty } from '../model/linePicks';

const MAX_PART_COUNT = 6;

interface Props {
  partLines: OrderLineSummary[];
  orderLines: readonly IdentifiedLine[];
  picks: LinePicks;
}

/** Offers the parts that the vehicle had with a service, each in its previous quantity. */
export function PreviousParts({ partLines, orderLines, picks }: Props): ReactNode {
  const items = useTable('items');

  const chips = partLines.slice(0, MAX_PART_COUNT).flatMap(({ item_id, qty }) => {
    const item = findRow(items, item_id);
    if (!item || item.archived) {
      return [];
    }

    const entry = buildRepeatedItemEntry(item, qty);
    const isPicked = calculatePickedQty(orderLines, entry) > 0;
    return (
      <Chip
        key={item.id}
        label={`${formatQuantity(qty, item.unit)} · ${item.name}`}
        isSelected={isPicked}
        onPress={() => (isPicked ? picks.removeEntry(entry) : picks.addEntry(entry))}
      />
    );
  });

  return (
    chips.length > 0 && (
      <Column gap={6}>
        <Text variant="detail" color="secondary">
          В прошлый раз с этой работой
        </Text>
        <Row wrap>{chips}</Row>
      </Column>
    )
  );
}
