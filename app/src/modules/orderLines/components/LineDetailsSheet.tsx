import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { useState, type ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { Button, Column, Divider, Sheet, ValueRow } from '../../../ui';
import { LineCostSheet } from '../../orders/components/LineCostSheet';
import { formatMechanicShares } from '../../orders/model/mechanicLabels';
import { useLineCorrections, type LineCorrection } from '../hooks/useLineCorrections';
import { LinePriceRows } from './LinePriceRows';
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

/** Explains the amount of a line that cannot be edited, and offers its corrections. */
export function LineDetailsSheet({ order, line, onClose }: Props): ReactNode {
  const corrections = useLineCorrections(order)(line);
  const mechanicText = formatMechanicShares(line.mechanic_shares, useRows('employees'));
  const [correction, setCorrection] = useState<LineCorrection | null>(null);

  if (correction === 'cost') {
    return <LineCostSheet line={line} onClose={onClose} />;
  }
  if (correction === 'mechanic') {
    return <ReassignLineSheet order={order} line={line} onClose={onClose} />;
  }

  return (
    <Sheet title={line.name} onClose={onClose}>
      <Column gap={8}>
        {mechanicText !== '' && <ValueRow label="Механик" value={mechanicText} />}
        <ValueRow label="Количество" value={formatQuantity(line.qty, line.unit)} />
        <LinePriceRows line={line} />
        {line.discount_amount > 0 && (
          <ValueRow label="Округление заказа" value={formatMoney(-line.discount_amount)} />
        )}
        <Divider />
        <ValueRow isTotal label="Сумма" value={formatMoney(line.total)} />
      </Column>
      {corrections.map((name) => (
        <Button
          key={name}
          label={CORRECTION_LABELS[name]}
          variant="outlined"
          onPress={() => setCorrection(name)}
        />
      ))}
    </Sheet>
  );
}
