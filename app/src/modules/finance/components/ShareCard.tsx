import { distributeAmount } from '@domkrat/core/common/money';
import type { ReactNode } from 'react';
import { Card, Column, ProgressBar, Row, Text } from '../../../ui';

interface Props {
  parts: readonly { label: string; value: number }[];
  formatValue: (value: number) => string;
}

/** Shows each part with its share of the whole. A negative part has no share. */
export function ShareCard({ parts, formatValue }: Props): ReactNode {
  const weights = parts.map(({ value }) => Math.max(0, value));
  const percents = distributeAmount(weights.some((weight) => weight > 0) ? 100 : 0, weights);

  return (
    <Card gap={12}>
      {parts.map(({ label, value }, index) => {
        const percent = percents[index] ?? 0;

        return (
          <Column key={label} gap={4}>
            <Row accessible aria-label={`${label}: ${formatValue(value)}`} align="baseline">
              <Text fill numberOfLines={2}>
                {label}{' '}
                <Text variant="detail" color="secondary">
                  {percent}%
                </Text>
              </Text>
              <Text variant="amount">{formatValue(value)}</Text>
            </Row>
            <ProgressBar fraction={percent / 100} label={`Доля: ${label}`} />
          </Column>
        );
      })}
    </Card>
  );
}
