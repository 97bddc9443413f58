import type { ResponseCode } from '@domkrat/core/api/codes';
import { html, type Html, type HtmlValue } from '@domkrat/core/common/html';
import { formatPhone } from '@domkrat/core/common/phone';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import { compact } from 'es-toolkit';
import type { OrganisationRow } from '../../../database/schema/organisations';
import type { PageData } from '../pageData';
import { renderConsentSection } from './consentSection';
import { renderDocument } from './document';
import { listOtherRecommendations, renderInspectionSection } from './inspectionSection';
import { renderLineSections } from './lineSections';
import { renderPageHeader } from './pageHeader';
import { renderRecommendationSection } from './recommendationSection';
import { renderReviewSection } from './reviewSection';

const FAILURE_MESSAGES: Partial<Record<ResponseCode, string>> = {
  invalid_value: 'Не удалось сохранить. Проверьте форму и отправьте её ещё раз.',
  link_feedback_denied:
    'По этой ссылке нельзя оставить отзыв или согласие. Позвоните нам, и мы пришлём другую.',
  order_closed: 'Автомобиль уже выдан, поэтому дополнить заказ нельзя.',
  order_cancelled: 'Заказ отменён, поэтому дополнить его нельзя.',
  rate_limited: 'Слишком много ответов подряд. Повторите через час или позвоните нам.',
  recommendation_closed:
    'Эта рекомендация уже согласована или снята. Чтобы изменить заказ, позвоните нам.',
  review_before_handover: 'Отзыв можно будет оставить после выдачи автомобиля.',
};

export interface FormFailure {
  code: ResponseCode;
  reviewText: string | undefined;
}

function renderFailure({ code }: FormFailure): Html {
  const message = FAILURE_MESSAGES[code] ?? 'Не удалось сохранить ответ. Позвоните нам.';
  return html`<p class="notice error" role="alert">${message}</p>`;
}

export function renderFooter({ name, address, phone }: OrganisationRow): Html {
  return html`<footer class="detail">
    <strong>${name}</strong>
    <p>${address}</p>
    <p>${phone && formatPhone(phone)}</p>
  </footer>`;
}

/** The browser returns to these sections after an answer. */
function renderAnswerSections(page: PageData): HtmlValue {
  const sections = compact([
    renderInspectionSection(page),
    renderRecommendationSection({ ...page, recommendations: listOtherRecommendations(page) }),
  ]);

  return sections.length > 0 && html`<div id="answer">${sections}</div>`;
}

export function renderOrderPage(page: PageData, failure?: FormFailure): Html {
  const { order, context } = page;
  const lines = renderLineSections(page);
  const recommendations = renderAnswerSections(page);

  const sections = [
    failure && renderFailure(failure),
    order.status === 'closed' &&
      page.acceptsFeedback &&
      renderReviewSection(page, failure?.reviewText),
    isOrderFinished(order) ? [lines, recommendations] : [recommendations, lines],
    (page.acceptsFeedback || page.hasMarketingConsent) && renderConsentSection(page),
    renderFooter(context.organisation),
  ];

  const title = `Заказ № ${order.number} — ${context.organisation.name}`;
  return renderDocument(title, renderPageHeader(page), html`${sections}`);
}
