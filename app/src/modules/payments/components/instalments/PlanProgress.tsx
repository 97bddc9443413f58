import { formatDayCount, formatRelativeDate } from '@domkrat/core/common/dateFormat';
import { countDaysBetween } from '@domkrat/core/common/localTime';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import {
  calculateOverdueAmount,
  findNextInstalment,
} from '@domkrat/core/payments/instalments/schedule';
import type { InstalmentPlan } from '@domkrat/core/payments/schemas';
import type { ReactNode } from 'react';
import { useToday } from '../../../../common/useNow';
import { Badge, Column, ProgressBar, Row, Text } from '../../../../ui';

/** The status, the next payment and the paid share of an open plan. */
export function PlanProgress({ plan }: { plan: InstalmentPlan }): ReactNode {
  const today = useToday();
  const nextInstalment = findNextInstalment(plan);
  if (!nextInstalment) {
    return null;
  }

  const { due_date, unpaidAmount } = nextInstalment;
  const overdueAmount = calculateOverdueAmount(plan, today);
  const overdueDays = formatDayCount(countDaysBetween(due_date, today));
  const progressText = `Оплачено ${formatMoney(plan.paid)} из ${formatMoney(plan.total)}`;

  return (
    <Column gap={6}>
      {overdueAmount > 0 ? (
        <Row wrap justify="space-between">
          <Badge label={`Просрочена на ${overdueDays}`} tone="error" />
          <Text variant="amount" color="error">
            {formatMoney(overdueAmount)}
          </Text>
        </Row>
      ) : (
        <Row wrap justify="space-between">
          <Badge label="Активна" />
          <Text variant="label">
            {formatMoney(unpaidAmount)} · {formatRelativeDate(due_date, today)}
          </Text>
        </Row>
      )}
      <ProgressBar
        fraction={plan.paid / plan.total}
        label={progressText}
        color={overdueAmount > 0 ? 'error' : 'accent'}
      />
      <Text variant="detail" color="secondary">
        {progressText}
      </Text>
    </Column>
  );
}
