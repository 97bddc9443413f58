import { formatFullDate } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { formatFixedAmount } from '@domkrat/core/common/numberFormat';
import {
  buildPaymentQrText,
  hasBankDetails,
  listPaymentDetails,
  listVatAmounts,
} from '@domkrat/core/invoices/paymentDetails';
import type { Invoice, InvoiceBuyer } from '@domkrat/core/invoices/schemas';
import { formatVatRate } from '@domkrat/core/organisations/taxes';
import { compact } from 'es-toolkit';
import { formatAmountInWords } from '../../documents/model/amountInWords';
import {
  renderFields,
  renderLetterhead,
  renderPrintPage,
  renderSignature,
  type PdfDocument,
} from '../../documents/model/printLayout';
import { renderQrCode } from '../../documents/model/renderQrCode';
import { renderAmountRow } from '../../orderDocuments/model/totalsSection';

function renderPaymentSection(invoice: Invoice): Html {
  return html`<section class="payment unbroken">
    ${renderFields(listPaymentDetails(invoice))}
    <div>
      ${renderQrCode(buildPaymentQrText(invoice))}<small>Для оплаты в приложении банка</small>
    </div>
  </section>`;
}

function renderLineTable({ lines }: Invoice): Html {
  const rows = lines.map(
    ({ description, amount }, index) =>
      html`<tr>
        <td>${index + 1}</td>
        <td>${description}</td>
        <td class="number">1</td>
        <td class="number">${formatFixedAmount(amount)}</td>
      </tr>`,
  );

  return html`<table>
    <thead>
      <tr>
        <th class="index">№</th>
        <th>Наименование</th>
        <th class="number quantity">Кол-во</th>
        <th class="number amount">Сумма, ₽</th>
      </tr>
    </thead>
    ${rows}
  </table>`;
}

function renderInvoiceTotals({ lines, total }: Invoice): Html {
  const vatRows = listVatAmounts(lines).map(({ vatRate, amount }) =>
    renderAmountRow(`В том числе ${formatVatRate(vatRate)}`, amount),
  );

  return html`<table class="totals">
      ${renderAmountRow('Всего к оплате', total, 'total')}
      ${vatRows.length > 0 ? vatRows : renderAmountRow(formatVatRate('none'), null)}
    </table>
    <p><b>Сумма прописью:</b> ${formatAmountInWords(total)}.</p>`;
}

export function formatParty({ name, tax_id, kpp, address }: InvoiceBuyer): string {
  return compact([name, tax_id && `ИНН ${tax_id}`, kpp && `КПП ${kpp}`, address]).join(', ');
}

export function buildInvoiceDocument(invoice: Invoice): PdfDocument {
  const { number, date, seller, buyer } = invoice;
  const title = `Счёт на оплату № ${number} от ${formatFullDate(date)} г.`;

  const body = html`${renderLetterhead(seller)}
    <h1>${title}</h1>
    ${hasBankDetails(seller) && renderPaymentSection(invoice)}
    <h2>Заказчик</h2>
    <p>${formatParty(buyer)}</p>
    <h2>Работы и запчасти</h2>
    ${renderLineTable(invoice)}
    <section class="unbroken">
      ${renderInvoiceTotals(invoice)}
      <div class="columns">
        ${renderSignature('Руководитель', '')} ${renderSignature('Бухгалтер', '')}
      </div>
    </section>`;
  return { markup: renderPrintPage(title, body), fileName: `Счёт ${number}.pdf` };
}
