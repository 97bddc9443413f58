import { saleDailyTotals } from '../../database/schema/finance';
import type { saleEntries } from '../../database/schema/payments';
import { addInsertedValue, type TotalsContext } from '../../database/storedTotals';

export type SaleAmount = Pick<
  typeof saleEntries.$inferSelect,
  'date' | 'kind' | 'mechanic_id' | 'qty' | 'amount' | 'cost'
>;

/** Adds `entries` to the totals of their date, kind and mechanic, in one statement. */
export async function addToSaleDailyTotals(
  context: TotalsContext,
  entries: readonly SaleAmount[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }

  const rowsByKey = new Map<string, typeof saleDailyTotals.$inferInsert>();
  for (const { date, kind, mechanic_id, qty, amount } of entries) {
    const key = [date, kind, mechanic_id].join();
    const row = rowsByKey.get(key) ?? {
      org_id: context.organisation.id,
      date,
      kind,
      mechanic_id,
      amount: 0,
      line_count: 0,
    };

    row.amount += amount;
    if (qty > 0) row.line_count += 1;
    rowsByKey.set(key, row);
  }

  await context.database
    .insert(saleDailyTotals)
    .values([...rowsByKey.values()])
    .onConflictDoUpdate({
      target: [
        saleDailyTotals.org_id,
        saleDailyTotals.date,
        saleDailyTotals.kind,
        saleDailyTotals.mechanic_id,
      ],
      set: {
        amount: addInsertedValue(saleDailyTotals.amount),
        line_count: addInsertedValue(saleDailyTotals.line_count),
      },
    });
}
