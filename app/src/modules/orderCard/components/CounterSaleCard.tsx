import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { ListCard, ListRow, ScrollContent, StackScreen } from '../../../ui';
import { OrderLinesSection } from '../../orderLines/components/OrderLinesSection';
import { OrderMarkingSection } from '../../orders/components/marking/OrderMarkingSection';
import { formatOrderTitle } from '../../orders/model/orderLabels';
import { OrderPaymentsSection } from '../../payments/components/OrderPaymentsSection';
import { useOrderSubtitle } from '../hooks/useOrderSubtitle';
import { OrderActionMenu } from './OrderActionMenu';
import { TotalControls } from './TotalControls';

/** The order screen of a counter sale, which has no vehicle, intake or repair documents. */
export function CounterSaleCard({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const subtitle = useOrderSubtitle(order);
  const client = useRow('clients', order.client_id);
  const seller = useRow('employees', order.advisor_id);

  return (
    <StackScreen
      title={formatOrderTitle(order)}
      subtitle={subtitle}
      actions={<OrderActionMenu order={order} />}
    >
      <ScrollContent>
        <ListCard>
          <ListRow
            icon={UserIcon}
            title={client?.name ?? 'Без клиента'}
            subtitle="Покупатель"
            onPress={client && (() => navigation.navigate('ClientCard', { clientId: client.id }))}
          />
          {seller && <ListRow icon={CashRegisterIcon} title={seller.name} subtitle="Продавец" />}
        </ListCard>
        <OrderLinesSection order={order} kind="service" />
        <OrderLinesSection order={order} kind="goods" />
        <OrderMarkingSection order={order} />
        <OrderPaymentsSection order={order} totalControls={<TotalControls order={order} />} />
      </ScrollContent>
    </StackScreen>
  );
}
