import type { OrderLine } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { CostSheet } from '../../stock/components/CostSheet';
import { useSetLineCost } from '../hooks/useLineCosts';

interface Props {
  line: Pick<OrderLine, 'id' | 'order_id' | 'name' | 'unit' | 'price' | 'expected_cost'>;
  onClose: () => void;
}

/** Enters the purchase price of a part, also after the handover. */
export function LineCostSheet({ line, onClose }: Props): ReactNode {
  const setLineCost = useSetLineCost(line);

  return (
    <CostSheet
      part={line}
      initialCost={line.expected_cost ?? undefined}
      onSave={setLineCost}
      onClose={onClose}
    />
  );
}
