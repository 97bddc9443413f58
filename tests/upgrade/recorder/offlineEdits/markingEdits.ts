import { randomUUID } from 'node:crypto';
import { buildMarkingCode, OIL_GTIN } from '../../../support/markingFixtures';
import { buildGoodsLine } from '../../../support/orderFixtures';
import type { OfflineEdit } from './OfflineEdit';

export function listMarkingEdits({ offlinePartOrder: orderId, oil }): OfflineEdit[] {
  const tyre = { id: randomUUID(), name: 'Шина Кама', price: 500_000 };
  const lineId = randomUUID();

  return [
    ['item.create', { ...tyre, cost: 350_000, opening_qty: 4, is_marked: true }],
    ['order.addLines', { orderId, lines: [{ ...buildGoodsLine(tyre, 2), id: lineId }] }],
    ['order.attachMarkingCode', { orderId, lineId, marking_code: buildMarkingCode(1) }],
    ['order.attachMarkingCode', { orderId, lineId, marking_code: buildMarkingCode(2) }],
    ['order.removeMarkingCode', { orderId, lineId, marking_code: buildMarkingCode(2) }],
    ['order.setMarkingExemption', { orderId, lineId, reason: 'Этикетка повреждена' }],
    ['item.set_open_container', { id: oil, marking_code: buildMarkingCode(3, OIL_GTIN) }],
  ];
}
