import { html, type Html } from '@domkrat/core/common/html';
import { formatPhone } from '@domkrat/core/common/phone';
import { z } from 'zod';
import { canRecreateDemo, DEMO_STATUS_MESSAGES, DEMO_STATUSES } from '../server/demo/demoStatus';
import { controlUrl } from './previewSettings';

const POLL_INTERVAL_MS = 700;
const LOGIN_FIELD_LABEL = 'Телефон или почта';
const CODE_FIELD_LABEL = 'Код из сообщения';
const RECREATE_BUTTON_ID = 'recreate-demo';

const NO_SERVER_MARKUP = html`<h1>Waiting for the server</h1>
  <p>It is starting or has stopped. The terminal says which.</p>`;

const signInDataSchema = z.object({
  shops: z.array(
    z.object({
      name: z.string(),
      logins: z.array(z.object({ role_label: z.string(), phone: z.string() })),
    }),
  ),
  demo_status: z.enum(DEMO_STATUSES),
  latest_code: z.string().nullable(),
});
type SignInData = z.output<typeof signInDataSchema>;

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

function renderPanel({ shops, demo_status, latest_code }: SignInData): Html {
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
    <h2>Demo data</h2>
    <p class="${demo_status}">${DEMO_STATUS_MESSAGES[demo_status]}</p>
    ${canRecreateDemo(demo_status) && html`<button id="${RECREATE_BUTTON_ID}">Recreate the demo shop</button>`}
    <a href="${controlUrl}" target="_blank">Open the control page</a>`;
}

/** Resolves to null while the control server does not answer. */
async function fetchSignInData(): Promise<SignInData | null> {
  try {
    const response = await fetch(`${controlUrl}/test-logins`);
    return signInDataSchema.parse(await response.json());
  } catch {
    return null;
  }
}

/** Fills the panel beside the phone frame of a wide window, and covers the app during a seed. */
export function startSignInPanel(): void {
  const panel = document.body.appendChild(document.createElement('aside'));
  panel.id = 'sign-in-panel';
  let data: SignInData | null = null;
  let renderedMarkup = '';

  async function refreshPanel(): Promise<void> {
    if (panel.checkVisibility() || !data || data.demo_status === 'seeding') {
      data = await fetchSignInData();
    }
    document.getElementById('root')?.classList.toggle('seeding', data?.demo_status === 'seeding');

    const content = data ? renderPanel(data) : NO_SERVER_MARKUP;
    const markup = panel.checkVisibility() ? content.markup : '';
    if (markup !== renderedMarkup) {
      renderedMarkup = markup;
      panel.innerHTML = markup;
    }
    setTimeout(() => void refreshPanel(), POLL_INTERVAL_MS);
  }

  panel.addEventListener('click', ({ target }) => {
    const button = target instanceof Element ? target.closest('button') : null;
    if (button?.id === RECREATE_BUTTON_ID) {
      button.disabled = true;
      // The reload ends the previous shop's session without waiting for the next sync attempt.
      void fetch(`${controlUrl}/demo-shop`, { method: 'POST' }).then(() => location.reload());
    } else if (button) {
      fillField(button.name, button.value);
    }
  });
  void refreshPanel();
}
