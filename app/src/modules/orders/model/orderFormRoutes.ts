import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { FormRoute } from '../../../sync/operation';
import type { Tables } from '../../../sync/tables';

const INTAKE_FIELDS = ['complaint', 'mileage', 'promised_at', 'visible_damage', 'damage_marks'];

/** Returns undefined when the order's lines can no longer be edited. */
export function getLinesRoute(
  { orderId }: { orderId: string },
  tables: Tables,
): FormRoute | undefined {
  const order = tables.work_orders.get(orderId);
  return order && !isOrderFinished(order) ? ['Order', { orderId }] : undefined;
}

/** Returns the screen that edits `changed_fields`. A finished order accepts only its notes. */
export function getOrderFieldsRoute(
  { id: orderId, changed_fields }: { id: string; changed_fields: object },
  tables: Tables,
): FormRoute | undefined {
  const fields = Object.keys(changed_fields);
  if (fields.includes('notes')) {
    return ['Order', { orderId }];
  }
  if (!getLinesRoute({ orderId }, tables)) {
    return undefined;
  }

  if (fields.includes('vehicle_id') || fields.includes('client_id')) {
    return ['OrderVehicle', { orderId }];
  }
  return [
    fields.some((field) => INTAKE_FIELDS.includes(field)) ? 'OrderIntake' : 'Order',
    { orderId },
  ];
}
