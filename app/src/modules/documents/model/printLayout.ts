import { html, type Html, type HtmlValue } from '@domkrat/core/common/html';
import { formatPhone } from '@domkrat/core/common/phone';
import type { Organisation } from '@domkrat/core/organisations/schemas';
import { compact } from 'es-toolkit';
import { PRINT_STYLES } from './printStyles';

export interface PdfDocument {
  markup: string;
  /** Includes the `.pdf` extension. */
  fileName: string;
}

export type PrintField = [label: string, value: HtmlValue];

/** Returns the markup of an A4 document. A plain `table` in `body` is ruled and repeats its `thead`. */
export function renderPrintPage(title: string, body: Html): string {
  return html`<!doctype html>
    <html lang="ru">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

export function renderLetterhead(
  organisation: Pick<
    Organisation,
    'name' | 'legal_name' | 'tax_id' | 'registration_number' | 'address' | 'phone'
  >,
): Html {
  const { name, legal_name, tax_id, registration_number, address, phone } = organisation;
  const registrationLabel = registration_number.length === 15 ? 'ОГРНИП' : 'ОГРН';
  const identifiers = compact([
    tax_id && `ИНН ${tax_id}`,
    registration_number && `${registrationLabel} ${registration_number}`,
  ]);
  const contacts = compact([address, phone && `тел. ${formatPhone(phone)}`]);
  const lines = compact([legal_name, identifiers.join(', '), contacts.join(', ')]);

  return html`<header class="letterhead">
    <strong>${name}</strong>
    <div>${lines.map((line) => html`${line}<br />`)}</div>
  </header>`;
}

/** A field without a value prints as a ruled line to fill in by hand. */
export function renderFields(fields: PrintField[]): Html {
  const rows = fields.map(
    ([label, value]) =>
      html`<tr>
        <th>${label}</th>
        <td>${value}</td>
      </tr>`,
  );
  return html`<table class="fields">
    ${rows}
  </table>`;
}

export function renderSignature(role: string, signerName: string): Html {
  return html`<section class="signature">
    <b>${role}</b>
    <div>${signerName}</div>
    <small><span>подпись</span><span>расшифровка</span></small>
  </section>`;
}
