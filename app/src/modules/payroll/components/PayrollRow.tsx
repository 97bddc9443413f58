import { formatAmount, formatMoney } from '@domkrat/core/common/numberFormat';
import { calculateEarnings, calculatePayouts } from '@domkrat/core/payroll/payBalance';
import type { PayrollSummary } from '@domkrat/core/payroll/schemas';
import { useNavigation } from '@react-navigation/native';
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
  const { employee_id, period, totals, total_balance, opening_balance, pending_payout_count } =
    summary;
  const earnings = calculateEarnings(totals);
  const payouts = calculatePayouts(totals);

  return (
    <Card onPress={() => navigation.navigate('EmployeePay', { employeeId: employee_id, period })}>
      <Row gap={12}>
        <Avatar name={name} />
        <Column fill gap={4}>
          <Row align="flex-start">
            <Text fill variant="rowTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="amount" color={total_balance > 0 ? 'text' : 'secondary'}>
              {formatMoney(total_balance)}
            </Text>
          </Row>
          <Text variant="detail" color="secondary">
            {earnings === 0 && payouts === 0
              ? 'Начислений нет'
              : `Заработок ${formatAmount(earnings)} · выдано ${formatAmount(payouts)}`}
          </Text>
          {opening_balance !== 0 && (
            <Text variant="detail" color="secondary">
              С прошлых месяцев {formatAmount(opening_balance)}
            </Text>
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
