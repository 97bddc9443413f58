import type { Payslip, PayslipQuery } from '@domkrat/core/payroll/schemas';
import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { assertPermission, type EmployeeContext, type TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { runTransaction } from '../../database/connection';
import { payEntries, type PayEntryRow } from '../../database/schema/payroll';
import { getEmployeeRow } from '../employees/queries';
import { getPayBalance, matchBasePay } from './queries';

/** Returns the newest of a month's base pay entries with the amount of them all. */
function combineBasePay(entries: PayEntryRow[]): PayEntryRow[] {
  const [newestEntry] = entries;
  const amount = sumBy(entries, (entry) => entry.amount);

  return newestEntry && amount !== 0 ? [{ ...newestEntry, amount }] : [];
}

/** Lists base pay as one row, then the other entries, newest first and past `entry_limit`. */
async function listPayslipRows(
  context: TenantContext,
  employeeId: string,
  { period, entry_limit }: PayslipQuery,
): Promise<PayEntryRow[]> {
  const periodCondition = and(
    matchTenant(context, payEntries),
    eq(payEntries.employee_id, employeeId),
    eq(payEntries.period, period),
  );

  const basePayEntries = await context.database
    .select()
    .from(payEntries)
    .where(and(periodCondition, matchBasePay, isNotNull(payEntries.base_pay_terms)))
    .orderBy(desc(payEntries.sequence));
  const otherEntrySelect = context.database
    .select()
    .from(payEntries)
    .where(and(periodCondition, isNull(payEntries.base_pay_terms)))
    .orderBy(desc(payEntries.sequence));
  const otherEntries = await (entry_limit
    ? otherEntrySelect.limit(entry_limit + 1)
    : otherEntrySelect);

  return [...combineBasePay(basePayEntries), ...otherEntries];
}

/** Every employee may read their own payslip; another employee's needs `payroll.manage`. */
export async function getPayslip(
  context: EmployeeContext,
  employeeId: string,
  query: PayslipQuery,
): Promise<Payslip> {
  const employee = await getEmployeeRow(context, employeeId);
  if (employee.id !== context.employee.id) {
    assertPermission(context, 'payroll.manage');
  }

  // One snapshot makes the entries sum to the totals during a concurrent write.
  return runTransaction(context.services.pool, 'snapshot', async (database) => {
    const balance = await getPayBalance({ ...context, database }, employee.id, query.period);
    const rows = await listPayslipRows({ ...context, database }, employee.id, query);
    const entries = rows.slice(0, query.entry_limit);

    return {
      ...balance,
      employee_id: employee.id,
      entries,
      has_more_entries: rows.length > entries.length,
    };
  });
}
