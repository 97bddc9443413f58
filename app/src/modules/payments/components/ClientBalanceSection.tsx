import type { Client } from '@domkrat/core/clients/schemas';
import { formatCount, formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { FigureTile, Row } from '../../../ui';
import { listDebtOrders } from '../instalments/openPlans';

/** The client's points and debt. The tiles open the points ledger and the client's plans. */
export function ClientBalanceSection({ client }: { client: Client }): ReactNode {
  const navigation = useNavigation();
  const debtOrders = listDebtOrders(useRows('work_orders'), client.id);

  return (
    <Row gap={10} align="stretch">
      <FigureTile
        label="Баллы"
        value={formatNumber(client.loyalty_points)}
        caption="История баллов"
        onPress={() => navigation.navigate('LoyaltyLedger', { clientId: client.id })}
      />
      {debtOrders.length > 0 ? (
        <FigureTile
          label="Долг"
          value={formatMoney(sumBy(debtOrders, (order) => order.amount_due))}
          valueColor="warning"
          caption={`по ${formatCount(debtOrders.length, ['заказу', 'заказам', 'заказам'])}`}
          onPress={() => navigation.navigate('Instalments', { clientId: client.id })}
        />
      ) : (
        <FigureTile label="Долг" value="Нет" />
      )}
    </Row>
  );
}
