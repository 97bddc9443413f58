import { supplierEndpoints } from '@domkrat/core/suppliers/endpoints';
import { getTillMethod } from '../model';
import { pickPaymentSource, pickSupplier } from '../records';
import { MANAGERS, type Operations } from '../step';

export const supplierOperations: Operations = {
  paySupplier: {
    roles: MANAGERS,
    weight: 2,
    expectedCodes: ['insufficient_cash'],
    async run(step) {
      const ownerId = pickSupplier(step).id;
      const amount = step.random.drawAmount();
      const body = { supplier_id: ownerId, amount, payment_source: pickPaymentSource(step) };

      const { id } = await step.sendWrite(supplierEndpoints.paySupplier, { body });
      const method = getTillMethod(body.payment_source);
      step.model.recordEntry({
        account: 'supplier_payments',
        ownerId,
        amount,
        method,
        recordId: id,
      });
    },
  },

  createSupplierOpeningDebt: {
    roles: ['director'],
    async run(step) {
      const ownerId = pickSupplier(step).id;
      const amount = step.random.drawAmount();
      const body = { supplier_id: ownerId, amount };

      const { id } = await step.sendWrite(supplierEndpoints.recordOpeningDebt, { body });
      step.model.recordEntry({ account: 'opening_supplier_debt', ownerId, amount, recordId: id });
    },
  },

  /** Reverses a goods receipt, a return, a payment or an opening debt. */
  reverseSupplierEntry: {
    roles: ['director'],
    weight: 4,
    expectedCodes: ['shift_not_open'],
    async run({ random, model, sendWrite }) {
      const entry = random.pickElement(
        model.listReversibleEntries('purchases', 'supplier_payments', 'opening_supplier_debt'),
      );
      await sendWrite(supplierEndpoints.reverseSupplierEntry, { params: { id: entry.recordId } });
      model.reverseEntry(entry);
    },
  },
};
