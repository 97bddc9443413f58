import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { KOPECKS_PER_ROUBLE } from '@domkrat/core/common/money';
import { formatFixedAmount, formatMoney } from '@domkrat/core/common/numberFormat';
import { calculateIncludedVat, formatVatRate } from '@domkrat/core/organisations/taxes';
import { describeUnpricedParts } from '@domkrat/core/parts/describeUnpricedParts';
import { formatAmountInWords } from '../../documents/model/amountInWords';
import type { PrintedValues } from './orderDocumentData';

export function renderAmountRow(label: string, amount: number | null, className = ''): Html {
  return html`<tr class="${className}">
    <td>${label}</td>
    <td class="number">${amount === null ? '—' : `${formatFixedAmount(amount)} ₽`}</td>
  </tr>`;
}

/** Points are a discount, so the printed total and its VAT are net of them, as on the receipt. */
export function renderTotals({
  order,
  organisation: { vat_rate },
  unpricedLines,
}: PrintedValues): Html {
  const pointsDiscount = order.points_spent * KOPECKS_PER_ROUBLE;
  const netTotal = order.total - pointsDiscount;
  const balanceLabel = order.amount_due < 0 ? 'К возврату' : 'К оплате';

  const rows = [
    pointsDiscount > 0 && [
      renderAmountRow('Работы и запчасти', order.total),
      renderAmountRow('Скидка баллами', -pointsDiscount),
    ],
    renderAmountRow('Итого', netTotal, 'total'),
    vat_rate === 'none'
      ? renderAmountRow(formatVatRate(vat_rate), null)
      : renderAmountRow(
          `В том числе ${formatVatRate(vat_rate)}`,
          calculateIncludedVat(netTotal, vat_rate),
        ),
    order.returned_amount > 0 && renderAmountRow('Возврат после выдачи', -order.returned_amount),
    order.paid > 0 && renderAmountRow('Оплачено', order.paid),
    order.amount_due !== netTotal && renderAmountRow(balanceLabel, Math.abs(order.amount_due)),
  ];

  return html`<table class="totals">
      ${rows}
    </table>
    <p><b>Итого прописью:</b> ${formatAmountInWords(netTotal)}.</p>
    ${unpricedLines.length > 0 && html`<p><b>${describeUnpricedParts(unpricedLines)}</b></p>`}`;
}

export function renderPaymentTerms({ order, client }: PrintedValues): Html {
  if (order.kind === 'warranty') {
    return html`<p><b>Порядок оплаты:</b> гарантийный ремонт выполняется за счёт исполнителя.</p>`;
  }
  if (order.instalments.length === 0 && client?.kind === 'company') {
    return html`<p><b>Порядок оплаты:</b> переводом по счёту или в кассе исполнителя.</p>`;
  }
  if (order.instalments.length === 0) {
    return html`<p>
      <b>Порядок оплаты:</b> наличными, картой или через СБП не позднее выдачи
      ${order.vehicle_id ? 'автомобиля' : 'заказа'}.
    </p>`;
  }

  const instalments = order.instalments.map(
    ({ amount, due_date }) => `${formatMoney(amount)} до ${formatNumericDate(due_date)}`,
  );
  const termsName = instalments.length === 1 ? 'с отсрочкой' : 'в рассрочку';
  return html`<p><b>Порядок оплаты:</b> ${termsName}: ${instalments.join('; ')}.</p>`;
}
