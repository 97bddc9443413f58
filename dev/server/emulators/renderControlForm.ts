import { html, type Html } from '@domkrat/core/common/html';

const SUBMIT_HANDLER = `event.preventDefault();
  fetch(this.action, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(new FormData(this, event.submitter))),
  }).then(async (response) => (response.ok ? location.reload() : alert(await response.text())))`;

/** Renders a form that posts its `fields` to a control route as JSON and reloads the page. */
export function renderControlForm(path: string, fields: Html): Html {
  return html`<form action="${path}" onsubmit="${SUBMIT_HANDLER}" style="margin: 6px 0">
    ${fields}
  </form>`;
}
