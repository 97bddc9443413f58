import { listRangeDates } from '@domkrat/core/finance/dateRanges';
import { getPayPeriod, getPeriodRange } from '@domkrat/core/payroll/payPeriods';
import { countBy, sumBy } from 'es-toolkit';
import { expect } from 'vitest';
import { listOrders } from '../records';
import { START_DATE, type Checks, type Shop } from '../shop';
import { recalculatePay, roundRatio } from './recalculatePay';

export function listPayrollSummaries({ readData, getToday }: Shop) {
  return readData('/payroll', { period: getPayPeriod(getToday()) });
}

/** The mechanic has no stored working hours, so every day is scheduled. Each absence is one day. */
function recalculateBasePay({ history, getTables, getToday }: Shop) {
  const absentDates = [...getTables().absences.values()].map(({ start_date }) => start_date);
  const workedDates = listRangeDates({ start_date: START_DATE, end_date: getToday() }).filter(
    (date) => !absentDates.includes(date),
  );

  return sumBy(Object.entries(countBy(workedDates, getPayPeriod)), ([period, dayCount]) => {
    const { amount = 0 } =
      history.basePayChanges.findLast((change) => change.period <= period) ?? {};
    return roundRatio(amount, dayCount, listRangeDates(getPeriodRange(period)).length);
  });
}

export const payChecks: Checks = {
  "an employee's balance equals a recalculation from the final orders and the model": async (
    shop,
  ) => {
    const tables = shop.getTables();
    const summaries = await listPayrollSummaries(shop);

    for (const employee of shop.employees) {
      expect(summaries.find(({ employee_id }) => employee_id === employee.id).total_balance).toBe(
        recalculatePay(listOrders(tables), employee, [...tables.items.values()]) +
          (employee.id === shop.actors.mechanic.id ? recalculateBasePay(shop) : 0) +
          shop.model.sumEntries({ manual_pay: 1, payouts: -1 }, { ownerId: employee.id }),
      );
    }
  },

  "a mechanic's output equals their current shares of sold services, to the rouble": async (
    shop,
  ) => {
    const outputs = await shop.readData('/reports/mechanics', shop.getPeriod());
    const sales = await shop.queryRows(`
      select share.employee_id, (amount * share_pct / 100)::float as amount
      from sale_entries entry join order_lines line on line.id = line_id,
        jsonb_to_recordset(line.mechanic_shares) as share(employee_id text, share_pct numeric)
      where entry.org_id = $1 and line.kind = 'service'`);

    for (const { id } of shop.employees) {
      const output = outputs.find(({ employee_id }) => employee_id === id)?.service_sales ?? 0;
      const expectedOutput = sumBy(sales, (sale) => (sale.employee_id === id ? sale.amount : 0));

      expect(output / 100).toBeCloseTo(expectedOutput / 100, 0);
    }
  },
};
