import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useState, type ReactNode } from 'react';
import { findRow } from '../../../sync/findRow';
import { Column, ListRow, NoMatchMessage, SearchField, Sheet, Text } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { formatVehicleName } from '../../clients/model/clientLabels';
import { formatOrderNumber, summarizeOrder } from '../../orders/model/orderLabels';
import { searchOrders } from '../../orders/model/orderSearch';
import { useBookingTables } from '../hooks/useBookingTables';

const MIN_SEARCHABLE_COUNT = 6;
const MAX_ROW_COUNT = 30;

interface Props {
  title: string;
  orders: readonly WorkOrder[];
  onSelect: (order: WorkOrder) => void;
  onClose: () => void;
}

export function OrderPickerSheet({ title, orders, onSelect, onClose }: Props): ReactNode {
  const tables = useBookingTables();
  const [query, setQuery] = useState('');
  const matches = searchOrders(orders, query, tables);

  function selectOrder(order: WorkOrder): void {
    onClose();
    onSelect(order);
  }

  function renderOrder(order: WorkOrder): ReactNode {
    const vehicle = findRow(tables.vehicles, order.vehicle_id);

    return (
      <ListRow
        key={order.id}
        title={vehicle ? formatVehicleName(vehicle) : 'Заказ'}
        subtitle={joinDetails([formatOrderNumber(order), summarizeOrder(order)])}
        trailing={vehicle && <PlateBadge vehicle={vehicle} />}
        onPress={() => selectOrder(order)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {orders.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          placeholder="Госномер, клиент или № заказа"
          value={query}
          onChange={setQuery}
        />
      )}
      {matches.length > 0 ? (
        <Column>{matches.slice(0, MAX_ROW_COUNT).map(renderOrder)}</Column>
      ) : (
        <NoMatchMessage />
      )}
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="detail" color="secondary" align="center">
          Показаны {MAX_ROW_COUNT} из {matches.length}. Остальные найдёт поиск.
        </Text>
      )}
    </Sheet>
  );
}
