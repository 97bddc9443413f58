import { formatMoney } from '@domkrat/core/common/numberFormat';
import { getLineAmount, type LedgerTotals, type StatementLine } from '@domkrat/core/finance/totals';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Card, Divider, ValueRow } from '../../../ui';

interface Props {
  totals: LedgerTotals;
  lines: readonly StatementLine[];
  resultLabel: string;
}

export function StatementCard({ totals, lines, resultLabel }: Props): ReactNode {
  const shownLines = lines.filter(({ field, isOptional }) => !isOptional || totals[field] !== 0);
  const result = sumBy(shownLines, (line) => getLineAmount(totals, line));

  return (
    <Card>
      {shownLines.map((line) => (
        <ValueRow
          key={line.field}
          label={line.label}
          value={formatMoney(getLineAmount(totals, line))}
        />
      ))}
      <Divider />
      <ValueRow
        isTotal
        label={resultLabel}
        value={formatMoney(result)}
        valueColor={result < 0 ? 'error' : 'text'}
      />
    </Card>
  );
}
