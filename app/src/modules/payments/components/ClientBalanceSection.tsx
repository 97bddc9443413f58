import type { Client } from '@domkrat/core/clients/schemas';
import { formatCount, formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { ListCard, ListRow } from '../../../ui';
import { listDebtOrders } from '../../orders/model/clientDebt';

/** The client's points and debt. The rows open the points ledger and the client's plans. */
export function ClientBalanceSection({ client }: { client: Client }): ReactNode {
  const navigation = useNavigation();
  const debtOrders = listDebtOrders(useRows('work_orders'), client.id);
  const showsPoints = client.kind !== 'company' || client.loyalty_points !== 0;

  if (!showsPoints && debtOrders.length === 0) {
    return null;
  }

  return (
    <ListCard>
      {showsPoints && (
        <ListRow
          icon={GiftIcon}
          title="Баллы"
          subtitle="Начисления и списания"
          value={formatNumber(client.loyalty_points)}
          onPress={() => navigation.navigate('LoyaltyLedger', { clientId: client.id })}
        />
      )}
      {debtOrders.length > 0 && (
        <ListRow
          icon={CalendarDotsIcon}
          iconTone="warning"
          title="Долг"
          subtitle={`По ${formatCount(debtOrders.length, ['заказу', 'заказам', 'заказам'])}`}
          value={formatMoney(sumBy(debtOrders, (order) => order.amount_due))}
          valueColor="warning"
          onPress={() => navigation.navigate('ClientDebts', { clientId: client.id })}
        />
      )}
    </ListCard>
  );
}
