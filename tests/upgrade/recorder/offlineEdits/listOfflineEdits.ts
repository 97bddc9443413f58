import { randomUUID } from 'node:crypto';
import { listCatalogueEdits } from './catalogueEdits';
import { listInspectionEdits } from './inspectionEdits';
import { listMarkingEdits } from './markingEdits';
import type { OfflineEdit } from './OfflineEdit';
import { listOrderEdits, listPartOrderEdits } from './orderEdits';
import { listRecommendationEdits } from './recommendationEdits';
import { listStockEdits } from './stockEdits';
import { listTyreSetEdits } from './tyreSetEdits';

/** Returns at least one edit of every operation type, in an order that the server accepts. */
export function listOfflineEdits(ids, now: string): OfflineEdit[] {
  return [
    ...listCatalogueEdits(),
    ...listStockEdits(ids, now),
    ...listOrderEdits(ids),
    ...listRecommendationEdits(ids),
    ...listPartOrderEdits(ids),
    ...listMarkingEdits(ids),
    ...listInspectionEdits(ids),
    ...listTyreSetEdits(ids),
    ['doc.acknowledge', { id: randomUUID(), doc_id: ids.procedure, version: 1 }],
    ['notification.mark_read', { ids: [ids.notification] }],
    ['inbound_message.mark_read', { ids: [ids.inboundMessage], read_at: now }],
  ];
}
