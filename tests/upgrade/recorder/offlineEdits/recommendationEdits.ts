import { randomUUID } from 'node:crypto';
import { TEST_OFFER } from '../../../support/marketingFixtures';
import type { OfflineEdit } from './OfflineEdit';

export function listRecommendationEdits({ offlineOrder }): OfflineEdit[] {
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
