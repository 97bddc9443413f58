import { randomUUID } from 'node:crypto';
import type { OfflineEdit } from './OfflineEdit';

export function listCatalogueEdits(): OfflineEdit[] {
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
