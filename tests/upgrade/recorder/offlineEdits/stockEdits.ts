import { randomUUID } from 'node:crypto';
import type { OfflineEdit } from './OfflineEdit';

export function listStockEdits({ offlineItem: id, clamp, photo }, now: string): OfflineEdit[] {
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
