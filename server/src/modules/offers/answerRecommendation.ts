import { fillLineDiscount } from '@domkrat/core/orders/discounts';
import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import {
  buildOfferItem,
  chooseAlternative,
  formatOfferTotal,
} from '@domkrat/core/recommendations/alternatives';
import { applyLowerPrice } from '@domkrat/core/recommendations/applyLowerPrice';
import type {
  Answer,
  AnswerRecommendationInput,
  Offer,
} from '@domkrat/core/recommendations/schemas';
import { selectAssigneeId } from '@domkrat/core/recommendations/selectAssigneeId';
import { isEqual } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { requireClientId } from '../../database/requireClientId';
import { findRowById } from '../../database/rowsById';
import { employees } from '../../database/schema/employees';
import type { OrderLineRow, WorkOrderRow } from '../../database/schema/orders';
import type { RecommendationRow } from '../../database/schema/recommendations';
import { ValidationError } from '../../errors';
import { resolveEditTime } from '../../writes/mergePatch';
import { getClient } from '../clients/queries';
import { notifyEmployees } from '../notifications/notifyEmployees';
import { insertLines } from '../orderLines/lineWrites';
import { buildCostedLines } from '../orders/newLines';
import { assertLineCount, assertOrderUnfinished } from '../orders/orderChecks';
import { propagateLineChange } from '../orders/orderEffects';
import { getOrderRow, listOrderLineRows } from '../orders/queries';
import { assertRecommendationOpen } from '../recommendations/assertRecommendationOpen';
import { auditRecommendation } from '../recommendations/auditRecommendation';
import { saveRecommendationChanges } from '../recommendations/recommendationWrites';
import { createItems } from '../stock/createItem';

const NOTIFICATION_TITLES: Record<Answer, string> = {
  approved: 'Клиент согласовал',
  declined: 'Клиент отказался',
};

/** The line takes the recommendation's id, so the primary key rules out a second line. */
async function addApprovedLine(
  context: TenantWriteContext,
  order: WorkOrderRow,
  previousLines: OrderLineRow[],
  { id, offer, created_by }: RecommendationRow,
): Promise<void> {
  assertOrderUnfinished(order);
  assertLineCount(previousLines.length + 1);

  const author = await findRowById(context, employees, created_by);
  const mechanic_id = selectAssigneeId(author, previousLines);

  const item = buildOfferItem(id, offer);
  if (item) {
    await createItems(context, [item]);
  }

  const lines = await buildCostedLines(context, order.id, [
    fillLineDiscount({ ...offer, id, item_id: item?.id ?? offer.item_id, mechanic_id }, order),
  ]);
  await insertLines(context, lines);
  await propagateLineChange(context, order, {
    previousLines,
    nextLines: [...previousLines, ...lines],
  });
}

function formatOffer(offer: Offer): string {
  return `${offer.name}, ${formatOfferTotal(offer)}`;
}

function formatOutdatedAnswer(answeredOffer: Offer, latestOffer: Offer): string {
  return `${formatOffer(answeredOffer)}. Новых условий (${formatOffer(latestOffer)}) клиент не видел.`;
}

/** Records the client's answer. A repeated answer changes nothing, and an approval is final. */
export async function answerRecommendation(
  context: TenantWriteContext,
  recommendation: RecommendationRow,
  {
    answer,
    offer: seenOffer = recommendation.offer,
    alternative_index,
    edited_at,
  }: AnswerRecommendationInput,
): Promise<void> {
  if (recommendation.status === answer) {
    return;
  }
  assertRecommendationOpen(recommendation);

  const order = await getOrderRow(context, recommendation.order_id);
  const lines = await listOrderLineRows(context, order.id);
  const client = await getClient(context, requireClientId(order));
  const answeredOffer = answer === 'approved' ? seenOffer : recommendation.offer;
  const chosenOffer =
    answer === 'approved' ? chooseAlternative(seenOffer, alternative_index) : answeredOffer;
  if (!chosenOffer) {
    throw new ValidationError(
      'invalid_value',
      `alternative_index ${alternative_index} names no alternative of the offer`,
    );
  }

  const offer = applyLowerPrice(chosenOffer, recommendation.offer);
  if (answer === 'approved') {
    await addApprovedLine(context, order, lines, { ...recommendation, offer });
  }
  await saveRecommendationChanges(context, recommendation.id, {
    status: answer,
    offer,
    answered_at: resolveEditTime(context, edited_at),
    answered_by_client_id: client.id,
    answer_recorded_by: context.employee?.id ?? null,
  });

  const details = { client_name: client.name, is_from_client_page: context.employee === null };
  auditRecommendation(context, answer, { ...recommendation, offer }, details);

  const mechanicIds = listOrderMechanicIds({ lines });
  await notifyEmployees(
    context,
    [recommendation.created_by, order.advisor_id ?? order.created_by, ...mechanicIds],
    {
      kind: 'recommendation_answered',
      title: `${NOTIFICATION_TITLES[answer]}: заказ № ${order.number}`,
      body: isEqual(answeredOffer, recommendation.offer)
        ? formatOffer(offer)
        : formatOutdatedAnswer(offer, recommendation.offer),
      screen_path: `order/${order.id}`,
    },
  );
}
