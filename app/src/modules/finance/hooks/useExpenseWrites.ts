import type { CreateExpenseInput, Expense } from '@domkrat/core/finance/expenseSchemas';
import { type MoneyWrite, useMoneyWrite } from '../../../api/useMoneyWrite';
import type { AsyncActionOptions } from '../../../common/useAsyncAction';
import { describeExpense } from '../model/financeLabels';
import { buildCreateExpenseRequest, buildReverseExpenseRequest } from '../services/expenseRequests';

export function useCreateExpenseWrite(
  options: AsyncActionOptions,
): MoneyWrite<CreateExpenseInput, Expense> {
  return useMoneyWrite(
    {
      scope: 'expense',
      buildRequest: buildCreateExpenseRequest,
      describeWrite: (input) => `Расход ${describeExpense(input)}`,
    },
    options,
  );
}

export function useExpenseReversalWrite(expense: Expense): MoneyWrite {
  return useMoneyWrite({
    scope: `expense-reversal:${expense.id}`,
    buildRequest: () => buildReverseExpenseRequest(expense.id),
    describeWrite: () => `Отмена расхода ${describeExpense(expense)}`,
  });
}
