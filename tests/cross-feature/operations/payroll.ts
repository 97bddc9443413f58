import { randomUUID } from 'node:crypto';
import { addDays } from '@domkrat/core/common/localTime';
import { employeeEndpoints } from '@domkrat/core/employees/endpoints';
import { payrollEndpoints } from '@domkrat/core/payroll/endpoints';
import { getPayPeriod } from '@domkrat/core/payroll/payPeriods';
import { scheduleEndpoints } from '@domkrat/core/schedule/endpoints';
import { sortBy } from 'es-toolkit';
import { getTillMethod } from '../model';
import { drawShares } from '../newLines';
import { isSold, pickEmployeeId, pickOrder, pickPaymentSource } from '../records';
import { START_DATE } from '../shop';
import { MANAGERS, TILL_OPERATORS, type Operations, type Step } from '../step';

/** Returns the fields that the entry has in the model. */
async function createPayEntry(step: Step, fields: object) {
  const body = {
    employee_id: pickEmployeeId(step),
    amount: step.random.drawAmount(),
    period: getPayPeriod(step.random.pickElement([START_DATE, step.getToday()])),
    comment: 'По итогам месяца',
    ...fields,
  };
  const { id } = await step.sendWrite(payrollEndpoints.createPayEntry, { body });

  return { ownerId: body.employee_id, amount: body.amount, recordId: id };
}

export const payrollOperations: Operations = {
  addBonusOrFine: {
    roles: ['director'],
    weight: 2,
    async run(step) {
      const type = step.random.pickElement(['bonus', 'fine']);
      const entry = await createPayEntry(step, { type });
      const amount = type === 'fine' ? -entry.amount : entry.amount;
      step.model.recordEntry({ ...entry, account: 'manual_pay', amount });
    },
  },

  createPayout: {
    roles: ['director'],
    weight: 3,
    expectedCodes: ['insufficient_cash'],
    async run(step) {
      const type = step.random.pickElement(['advance', 'salary']);
      const payment_source = pickPaymentSource(step);
      const entry = await createPayEntry(step, { type, payment_source });
      step.model.recordEntry({
        ...entry,
        account: 'payouts',
        method: getTillMethod(payment_source),
      });
    },
  },

  confirmPayout: {
    roles: TILL_OPERATORS,
    async run({ random, model, actors, role, sendWrite }) {
      const payouts = model.listReversibleEntries('payouts');
      const entry = random.pickElement(
        payouts.filter(({ ownerId }) => ownerId === actors[role].id),
      );
      await sendWrite(payrollEndpoints.confirmPayout, { params: { id: entry.recordId } });
      entry.recordId = undefined;
    },
  },

  reversePayEntry: {
    roles: ['director'],
    weight: 2,
    expectedCodes: ['shift_not_open'],
    async run({ random, model, sendWrite }) {
      const entry = random.pickElement(model.listReversibleEntries('manual_pay', 'payouts'));
      await sendWrite(payrollEndpoints.reversePayEntry, { params: { id: entry.recordId } });
      model.reverseEntry(entry);
    },
  },

  reassignSoldLine: {
    roles: ['director'],
    weight: 3,
    run(step) {
      const line = step.random.pickElement(pickOrder(step, isSold).lines);
      return step.sendWrite(payrollEndpoints.reassignLine, {
        params: { id: line.order_id, line_id: line.id },
        body: {
          mechanic_shares: drawShares(step, line.kind),
          includes_matching_lines: step.random.drawBoolean(),
        },
      });
    },
  },

  correctOrderPay: {
    roles: ['director'],
    weight: 2,
    run(step) {
      const order = pickOrder(step, isSold);
      const body =
        order.kind === 'warranty'
          ? { is_mechanic_fault: !order.is_mechanic_fault }
          : { advisor_id: pickEmployeeId(step) };
      return step.sendWrite(payrollEndpoints.correctOrderPay, { params: order, body });
    },
  },

  // Only the mechanic has base pay and absences.
  changeBasePay: {
    roles: ['director'],
    async run({ random, actors, history, getToday, sendWrite }) {
      const amount = random.pickElement([3_000_000, 6_200_000, 4_567_891]);
      await sendWrite(employeeEndpoints.updateEmployee, {
        params: actors.mechanic,
        body: { changed_fields: { monthly_base_pay: amount } },
      });
      history.basePayChanges.push({ period: getPayPeriod(getToday()), amount });
    },
  },

  addAbsence: {
    roles: MANAGERS,
    weight: 2,
    run({ random, actors, getToday, sendWrite }) {
      const start_date = addDays(getToday(), random.drawInteger(-3, 1));
      return sendWrite(scheduleEndpoints.setAbsence, {
        params: { id: randomUUID() },
        body: {
          employee_id: actors.mechanic.id,
          start_date,
          end_date: start_date,
          reason: 'day_off',
        },
      });
    },
  },

  deleteAbsence: {
    roles: MANAGERS,
    run({ random, tables, sendWrite }) {
      const absences = sortBy([...tables.absences.values()], ['start_date']);
      const params = random.pickElement(absences.slice(-1));
      return sendWrite(scheduleEndpoints.deleteAbsence, { params });
    },
  },
};
