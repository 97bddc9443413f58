import {
  listMechanicShares,
  splitAmountByShares,
  type Assignment,
} from '@domkrat/core/orders/mechanicShares';
import { saleDailyTotals } from '../../database/schema/finance';
import { addInsertedValue, type TotalsContext } from '../../database/storedTotals';

type SaleTotal = Omit<typeof saleDailyTotals.$inferSelect, 'org_id'>;
type SaleChange = Omit<SaleTotal, 'mechanic_id'> & Assignment;

/** Each mechanic of a shared line gets their share of `amount` and the whole `line_count`. */
function splitByMechanic({ date, kind, amount, line_count, ...line }: SaleChange): SaleTotal[] {
  const unassignedTotal = { date, kind, mechanic_id: null, amount, line_count };
  const mechanicTotals = splitAmountByShares(amount, listMechanicShares(line)).map((part) => ({
    ...unassignedTotal,
    mechanic_id: part.employee_id,
    amount: part.amount,
  }));

  return mechanicTotals.length > 0 ? mechanicTotals : [unassignedTotal];
}

/** Adds `changes` to the totals of their date, kind and mechanics, in one statement. */
export async function addToSaleDailyTotals(
  context: TotalsContext,
  changes: readonly SaleChange[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }

  const rowsByKey = new Map<string, typeof saleDailyTotals.$inferInsert>();
  for (const { date, kind, mechanic_id, amount, line_count } of changes.flatMap(splitByMechanic)) {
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
    row.line_count += line_count;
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
