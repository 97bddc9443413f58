import { formatAmount, formatMoney } from '@domkrat/core/common/numberFormat';
import { calculateEarnings, calculatePayouts } from '@domkrat/core/payroll/payBalance';
import type { PayrollSummary } from '@domkrat/core/payroll/schemas';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Avatar, Badge, Card, Column, Row, Text } from '../../../ui';

export function PayrollRow({
  name,
  summary,
}: {
  name: string;
  summary: PayrollSummary;
}): ReactNode {
  const navigation = useNavigation();
  const { employee_id, period, totals, balance, unpaid_periods, pending_payout_count } = summary;
  const earnings = calculateEarnings(totals);
  const payouts = calculatePayouts(totals);
  const earlierBalance = sumBy(unpaid_periods, (unpaid) => unpaid.balance);

  return (
    <Card onPress={() => navigation.navigate('EmployeePay', { employeeId: employee_id, period })}>
      <Row gap={12}>
        <Avatar name={name} />
        <Column fill gap={4}>
          <Row align="flex-start">
            <Text fill variant="rowTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="amount" color={balance > 0 ? 'text' : 'secondary'}>
              {formatMoney(balance)}
            </Text>
          </Row>
          <Text variant="detail" color="secondary">
            {earnings === 0 && payouts === 0
              ? 'Начислений нет'
              : `Заработок ${formatAmount(earnings)} · выдано ${formatAmount(payouts)}`}
          </Text>
          {earlierBalance > 0 && (
            <Row>
              <Badge
                tone="warning"
                label={`Ещё ${formatMoney(earlierBalance)} за прошлые месяцы`}
              />
            </Row>
          )}
          {pending_payout_count > 0 && (
            <Row>
              <Badge tone="warning" label="Выплата не подтверждена" />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
