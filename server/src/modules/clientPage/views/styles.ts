// The colours are those of the app's theme.
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --page: #f5f6f7; --surface: #fff; --inset: #eceff1; --border: #dde3e6;
  --text: #1a1f23; --secondary: #5f6b73; --accent: #0d8f96;
  --brand: #03444a; --brand-text: #023a3f; --brand-tint: #eaf6f7; --on-brand: #fff;
  --band-start: #022f33; --band-end: #0b5e66; --on-band: #fff; --on-band-secondary: #cddadb;
  --band-control: rgba(255, 255, 255, 0.16); --band-accent: #9ad3da; --star: #c77700;
  --success: #157f3c; --success-tint: #ecfdf3; --error: #b42318; --error-tint: #fef3f2;
  --warning: #b54708; --warning-tint: #fffaeb;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #121212; --surface: #1e1e1e; --inset: #262626; --border: #33393d;
    --text: #eceff1; --secondary: #aeb7bd;
    --brand: #9ad3da; --brand-text: #b7e1e6; --brand-tint: #0b2a2d; --on-brand: #03444a;
    --band-start: #01191c; --band-end: #03444a; --star: #e8c45a;
    --success: #9ccc4f; --success-tint: #1c2a10; --error: #f97066; --error-tint: #2e1512;
    --warning: #e8c45a; --warning-tint: #332a10;
  }
}

* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
body {
  background: var(--page); color: var(--text); overflow-wrap: break-word;
  font: 1rem/1.4 -apple-system, Roboto, system-ui, sans-serif;
}
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { font-size: 1.125rem; letter-spacing: -0.01em; }
h3 { font-size: 1rem; font-weight: 600; }
li { list-style: none; }
a { color: inherit; }
:focus-visible, input:focus-visible + label { outline: 2px solid var(--accent); outline-offset: 1px; }

header {
  background: linear-gradient(150deg, var(--band-start), var(--band-end));
  color: var(--on-band); border-radius: 0 0 24px 24px;
}
header .detail { color: var(--on-band-secondary); }
.content { display: grid; gap: 20px; max-width: 560px; margin: auto; padding: 20px 16px 24px; }
.stack { display: grid; gap: 12px; }
.row { display: flex; gap: 12px; justify-content: space-between; align-items: baseline; }
.row.centered { align-items: center; }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.card.pending { border-color: var(--brand); }
.detail { color: var(--secondary); font-size: 0.875rem; }
.multiline { white-space: pre-line; }
.amount { flex: none; font-weight: 600; font-variant-numeric: tabular-nums; }
section { scroll-margin-top: 16px; }
footer { text-align: center; }

.plate {
  display: flex; flex: none; border: 2px solid #1a1f23; border-radius: 7px; outline: 1px solid #fff;
  background: #fff; color: #1a1f23; font-weight: 700; letter-spacing: 0.03em;
}
.plate span { padding: 2px 7px; }
.plate span + span { border-left: 2px solid; }
.steps { display: flex; gap: 6px; font-size: 0.8125rem; color: var(--on-band-secondary); }
.steps li { flex: 1; }
.steps li::before {
  content: ''; display: block; height: 6px; margin-bottom: 6px; border-radius: 3px;
  background: var(--band-accent);
}
.steps [aria-current='step'] { color: var(--on-band); font-weight: 700; }
.steps [aria-current='step'] ~ li::before { background: var(--band-control); }

.lines li + li { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--border); }
.entry { display: grid; gap: 4px; position: relative; padding-right: 20px; text-decoration: none; }
.entry::after { content: '›'; position: absolute; top: 50%; right: 0; translate: 0 -50%; color: var(--secondary); font-size: 1.5rem; }
.figure {
  margin: 4px -16px -16px; padding: 16px; border-radius: 0 0 15px 15px;
  background: var(--brand-tint); color: var(--brand-text); font-weight: 600;
}
.figure .amount { font-size: 1.625rem; font-weight: 700; letter-spacing: -0.02em; }
.notice { padding: 12px 14px; border-radius: 12px; background: var(--inset); font-size: 0.875rem; font-weight: 500; }
.success { background: var(--success-tint); color: var(--success); }
.error { background: var(--error-tint); color: var(--error); }
.photos { display: grid; grid-template-columns: 1fr 1fr; gap: 6px; }
.photos a:first-child:nth-last-child(odd) { grid-column: span 2; }
.photos img {
  display: block; width: 100%; aspect-ratio: 16 / 10; object-fit: cover; border-radius: 12px;
  background: var(--inset);
}

#answer { display: grid; gap: 20px; scroll-margin-top: 16px; }
.badge { flex: none; padding: 3px 10px; border-radius: 8px; font-size: 0.875rem; font-weight: 600; }
.badge.warning { background: var(--warning-tint); color: var(--warning); }
.badge.critical { background: var(--error-tint); color: var(--error); }
.status-bar { display: flex; height: 8px; border-radius: 4px; overflow: hidden; background: var(--border); }
.status-bar i { flex: 1; }
.status-bar .passed { background: var(--success); }
.status-bar .warning { background: var(--warning); }
.status-bar .critical { background: var(--error); }
.offer-title { margin-bottom: -10px; padding-top: 12px; border-top: 1px solid var(--border); }

.actions { display: flex; flex-wrap: wrap; gap: 8px; }
.button {
  flex: auto; min-height: 48px; padding: 12px 16px; border: 1px solid var(--border);
  border-radius: 14px; background: var(--surface); color: var(--brand-text);
  font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
.button.filled { border-color: var(--brand); background: var(--brand); color: var(--on-brand); }
.button:active { opacity: 0.7; }
header .button {
  flex: none; min-height: 44px; border: 0; border-radius: 22px;
  background: var(--band-control); color: inherit; font-size: 0.875rem;
}
summary { padding: 11px 0; color: var(--brand-text); font-weight: 600; cursor: pointer; }
textarea {
  display: block; width: 100%; margin-top: 6px; padding: 12px; border: 1px solid var(--border);
  border-radius: 12px; background: var(--page); color: inherit; font: inherit; resize: vertical;
}

.choice { flex: 1 0 100%; margin-bottom: 4px; border: 0; }
.choice label {
  display: flex; gap: 12px; align-items: center; margin-top: 8px; padding: 10px 12px;
  border: 1px solid var(--border); border-radius: 14px; cursor: pointer;
}
.choice label:has(:checked) { border-color: var(--brand); background: var(--brand-tint); }
.choice input { flex: none; width: 20px; height: 20px; accent-color: var(--brand); }
.choice-text { display: grid; flex: 1; }

.stars { display: flex; position: relative; }
.stars input { position: absolute; opacity: 0; }
.stars label { flex: 1; padding: 4px; border-radius: 12px; cursor: pointer; }
.star {
  display: block; width: 28px; fill: var(--star); stroke: var(--star);
  stroke-width: 1.2; stroke-linejoin: round;
}
label .star { width: 46px; margin: auto; }
.star.empty, input:invalid + label .star, input:checked + label ~ label .star {
  fill: none; stroke: var(--secondary);
}
`;
