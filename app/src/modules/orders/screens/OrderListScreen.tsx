import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import { useNavigation } from '@react-navigation/native';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { useState, type ReactNode } from 'react';
import { useCurrentEmployee, useHasPermission, useRows } from '../../../sync/useCache';
import {
  Button,
  ChipGroup,
  Column,
  FloatingButton,
  NoMatchMessage,
  SearchField,
  SkeletonList,
  StateMessage,
  TabScreen,
  Text,
  VirtualList,
  type Option,
} from '../../../ui';
import { OrderRow } from '../components/OrderRow';
import type { OlderOrders } from '../hooks/useOlderOrders';
import { useOrderList, type OrderFilter } from '../hooks/useOrderList';
import { formatOpenOrderCount } from '../model/orderLabels';

const FILTER_OPTIONS: Option<OrderFilter>[] = [
  { value: 'all', label: 'Все' },
  { value: 'active', label: 'Открытые' },
  { value: 'draft', label: 'Расчёты' },
  { value: 'debt', label: 'С долгом' },
  { value: 'closed', label: 'Выданные' },
  { value: 'cancelled', label: 'Отменённые' },
];
const MECHANIC_FILTER_OPTIONS: Option<OrderFilter>[] = [
  { value: 'own', label: 'Мои' },
  ...FILTER_OPTIONS,
];

function OlderOrdersFooter({ state, loadMore }: OlderOrders): ReactNode {
  if (state === 'complete') return null;
  if (state === 'loading') return <SkeletonList rowCount={1} />;

  return (
    <Column align="center">
      <Text variant="detail" color="secondary" align="center">
        {state === 'failed'
          ? 'Заказы старше месяца не загрузились. Проверьте связь.'
          : 'Уточните запрос, чтобы найти заказы старше месяца.'}
      </Text>
      {state === 'failed' && <Button label="Повторить" variant="text" onPress={loadMore} />}
    </Column>
  );
}

export function OrderListScreen(): ReactNode {
  const navigation = useNavigation();
  const isMechanic = useCurrentEmployee().role === 'mechanic';
  const canCreate = useHasPermission('orders.edit');
  const cachedOrders = useRows('work_orders');
  const [filter, setFilter] = useState<OrderFilter>(isMechanic ? 'own' : 'all');
  const [query, setQuery] = useState('');
  const { orders, olderOrders } = useOrderList(filter, query);

  const isEmpty = cachedOrders.length === 0 && orders.length === 0 && query === '';

  function openNewOrder(): void {
    navigation.navigate('NewOrder');
  }

  return (
    <TabScreen
      title="Заказы"
      subtitle={formatOpenOrderCount(cachedOrders.filter(isOrderActive).length)}
      searchField={
        <SearchField
          placeholder="Госномер, клиент или № заказа"
          value={query}
          onChange={setQuery}
        />
      }
    >
      <ChipGroup
        options={isMechanic ? MECHANIC_FILTER_OPTIONS : FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      <VirtualList
        key={filter}
        rows={orders}
        renderRow={(order) => <OrderRow order={order} />}
        onEndReached={olderOrders.loadMore}
        footer={!isEmpty && <OlderOrdersFooter {...olderOrders} />}
        emptyState={
          isEmpty ? (
            <StateMessage
              icon={ClipboardTextIcon}
              title="Заказов пока нет"
              hint="Чтобы принять автомобиль, начните с госномера."
              action={canCreate && { label: 'Новый заказ', onPress: openNewOrder }}
            />
          ) : (
            olderOrders.state !== 'loading' && <NoMatchMessage />
          )
        }
      />
      {canCreate && !isEmpty && (
        <FloatingButton label="Заказ" accessibilityLabel="Новый заказ" onPress={openNewOrder} />
      )}
    </TabScreen>
  );
}
