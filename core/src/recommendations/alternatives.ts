import { formatDayCount } from '../common/dateFormat';
import { MAX_NAME_LENGTH } from '../common/fieldSchemas';
import { formatMoney } from '../common/numberFormat';
import { getPartItemFields } from '../parts/partRules';
import type { CreateItemInput } from '../stock/schemas';
import { calculateOfferTotal, type Alternative, type Offer } from './schemas';

export function hasChoice({ alternatives = [] }: Offer): boolean {
  return alternatives.length > 1;
}

/** Narrows `offer` to one alternative. Undefined when it has alternatives and `index` names none. */
export function chooseAlternative(offer: Offer, index: number | undefined): Offer | undefined {
  const { alternatives = [] } = offer;
  if (alternatives.length === 0) return offer;
  if (index === undefined && hasChoice(offer)) return undefined;

  const alternative = alternatives[index ?? 0];
  return alternative && applyAlternative(offer, alternative);
}

export function applyAlternative(offer: Offer, alternative: Alternative): Offer {
  const brandedName = `${offer.name} ${alternative.manufacturer}`;
  const isRenamed =
    !offer.name.includes(alternative.manufacturer) && brandedName.length <= MAX_NAME_LENGTH;

  return {
    ...offer,
    name: isRenamed ? brandedName : offer.name,
    price: alternative.price,
    alternatives: [alternative],
  };
}

/** Returns the made-to-order item that the approval of `offer` creates, if any. */
export function buildOfferItem(
  id: string,
  offer: Offer,
): (CreateItemInput & { id: string }) | undefined {
  const [alternative] = offer.alternatives ?? [];
  const isNewPart = offer.kind === 'goods' && !offer.item_id;

  return isNewPart && (alternative || offer.is_made_to_order)
    ? { ...getPartItemFields({ ...offer, ...alternative }), id, unit: offer.unit }
    : undefined;
}

export function formatDeliveryTime({ delivery_days }: Alternative): string {
  return delivery_days === 0 ? 'в день заказа' : `через ${formatDayCount(delivery_days)}`;
}

/** Formats as `2 000 ₽`, or as `от 2 000 ₽` before a choice. */
export function formatOfferTotal(offer: Offer): string {
  const totalText = formatMoney(calculateOfferTotal(offer));
  return hasChoice(offer) ? `от\u00A0${totalText}` : totalText;
}
