import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { CashShift } from '@domkrat/core/shifts/schemas';
import { calculateShiftRevenue } from '@domkrat/core/shifts/shiftTotals';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useOrganisation } from '../../../sync/useCache';
import { Badge, Card, Row, Text } from '../../../ui';
import {
  describeCashDifference,
  describeFloatDifference,
  describeShiftInterval,
  formatShiftNumber,
} from '../model/shiftLabels';

function ShiftBadge({ shift: { status, cash_difference } }: { shift: CashShift }): ReactNode {
  if (status === 'open') return <Badge tone="success" label="Открыта" />;
  if (!cash_difference) return null;

  const { label, tone } = describeCashDifference(cash_difference);
  return <Badge tone={tone} label={`${label} ${formatMoney(Math.abs(cash_difference))}`} />;
}

export function ShiftRow({ shift }: { shift: CashShift }): ReactNode {
  const navigation = useNavigation();
  const interval = describeShiftInterval(shift, useOrganisation().time_zone, useToday());

  return (
    <Card gap={4} onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}>
      <Row>
        <Text fill variant="rowTitle">
          {formatShiftNumber(shift)}
        </Text>
        {shift.totals && (
          <Text variant="amount">{formatMoney(calculateShiftRevenue(shift.totals))}</Text>
        )}
      </Row>
      <Row wrap gap={4} justify="space-between">
        <Text variant="detail" color="secondary">
          {interval}
        </Text>
        <ShiftBadge shift={shift} />
      </Row>
      {!!shift.float_difference && (
        <Text variant="detail" color="warning">
          {describeFloatDifference(shift.float_difference)} прошлого остатка
        </Text>
      )}
    </Card>
  );
}
