import type { Reconciliation } from '@domkrat/core/balances/schemas';
import type { Client } from '@domkrat/core/clients/schemas';
import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { formatFixedAmount } from '@domkrat/core/common/numberFormat';
import { getLegalName } from '@domkrat/core/invoices/paymentDetails';
import type { Organisation } from '@domkrat/core/organisations/schemas';
import { sumBy } from 'es-toolkit';
import { formatAmountInWords } from '../../documents/model/amountInWords';
import {
  renderFields,
  renderLetterhead,
  renderPrintPage,
  renderSignature,
  type PdfDocument,
} from '../../documents/model/printLayout';
import { formatParty } from './invoiceDocument';

function renderAmountCells(debit: number, credit: number): Html[] {
  return [debit, credit].map(
    (amount) => html`<td class="number">${amount > 0 && formatFixedAmount(amount)}</td>`,
  );
}

function renderTotalRow(label: string, debit: number, credit: number): Html {
  return html`<tr class="total">
    <td colspan="2">${label}</td>
    ${renderAmountCells(debit, credit)}
  </tr>`;
}

function renderEntryTable({ entries, opening_balance, closing_balance }: Reconciliation): Html {
  const debit = sumBy(entries, ({ amount }) => Math.max(amount, 0));
  const credit = sumBy(entries, ({ amount }) => Math.max(-amount, 0));
  const rows = entries.map(
    ({ date, description, amount }) =>
      html`<tr>
        <td class="narrow">${formatNumericDate(date)}</td>
        <td>${description}</td>
        ${renderAmountCells(amount, -amount)}
      </tr>`,
  );

  return html`<table>
    <thead>
      <tr>
        <th class="narrow">Дата</th>
        <th>Документ</th>
        <th class="number detail">Дебет, ₽</th>
        <th class="number detail">Кредит, ₽</th>
      </tr>
    </thead>
    ${renderTotalRow('Сальдо начальное', opening_balance, -opening_balance)} ${rows}
    ${renderTotalRow('Обороты за период', debit, credit)}
    ${renderTotalRow('Сальдо конечное', closing_balance, -closing_balance)}
  </table>`;
}

export function buildReconciliationDocument(
  organisation: Organisation,
  client: Client,
  statement: Reconciliation,
): PdfDocument {
  const { closing_balance } = statement;
  const shopName = getLegalName(organisation);
  const endDate = formatNumericDate(statement.end_date);
  const title = 'Акт сверки взаимных расчётов';
  const debt = Math.abs(closing_balance);
  const conclusion =
    debt === 0
      ? 'задолженность отсутствует'
      : `задолженность в пользу ${closing_balance > 0 ? shopName : client.name} составляет ${formatFixedAmount(debt)} ₽ (${formatAmountInWords(debt)})`;

  const body = html`${renderLetterhead(organisation)}
    <h1>${title}</h1>
    ${renderFields([
      ['Период', `${formatNumericDate(statement.start_date)} – ${endDate}`],
      ['Исполнитель', formatParty({ ...organisation, name: shopName })],
      ['Заказчик', formatParty(client)],
    ])}
    <h2>По данным исполнителя</h2>
    ${renderEntryTable(statement)}
    <section class="unbroken">
      <h2>На ${endDate} ${conclusion}.</h2>
      <div class="columns">
        ${renderSignature(`От ${shopName}`, '')} ${renderSignature(`От ${client.name}`, '')}
      </div>
    </section>`;
  return { markup: renderPrintPage(title, body), fileName: `Акт сверки ${statement.end_date}.pdf` };
}
