import { payPeriodTotals, type PayEntryRow } from '../../database/schema/payroll';
import { addInsertedValue, type TotalsContext } from '../../database/storedTotals';

/** Adds `entries` to the totals of their employee, period and type, in one statement. */
export async function addToPayPeriodTotals(
  context: TotalsContext,
  entries: readonly Pick<PayEntryRow, 'employee_id' | 'period' | 'type' | 'amount'>[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }

  const rowsByKey = new Map<string, typeof payPeriodTotals.$inferInsert>();
  for (const { employee_id, period, type, amount } of entries) {
    const key = [employee_id, period, type].join();
    const row = rowsByKey.get(key) ?? {
      org_id: context.organisation.id,
      employee_id,
      period,
      type,
      amount: 0,
    };

    row.amount += amount;
    rowsByKey.set(key, row);
  }

  await context.database
    .insert(payPeriodTotals)
    .values([...rowsByKey.values()])
    .onConflictDoUpdate({
      target: [
        payPeriodTotals.org_id,
        payPeriodTotals.employee_id,
        payPeriodTotals.period,
        payPeriodTotals.type,
      ],
      set: { amount: addInsertedValue(payPeriodTotals.amount) },
    });
}
