import type { CreateReviewInput } from '@domkrat/core/marketing/schemas';
import type { WriteContext } from '../../context';
import { ConflictError } from '../../errors';
import { findOrderReview } from './queries';
import { saveReview } from './saveReview';

/** Unlike the client, an employee cannot replace an order's review. */
export async function createReview(
  context: WriteContext,
  input: CreateReviewInput,
): Promise<string> {
  if (input.order_id && (await findOrderReview(context, input.order_id))) {
    throw new ConflictError('review_exists', `Order ${input.order_id} already has a review`);
  }

  return saveReview(context, input);
}
