import { joinDetails } from '@domkrat/core/common/joinDetails';
import { findRow } from '../../../sync/findRow';
import type { Tables } from '../../../sync/tables';
import { formatVehicleLabel } from '../../clients/model/clientLabels';
import { formatOrderNumber } from './orderLabels';

/** Names an order in the «Не отправлено» list, as `Заказ № 1042 · А123ВС77`. */
export function describeOrder(orderId: string, tables: Tables): string {
  const order = tables.work_orders.get(orderId);
  if (!order) {
    return 'Заказ';
  }

  return joinDetails([
    order.number === null ? 'Новый заказ' : `Заказ ${formatOrderNumber(order)}`,
    formatVehicleLabel(findRow(tables.vehicles, order.vehicle_id)),
  ]);
}
