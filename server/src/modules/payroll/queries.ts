import { calculatePayBalance, hasPayActivity } from '@domkrat/core/payroll/payBalance';
import type {
  PayBalance,
  PayrollSummary,
  Payslip,
  PayslipQuery,
} from '@domkrat/core/payroll/schemas';
import { and, desc, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { groupBy, omit } from 'es-toolkit';
import { assertPermission, type EmployeeContext, type TenantContext } from '../../context';
import { awaitStatements } from '../../database/awaitStatements';
import { matchRow, matchTenant } from '../../database/conditions';
import { definePreparedQuery, runTransaction } from '../../database/connection';
import { employees } from '../../database/schema/employees';
import { payEntries, payPeriodTotals, type PayEntryRow } from '../../database/schema/payroll';
import { NotFoundError } from '../../errors';
import { getEmployeeRow } from '../employees/queries';

export const matchPendingPayouts = sql`${payEntries.status} = 'pending' and ${payEntries.reversed_at} is null`;

const prepareTotalSelect = definePreparedQuery((database) =>
  database
    .select()
    .from(payPeriodTotals)
    .where(
      and(
        eq(payPeriodTotals.org_id, sql.placeholder('orgId')),
        eq(payPeriodTotals.employee_id, sql.placeholder('employeeId')),
      ),
    )
    .prepare('select_pay_period_totals'),
);

const prepareEntrySelect = definePreparedQuery((database) =>
  database
    .select(omit(getTableColumns(payEntries), ['org_id', 'sequence', 'line_id']))
    .from(payEntries)
    .where(
      and(
        eq(payEntries.org_id, sql.placeholder('orgId')),
        eq(payEntries.employee_id, sql.placeholder('employeeId')),
        eq(payEntries.period, sql.placeholder('period')),
      ),
    )
    .orderBy(desc(payEntries.sequence))
    // LIMIT NULL returns every row.
    .limit(sql.placeholder('rowLimit'))
    .prepare('select_period_pay_entries'),
);

export async function getPayEntry(context: TenantContext, id: string): Promise<PayEntryRow> {
  const [entry] = await context.database
    .select()
    .from(payEntries)
    .where(matchRow(context, payEntries, id));

  if (!entry) {
    throw new NotFoundError('Pay entry', id);
  }
  return entry;
}

export async function getPayBalance(
  context: TenantContext,
  employeeId: string,
  period: string,
): Promise<PayBalance> {
  const amounts = await prepareTotalSelect(context.database).execute({
    orgId: context.organisation.id,
    employeeId,
  });
  return calculatePayBalance(amounts, period);
}

/** Every employee may read their own payslip; another employee's needs `payroll.manage`. */
export async function getPayslip(
  context: EmployeeContext,
  employeeId: string,
  { period, entry_limit }: PayslipQuery,
): Promise<Payslip> {
  const employee = await getEmployeeRow(context, employeeId);
  if (employee.id !== context.employee.id) {
    assertPermission(context, 'payroll.manage');
  }

  // One snapshot makes the entries sum to the totals during a concurrent write.
  return runTransaction(context.services.pool, 'snapshot', async (database) => {
    const [balance, rows] = await awaitStatements(
      getPayBalance({ ...context, database }, employee.id, period),
      prepareEntrySelect(database).execute({
        orgId: context.organisation.id,
        employeeId: employee.id,
        period,
        rowLimit: entry_limit ? entry_limit + 1 : null,
      }),
    );
    const entries = rows.slice(0, entry_limit);

    return {
      ...balance,
      employee_id: employee.id,
      entries,
      has_more_entries: rows.length > entries.length,
    };
  });
}

/** Lists the active employees, and the inactive ones with pay in `period` or an open balance. */
export async function listPayrollSummaries(
  context: TenantContext,
  period: string,
): Promise<PayrollSummary[]> {
  const { database } = context;
  const [employeeRows, amounts, pendingPayouts] = await Promise.all([
    database
      .select({ id: employees.id, active: employees.active })
      .from(employees)
      .where(matchTenant(context, employees)),
    database
      .select(omit(getTableColumns(payPeriodTotals), ['org_id']))
      .from(payPeriodTotals)
      .where(and(matchTenant(context, payPeriodTotals), lte(payPeriodTotals.period, period))),
    database
      .select({ employee_id: payEntries.employee_id })
      .from(payEntries)
      .where(
        and(matchTenant(context, payEntries), matchPendingPayouts, eq(payEntries.period, period)),
      ),
  ]);
  const amountsByEmployeeId = groupBy(amounts, (row) => row.employee_id);
  const payoutsByEmployeeId = groupBy(pendingPayouts, (row) => row.employee_id);

  return employeeRows.flatMap(({ id, active }) => {
    const summary = {
      ...calculatePayBalance(amountsByEmployeeId[id] ?? [], period),
      employee_id: id,
      pending_payout_count: payoutsByEmployeeId[id]?.length ?? 0,
    };
    return active || hasPayActivity(summary) ? summary : [];
  });
}
