import { formatNumericDateTime } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { formatFixedAmount } from '@domkrat/core/common/numberFormat';
import type { Organisation } from '@domkrat/core/organisations/schemas';
import { PAYMENT_METHOD_LABELS, TENDER_METHODS } from '@domkrat/core/payments/schemas';
import {
  CASH_COLLECTION_KINDS,
  CASH_COLLECTION_LABELS,
  type CashCollection,
  type ShiftTotals,
} from '@domkrat/core/shifts/schemas';
import type { ShiftWithAmounts } from '@domkrat/core/shifts/shiftAccess';
import { calculateShiftRefunds, calculateShiftRevenue } from '@domkrat/core/shifts/shiftTotals';
import { getZReportNumbers } from '@domkrat/core/shifts/zReport';
import type { Table } from '../../../sync/tables';
import {
  renderFields,
  renderLetterhead,
  renderPrintPage,
  renderSignature,
  type PdfDocument,
} from '../../documents/model/printLayout';
import { describeCashDifference, getCashCollectionTitle } from './shiftLabels';

function renderAmountRow(label: string, amounts: number[], className = ''): Html {
  const cells = amounts.map(
    (amount) => html`<td width="18%" class="number">${formatFixedAmount(amount)}</td>`,
  );
  return html`<tr class="${className}">
    <td>${label}</td>
    ${cells}
  </tr>`;
}

function renderTakings(totals: ShiftTotals): Html {
  const { takings, refunds, payment_count, credit_amount } = totals;
  const revenue = calculateShiftRevenue(totals);
  const refundedAmount = calculateShiftRefunds(totals);
  const methodRows = TENDER_METHODS.map((method) =>
    renderAmountRow(PAYMENT_METHOD_LABELS[method], [
      takings[method] + refunds[method],
      refunds[method],
      takings[method],
    ]),
  );

  return html`<h2>Выручка, ₽</h2>
    <table>
      <thead>
        <tr>
          <th>Способ оплаты</th>
          <th class="number">Получено</th>
          <th class="number">Возвращено</th>
          <th class="number">Выручка</th>
        </tr>
      </thead>
      ${methodRows}
      ${renderAmountRow(`Итого, оплат: ${payment_count}`, [revenue + refundedAmount, refundedAmount, revenue], 'total')}
    </table>
    ${credit_amount > 0 && html`<small>В выручку не входят ${formatFixedAmount(credit_amount)} ₽, выданные в рассрочку.</small>`}`;
}

function renderCashStatement(shift: ShiftWithAmounts): Html {
  const { takings, collections } = shift.totals;
  const difference = shift.cash_difference ?? 0;
  const collectionRows = CASH_COLLECTION_KINDS.filter((kind) => collections[kind] !== 0).map(
    (kind) => renderAmountRow(CASH_COLLECTION_LABELS[kind], [-collections[kind]]),
  );

  return html`<h2>Наличные в кассе, ₽</h2>
    <table>
      ${renderAmountRow('Размен на начало смены', [shift.float])}
      ${renderAmountRow('Оплаты за вычетом возвратов', [takings.cash])} ${collectionRows}
      ${renderAmountRow('Должно быть в кассе', [shift.expected_cash], 'total')}
      ${renderAmountRow('По пересчёту', [shift.counted_cash ?? 0])}
      ${renderAmountRow(describeCashDifference(difference).label, [Math.abs(difference)], 'total')}
    </table>`;
}

function renderCollections(
  collections: CashCollection[],
  employees: Table<'employees'>,
  timeZone: string,
): Html {
  const rows = collections.map(
    (collection) =>
      html`<tr>
        <td class="narrow">${formatNumericDateTime(collection.at, timeZone)}</td>
        <td>${getCashCollectionTitle(collection)} <small>${collection.comment}</small></td>
        <td width="25%">${employees.get(collection.created_by)?.name}</td>
        <td width="18%" class="number">${formatFixedAmount(-collection.amount)}</td>
      </tr>`,
  );

  return html`<h2>Движение наличных, ₽</h2>
    <table>
      <thead>
        <tr>
          <th>Время</th>
          <th>Операция</th>
          <th>Сотрудник</th>
          <th class="number">Сумма</th>
        </tr>
      </thead>
      ${rows.reverse()}
    </table>`;
}

/** Builds the report of a closed `shift` from the totals that were stored at its close. */
export function buildZReportDocument(
  shift: ShiftWithAmounts,
  organisation: Organisation,
  employees: Table<'employees'>,
): PdfDocument {
  const { time_zone } = organisation;
  const title = `Z-отчёт по смене № ${shift.number}`;
  const closerName = employees.get(shift.closed_by ?? '')?.name ?? '';
  const { closingNumber, interimNumbers } = getZReportNumbers(shift);

  const body = html`
    ${renderLetterhead(organisation)}
    <h1>${title}</h1>
    ${renderFields([
      ['Открыта', formatNumericDateTime(shift.opened_at, time_zone)],
      ['Открыл(а)', employees.get(shift.opened_by)?.name],
      ['Закрыта', shift.closed_at && formatNumericDateTime(shift.closed_at, time_zone)],
      ['Закрыл(а)', closerName],
      ['Отчёт кассы', closingNumber ? `Фискальный документ № ${closingNumber}` : 'Не снят'],
      ...interimNumbers.map((number): [string, string] => ['Промежуточный отчёт', `№ ${number}`]),
    ])}
    ${renderTakings(shift.totals)} ${renderCashStatement(shift)}
    ${shift.collections.length > 0 && renderCollections(shift.collections, employees, time_zone)}
    <div class="columns unbroken">
      ${renderSignature('Кассу сдал(а)', closerName)} ${renderSignature('Принял(а)', '')}
    </div>
  `;

  return { markup: renderPrintPage(title, body), fileName: `${title}.pdf` };
}
