import { formatDuration } from '@domkrat/core/common/dateFormat';
import { MAX_NAME_LENGTH } from '@domkrat/core/common/fieldSchemas';
import { html, type Html, type HtmlValue } from '@domkrat/core/common/html';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { calculateWorkMinutes, type BookingPage } from '../../onlineBooking/bookingPage';
import type { FormState } from './formInput';

const CONTACT_FIELDS = [
  { name: 'name', label: 'Имя', attributes: html`autocomplete="name" required` },
  { name: 'phone', label: 'Телефон', attributes: html`type="tel" autocomplete="tel" required` },
  { name: 'vehicle', label: 'Автомобиль или госномер', attributes: html`autocomplete="off"` },
] as const;

export function renderFieldError([message]: string[] = []): HtmlValue {
  return message && html`<span class="field-error" role="alert">${message}</span>`;
}

export function renderWorkSection({ workOptions }: BookingPage, { draft }: FormState): Html {
  const rows = workOptions.map(
    (option) =>
      html`<label class="option">
        <input
          type="checkbox"
          name="work"
          value="${option.id}"
          ${draft.work.includes(option.id) && 'checked'}
        />
        <span class="choice-text">
          <strong>${option.name}</strong>
          <span class="detail">${formatDuration(calculateWorkMinutes([option]))}</span>
        </span>
        ${option.price > 0 && html`<span class="amount">от ${formatMoney(option.price)}</span>`}
      </label>`,
  );

  return html`<fieldset class="work">
    <legend>Что нужно сделать</legend>
    <div class="card rows">${rows}</div>
  </fieldset>`;
}

export function renderContactSection({ path }: BookingPage, { draft, errors }: FormState): Html {
  const fields = CONTACT_FIELDS.map(
    ({ name, label, attributes }) =>
      html`<label class="field">
        <span class="detail">${label}</span>
        <input
          name="${name}"
          value="${draft[name]}"
          maxlength="${MAX_NAME_LENGTH}"
          aria-invalid="${errors?.[name] ? 'true' : 'false'}"
          ${attributes}
        />
        ${renderFieldError(errors?.[name])}
      </label>`,
  );

  return html`<fieldset>
    <legend>Как с вами связаться</legend>
    <div class="card rows">${fields}</div>
    <label class="option detail">
      <input
        type="checkbox"
        name="consent"
        value="given"
        required
        ${draft.consent === 'given' && 'checked'}
      />
      Даю согласие на обработку персональных данных
    </label>
    ${renderFieldError(errors?.consent)}
    <a class="document-link detail" href="${path}/consent" target="_blank">Прочитать согласие</a>
  </fieldset>`;
}
