import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { LineKind, OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { Button, Card, ListCard, ListRow, Section, Text, type PressHandler } from '../../../ui';
import { LineSupplyBadge } from '../../orders/components/LineSupplyBadge';
import { useCanEditLines } from '../../orders/hooks/useCanEditLines';
import { useLineCostText } from '../../orders/hooks/useLineCosts';
import { useOrderRepair } from '../../orders/hooks/useOrderRepair';
import { formatMechanicShares } from '../../orders/model/mechanicLabels';
import { formatLinePricing } from '../../orders/model/orderLabels';
import { formatAwaitedCount } from '../../orders/model/supplyLabels';
import { useLineCorrections } from '../hooks/useLineCorrections';
import type { LineSnapshot } from '../hooks/useLineEditor';
import { EditLineSheet } from './EditLineSheet';
import { LineCorrectionSheet } from './LineCorrectionSheet';
import { ScanItemButton } from './ScanItemButton';

const SECTION_TEXTS = {
  service: { title: 'Работы', addLabel: 'Добавить работу', emptyText: 'Работ в заказе нет' },
  goods: { title: 'Запчасти', addLabel: 'Добавить запчасть', emptyText: 'Запчастей в заказе нет' },
};

function LineRow({ line, onPress }: { line: OrderLine; onPress?: PressHandler }): ReactNode {
  const mechanicText = formatMechanicShares(line.mechanic_shares, useRows('employees'));
  const costText = useLineCostText(line);

  return (
    <ListRow
      title={line.name}
      subtitle={joinDetails([
        formatLinePricing(line),
        costText,
        line.kind === 'service' && mechanicText,
        line.returned_qty > 0 && `возврат ${formatQuantity(line.returned_qty, line.unit)}`,
      ])}
      value={line.is_client_part ? undefined : formatMoney(line.total)}
      trailing={line.item_id ? <LineSupplyBadge line={line} /> : null}
      onPress={onPress}
    />
  );
}

export function OrderLinesSection({
  order,
  kind,
}: {
  order: WorkOrder;
  kind: LineKind;
}): ReactNode {
  const navigation = useNavigation();
  const canEdit = useCanEditLines(order);
  const listCorrections = useLineCorrections(order);
  const [correctedLine, setCorrectedLine] = useState<OrderLine | null>(null);
  const { lineId } = useOrderRepair();
  const [editedLine, setEditedLine] = useState((): LineSnapshot | null => {
    const line = order.lines.find(({ id }) => id === lineId);
    return line?.kind === kind ? { line, revision: order.revision } : null;
  });

  const { title, addLabel, emptyText } = SECTION_TEXTS[kind];
  const lines = order.lines.filter((line) => line.kind === kind);
  if (lines.length === 0 && !canEdit) {
    return null;
  }

  function getPressHandler(line: OrderLine): PressHandler | undefined {
    if (canEdit) return () => setEditedLine({ line, revision: order.revision });
    return listCorrections(line).length > 0 ? () => setCorrectedLine(line) : undefined;
  }

  const action = canEdit && (
    <>
      {kind === 'goods' && <ScanItemButton orderId={order.id} />}
      <Button
        label="+ Добавить"
        accessibilityLabel={addLabel}
        variant="text"
        size="small"
        onPress={() => navigation.navigate('LinePicker', { orderId: order.id, kind })}
      />
    </>
  );

  return (
    <Section
      title={joinDetails([title, kind === 'goods' && formatAwaitedCount(order)])}
      action={action}
    >
      {lines.length === 0 ? (
        <Card>
          <Text color="secondary">{emptyText}</Text>
        </Card>
      ) : (
        <ListCard>
          {lines.map((line) => (
            <LineRow key={line.id} line={line} onPress={getPressHandler(line)} />
          ))}
        </ListCard>
      )}
      {kind === 'service' && lines.some((line) => listCorrections(line).length > 0) && (
        <Text variant="detail" color="secondary">
          Чтобы указать или исправить механика, нажмите на работу.
        </Text>
      )}
      {editedLine && <EditLineSheet {...editedLine} onClose={() => setEditedLine(null)} />}
      {correctedLine && (
        <LineCorrectionSheet
          order={order}
          line={correctedLine}
          onClose={() => setCorrectedLine(null)}
        />
      )}
    </Section>
  );
}
