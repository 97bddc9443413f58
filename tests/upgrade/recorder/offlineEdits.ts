import { randomUUID } from 'node:crypto';
import { TEST_OFFER } from '../../support/marketingFixtures';
import { SERVICE_LINE } from '../../support/orderFixtures';

type OfflineEdit = [type: string, payload: object];

function listCatalogueEdits(): OfflineEdit[] {
  const serviceId = randomUUID();
  const packageId = randomUUID();
  const lines = [{ kind: 'service', service_id: serviceId, item_id: null, qty: 1 }];

  return [
    [
      'service.create',
      { id: serviceId, name: 'Мойка', price: 50_000, unit: 'piece', labour_hours: 0.5 },
    ],
    ['service.update', { id: serviceId, changed_fields: { price: 60_000 } }],
    ['service_package.create', { id: packageId, name: 'ТО', lines }],
    ['service_package.update', { id: packageId, changed_fields: { name: 'ТО-1' } }],
  ];
}

function listStockEdits({ offlineItem: id, clamp, photo }, now: string): OfflineEdit[] {
  const count = { item_id: clamp, counted_qty: 15, counted_at: now, difference_qty: -2 };

  return [
    ['item.create', { id, name: 'Лампа H7', price: 40_000, cost: 25_000, opening_qty: 6 }],
    ['item.update', { id, changed_fields: { price: 45_000 } }],
    ['item.add_photos', { id, photo_ids: [photo] }],
    ['item.remove_photo', { id, photo_id: photo }],
    ['item.write_off', { id, qty: 1, comment: 'Разбита' }],
    ['item.adjust', { id, qty: 2, comment: 'Найдены' }],
    ['stocktake.post', { id: randomUUID(), lines: [count] }],
  ];
}

function listOrderEdits({ offlineOrder: orderId, photo, queuedPhoto }): OfflineEdit[] {
  const clientId = randomUUID();
  const vehicleId = randomUUID();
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
    ['order.addPhotos', { id: orderId, photo_ids: [photo, queuedPhoto] }],
    ['order.removePhoto', { id: orderId, photoId: photo }],
    ['order.addLines', { orderId, lines: [{ ...SERVICE_LINE, id: deletedLineId }] }],
    ['order.updateLine', { orderId, lineId, changed_fields: { price: 100_000 } }],
    ['order.incrementLine', { orderId, lineId, qty: 2 }],
    ['order.updateAllLines', { orderId, changed_fields: { discount_pct: 10 } }],
    ['order.deleteLine', { orderId, lineId: deletedLineId }],
  ];
}

function listRecommendationEdits({ offlineOrder }): OfflineEdit[] {
  const id = randomUUID();
  const removedId = randomUUID();

  return [
    ['recommendation.create', { id, order_id: offlineOrder, offer: TEST_OFFER }],
    ['recommendation.update', { id, changed_fields: { comment: 'Износ 80%' } }],
    ['recommendation.answer', { id, answer: 'declined', offer: TEST_OFFER }],
    ['recommendation.create', { id: removedId, order_id: offlineOrder, offer: TEST_OFFER }],
    ['recommendation.remove', { id: removedId }],
  ];
}

/** Returns at least one edit of every operation type, in an order that the server accepts. */
export function listOfflineEdits(ids, now: string): OfflineEdit[] {
  return [
    ...listCatalogueEdits(),
    ...listStockEdits(ids, now),
    ...listOrderEdits(ids),
    ...listRecommendationEdits(ids),
    ['doc.acknowledge', { id: randomUUID(), doc_id: ids.procedure, version: 1 }],
    ['notification.mark_read', { ids: [ids.notification] }],
  ];
}
