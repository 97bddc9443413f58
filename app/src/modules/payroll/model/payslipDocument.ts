import { formatMonth, formatNumericDate } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { formatFixedAmount } from '@domkrat/core/common/numberFormat';
import type { Employee } from '@domkrat/core/employees/schemas';
import type { Organisation } from '@domkrat/core/organisations/schemas';
import type { PayEntry, PayEntryType, Payslip } from '@domkrat/core/payroll/schemas';
import { compact, sumBy } from 'es-toolkit';
import {
  renderFields,
  renderLetterhead,
  renderPrintPage,
  renderSignature,
  type PdfDocument,
} from '../../documents/model/printLayout';
import { describePayEntryBasis, getPayEntryTitle } from './payEntryTexts';
import {
  describePayTerms,
  getBalanceLabel,
  getPayEntryStatus,
  listBalanceLines,
} from './payLabels';

function renderEntryRow(entry: PayEntry): Html {
  const details = compact([describePayEntryBasis(entry), getPayEntryStatus(entry)?.label]);

  return html`<tr>
    <td class="narrow">${formatNumericDate(entry.date)}</td>
    <td>${getPayEntryTitle(entry)}</td>
    <td width="38%">${details.join(' · ')}</td>
    <td width="14%" class="number">${formatFixedAmount(entry.amount)}</td>
  </tr>`;
}

/** Lists the entries of `types`, oldest first. A reversed entry and its reversal are omitted. */
function renderEntryTable(title: string, payslip: Payslip, types: PayEntryType[]): Html | null {
  const entries = payslip.entries
    .filter((entry) => types.includes(entry.type) && !entry.reversed_at && !entry.reversed_entry_id)
    .reverse();
  if (entries.length === 0) {
    return null;
  }

  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          <th>Дата</th>
          <th>Наименование</th>
          <th>Основание</th>
          <th class="number">Сумма, ₽</th>
        </tr>
      </thead>
      ${entries.map(renderEntryRow)}
      <tr class="total">
        <td colspan="3">Итого</td>
        <td class="number">${formatFixedAmount(sumBy(entries, (entry) => entry.amount))}</td>
      </tr>
    </table>`;
}

function renderTotalRow(label: string, amount: number, className = ''): Html {
  return html`<tr class="${className}">
    <td>${label}</td>
    <td class="number">${formatFixedAmount(amount)} ₽</td>
  </tr>`;
}

function renderBalance(payslip: Payslip): Html {
  return html`<table class="totals">
    ${listBalanceLines(payslip).map(({ label, amount }) => renderTotalRow(label, amount))}
    ${renderTotalRow(getBalanceLabel(payslip.total_balance), Math.abs(payslip.total_balance), 'total')}
  </table>`;
}

export function buildPayslipDocument(
  payslip: Payslip,
  employee: Employee,
  organisation: Organisation,
): PdfDocument {
  const title = `Расчётный листок за ${formatMonth(payslip.period).toLowerCase()}`;
  const body = html`
    ${renderLetterhead(organisation)}
    <h1>${title}</h1>
    ${renderFields([
      ['Сотрудник', employee.name],
      ['Текущие условия', describePayTerms(employee)],
    ])}
    ${renderEntryTable('Начисления', payslip, ['accrual', 'bonus'])}
    ${renderEntryTable('Удержания', payslip, ['fine'])}
    ${renderEntryTable('Выплаты', payslip, ['advance', 'salary'])}
    <div class="unbroken">
      ${renderBalance(payslip)}
      <div class="columns">
        ${renderSignature('Руководитель', '')} ${renderSignature('Сотрудник', employee.name)}
      </div>
    </div>
  `;

  return { markup: renderPrintPage(title, body), fileName: `${title}.pdf` };
}
