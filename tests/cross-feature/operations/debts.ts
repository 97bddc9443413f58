import { isOpeningDebtCancellable } from '@domkrat/core/balances/debtRules';
import { balanceEndpoints } from '@domkrat/core/balances/endpoints';
import { pickClient, pickOrder } from '../records';
import type { Operations } from '../step';

const REASON = { reason: 'Решение директора' };

export const debtOperations: Operations = {
  createOpeningDebt: {
    roles: ['director'],
    async run(step) {
      const client = pickClient(step);
      const amount = step.random.drawAmount();
      const body = { kind: 'debt', amount };
      await step.sendWrite(balanceEndpoints.createOpeningBalance, { params: client, body });
      step.model.recordEntry({ account: 'opening_client_debt', ownerId: client.id, amount });
    },
  },

  cancelOpeningDebt: {
    roles: ['director'],
    async run(step) {
      const order = pickOrder(step, isOpeningDebtCancellable);
      await step.sendWrite(balanceEndpoints.cancelImportedOrder, { params: order, body: REASON });
      step.model.recordEntry({
        account: 'opening_client_debt',
        ownerId: order.client_id,
        amount: -order.total,
      });
    },
  },

  createOpeningAdvance: {
    roles: ['director'],
    async run(step) {
      const client = pickClient(step);
      const body = { kind: 'advance', amount: step.random.drawAmount() };
      await step.sendWrite(balanceEndpoints.createOpeningBalance, { params: client, body });

      const [transfer] = await step.readData(`/clients/${client.id}/account-entries`);
      step.model.recordEntry({
        account: 'opening_client_debt',
        ownerId: client.id,
        amount: -body.amount,
        recordId: transfer.id,
      });
    },
  },

  adjustPoints: {
    roles: ['director'],
    expectedCodes: ['points_below_zero'],
    run: (step) =>
      step.sendWrite(balanceEndpoints.adjustPoints, {
        params: pickClient(step),
        body: { ...REASON, points: step.random.pickElement([-50, 333, 1000]) },
      }),
  },

  writeOffDebt: {
    roles: ['director'],
    weight: 2,
    async run(step) {
      const order = pickOrder(
        step,
        ({ status, amount_due }) => status === 'closed' && amount_due > 0,
      );
      await step.sendWrite(balanceEndpoints.writeOffDebt, { params: order, body: REASON });
      step.model.recordEntry({
        account: 'bad_debts',
        ownerId: order.client_id,
        amount: order.amount_due,
      });
    },
  },

  reverseDebtWriteOff: {
    roles: ['director'],
    async run(step) {
      const order = pickOrder(step, ({ written_off_amount }) => written_off_amount > 0);
      await step.sendWrite(balanceEndpoints.reverseDebtWriteOff, { params: order });
      step.model.recordEntry({
        account: 'bad_debts',
        ownerId: order.client_id,
        amount: -order.written_off_amount,
      });
    },
  },
};
