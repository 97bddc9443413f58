import { markReviewHandled } from '@domkrat/server/modules/reviews/markReviewHandled';
import { saveReview } from '@domkrat/server/modules/reviews/saveReview';
import { REVIEWS } from './data/reviews';
import { scheduleWrite, type DemoShop } from './demoShop';
import { addMinutes } from './demoTime';
import { calculateDurationHours, type DemoOrder } from './orders';

const ORDERS_PER_REVIEW = 6;
/** Counted from the end of the work. */
const REVIEW_DELAY_MINUTES = 70;

/** `completedOrders` are sorted oldest first. */
export function scheduleReviews(shop: DemoShop, completedOrders: DemoOrder[]): void {
  for (const [index, { handlingNote, ...review }] of REVIEWS.entries()) {
    const order = completedOrders.at(-1 - index * ORDERS_PER_REVIEW);
    if (!order) {
      return;
    }

    const workMinutes = calculateDurationHours(order.repairs) * 60;
    scheduleWrite(
      shop,
      addMinutes(order.createdAt, workMinutes + REVIEW_DELAY_MINUTES),
      'admin',
      async (context) => {
        const id = await saveReview(context, { ...review, order_id: order.id });
        if (handlingNote) {
          await markReviewHandled(context, id, handlingNote);
        }
      },
    );
  }
}
