import { html, type Html } from '@domkrat/core/common/html';
import type { OrganisationRow } from '../../../database/schema/organisations';
import type { PageData } from '../pageData';

export function formatConsentText({ name, legal_name }: OrganisationRow): string {
  return `Я соглашаюсь получать рекламные сообщения в мессенджерах и по SMS. Отправитель — ${legal_name || name}. Отказаться можно в любой момент.`;
}

/** A form of its own: consent to advertising must not be combined with another action. */
export function renderConsentSection({ context, pagePath, hasMarketingConsent }: PageData): Html {
  const [text, value, buttonLabel] = hasMarketingConsent
    ? ['Вы согласились получать наши предложения.', 'withdrawn', 'Отказаться от рассылки']
    : [formatConsentText(context.organisation), 'given', 'Получать предложения'];

  return html`<section id="consent" class="card">
    <form class="stack" method="post" action="${pagePath}/consent">
      <h2>Акции и напоминания о ТО</h2>
      <p class="detail">${text}</p>
      <button class="button" name="consent" value="${value}">${buttonLabel}</button>
    </form>
  </section>`;
}
