import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { ReactNode } from 'react';
import { Column, FigureText, Text } from '../../../../ui';

export function AmountHeading({ label, amount }: { label: string; amount: number }): ReactNode {
  return (
    <Column align="center" accessible aria-label={`${label}: ${formatMoney(amount)}`}>
      <Text variant="detail" color="secondary">
        {label}
      </Text>
      <FigureText variant="figure" align="center">
        {formatMoney(amount)}
      </FigureText>
    </Column>
  );
}
