import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { ReceiptContent } from '@domkrat/core/fiscal/schemas';
import { getMarkingSerial } from '@domkrat/core/marking/markingCode';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Card, Column, Divider, Text, ValueRow } from '../../../ui';

const TENDER_ROWS = [
  { type: 'prepaid', label: 'Зачёт предоплаты' },
  { type: 'cash', label: 'Наличными' },
  { type: 'electronically', label: 'Безналичными' },
  { type: 'credit', label: 'В рассрочку' },
] as const;

export function ReceiptContentCard({ content }: { content: ReceiptContent }): ReactNode {
  const { positions, tenders } = content;

  return (
    <Card gap={10}>
      {positions.map(({ name, quantity, unit, price, amount, marking_code }, index) => (
        <Column key={index}>
          <ValueRow label={name} value={formatMoney(amount)} />
          <Text variant="detail" color="secondary">
            {`${formatQuantity(quantity, unit)} × ${formatMoney(price)}`}
            {!!marking_code && ` · код ${getMarkingSerial(marking_code)}`}
          </Text>
        </Column>
      ))}
      <Divider />
      <Column gap={6}>
        <ValueRow
          isTotal
          label="Итого"
          value={formatMoney(sumBy(positions, ({ amount }) => amount))}
        />
        {TENDER_ROWS.filter(({ type }) => tenders[type] > 0).map(({ type, label }) => (
          <ValueRow key={type} label={label} value={formatMoney(tenders[type])} />
        ))}
      </Column>
    </Card>
  );
}
