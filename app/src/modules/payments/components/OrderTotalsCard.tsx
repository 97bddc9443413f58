import { joinDetails } from '@domkrat/core/common/joinDetails';
import { KOPECKS_PER_ROUBLE } from '@domkrat/core/common/money';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { sumAllocations } from '@domkrat/core/payments/tenders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDateTimeFormatter } from '../../../common/useNow';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { Card, Divider, PressableView, Row, Text, ValueRow } from '../../../ui';
import { formatPoints } from '../../clients/model/clientLabels';
import { ReceiptStatusBadge } from '../../fiscal/components/ReceiptStatusBadge';
import { listStatementEntries, type StatementEntry } from '../model/orderStatement';

function StatementRow({ receipt, title, methodsText, moneyAmount }: StatementEntry): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();

  return (
    <PressableView
      style={styles.statementRow}
      accessibilityHint="Открывает чек"
      onPress={() => navigation.navigate('Receipt', { documentId: receipt.id })}
    >
      <Row align="flex-start">
        <Row fill wrap gap={6}>
          <Text>{title}</Text>
          <ReceiptStatusBadge status={receipt.status} />
        </Row>
        {moneyAmount !== 0 && <Text variant="amount">{formatMoney(moneyAmount)}</Text>}
      </Row>
      <Text variant="detail" color="secondary">
        {joinDetails([methodsText, formatDateTime(receipt.created_at)])}
      </Text>
    </PressableView>
  );
}

function BalanceRow({ order: { status, amount_due, paid } }: { order: WorkOrder }): ReactNode {
  if (amount_due < 0) {
    return (
      <ValueRow isTotal label="Переплата" value={formatMoney(-amount_due)} valueColor="warning" />
    );
  }
  if (amount_due === 0) {
    return <ValueRow isTotal label="Оплачено" value={formatMoney(paid)} valueColor="success" />;
  }
  return (
    <ValueRow
      isTotal
      label={status === 'closed' ? 'Долг' : 'Осталось оплатить'}
      value={formatMoney(amount_due)}
    />
  );
}

export function OrderTotalsCard({
  order,
  children,
}: {
  order: WorkOrder;
  children: ReactNode;
}): ReactNode {
  const entries = listStatementEntries(order);
  const transferredAmount = sumAllocations(order.payments);
  const hasSettlements =
    entries.length > 0 ||
    order.amount_due !== order.total ||
    (order.status === 'closed' && order.amount_due > 0);
  const hasBalanceRow = order.status !== 'cancelled' && hasSettlements;

  return (
    <Card>
      <ValueRow label="Итого" value={formatMoney(order.total)} isTotal={!hasBalanceRow} />
      {children}
      {order.points_spent > 0 && (
        <ValueRow label="Баллами" value={formatMoney(-order.points_spent * KOPECKS_PER_ROUBLE)} />
      )}
      {order.returned_amount > 0 && (
        <ValueRow label="Возвращённые позиции" value={formatMoney(-order.returned_amount)} />
      )}
      {entries.map((entry) => (
        <StatementRow key={entry.receipt.id} {...entry} />
      ))}
      {transferredAmount > 0 && (
        <ValueRow label="Переводом, без чека" value={formatMoney(transferredAmount)} />
      )}
      {order.written_off_amount > 0 && (
        <ValueRow label="Долг списан" value={formatMoney(order.written_off_amount)} />
      )}
      {hasBalanceRow && (
        <>
          <Divider />
          <BalanceRow order={order} />
        </>
      )}
      {order.points_earned > 0 && (
        <Text variant="detail" color="secondary">
          Клиенту начислено: {formatPoints(order.points_earned)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ statementRow: { gap: 2, minHeight: MIN_TOUCH_SIZE } });
