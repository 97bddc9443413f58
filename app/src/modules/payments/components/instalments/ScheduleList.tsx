import { formatDate } from '@domkrat/core/common/dateFormat';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { listInstalmentBalances, type Schedule } from '@domkrat/core/payments/instalments/schedule';
import type { ReactNode } from 'react';
import { useToday } from '../../../../common/useNow';
import { Badge, Column, Row, Text } from '../../../../ui';

export function ScheduleList({ schedule }: { schedule: Schedule }): ReactNode {
  const today = useToday();

  return (
    <Column gap={8} role="list" aria-label="График платежей">
      {listInstalmentBalances(schedule).map(({ due_date, amount, unpaidAmount }, index) => (
        <Row key={index} accessible role="listitem" align="flex-start">
          <Row fill wrap gap={6}>
            <Text color={unpaidAmount === 0 ? 'secondary' : 'text'}>
              {formatDate(due_date, today)}
            </Text>
            {unpaidAmount === 0 && <Badge label="Оплачен" tone="success" />}
            {unpaidAmount > 0 && due_date < today && <Badge label="Просрочен" tone="error" />}
            {unpaidAmount > 0 && unpaidAmount < amount && (
              <Badge label={`Осталось ${formatMoney(unpaidAmount)}`} tone="neutral" />
            )}
          </Row>
          <Text variant="amount" color={unpaidAmount === 0 ? 'secondary' : 'text'}>
            {formatMoney(amount)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
