import { applyAlternative } from './alternatives';
import type { Offer } from './schemas';

function isSameProduct(first: Offer, second: Offer): boolean {
  const hasCatalogueId = first.item_id !== null || first.service_id !== null;

  return (
    first.item_id === second.item_id &&
    first.service_id === second.service_id &&
    first.unit === second.unit &&
    (hasCatalogueId || first.name === second.name)
  );
}

/** Lowers the price of `approvedOffer` to the current price of the same product and brand. */
export function applyLowerPrice(approvedOffer: Offer, currentOffer: Offer): Offer {
  const currentOptions = currentOffer.alternatives?.length
    ? currentOffer.alternatives.map((alternative) => applyAlternative(currentOffer, alternative))
    : [currentOffer];
  const currentPrices = currentOptions
    .filter((option) => isSameProduct(option, approvedOffer))
    .map((option) => option.price);
  if (currentPrices.length === 0) {
    return approvedOffer;
  }

  // Alternatives can share a name, and the cheaper one must not lower the price of the other.
  const price = Math.min(approvedOffer.price, Math.max(...currentPrices));
  const [alternative] = approvedOffer.alternatives ?? [];
  return alternative
    ? applyAlternative(approvedOffer, { ...alternative, price })
    : { ...approvedOffer, price };
}
