import { range } from 'es-toolkit';
import { OFFERED_DAY_COUNT } from '../../onlineBooking/offeredSlots';

const MAX_DAY_TIME_COUNT = 24;

// These rules replace a script. A browser without `:has` shows the times of every day at once.
const DAY_RULES = range(OFFERED_DAY_COUNT).map(
  (index) => `
form:has([name='day'][value='${index}']:checked) .times:not([data-day='${index}']) { display: none; }
form:has([data-day='${index}']:checked) button [data-day='${index}'] { display: inline; }`,
);
const TIME_RULES = range(MAX_DAY_TIME_COUNT).map(
  (index) => `
form:has([data-time='${index}']:checked) button [data-time='${index}'] { display: inline; }`,
);

/** Matches when the selection differs from the one for which the times were computed. */
const HAS_CHANGED_WORK = ':has(.work :checked:not([checked]), .work [checked]:not(:checked))';

export const FORM_STYLES = `
html { scroll-padding: 16px 0 96px; }
body { padding-bottom: 76px; }
h1 { font-size: 1.5rem; }
form { display: grid; gap: 20px; }
fieldset { border: 0; }
legend { margin-bottom: 8px; color: var(--secondary); font-weight: 600; }
legend.detail { font-weight: 400; }

.rows { padding: 0 16px; }
.rows > * + * { border-top: 1px solid var(--border); }
.option { display: flex; gap: 12px; align-items: center; padding: 12px 0; cursor: pointer; }
.option strong { font-weight: 600; }
.option input { flex: none; width: 22px; height: 22px; accent-color: var(--brand); }
.field { display: grid; padding: 8px 0; }
.field input { min-height: 32px; border: 0; border-radius: 4px; background: none; color: inherit; font: inherit; }
.field-error { display: block; color: var(--error); font-size: 0.875rem; font-weight: 500; }
.document-link { display: inline-block; margin-left: 34px; padding-bottom: 24px; }

.chips { display: flex; flex-wrap: wrap; gap: 8px; }
.days { flex-wrap: nowrap; overflow-x: auto; margin: -4px -16px; padding: 4px 16px; }
.chip { position: relative; flex: none; }
.chip input { position: absolute; width: 100%; height: 100%; opacity: 0; cursor: pointer; }
.chip span {
  display: block; padding: 11px 16px; border: 1px solid var(--border); border-radius: 24px;
  background: var(--inset); color: var(--text); font-size: 0.9375rem; font-weight: 600;
}
.chip :active + span { border-color: var(--brand); }
.chip :checked + span { border-color: var(--brand); background: var(--brand); color: var(--on-brand); }
.chip :focus-visible + span { outline: 2px solid var(--accent); outline-offset: 1px; }

.action-bar {
  display: flex; gap: 8px; justify-content: center; position: fixed; right: 0; bottom: 0; left: 0;
  padding: 12px 16px; border-top: 1px solid var(--border); background: var(--surface);
}
.action-bar .button { max-width: 528px; min-height: 52px; }
button [data-day], button [data-time] { display: none; }
form${HAS_CHANGED_WORK} .current-work { display: none; }
form:not(${HAS_CHANGED_WORK}) .current-work + button { display: none; }
${[...DAY_RULES, ...TIME_RULES].join('')}
`;
