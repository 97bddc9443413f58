import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { ReactNode } from 'react';
import { Column, Text } from '../../../../ui';

export function AmountHeading({ label, amount }: { label: string; amount: number }): ReactNode {
  return (
    <Column align="center" accessible aria-label={`${label}: ${formatMoney(amount)}`}>
      <Text variant="detail" color="secondary">
        {label}
      </Text>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(amount)}
      </Text>
    </Column>
  );
}
