import { multiplyAmount } from '@domkrat/core/common/money';
import { formatSignedMoney } from '@domkrat/core/common/numberFormat';
import type { Unit } from '@domkrat/core/common/quantity';
import type { CountDifference } from '@domkrat/core/stock/stocktakeTotals';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui';
import { formatQuantityChange } from '../model/stockLabels';

interface Props {
  difference: CountDifference;
  unit: Unit;
}

export function DifferenceBadge({ difference: { difference_qty, cost }, unit }: Props): ReactNode {
  if (difference_qty === 0) {
    return <Badge label="Сходится" tone="success" />;
  }

  const amountText = cost ? ` · ${formatSignedMoney(multiplyAmount(cost, difference_qty))}` : '';
  return (
    <Badge
      label={formatQuantityChange(difference_qty, unit) + amountText}
      tone={difference_qty < 0 ? 'error' : 'warning'}
    />
  );
}
