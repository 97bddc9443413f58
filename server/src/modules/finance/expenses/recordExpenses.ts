import type { WriteContext } from '../../../context';
import { expenses } from '../../../database/schema/finance';
import { addExpensesToDailyTotals } from '../../dailyTotals/ledgerTotals';
import { recordCashCollections } from '../../shifts/recordCashCollections';

type NewExpense = Omit<typeof expenses.$inferInsert, 'org_id' | 'created_by' | 'created_at'> & {
  id: string;
};

/** The only writer of expenses and their reversals. It also moves their till cash. */
export async function recordExpenses(
  context: WriteContext,
  newExpenses: readonly NewExpense[],
): Promise<void> {
  if (newExpenses.length === 0) {
    return;
  }

  const rows = newExpenses.map((expense) => ({
    ...expense,
    org_id: context.organisation.id,
    created_by: context.employee.id,
    created_at: context.now,
  }));
  await context.database.insert(expenses).values(rows);
  await addExpensesToDailyTotals(context, rows);

  for (const { id, amount, category, payment_source, reversed_expense_id } of rows) {
    const originalId = reversed_expense_id ?? id;

    if (payment_source === 'till') {
      await recordCashCollections(context, [
        { kind: 'expense', amount, ref_id: originalId, comment: category },
      ]);
    }
    // The amount is omitted, because reading the audit log needs no `finance.view`.
    context.auditEvents.push({
      action: reversed_expense_id ? 'expense.reversed' : 'expense.created',
      entity_id: originalId,
      details: { name: category },
    });
  }
}
