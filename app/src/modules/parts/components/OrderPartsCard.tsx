import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { calculateQtyToOrder } from '@domkrat/core/orders/supplyStatus';
import { getPurchasePrice } from '@domkrat/core/parts/partRules';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { ListCard, ListRow } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { formatVehicleName } from '../../clients/model/clientLabels';
import { LineSupplyBadge } from '../../orders/components/LineSupplyBadge';
import type { LineGroup } from '../model/awaitedParts';

function PartRow({ line }: { line: OrderLine }): ReactNode {
  const navigation = useNavigation();
  const supplierOrderId = line.supply_status === 'ordered' ? line.supplier_order_id : null;
  const price = getPurchasePrice(line);

  function openSource(): void {
    if (supplierOrderId) {
      navigation.navigate('SupplierOrder', { orderId: supplierOrderId });
    } else {
      navigation.navigate('Order', { orderId: line.order_id });
    }
  }

  return (
    <ListRow
      title={line.name}
      subtitle={joinDetails([
        compact([line.manufacturer, line.sku]).join(' '),
        price !== null && `по\u00A0${formatMoney(price)}`,
      ])}
      value={formatQuantity(
        supplierOrderId ? line.ordered_qty : calculateQtyToOrder(line),
        line.unit,
      )}
      trailing={supplierOrderId || line.price === 0 ? <LineSupplyBadge line={line} /> : null}
      onPress={openSource}
    />
  );
}

/** Shows a vehicle and the parts that its order awaits. */
export function OrderPartsCard({ group }: { group: LineGroup }): ReactNode {
  const navigation = useNavigation();
  const order = useRow('work_orders', group.id);
  const vehicle = useRow('vehicles', order?.vehicle_id);

  return (
    <ListCard>
      <ListRow
        leading={vehicle && <PlateBadge vehicle={vehicle} />}
        title={vehicle ? formatVehicleName(vehicle) : 'Без автомобиля'}
        subtitle={order?.number ? `Заказ № ${order.number}` : 'Новый заказ'}
        onPress={() => navigation.navigate('Order', { orderId: group.id })}
      />
      {group.lines.map((line) => (
        <PartRow key={line.id} line={line} />
      ))}
    </ListCard>
  );
}
