import { formatDateTime } from '@domkrat/core/common/dateFormat';
import { html, type Html, type HtmlValue } from '@domkrat/core/common/html';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import { formatOfferTotal, hasChoice } from '@domkrat/core/recommendations/alternatives';
import { getToday } from '../../../context';
import type { PageData, PageRecommendation } from '../pageData';
import { renderAlternativeChoice } from './alternativeChoice';

const PENDING_BUTTONS = html`
  <button class="button" name="answer" value="declined" formnovalidate>Отказаться</button>
  <button class="button filled" name="answer" value="approved">Согласовать</button>
`;

const DECLINED_BUTTONS = html`
  <button class="button" name="answer" value="approved">Всё-таки согласовать</button>
`;

export function renderPhotos({ pagePath }: PageData, photos: string[], subject: string): HtmlValue {
  const links = photos.map((photoId, index) => {
    const path = `${pagePath}/photos/${photoId}`;
    return html`<a href="${path}"
      ><img src="${path}" alt="${subject}, фото ${index + 1}" loading="lazy"
    /></a>`;
  });

  return links.length > 0 && html`<div class="photos">${links}</div>`;
}

function renderAnswer(
  { context, lines }: PageData,
  { id, status, answered_at }: PageRecommendation,
): HtmlValue {
  if (status === 'pending' || answered_at === null) {
    return null;
  }
  if (status === 'approved' && !lines.some((line) => line.id === id)) {
    return html`<p class="notice">Убрали из заказа: платить за это не нужно</p>`;
  }

  const time = formatDateTime(answered_at, context.organisation.time_zone, getToday(context));
  return status === 'approved'
    ? html`<p class="notice success">Вы согласовали ${time}</p>`
    : html`<p class="notice">Вы отказались ${time}</p>`;
}

/** `finding` describes what an inspection found, above the photos. */
export function renderRecommendation(
  page: PageData,
  recommendation: PageRecommendation,
  finding?: Html,
): Html {
  const { offer, comment, status, offerToken } = recommendation;
  const isAnswerable = status !== 'approved' && !isOrderFinished(page.order);

  const form = html`<form class="actions" method="post" action="${page.pagePath}/answer">
    <input type="hidden" name="offer_token" value="${offerToken}" />
    ${renderAlternativeChoice(offer)} ${status === 'pending' ? PENDING_BUTTONS : DECLINED_BUTTONS}
  </form>`;

  return html`<article class="card stack ${isAnswerable && status}">
    ${finding} ${renderPhotos(page, recommendation.photos, offer.name)}
    ${finding && html`<p class="detail offer-title">Мастер рекомендует</p>`}
    <div class="row">
      <div>
        <h3>${offer.name}</h3>
        <p class="detail">
          ${formatQuantity(offer.qty, offer.unit)}${!hasChoice(offer) && ` × ${formatMoney(offer.price)}`}
        </p>
      </div>
      <p class="amount">${formatOfferTotal(offer)}</p>
    </div>
    ${comment && html`<p class="multiline">${comment}</p>`} ${renderAnswer(page, recommendation)}
    ${isAnswerable && form}
  </article>`;
}

/** A finished order lists only what was not done, without the forms. */
export function renderRecommendationSection(page: PageData): HtmlValue {
  const isFinished = isOrderFinished(page.order);
  const recommendations = page.recommendations.filter(
    ({ status }) => !isFinished || status !== 'approved',
  );
  if (recommendations.length === 0) {
    return null;
  }

  const [title, hint] = isFinished
    ? ['Советуем в следующий раз', 'В заказ это не вошло. Цену уточним при записи.']
    : ['Мастер рекомендует', 'Добавим в заказ только с вашего согласия.'];

  return html`<section class="stack">
    <div>
      <h2>${title}</h2>
      <p class="detail">${hint}</p>
    </div>
    ${recommendations.map((recommendation) => renderRecommendation(page, recommendation))}
  </section>`;
}
