import { formatFullDate } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { formatInvoiceStatus, formatInvoiceTitle } from '@domkrat/core/invoices/invoiceLabels';
import { hasBankDetails, listPaymentDetails } from '@domkrat/core/invoices/paymentDetails';
import type { Invoice } from '@domkrat/core/invoices/schemas';
import type { TenantContext } from '../../../context';
import { renderDocument } from '../views/document';
import { renderAmountRow } from '../views/lineSections';
import { renderFooter } from '../views/orderPage';
import { renderShopRow } from '../views/pageHeader';

function renderBankDetails(invoice: Invoice): Html {
  const rows = listPaymentDetails(invoice).map(
    ([label, value]) =>
      html`<li>
        <p class="detail">${label}</p>
        <p>${value}</p>
      </li>`,
  );

  return html`<section class="stack">
    <h2>Реквизиты для оплаты</h2>
    <ul class="card lines">
      ${rows}
    </ul>
  </section>`;
}

export function renderInvoicePage(
  { organisation }: TenantContext,
  invoice: Invoice,
  fleetPath: string,
): Html {
  const title = formatInvoiceTitle(invoice);
  const header = html`${renderShopRow(organisation)}
    <div>
      <h1>${title}</h1>
      <p class="detail">${formatFullDate(invoice.date)} · ${formatInvoiceStatus(invoice)}</p>
    </div>`;

  const content = html`<ul class="card lines">
      ${invoice.lines.map(({ description, amount }) => html`<li>${renderAmountRow(description, amount)}</li>`)}
    </ul>
    <section class="card stack" aria-label="Оплата">
      ${renderAmountRow('Итого', invoice.total)}
      <div class="figure">${renderAmountRow('К оплате', invoice.amount_due)}</div>
    </section>
    ${invoice.status === 'unpaid' && hasBankDetails(invoice.seller) && renderBankDetails(invoice)}
    <a class="button" href="${fleetPath}">Все автомобили и счета</a>
    ${renderFooter(organisation)}`;
  return renderDocument(`${title} — ${organisation.name}`, header, content);
}
