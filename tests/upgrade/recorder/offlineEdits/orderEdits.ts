import { randomUUID } from 'node:crypto';
import { SERVICE_LINE } from '../../../support/orderFixtures';
import { TEST_PART } from '../../../support/partFixtures';
import type { OfflineEdit } from './OfflineEdit';

export function listOrderEdits(ids): OfflineEdit[] {
  const { offlineOrder: orderId, offlineClient: clientId, offlineVehicle: vehicleId } = ids;
  const lineId = randomUUID();
  const deletedLineId = randomUUID();
  const lines = [{ ...SERVICE_LINE, id: lineId }];

  return [
    ['client.create', { id: clientId, name: 'Зайцев Олег', phone: '+79005550011' }],
    ['client.update', { id: clientId, changed_fields: { notes: 'Звонить вечером' } }],
    ['vehicle.create', { id: vehicleId, client_id: clientId, plate: 'Е789КХ96', make: 'Kia' }],
    ['vehicle.update', { id: vehicleId, changed_fields: { model: 'Rio' } }],
    ['order.create', { id: orderId, client_id: clientId, vehicle_id: vehicleId, lines }],
    ['order.update', { id: orderId, changed_fields: { notes: 'Стук справа' } }],
    ['order.addPhotos', { id: orderId, photo_ids: [ids.photo, ids.queuedPhoto] }],
    ['order.removePhoto', { id: orderId, photoId: ids.photo }],
    ['order.addLines', { orderId, lines: [{ ...SERVICE_LINE, id: deletedLineId }] }],
    ['order.updateLine', { orderId, lineId, changed_fields: { price: 100_000 } }],
    ['order.incrementLine', { orderId, lineId, qty: 2 }],
    ['order.updateAllLines', { orderId, changed_fields: { discount_pct: 10 } }],
    ['order.deleteLine', { orderId, lineId: deletedLineId }],
  ];
}

/** Creates a separate order, because the tests expect one `offlineOrder` total of every release. */
export function listPartOrderEdits(ids): OfflineEdit[] {
  const { offlinePartOrder: orderId, offlineClient: client_id, offlineVehicle: vehicle_id } = ids;
  const lineId = randomUUID();
  const lines = [{ ...SERVICE_LINE, id: randomUUID() }];

  return [
    ['order.create', { id: orderId, client_id, vehicle_id, lines }],
    ['order.addPart', { orderId, id: lineId, name: TEST_PART.name, qty: TEST_PART.qty }],
    ['order.pricePart', { orderId, lineId, ...TEST_PART }],
    ['order.roundTotal', { orderId, expected_total: 1_470_000, target_total: 1_450_000 }],
  ];
}
