import { html, type Html } from '@domkrat/core/common/html';
import {
  applyAlternative,
  formatDeliveryTime,
  formatOfferTotal,
} from '@domkrat/core/recommendations/alternatives';
import type { Offer } from '@domkrat/core/recommendations/schemas';

/** One radio button for each alternative. Only a single one is preselected. */
export function renderAlternativeChoice(offer: Offer): Html | false {
  const { alternatives = [] } = offer;
  const options = alternatives.map(
    (alternative, index) =>
      html`<label>
        <input
          type="radio"
          name="alternative_index"
          value="${index}"
          required
          ${alternatives.length === 1 && 'checked'}
        />
        <span class="choice-text">
          <b>${alternative.manufacturer}</b>
          <span class="detail">Привезём ${formatDeliveryTime(alternative)}</span>
        </span>
        <span class="amount">${formatOfferTotal(applyAlternative(offer, alternative))}</span>
      </label>`,
  );

  return (
    options.length > 0 &&
    html`<fieldset class="choice">
      <legend class="detail">Выберите производителя</legend>
      ${options}
    </fieldset>`
  );
}
