import { joinDetails } from '@domkrat/core/common/joinDetails';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { LineKind, OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button, ListCard, Section, type PressHandler } from '../../../ui';
import { useCanEditLines } from '../../orders/hooks/useCanEditLines';
import { useOrderRepair } from '../../orders/hooks/useOrderRepair';
import { formatAwaitedCount } from '../../orders/model/supplyLabels';
import type { LineSnapshot } from '../hooks/useLineEditor';
import { useRepairedPart } from '../hooks/useRepairedPart';
import { EditLineSheet } from './EditLineSheet';
import { LineDetailsSheet } from './LineDetailsSheet';
import { LineRow } from './LineRow';
import { ScanItemButton } from './ScanItemButton';

const SECTION_TEXTS = {
  service: { title: 'Работы', addLabel: 'Добавить работу' },
  goods: { title: 'Запчасти', addLabel: 'Добавить запчасть' },
};

export function OrderLinesSection({
  order,
  kind,
}: {
  order: WorkOrder;
  kind: LineKind;
}): ReactNode {
  const navigation = useNavigation();
  const canEdit = useCanEditLines(order);
  const [viewedLine, setViewedLine] = useState<OrderLine | null>(null);
  const repairedPart = useRepairedPart();
  const lineId = useOrderRepair().lineId ?? repairedPart?.lineId;
  const [editedLine, setEditedLine] = useState((): LineSnapshot | null => {
    const line = order.lines.find(({ id }) => id === lineId);
    return line?.kind === kind ? { line, revision: order.revision } : null;
  });

  const { title, addLabel } = SECTION_TEXTS[kind];
  const lines = order.lines.filter((line) => line.kind === kind);
  if (lines.length === 0 && !canEdit) {
    return null;
  }

  function getPressHandler(line: OrderLine): PressHandler | undefined {
    if (canEdit) return () => setEditedLine({ line, revision: order.revision });
    return line.is_client_part ? undefined : () => setViewedLine(line);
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
      {lines.length > 0 && (
        <ListCard>
          {lines.map((line) => (
            <LineRow
              key={line.id}
              line={line}
              isOrderFinished={isOrderFinished(order)}
              onPress={getPressHandler(line)}
            />
          ))}
        </ListCard>
      )}
      {editedLine && <EditLineSheet {...editedLine} onClose={() => setEditedLine(null)} />}
      {viewedLine && (
        <LineDetailsSheet order={order} line={viewedLine} onClose={() => setViewedLine(null)} />
      )}
    </Section>
  );
}
