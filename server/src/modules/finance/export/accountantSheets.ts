import { formatNumericDate, formatTime } from '@domkrat/core/common/dateFormat';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { convertToRoubles } from '@domkrat/core/common/money';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { PAYMENT_KIND_LABELS } from '@domkrat/core/finance/labels';
import {
  CASH_FLOW_LINES,
  getLineAmount,
  PROFIT_LINES,
  type StatementLine,
} from '@domkrat/core/finance/totals';
import { PAYMENT_METHOD_LABELS } from '@domkrat/core/payments/schemas';
import type { EmployeeContext, TenantContext } from '../../../context';
import { runTransaction } from '../../../database/connection';
import type { WorkbookSheet, WorkbookValue } from '../../../spreadsheets/writeWorkbook';
import { getFinanceReport } from '../financeReport';
import { listClientPayments, listExpenses, listSupplierPayments } from '../ledgerQueries';
import { buildDebtorSheet, buildStockSheet } from './balanceSheets';
import { buildDeliverySheet, buildTransferSheet } from './documentSheets';
import { buildOutflowSheet, DATE_COLUMN, defineMoneyColumn } from './outflowSheet';
import { buildPayoutSheet, buildPayTotalsSheet } from './payrollSheets';
import { buildSalesSheet } from './salesSheet';

type SheetBuilder = (context: EmployeeContext, range: DateRange) => Promise<WorkbookSheet>;

async function buildSummarySheet(context: TenantContext, range: DateRange): Promise<WorkbookSheet> {
  const report = await getFinanceReport(context, range);
  const periodText = `${formatNumericDate(range.start_date)} – ${formatNumericDate(range.end_date)}`;

  function buildLineRow(line: StatementLine): WorkbookValue[] {
    return [line.label, convertToRoubles(getLineAmount(report, line))];
  }

  return {
    name: 'Сводка',
    columns: [{ title: periodText, width: 32 }, defineMoneyColumn('Сумма')],
    rows: [
      ...PROFIT_LINES.map(buildLineRow),
      ['Итого прибыль', convertToRoubles(report.profit)],
      [],
      ...CASH_FLOW_LINES.map(buildLineRow),
      ['Итого движение денег', convertToRoubles(report.cash_flow)],
    ],
  };
}

async function buildPaymentSheet(context: TenantContext, range: DateRange): Promise<WorkbookSheet> {
  const { time_zone } = context.organisation;
  const payments = await listClientPayments(context, range);

  return {
    name: 'Оплаты',
    columns: [
      DATE_COLUMN,
      { title: 'Время', width: 8 },
      { title: 'Заказ' },
      { title: 'Клиент', width: 32 },
      { title: 'Операция', width: 14 },
      { title: 'Способ', width: 12 },
      defineMoneyColumn('Сумма'),
      { title: 'Чек, № ФД', width: 16 },
    ],
    rows: payments.map((payment) => [
      getLocalDate(payment.created_at, time_zone),
      formatTime(payment.created_at, time_zone),
      payment.order_number,
      payment.client_name,
      PAYMENT_KIND_LABELS[payment.kind],
      PAYMENT_METHOD_LABELS[payment.method],
      convertToRoubles(payment.amount),
      payment.receipt_ref ?? 'Чек не пробит',
    ]),
  };
}

async function buildExpenseSheet(context: TenantContext, range: DateRange): Promise<WorkbookSheet> {
  const expenses = await listExpenses(context, range);
  const outflows = expenses.map((expense) => ({ ...expense, subject: expense.category }));

  return buildOutflowSheet('Расходы', 'Статья', outflows);
}

async function buildSupplierSheet(
  context: TenantContext,
  range: DateRange,
): Promise<WorkbookSheet> {
  const payments = await listSupplierPayments(context, range);
  const outflows = payments.map((payment) => ({
    ...payment,
    date: payment.local_date,
    subject: payment.supplier_name,
  }));

  return buildOutflowSheet('Поставщики', 'Поставщик', outflows);
}

/** The payroll sheets need `payroll.manage`. Deliveries and stock need `cost.view`. */
export function buildAccountantSheets(
  context: EmployeeContext,
  range: DateRange,
): Promise<WorkbookSheet[]> {
  const sheetBuilders: SheetBuilder[] = [
    buildSummarySheet,
    buildPaymentSheet,
    buildExpenseSheet,
    buildSupplierSheet,
  ];
  if (context.permissions.has('payroll.manage')) {
    sheetBuilders.push(buildPayTotalsSheet, buildPayoutSheet);
  }
  sheetBuilders.push(buildSalesSheet, buildTransferSheet, buildDebtorSheet);
  if (context.permissions.has('cost.view')) {
    sheetBuilders.push(buildDeliverySheet, buildStockSheet);
  }

  // One snapshot makes the sheets sum to the summary during a concurrent write.
  return runTransaction(context.services.pool, 'snapshot', async (database) => {
    const sheets: WorkbookSheet[] = [];
    for (const buildSheet of sheetBuilders) {
      sheets.push(await buildSheet({ ...context, database }, range));
    }
    return sheets;
  });
}
