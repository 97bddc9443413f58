import { html, type Html } from '@domkrat/core/common/html';
import { MAX_LOW_RATING, MAX_REVIEW_LENGTH, RATINGS } from '@domkrat/core/marketing/schemas';
import type { MapListing } from '../../reviews/mapLinks';
import type { PageData } from '../pageData';

const STAR_PATH = 'M12 2.5l2.9 6.1 6.6.8-4.9 4.6 1.3 6.6-5.9-3.3-5.9 3.3 1.3-6.6-4.9-4.6 6.6-.8z';

function renderStar(isEmpty = false): Html {
  return html`<svg class="star ${isEmpty && 'empty'}" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${STAR_PATH}" />
  </svg>`;
}

function renderReviewForm({ pagePath, review }: PageData, draftText: string | undefined): Html {
  const text = draftText ?? review?.text;
  const options = RATINGS.map(
    (rating) => html`
      <input
        id="rating-${rating}"
        type="radio"
        name="rating"
        value="${rating}"
        aria-label="${rating} из 5"
        required
        ${rating === review?.rating && 'checked'}
      />
      <label for="rating-${rating}" title="${rating} из 5">${renderStar()}</label>
    `,
  );

  return html`<form class="stack" method="post" action="${pagePath}/review">
    <div class="stars" role="radiogroup" aria-label="Оценка">${options}</div>
    <label>
      <span class="detail">Что понравилось, а что нам исправить</span>
      <textarea name="text" rows="3" maxlength="${MAX_REVIEW_LENGTH}">${text}</textarea>
    </label>
    <button class="button filled">Отправить отзыв</button>
  </form>`;
}

function renderMapListings(listings: MapListing[]): Html {
  const links = listings.map(
    ({ label, url }) => html`<a class="button" href="${url}" rel="noreferrer">${label}</a>`,
  );

  return html`
    <p class="detail">Расскажите о нас на картах: это поможет другим водителям.</p>
    <div class="actions">${links}</div>
  `;
}

/** `draftText` is the text of a submission that was refused. */
export function renderReviewSection(page: PageData, draftText: string | undefined): Html {
  const { review, mapListings } = page;
  if (!review) {
    return html`<section id="review" class="card stack">
      <h2>Как мы справились?</h2>
      ${renderReviewForm(page, draftText)}
    </section>`;
  }

  return html`<section id="review" class="card stack">
    <h2>${review.rating > MAX_LOW_RATING ? 'Спасибо за отзыв!' : 'Спасибо, мы разберёмся'}</h2>
    <div class="stars" role="img" aria-label="Ваша оценка: ${review.rating} из 5">
      ${RATINGS.map((rating) => renderStar(rating > review.rating))}
    </div>
    ${review.text && html`<p class="multiline">${review.text}</p>`}
    ${mapListings.length > 0 && renderMapListings(mapListings)}
    <details ${draftText !== undefined && 'open'}>
      <summary>Изменить отзыв</summary>
      ${renderReviewForm(page, draftText)}
    </details>
  </section>`;
}
