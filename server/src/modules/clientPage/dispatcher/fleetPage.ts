import { formatDate, formatDateTime } from '@domkrat/core/common/dateFormat';
import { html, type Html, type HtmlValue } from '@domkrat/core/common/html';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { formatInvoiceStatus, formatInvoiceTitle } from '@domkrat/core/invoices/invoiceLabels';
import type { InvoiceSummary } from '@domkrat/core/invoices/schemas';
import { sortBy } from 'es-toolkit';
import { getToday } from '../../../context';
import type { BalanceAmounts } from '../../balances/queries';
import { signOrderToken } from '../../orderLinks/dispatcherLinks';
import { buildPagePath } from '../../orderLinks/orderLinks';
import { renderDocument } from '../views/document';
import { renderAmountRow } from '../views/lineSections';
import { renderFooter } from '../views/orderPage';
import { renderPlate, renderShopRow } from '../views/pageHeader';
import type { FleetData, FleetOrder, FleetVehicle, VehicleSpending } from './fleetData';

function buildOrderPath({ context, tokenHash }: FleetData, orderId: string): string {
  return buildPagePath(signOrderToken(context.services, tokenHash, orderId));
}

function renderVehicleRow(vehicle: FleetVehicle | null): Html {
  const name = vehicle
    ? `${vehicle.make} ${vehicle.model}`.trim() || 'Автомобиль'
    : 'Без автомобиля';

  return html`<div class="row centered">
    <h3>${name}</h3>
    ${vehicle?.plate && renderPlate(vehicle)}
  </div>`;
}

function renderListSection(title: string, rows: Html[]): HtmlValue {
  return (
    rows.length > 0 &&
    html`<section class="stack">
      <h2>${title}</h2>
      <ul class="card lines">
        ${rows}
      </ul>
    </section>`
  );
}

function formatOrderStatus(
  { context, intakeColumnId }: FleetData,
  { status, column_id, promised_at }: FleetOrder['order'],
): string {
  if (status === 'ready') {
    return 'Готов, можно забирать';
  }

  const label = column_id === intakeColumnId ? 'Принят' : 'В работе';
  return promised_at
    ? `${label}, срок: ${formatDateTime(promised_at, context.organisation.time_zone, getToday(context))}`
    : label;
}

function renderOrder(page: FleetData, { order, vehicle, pendingOfferCount }: FleetOrder): Html {
  const path = buildOrderPath(page, order.id);
  const button =
    pendingOfferCount > 0
      ? html`<a class="button filled" href="${path}#answer"
          >Согласовать работы: ${pendingOfferCount}</a
        >`
      : html`<a class="button" href="${path}">Открыть заказ</a>`;

  return html`<article class="card stack ${pendingOfferCount > 0 && 'pending'}">
    ${renderVehicleRow(vehicle)}
    <p class="notice ${order.status === 'ready' && 'success'}">${formatOrderStatus(page, order)}</p>
    ${renderAmountRow(`Заказ № ${order.number}`, order.total)} ${button}
  </article>`;
}

function renderOrderSection(page: FleetData): Html {
  const orders = sortBy(page.orders, [({ pendingOfferCount }) => -pendingOfferCount]);

  return html`<section class="stack">
    <h2>Сейчас в сервисе</h2>
    ${orders.map((order) => renderOrder(page, order))}
    ${orders.length === 0 && html`<p class="card">Ваших автомобилей у нас сейчас нет.</p>`}
  </section>`;
}

function renderInvoiceRow(page: FleetData, pagePath: string, invoice: InvoiceSummary): Html {
  return html`<li>
    <a class="entry" href="${pagePath}/invoices/${invoice.id}">
      ${renderAmountRow(formatInvoiceTitle(invoice), invoice.total)}
      <p class="detail">
        ${formatDate(invoice.date, getToday(page.context))} · ${formatInvoiceStatus(invoice)}
      </p>
    </a>
  </li>`;
}

function renderSpendingRow(page: FleetData, spending: VehicleSpending): Html {
  return html`<li>
    <a class="entry" href="${buildOrderPath(page, spending.lastOrderId)}">
      ${renderVehicleRow(spending.vehicle)}
      <p class="row">
        <span class="detail">В этом месяце ${formatMoney(spending.monthAmount)}</span>
        <span class="amount">${formatMoney(spending.yearAmount)}</span>
      </p>
    </a>
  </li>`;
}

function formatBalance({ debt, advance_balance }: BalanceAmounts): string {
  return joinDetails([
    debt > 0 ? `Долг ${formatMoney(debt)}` : 'Долга нет',
    advance_balance > 0 && `аванс ${formatMoney(advance_balance)}`,
  ]);
}

export function renderFleetPage(page: FleetData, pagePath: string): Html {
  const { organisation } = page.context;
  const header = html`${renderShopRow(organisation)}
    <h1>${page.client.name}</h1>
    <h2>${formatBalance(page.balance)}</h2>`;
  const sections = [
    renderOrderSection(page),
    renderListSection(
      'Счета',
      page.invoices.map((invoice) => renderInvoiceRow(page, pagePath, invoice)),
    ),
    renderListSection(
      'Расходы за 12 месяцев',
      page.spending.map((spending) => renderSpendingRow(page, spending)),
    ),
    renderFooter(organisation),
  ];

  return renderDocument(`${page.client.name} — ${organisation.name}`, header, html`${sections}`);
}
