import { randomUUID } from 'node:crypto';
import type { CreateExpenseInput } from '@domkrat/core/finance/expenseSchemas';
import { upperFirst } from 'es-toolkit';
import { getToday, type WriteContext } from '../../../context';
import { ValidationError } from '../../../errors';
import { listExpenseCategories } from './queries';
import { recordExpenses } from './recordExpenses';

/** Reuses the spelling of a known category, so that letter case does not split its total. */
async function normalizeCategory(context: WriteContext, category: string): Promise<string> {
  const knownCategories = await listExpenseCategories(context);

  return (
    knownCategories.find((known) => known.toLowerCase() === category.toLowerCase()) ??
    upperFirst(category)
  );
}

export async function createExpense(
  context: WriteContext,
  input: CreateExpenseInput,
): Promise<string> {
  const today = getToday(context);
  const { id = randomUUID(), date = today } = input;

  if (date > today) {
    throw new ValidationError('expense_date_invalid', `date ${date} is after today, ${today}`);
  }
  if (input.payment_source === 'till' && date !== today) {
    throw new ValidationError(
      'expense_date_invalid',
      `date ${date} must be today, ${today}, when payment_source is till`,
    );
  }

  const category = await normalizeCategory(context, input.category);
  await recordExpenses(context, [{ ...input, id, date, category }]);
  return id;
}
