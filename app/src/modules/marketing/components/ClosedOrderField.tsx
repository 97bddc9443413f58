import { joinDetails } from '@domkrat/core/common/joinDetails';
import { orderBy } from 'es-toolkit';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { findRow } from '../../../sync/findRow';
import { useRow, useRows, useTable } from '../../../sync/useCache';
import { IconButton, ListCard, ListRow, SearchField, Section, Text } from '../../../ui';
import { formatVehicleLabel } from '../../clients/model/clientLabels';
import { formatOrderTitle } from '../../orders/model/orderLabels';
import { searchOrders } from '../../orders/model/orderSearch';

const MAX_MATCH_COUNT = 3;

interface Props {
  orderId: string | null | undefined;
  onChange: (orderId: string | null) => void;
}

/** Selects one of the cached orders that were handed over. */
export function ClosedOrderField({ orderId, onChange }: Props): ReactNode {
  const orders = useRows('work_orders');
  const clients = useTable('clients');
  const vehicles = useTable('vehicles');
  const selectedOrder = useRow('work_orders', orderId);
  const [query, setQuery] = useState('');

  const matches = searchOrders(orders, query, { clients, vehicles }).filter(
    (order) => order.status === 'closed',
  );
  const listedOrders = selectedOrder
    ? [selectedOrder]
    : orderBy(matches, ['closed_at'], ['desc']).slice(0, MAX_MATCH_COUNT);

  return (
    <Section title="Заказ, если известен">
      {!selectedOrder && (
        <SearchField
          placeholder="Госномер, клиент или № заказа"
          value={query}
          onChange={setQuery}
        />
      )}
      {listedOrders.length === 0 ? (
        <Text variant="detail" color="secondary">
          Среди недавно выданных заказов ничего нет.
        </Text>
      ) : (
        <ListCard>
          {listedOrders.map((order) => (
            <ListRow
              key={order.id}
              title={formatOrderTitle(order)}
              subtitle={joinDetails([
                findRow(clients, order.client_id)?.name,
                formatVehicleLabel(findRow(vehicles, order.vehicle_id)),
              ])}
              trailing={
                selectedOrder && (
                  <IconButton icon={XIcon} label="Убрать заказ" onPress={() => onChange(null)} />
                )
              }
              onPress={selectedOrder ? undefined : () => onChange(order.id)}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
