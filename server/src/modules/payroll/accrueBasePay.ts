import { calculateBasePay, calculateBasePayTerms } from '@domkrat/core/payroll/basePay';
import { addPeriods, getPayPeriod, getPeriodRange } from '@domkrat/core/payroll/payPeriods';
import { and, exists, eq, gte, not, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { getToday, type TenantContext } from '../../context';
import { matchTenant, sumValues } from '../../database/conditions';
import { employees } from '../../database/schema/employees';
import { organisations, type OrganisationRow } from '../../database/schema/organisations';
import { payEntries } from '../../database/schema/payroll';
import { processAllItems } from '../../jobs/processAllItems';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { loadWorkCalendar } from '../schedule/queries';
import { matchBasePay } from './queries';
import { recordPayEntries, type NewPayEntry } from './recordPayEntries';

const matchSalariedEmployees = sql`(${employees.monthly_base_pay} > 0 or ${employees.base_pay_history} <> '[]')`;

interface AccruedMonth {
  employee_id: string;
  period: string;
  amount: number;
  /** Release 1.0.0 accrued a whole month at once, without `base_pay_terms`. */
  is_accrued_in_full: boolean;
}

function listAccruedMonths(context: TenantContext, firstPeriod: string): Promise<AccruedMonth[]> {
  const { employee_id, period, amount, base_pay_terms } = payEntries;

  return context.database
    .select({
      employee_id,
      period,
      amount: sumValues(amount),
      is_accrued_in_full: sql<boolean>`bool_or(${base_pay_terms} is null)`,
    })
    .from(payEntries)
    .where(and(matchTenant(context, payEntries), matchBasePay, gte(period, firstPeriod)))
    .groupBy(employee_id, period);
}

async function listBasePayDifferences(context: TenantContext): Promise<NewPayEntry[]> {
  const today = getToday(context);
  const currentPeriod = getPayPeriod(today);
  const previousPeriod = addPeriods(currentPeriod, -1);

  const salariedEmployees = await context.database
    .select()
    .from(employees)
    .where(and(matchTenant(context, employees), matchSalariedEmployees));
  const calendar = await loadWorkCalendar(
    context,
    getPeriodRange(previousPeriod).start_date,
    today,
  );
  const accruedMonths = await listAccruedMonths(context, previousPeriod);

  const differences = salariedEmployees.flatMap((employee) => {
    const months = accruedMonths.filter((month) => month.employee_id === employee.id);
    // A later period has entries only if the server's clock was ahead.
    const recentPeriods = uniq([
      previousPeriod,
      currentPeriod,
      ...months.map(({ period }) => period),
    ]);
    // A month that was accrued in full stays as it is, and so does each month before it.
    const periods = recentPeriods.filter(
      (period) => !months.some((month) => month.is_accrued_in_full && month.period >= period),
    );

    return periods.map((period): NewPayEntry => {
      const base_pay_terms = calculateBasePayTerms(calendar, employee, { period, today });
      const accruedAmount = months.find((month) => month.period === period)?.amount ?? 0;

      return {
        employee_id: employee.id,
        type: 'accrual',
        accrual_kind: 'base_pay',
        period,
        base_pay_terms,
        amount: calculateBasePay(base_pay_terms) - accruedAmount,
      };
    });
  });
  return differences.filter(({ amount }) => amount !== 0);
}

async function accrueOrganisationBasePay(
  services: Services,
  organisation: OrganisationRow,
): Promise<void> {
  const { database, clock } = services;
  const readContext = { services, database, organisation, now: clock.now().toISOString() };

  // Every write wakes the organisation's phones, so a run without a difference starts none.
  if ((await listBasePayDifferences(readContext)).length > 0) {
    await runTenantWrite(services, organisation.id, async (context) =>
      recordPayEntries(context, await listBasePayDifferences(context)),
    );
  }
}

/** Brings the base pay of the current and the previous month to the days worked so far. */
export async function accrueBasePay(services: Services): Promise<void> {
  const { database } = services;
  const salariedEmployees = database
    .select({ id: employees.id })
    .from(employees)
    .where(and(eq(employees.org_id, organisations.id), matchSalariedEmployees));

  const organisationRows = await database
    .select()
    .from(organisations)
    .where(and(not(organisations.suspended), exists(salariedEmployees)));

  await processAllItems(organisationRows, (organisation) =>
    accrueOrganisationBasePay(services, organisation),
  );
}
