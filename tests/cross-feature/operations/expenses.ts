import { addDays } from '@domkrat/core/common/localTime';
import { financeEndpoints } from '@domkrat/core/finance/endpoints';
import { buildExpenseBody } from '../../support/financeFixtures';
import { getTillMethod } from '../model';
import { pickPaymentSource } from '../records';
import type { Operations } from '../step';

export const expenseOperations: Operations = {
  createExpense: {
    roles: ['director'],
    weight: 2,
    expectedCodes: ['insufficient_cash'],
    async run(step) {
      const { random, model } = step;
      const payment_source = pickPaymentSource(step);
      const method = getTillMethod(payment_source);
      const date = addDays(step.getToday(), method ? 0 : -random.drawInteger(0, 3));
      const amount = random.drawAmount();

      const body = buildExpenseBody({ amount, date, payment_source });
      const { id } = await step.sendWrite(financeEndpoints.createExpense, { body });
      model.recordEntry({ account: 'expenses', amount, date, method, recordId: id });
    },
  },

  reverseExpense: {
    roles: ['director'],
    expectedCodes: ['shift_not_open'],
    async run({ random, model, getToday, sendWrite }) {
      const entry = random.pickElement(model.listReversibleEntries('expenses'));
      await sendWrite(financeEndpoints.reverseExpense, { params: { id: entry.recordId } });
      model.reverseEntry(entry, entry.method ? getToday() : entry.date);
    },
  },
};
