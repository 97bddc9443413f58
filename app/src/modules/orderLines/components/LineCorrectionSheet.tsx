import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { useState, type ReactNode } from 'react';
import { Column, ListRow, Sheet } from '../../../ui';
import { LineCostSheet } from '../../orders/components/LineCostSheet';
import { useLineCorrections, type LineCorrection } from '../hooks/useLineCorrections';
import { ReassignLineSheet } from './ReassignLineSheet';

const CORRECTION_LABELS: Record<LineCorrection, string> = {
  cost: 'Указать закупочную цену',
  mechanic: 'Исправить механика',
};

interface Props {
  order: WorkOrder;
  line: OrderLine;
  onClose: () => void;
}

/** Opens the only correction of a handed-over line, or lets the employee choose one. */
export function LineCorrectionSheet({ order, line, onClose }: Props): ReactNode {
  const corrections = useLineCorrections(order)(line);
  const [correction, setCorrection] = useState(
    corrections.length === 1 ? corrections[0] : undefined,
  );

  if (correction === 'cost') {
    return <LineCostSheet line={line} onClose={onClose} />;
  }
  if (correction === 'mechanic') {
    return <ReassignLineSheet order={order} line={line} onClose={onClose} />;
  }

  return (
    <Sheet title={line.name} onClose={onClose}>
      <Column>
        {corrections.map((name) => (
          <ListRow key={name} title={CORRECTION_LABELS[name]} onPress={() => setCorrection(name)} />
        ))}
      </Column>
    </Sheet>
  );
}
