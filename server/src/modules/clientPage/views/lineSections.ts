import { html, type Html, type HtmlValue } from '@domkrat/core/common/html';
import { KOPECKS_PER_ROUBLE } from '@domkrat/core/common/money';
import { formatMoney, formatNumber, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { LineKind } from '@domkrat/core/orders/schemas';
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import { describeUnpricedParts } from '@domkrat/core/parts/describeUnpricedParts';
import { compact } from 'es-toolkit';
import type { PageData, PageLine } from '../pageData';

const SECTION_TITLES: Record<LineKind, string> = { service: 'Работы', goods: 'Запчасти' };

function renderLine(line: PageLine): Html {
  const quantity = formatQuantity(line.qty, line.unit);
  const details = compact([
    line.is_client_part
      ? `${quantity} · ваша запчасть`
      : `${quantity} × ${formatMoney(line.price)}`,
    line.discount_pct > 0 && `скидка ${formatNumber(line.discount_pct)}%`,
    line.discount_amount > 0 && `скидка ${formatMoney(line.discount_amount)}`,
    line.returned_qty > 0 && `возврат ${formatQuantity(line.returned_qty, line.unit)}`,
  ]);

  return html`<li>
    <div class="row">
      <p>${line.name}</p>
      ${!line.is_client_part && html`<p class="amount">${formatMoney(line.total)}</p>`}
    </div>
    <p class="detail">${details.join(' · ')}</p>
  </li>`;
}

function renderUnpricedLine(line: PageLine): Html {
  return html`<li>
    <p>${line.name}</p>
    <p class="detail">${formatQuantity(line.qty, line.unit)} · цена уточняется</p>
  </li>`;
}

function renderLineSection(page: PageData, kind: LineKind): HtmlValue {
  const lines = page.lines.filter((line) => line.kind === kind);
  if (lines.length === 0) {
    return null;
  }

  const rows = lines.map((line) =>
    page.unpricedLines.includes(line) ? renderUnpricedLine(line) : renderLine(line),
  );
  return html`<section class="stack">
    <h2>${SECTION_TITLES[kind]}</h2>
    <ul class="card lines">
      ${rows}
    </ul>
  </section>`;
}

export function renderAmountRow(label: string, amount: number): Html {
  return html`<p class="row">${label} <span class="amount">${formatMoney(amount)}</span></p>`;
}

function renderBalance({ order, unpricedLines }: PageData): Html {
  const amountDue = calculateAmountDue(order);
  const isPaid = amountDue === 0 && order.paid > 0 && order.written_off_amount === 0;
  if (isPaid && unpricedLines.length === 0) {
    return html`<p class="figure success">Заказ оплачен полностью</p>`;
  }

  const dueLabel = order.status === 'draft' ? 'По расчёту' : 'К оплате';
  const row = renderAmountRow(amountDue < 0 ? 'Вернём вам' : dueLabel, Math.abs(amountDue));
  return html`<div class="figure">${row}</div>`;
}

function renderTotals(page: PageData): Html {
  const { order, unpricedLines } = page;
  const pointsAmount = order.points_spent * KOPECKS_PER_ROUBLE;
  const unpricedNote = html`<p class="detail">${describeUnpricedParts(unpricedLines)}</p>`;

  return html`<section class="card stack" aria-label="Оплата">
    ${renderAmountRow('Итого', order.total)} ${unpricedLines.length > 0 && unpricedNote}
    ${order.returned_amount > 0 && renderAmountRow('Возврат', order.returned_amount)}
    ${order.written_off_amount > 0 && renderAmountRow('Долг списан', order.written_off_amount)}
    ${pointsAmount > 0 && renderAmountRow('Оплачено баллами', pointsAmount)}
    ${order.paid > 0 && renderAmountRow('Оплачено', order.paid)} ${renderBalance(page)}
  </section>`;
}

export function renderLineSections(page: PageData): HtmlValue {
  const { order, lines } = page;
  if (order.status === 'cancelled') {
    return html`<p class="card">Платить по этому заказу не нужно. Будем рады видеть вас снова.</p>`;
  }
  if (lines.length === 0) {
    return html`<p class="card">Работы и запчасти появятся здесь после осмотра автомобиля.</p>`;
  }

  return [renderLineSection(page, 'service'), renderLineSection(page, 'goods'), renderTotals(page)];
}
