import { buildRequest } from '@domkrat/core/api/buildRequest';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { buildOfferItem, chooseAlternative } from '@domkrat/core/recommendations/alternatives';
import { recommendationEndpoints } from '@domkrat/core/recommendations/endpoints';
import {
  calculateOfferTotal,
  isRecommendationOpen,
  type Answer,
  type CreateRecommendationInput,
  type Offer,
  type Recommendation,
  type RecommendationFields,
  type UpdateRecommendationInput,
} from '@domkrat/core/recommendations/schemas';
import { selectAssigneeId } from '@domkrat/core/recommendations/selectAssigneeId';
import { compact } from 'es-toolkit';
import { definePatchTarget, type OperationDefinition } from '../../../sync/operation';
import type { Tables } from '../../../sync/tables';
import { getLinesRoute } from '../../orders/model/orderFormRoutes';
import { buildPredictedLine, replaceLines } from '../../orders/model/orderPrediction';
import { createItemOperation } from '../../stock/services/stockOperations';

function describeValues({ offer, comment }: Partial<RecommendationFields> = {}): string[] {
  return compact([offer && `${offer.name}: ${formatMoney(calculateOfferTotal(offer))}`, comment]);
}

function findOpenRecommendation(tables: Tables, id: string): Recommendation | undefined {
  const recommendation = tables.recommendations.get(id);
  return recommendation && isRecommendationOpen(recommendation) ? recommendation : undefined;
}

export const createRecommendationOperation: OperationDefinition<
  CreateRecommendationInput & { id: string }
> = {
  type: 'recommendation.create',
  form: {
    getRoute: ({ id, order_id: orderId }, tables) =>
      getLinesRoute({ orderId }, tables) && [
        'RecommendationForm',
        { orderId, recommendationId: id },
      ],
  },
  buildRequest: (body) => buildRequest(recommendationEndpoints.createRecommendation, { body }),
  listCreatedIds: ({ id }) => [id],
  describeEdit: (fields) => ({ title: 'Новая рекомендация', values: describeValues(fields) }),
  applyEdit(draft, { previous_id, ...fields }, { editedAt, employeeId }) {
    const order = draft.tables.work_orders.get(fields.order_id);
    if (!order || draft.tables.recommendations.has(fields.id)) {
      return;
    }

    if (previous_id) {
      draft.deleteRow('recommendations', previous_id);
    }
    draft.setRow('recommendations', {
      comment: '',
      photos: [],
      ...fields,
      vehicle_id: order.vehicle_id,
      status: 'pending',
      created_by: employeeId,
      created_at: editedAt,
      answered_at: null,
      answered_by_client_id: null,
      answer_recorded_by: null,
      revision: 0,
    });
  },
};

export const updateRecommendationOperation: OperationDefinition<
  UpdateRecommendationInput & { id: string }
> = {
  type: 'recommendation.update',
  form: {
    getRoute({ id }, tables) {
      const orderId = findOpenRecommendation(tables, id)?.order_id;
      return orderId ? ['RecommendationForm', { orderId, recommendationId: id }] : undefined;
    },
  },
  patchTarget: definePatchTarget('recommendations'),
  buildRequest: ({ id, ...body }) =>
    buildRequest(recommendationEndpoints.updateRecommendation, { params: { id }, body }),
  describeEdit: ({ id, changed_fields }, tables) => ({
    title: 'Изменение рекомендации',
    values: describeValues({ ...tables.recommendations.get(id), ...changed_fields }),
  }),
  applyEdit(draft, { id, changed_fields }) {
    const recommendation = findOpenRecommendation(draft.tables, id);
    if (recommendation) {
      const status = changed_fields.offer ? 'pending' : recommendation.status;
      draft.updateRow('recommendations', id, { ...changed_fields, status });
    }
  },
};

export const removeRecommendationOperation: OperationDefinition<{ id: string }> = {
  type: 'recommendation.remove',
  buildRequest: ({ id }) =>
    buildRequest(recommendationEndpoints.removeRecommendation, { params: { id }, body: {} }),
  describeEdit: ({ id }, tables) => ({
    title: 'Удаление рекомендации',
    values: describeValues(tables.recommendations.get(id)),
  }),
  applyEdit: (draft, { id }) => draft.deleteRow('recommendations', id),
};

export const answerRecommendationOperation: OperationDefinition<{
  id: string;
  answer: Answer;
  offer: Offer;
  alternative_index?: number;
}> = {
  type: 'recommendation.answer',
  form: {
    getRoute({ id }, tables) {
      const orderId = findOpenRecommendation(tables, id)?.order_id;
      return orderId ? getLinesRoute({ orderId }, tables) : undefined;
    },
    readsPayload: true,
  },
  buildRequest: ({ id, ...body }) =>
    buildRequest(recommendationEndpoints.answerRecommendation, { params: { id }, body }),
  describeEdit: ({ answer, offer, alternative_index }) => ({
    title: answer === 'approved' ? 'Согласие клиента' : 'Отказ клиента',
    values: describeValues({ offer: chooseAlternative(offer, alternative_index) ?? offer }),
  }),
  applyEdit(draft, { id, answer, offer: quotedOffer, alternative_index }, context) {
    const recommendation = findOpenRecommendation(draft.tables, id);
    if (!recommendation) {
      return;
    }

    const offer =
      (answer === 'approved' && chooseAlternative(quotedOffer, alternative_index)) || quotedOffer;
    const { order_id, created_by } = recommendation;
    draft.updateRow('recommendations', id, {
      status: answer,
      offer,
      answered_at: context.editedAt,
      answer_recorded_by: context.employeeId,
    });

    if (answer === 'approved') {
      const item = buildOfferItem(id, offer);
      const item_id = item?.id ?? offer.item_id;
      if (item) createItemOperation.applyEdit(draft, item, context);

      replaceLines(draft, order_id, (lines, order) => {
        const mechanic_id = selectAssigneeId(draft.tables.employees.get(created_by), lines);
        return [
          ...lines,
          buildPredictedLine(draft.tables, order, { ...offer, id, item_id, mechanic_id }),
        ];
      });
    }
  },
};

export const recommendationOperations = [
  createRecommendationOperation,
  updateRecommendationOperation,
  removeRecommendationOperation,
  answerRecommendationOperation,
];
