import { and, eq, inArray } from 'drizzle-orm';
import type { CallbackQuery } from 'grammy/types';
import type { TenantWriteContext } from '../../../context';
import { matchRow, matchTenant } from '../../../database/conditions';
import { telegramChats } from '../../../database/schema/messages';
import { workOrders } from '../../../database/schema/orders';
import { parseRatingData } from '../../../integrations/telegram/ratingButtons';
import { listMapListings } from '../../reviews/mapLinks';
import { findOrderReview } from '../../reviews/queries';
import { saveReview } from '../../reviews/saveReview';

/**
 * Saves the rating of a pressed button and returns the text of the bot's reply. Returns null unless
 * the rating is new and the sender is the closed order's client, in a chat that accepts feedback.
 */
export async function applyRating(
  context: TenantWriteContext,
  { data, from }: CallbackQuery,
): Promise<string | null> {
  const review = parseRatingData(data);
  if (!review) {
    return null;
  }

  const clientIds = context.database
    .select({ id: telegramChats.id })
    .from(telegramChats)
    .where(
      and(
        matchTenant(context, telegramChats),
        eq(telegramChats.chat_id, from.id),
        telegramChats.accepts_feedback,
      ),
    );
  const orderCount = await context.database.$count(
    workOrders,
    and(
      matchRow(context, workOrders, review.order_id),
      eq(workOrders.status, 'closed'),
      inArray(workOrders.client_id, clientIds),
    ),
  );
  if (orderCount === 0) {
    return null;
  }

  const storedReview = await findOrderReview(context, review.order_id);
  if (storedReview?.rating === review.rating) {
    return null;
  }

  await saveReview(context, { ...review, source: 'telegram' });

  const listings = (await listMapListings(context)).map(({ label, url }) => `${label}: ${url}`);
  return listings.length > 0
    ? ['Спасибо за оценку! Будем рады и отзыву на картах:', ...listings].join('\n')
    : 'Спасибо за оценку!';
}
