import { and, eq, gt, isNull, not, notExists, sql, type SQL } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import type { Database } from '../../database/connection';
import { employees } from '../../database/schema/employees';
import { organisations } from '../../database/schema/organisations';
import { payEntries } from '../../database/schema/payroll';
import { processAllItems } from '../../jobs/processAllItems';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { getCurrentPeriod, recordPayEntries } from './recordPayEntries';

/** A reversed accrual also counts as made, so reversing it does not cause a second one. */
function matchEmployeesDueBasePay(database: Database, period: string | SQL): SQL | undefined {
  const periodAccrual = database
    .select({ id: payEntries.id })
    .from(payEntries)
    .where(
      and(
        matchReference(payEntries, payEntries.employee_id, employees),
        eq(payEntries.period, period),
        eq(payEntries.accrual_kind, 'base_pay'),
        isNull(payEntries.reversed_entry_id),
      ),
    );

  return and(employees.active, gt(employees.monthly_base_pay, 0), notExists(periodAccrual));
}

async function accrueOrganisationBasePay(context: TenantWriteContext): Promise<void> {
  const period = getCurrentPeriod(context);
  const dueAmounts = await context.database
    .select({ employee_id: employees.id, amount: employees.monthly_base_pay })
    .from(employees)
    .where(
      and(matchTenant(context, employees), matchEmployeesDueBasePay(context.database, period)),
    );

  await recordPayEntries(
    context,
    dueAmounts.map((due) => ({ ...due, period, type: 'accrual', accrual_kind: 'base_pay' })),
  );
}

/** Accrues each active employee's `monthly_base_pay` once in the current local month. */
export async function accrueBasePay(services: Services): Promise<void> {
  const { database, clock } = services;
  const localTime = sql`${clock.now().toISOString()}::timestamptz at time zone ${organisations.time_zone}`;

  const dueOrganisations = await database
    .selectDistinct({ id: organisations.id })
    .from(organisations)
    .innerJoin(employees, eq(employees.org_id, organisations.id))
    .where(
      and(
        not(organisations.suspended),
        matchEmployeesDueBasePay(database, sql`to_char(${localTime}, 'YYYY-MM')`),
      ),
    );

  await processAllItems(dueOrganisations, ({ id }) =>
    runTenantWrite(services, id, accrueOrganisationBasePay),
  );
}
