import { randomUUID } from 'node:crypto';
import {
  answerRecommendationOperation,
  createRecommendationOperation,
} from '@domkrat/app/modules/recommendations/services/recommendationOperations';
import { ALTERNATIVES_OFFER } from '../../support/partFixtures';
import { pickUnfinishedOrder } from '../records';
import { MANAGERS, type Operations } from '../step';

export const recommendationOperations: Operations = {
  /** The approval creates a made-to-order item and its line. */
  approveRecommendation: {
    roles: MANAGERS,
    worksOffline: true,
    async run(step) {
      const id = randomUUID();
      const order_id = pickUnfinishedOrder(step).id;
      const offer = { ...ALTERNATIVES_OFFER, name: `Рычаг ${step.generateNumber()}` };

      await step.sendEdit(createRecommendationOperation, { id, order_id, offer });
      await step.sendEdit(answerRecommendationOperation, {
        id,
        offer,
        answer: 'approved',
        alternative_index: step.random.drawInteger(0, 1),
      });
    },
  },
};
