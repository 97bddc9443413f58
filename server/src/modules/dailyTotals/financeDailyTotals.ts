import type { LocalDate } from '@domkrat/core/common/localTime';
import { sumLedgerTotals, type LedgerTotals } from '@domkrat/core/finance/totals';
import { getTableColumns } from 'drizzle-orm';
import { groupBy, omit } from 'es-toolkit';
import { financeDailyTotals } from '../../database/schema/finance';
import { addInsertedValue, type TotalsContext } from '../../database/storedTotals';

export const DAILY_AMOUNT_COLUMNS = omit(getTableColumns(financeDailyTotals), ['org_id', 'date']);

/** Adds each change to the totals of its date, in one statement. */
export async function addToFinanceDailyTotals(
  context: TotalsContext,
  changes: readonly (Partial<LedgerTotals> & { date: LocalDate })[],
): Promise<void> {
  const rows = Object.entries(groupBy(changes, ({ date }) => date)).map(([date, dayChanges]) => ({
    org_id: context.organisation.id,
    date,
    ...sumLedgerTotals(dayChanges),
  }));
  if (rows.length === 0) {
    return;
  }

  const changedColumns = Object.values(DAILY_AMOUNT_COLUMNS).filter(({ name }) =>
    changes.some((change) => name in change),
  );
  await context.database
    .insert(financeDailyTotals)
    .values(rows)
    .onConflictDoUpdate({
      target: [financeDailyTotals.org_id, financeDailyTotals.date],
      set: Object.fromEntries(
        changedColumns.map((column) => [column.name, addInsertedValue(column)]),
      ),
    });
}
