import { randomUUID } from 'node:crypto';
import { deriveCheckId, deriveInspectionId } from '@domkrat/core/inspections/identifiers';
import { TEST_OFFER } from '../../../support/marketingFixtures';
import type { OfflineEdit } from './OfflineEdit';

const CHECKS = [
  { name: 'Колодки передние', measurement_unit: 'мм', service_id: null },
  { name: 'Диски передние', measurement_unit: '', service_id: null },
];
const TEMPLATE = { name: 'Осмотр тормозов', sections: [{ name: 'Тормоза', checks: CHECKS }] };

export function listInspectionEdits({ offlinePartOrder: orderId, photo }): OfflineEdit[] {
  const templateId = randomUUID();
  const inspection = { ...TEMPLATE, order_id: orderId, template_id: templateId };
  const id = deriveInspectionId(inspection);
  const finding = { id: deriveCheckId(id, CHECKS[0]), orderId };
  const check_ids = [deriveCheckId(id, CHECKS[1])];

  return [
    ['inspection_template.create', { ...TEMPLATE, id: templateId, name: 'Тормоза' }],
    ['inspection_template.update', { id: templateId, changed_fields: { name: TEMPLATE.name } }],
    ['inspection.start', inspection],
    ['inspection.remove', { id, name: TEMPLATE.name }],
    ['inspection.start', inspection],
    ['inspection_check.update', { ...finding, changed_fields: { status: 'warning' } }],
    ['inspection_check.add_photos', { ...finding, photoIds: [photo] }],
    ['inspection_check.remove_photo', { ...finding, photoId: photo }],
    ['inspection_check.recommend', { ...finding, offer: TEST_OFFER }],
    ['inspection.pass_remaining', { id, check_ids }],
    ['inspection.undo_pass_remaining', { id, check_ids }],
  ];
}
