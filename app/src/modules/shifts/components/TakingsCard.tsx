import { formatCount, formatMoney } from '@domkrat/core/common/numberFormat';
import { PAYMENT_METHOD_LABELS, TENDER_METHODS } from '@domkrat/core/payments/schemas';
import type { ShiftTotals } from '@domkrat/core/shifts/schemas';
import { calculateShiftRefunds, calculateShiftRevenue } from '@domkrat/core/shifts/shiftTotals';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../../theme';
import { Card, Column, Divider, Row, Text, ValueRow } from '../../../ui';

export function TakingsCard({ totals }: { totals: ShiftTotals }): ReactNode {
  const styles = useStyles();
  const { takings, payment_count, credit_amount } = totals;
  const refundedAmount = calculateShiftRefunds(totals);
  const usedMethods = TENDER_METHODS.filter((method) => takings[method] > 0);

  return (
    <Card>
      <Row aria-hidden gap={2}>
        {usedMethods.map((method) => (
          <View key={method} style={[styles.segment, styles[method], { flex: takings[method] }]} />
        ))}
        {usedMethods.length === 0 && <View style={[styles.segment, styles.emptyBar]} />}
      </Row>
      {TENDER_METHODS.map((method) => (
        <Row key={method}>
          <View style={[styles.legendDot, styles[method]]} />
          <Column fill>
            <ValueRow label={PAYMENT_METHOD_LABELS[method]} value={formatMoney(takings[method])} />
          </Column>
        </Row>
      ))}
      <Divider />
      <ValueRow
        isTotal
        label={`Итого, ${formatCount(payment_count, ['оплата', 'оплаты', 'оплат'])}`}
        value={formatMoney(calculateShiftRevenue(totals))}
      />
      {refundedAmount > 0 && (
        <Text variant="detail" color="secondary">
          Возвраты на {formatMoney(refundedAmount)} уже вычтены
        </Text>
      )}
      {credit_amount > 0 && (
        <Text variant="detail" color="secondary">
          Ещё {formatMoney(credit_amount)} выдано в рассрочку
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  segment: { minWidth: 6, height: 10, borderRadius: 4 },
  emptyBar: { flex: 1, backgroundColor: colors.inset },
  legendDot: { width: 8, height: 8, borderRadius: 4 },
  cash: { backgroundColor: colors.brand },
  card: { backgroundColor: colors.accent },
  fps: { backgroundColor: colors.accentSoft },
  bank_transfer: { backgroundColor: colors.secondary },
}));
