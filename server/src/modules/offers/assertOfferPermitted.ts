import type { Offer } from '@domkrat/core/recommendations/schemas';
import { isEqual, pick } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { buildNewLines } from '../orders/newLines';
import { getOrderRow } from '../orders/queries';

const PRICING_FIELDS = ['price', 'item_id', 'service_id'] as const;

/** An employee may offer only a line that they could add to the order themselves. */
export async function assertOfferPermitted(
  context: WriteContext,
  orderId: string,
  offer: Offer,
  previousOffer?: Offer,
): Promise<void> {
  const isPricingUnchanged =
    previousOffer && isEqual(pick(offer, PRICING_FIELDS), pick(previousOffer, PRICING_FIELDS));

  if (!isPricingUnchanged) {
    await buildNewLines(context, await getOrderRow(context, orderId), [offer]);
  }
}
