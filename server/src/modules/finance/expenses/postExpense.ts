import type { WriteContext } from '../../../context';
import { expenses } from '../../../database/schema/finance';
import { addExpensesToDailyTotals } from '../../dailyTotals/ledgerTotals';
import { recordCashCollections } from '../../shifts/recordCashCollections';

type NewExpense = Omit<typeof expenses.$inferInsert, 'org_id' | 'created_by' | 'created_at'> & {
  id: string;
};

/** Appends an expense or a reversal to the ledger, with its movement of till cash. */
export async function postExpense(context: WriteContext, expense: NewExpense): Promise<void> {
  const { amount, category, reversed_expense_id } = expense;
  const originalId = reversed_expense_id ?? expense.id;

  await context.database.insert(expenses).values({
    ...expense,
    org_id: context.organisation.id,
    created_by: context.employee.id,
    created_at: context.now,
  });
  await addExpensesToDailyTotals(context, [expense]);

  if (expense.payment_source === 'till') {
    await recordCashCollections(context, [
      {
        kind: 'expense',
        amount,
        ref_id: originalId,
        comment: category,
      },
    ]);
  }

  // The amount is omitted, because reading the audit log needs no `finance.view`.
  context.auditEvents.push({
    action: reversed_expense_id ? 'expense.reversed' : 'expense.created',
    entity_id: originalId,
    details: { name: category },
  });
}
