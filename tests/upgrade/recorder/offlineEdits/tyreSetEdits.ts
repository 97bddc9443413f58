import { randomUUID } from 'node:crypto';
import { TYRE_SET_FIELDS } from '../../../support/tyreStorageFixtures';
import type { OfflineEdit } from './OfflineEdit';

export function listTyreSetEdits({ offlinePartOrder, photo }): OfflineEdit[] {
  const tyreSet = {
    ...TYRE_SET_FIELDS,
    id: randomUUID(),
    order_id: offlinePartOrder,
    brand: 'Кама',
    has_rims: false,
    tread_depths: [6, 6, 5.5, null],
    photos: [photo],
    notes: '',
  };

  return [
    ['tyre_set.create', tyreSet],
    ['tyre_set.update', { id: tyreSet.id, changed_fields: { location: 'Ш-14' } }],
  ];
}
