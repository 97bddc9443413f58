import { randomUUID } from 'node:crypto';
import { isExpenseReversible } from '@domkrat/core/finance/expenseSchemas';
import { getToday, type WriteContext } from '../../../context';
import { matchRow } from '../../../database/conditions';
import { expenses } from '../../../database/schema/finance';
import { ConflictError } from '../../../errors';
import { getExpense } from './queries';
import { recordExpenses } from './recordExpenses';

/**
 * Appends the opposite entry. Till cash returns to the open shift, so that reversal is dated today;
 * any other reversal corrects the day of the expense.
 */
export async function reverseExpense(context: WriteContext, expenseId: string): Promise<string> {
  const expense = await getExpense(context, expenseId);

  if (!isExpenseReversible(expense)) {
    throw new ConflictError(
      'expense_not_reversible',
      `Expense ${expense.id} is already reversed or is a reversal`,
    );
  }

  await context.database
    .update(expenses)
    .set({ reversed_at: context.now })
    .where(matchRow(context, expenses, expense.id));
  await recordExpenses(context, [
    {
      id: randomUUID(),
      category: expense.category,
      amount: -expense.amount,
      date: expense.payment_source === 'till' ? getToday(context) : expense.date,
      payment_source: expense.payment_source,
      reversed_expense_id: expense.id,
    },
  ]);

  return expense.id;
}
