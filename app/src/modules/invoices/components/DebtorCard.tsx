import { formatMoney } from '@domkrat/core/common/numberFormat';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { createStylesHook } from '../../../theme';
import { Badge, Button, CallButton, Card, Row, Text } from '../../../ui';
import { InstalmentReminderRow } from '../../payments/components/instalments/InstalmentReminderRow';
import { useClientBalance } from '../hooks/useAccountQueries';
import { formatOrderCount } from '../model/accountLabels';
import { sumPlanDebts, type Debtor } from '../model/debtors';

function CompanyReminderRow({ debtor: { id, orders } }: { debtor: Debtor }): ReactNode {
  const invoices = useClientBalance(id).data?.unpaid_invoices;
  const invoicedOrders = orders.filter((order) =>
    invoices?.some(({ order_ids }) => order_ids.includes(order.id)),
  );
  const [firstOrder] = invoicedOrders;

  if (firstOrder) {
    return <InstalmentReminderRow order={firstOrder} coveredOrders={invoicedOrders} />;
  }
  return (
    invoices && (
      <Text variant="detail" color="secondary">
        Чтобы напомнить о долге, выставите счёт
      </Text>
    )
  );
}

/** The sum of a company's debts, or of a person's several plans. */
export function DebtorCard({ debtor }: { debtor: Debtor }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const canOperateTill = useHasPermission('till.operate');
  const client = useRow('clients', debtor.id);
  const { amount, overdueAmount } = sumPlanDebts(debtor.orders, useToday());
  const isCompany = client?.kind === 'company';
  const params = { clientId: debtor.id };

  return (
    <Card gap={12} style={overdueAmount > 0 && styles.overdueCard}>
      <Row align="flex-start">
        <Text fill variant="rowTitle" numberOfLines={2}>
          {client?.name}
        </Text>
        <Text variant="amount">{formatMoney(amount)}</Text>
      </Row>
      {overdueAmount > 0 && (
        <Row>
          <Badge label={`Просрочено ${formatMoney(overdueAmount)}`} tone="error" />
        </Row>
      )}
      {isCompany && canOperateTill && <CompanyReminderRow debtor={debtor} />}

      <Row>
        <Button
          fill
          label={formatOrderCount(debtor.orders.length)}
          variant="outlined"
          size="small"
          onPress={() => navigation.navigate('ClientDebts', params)}
        />
        {isCompany && (
          <Button
            fill
            label="Расчёты"
            variant="outlined"
            size="small"
            onPress={() => navigation.navigate('ClientCard', params)}
          />
        )}
        {!!client?.phone && <CallButton phone={client.phone} />}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({ overdueCard: { borderColor: colors.error } }));
