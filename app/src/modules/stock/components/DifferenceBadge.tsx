import { formatSignedMoney } from '@domkrat/core/common/numberFormat';
import type { Unit } from '@domkrat/core/common/quantity';
import {
  calculateDifferenceAmount,
  type CountDifference,
} from '@domkrat/core/stock/stocktakeTotals';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui';
import { formatQuantityChange } from '../model/stockLabels';

interface Props {
  difference: CountDifference;
  unit: Unit;
}

export function DifferenceBadge({ difference, unit }: Props): ReactNode {
  const { difference_qty } = difference;
  if (difference_qty === 0) {
    return <Badge label="Сходится" tone="success" />;
  }

  const amount = calculateDifferenceAmount(difference);
  const amountText = amount ? ` · ${formatSignedMoney(amount)}` : '';
  return (
    <Badge
      label={formatQuantityChange(difference_qty, unit) + amountText}
      tone={difference_qty < 0 ? 'error' : 'warning'}
    />
  );
}
