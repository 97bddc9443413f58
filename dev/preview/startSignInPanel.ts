import { html, type Html } from '@domkrat/core/common/html';
import { formatPhone } from '@domkrat/core/common/phone';
import { z } from 'zod';
import { controlUrl } from './previewSettings';

const POLL_INTERVAL_MS = 700;
const LOGIN_FIELD_LABEL = 'Телефон или почта';
const CODE_FIELD_LABEL = 'Код из сообщения';

const signInDataSchema = z.object({
  shops: z.array(
    z.object({
      name: z.string(),
      logins: z.array(z.object({ role_label: z.string(), phone: z.string() })),
    }),
  ),
  latest_code: z.string().nullable(),
});

/** Replaces the text of the app's field that has `label`, if that field is on the screen. */
function fillField(label: string, text: string): void {
  const input = document.querySelector<HTMLInputElement>(`#root input[aria-label="${label}"]`);
  if (!input) {
    return;
  }

  input.focus();
  // React ignores an input event after a plain assignment, so the prototype's setter is called.
  Reflect.set(HTMLInputElement.prototype, 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

function renderPanel({ shops, latest_code }: z.output<typeof signInDataSchema>): Html {
  const shopSections = shops.map(
    ({ name, logins }) =>
      html`<h2>${name}</h2>
        ${logins.map(({ role_label, phone }) => html`<button name="${LOGIN_FIELD_LABEL}" value="${phone}">${role_label} <span>${formatPhone(phone)}</span></button>`)}`,
  );

  return html`<h1>Test logins</h1>
    <p>Click a login, request the code in the app, then click the code.</p>
    ${shopSections}
    <h2>Latest sign-in code</h2>
    <button class="code" name="${CODE_FIELD_LABEL}" value="${latest_code}">
      ${latest_code ?? '······'}
    </button>
    <a href="${controlUrl}" target="_blank">Open the control page</a>`;
}

async function loadPanel(): Promise<Html> {
  try {
    const response = await fetch(`${controlUrl}/test-logins`);
    return renderPanel(signInDataSchema.parse(await response.json()));
  } catch {
    return html`<h1>Waiting for the server</h1>
      <p>It is seeding the demo shop, or has stopped. The terminal says which.</p>`;
  }
}

/** Fills the panel that `index.html` shows beside the phone frame in a wide window. */
export function startSignInPanel(): void {
  const panel = document.body.appendChild(document.createElement('aside'));
  panel.id = 'sign-in-panel';
  let renderedMarkup = '';

  async function refreshPanel(): Promise<void> {
    const markup = panel.checkVisibility() ? (await loadPanel()).markup : '';
    if (markup !== renderedMarkup) {
      renderedMarkup = markup;
      panel.innerHTML = markup;
    }
    setTimeout(() => void refreshPanel(), POLL_INTERVAL_MS);
  }

  panel.addEventListener('click', ({ target }) => {
    const button = target instanceof Element ? target.closest('button') : null;
    if (button) {
      fillField(button.name, button.value);
    }
  });
  void refreshPanel();
}
