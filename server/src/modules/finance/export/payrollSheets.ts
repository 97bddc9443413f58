import { formatMonth } from '@domkrat/core/common/dateFormat';
import { convertToRoubles } from '@domkrat/core/common/money';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { formatPayEntryPurpose } from '@domkrat/core/payroll/payEntries';
import { PAY_ENTRY_TYPE_LABELS, PAY_ENTRY_TYPES } from '@domkrat/core/payroll/schemas';
import { eq } from 'drizzle-orm';
import type { TenantContext } from '../../../context';
import { matchReference, sumValues } from '../../../database/conditions';
import { employees } from '../../../database/schema/employees';
import { payEntries } from '../../../database/schema/payroll';
import type { WorkbookSheet } from '../../../spreadsheets/writeWorkbook';
import { listPayouts } from '../ledgerQueries';
import { matchDateRange } from '../rangeConditions';
import { buildOutflowSheet, defineMoneyColumn } from './outflowSheet';

/** Sums the entries dated in `range`, for each employee and pay period. */
export async function buildPayTotalsSheet(
  context: TenantContext,
  range: DateRange,
): Promise<WorkbookSheet> {
  const { employee_id, period, type, amount } = payEntries;

  const totals = await context.database
    .select({
      name: employees.name,
      period,
      accrual: sumValues(amount, eq(type, 'accrual')),
      bonus: sumValues(amount, eq(type, 'bonus')),
      fine: sumValues(amount, eq(type, 'fine')),
      advance: sumValues(amount, eq(type, 'advance')),
      salary: sumValues(amount, eq(type, 'salary')),
    })
    .from(payEntries)
    .innerJoin(employees, matchReference(payEntries, employee_id, employees))
    .where(matchDateRange(context, payEntries, range))
    .groupBy(period, employees.name, employee_id)
    .orderBy(period, employees.name);

  return {
    name: 'Зарплата',
    columns: [
      { title: 'За месяц', width: 16 },
      { title: 'Сотрудник', width: 32 },
      ...PAY_ENTRY_TYPES.map((entryType) => defineMoneyColumn(PAY_ENTRY_TYPE_LABELS[entryType])),
    ],
    rows: totals.map((row) => [
      formatMonth(row.period),
      row.name,
      ...PAY_ENTRY_TYPES.map((entryType) => convertToRoubles(row[entryType])),
    ]),
  };
}

export async function buildPayoutSheet(
  context: TenantContext,
  range: DateRange,
): Promise<WorkbookSheet> {
  const payouts = await listPayouts(context, range);

  return buildOutflowSheet(
    'Выплаты',
    'Выплата',
    payouts.map((payout) => ({
      ...payout,
      subject: `${payout.employee_name}: ${formatPayEntryPurpose(payout).toLowerCase()}`,
    })),
  );
}
