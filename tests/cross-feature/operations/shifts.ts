import { addDays, getInstant } from '@domkrat/core/common/localTime';
import { organisationEndpoints } from '@domkrat/core/organisations/endpoints';
import { shiftEndpoints } from '@domkrat/core/shifts/endpoints';
import { EXPECTED_CASH } from '../model';
import { NoCandidateError } from '../random';
import { getOpenShiftId } from '../records';
import { TIME_ZONE } from '../shop';
import { TILL_OPERATORS, type Operations } from '../step';
import { repairRegister } from './register';

export const shiftOperations: Operations = {
  openShift: {
    roles: TILL_OPERATORS,
    weight: 40,
    async run({ random, model, sendWrite }) {
      if (model.openShiftId) throw new NoCandidateError();

      const float = random.pickElement([0, 500_000, 2_000_000]);
      model.openShiftId = (await sendWrite(shiftEndpoints.openShift, { body: { float } })).id;
      model.recordEntry({ account: 'cash_transfers', method: 'cash', amount: float });
    },
  },

  transferCash: {
    roles: TILL_OPERATORS,
    weight: 2,
    expectedCodes: ['insufficient_cash'],
    async run(step) {
      const params = { id: getOpenShiftId(step) };
      const kind = step.random.pickElement(['collection', 'deposit']);
      const amount = step.random.drawAmount();

      const shift = await step.sendWrite(shiftEndpoints.transferCash, {
        params,
        body: { kind, amount },
      });
      step.model.recordEntry({
        account: 'cash_transfers',
        method: 'cash',
        amount: kind === 'deposit' ? amount : -amount,
        recordId: shift.collections[0].id,
      });
    },
  },

  reverseCashTransfer: {
    roles: TILL_OPERATORS,
    expectedCodes: ['insufficient_cash'],
    async run({ random, model, sendWrite }) {
      const entries = model.listReversibleEntries('cash_transfers');
      const entry = random.pickElement(
        entries.filter(({ shiftId }) => shiftId === model.openShiftId),
      );
      await sendWrite(shiftEndpoints.reverseCashTransfer, { params: { id: entry.recordId } });
      model.reverseEntry(entry);
    },
  },

  closeShift: {
    roles: TILL_OPERATORS,
    weight: 3,
    async run(step) {
      const { random, model } = step;
      const shiftId = getOpenShiftId(step);
      const expectedCash = model.sumEntries(EXPECTED_CASH, { shiftId, method: 'cash' });
      const counted_cash = Math.max(0, expectedCash + random.pickElement([0, -15_000, 777]));

      await repairRegister(step);
      await step.sendWrite(shiftEndpoints.closeShift, {
        params: { id: shiftId },
        body: { counted_cash },
      });
      model.recordEntry({
        account: 'cash_difference',
        method: 'cash',
        amount: counted_cash - expectedCash,
      });
      model.openShiftId = undefined;
    },
  },

  /** The shift stays open. A day that starts at 23:30 ends during the next steps. */
  startLaterDay: {
    roles: ['director'],
    weight: 3,
    run({ random, clock, server, getToday }) {
      const date = addDays(getToday(), random.drawInteger(1, 2));
      const minutes = random.pickElement([9 * 60, 23 * 60 + 30]);
      clock.now = getInstant(date, minutes, TIME_ZONE).toISOString();
      return server.setTime(clock.now);
    },
  },

  changeSettings: {
    roles: ['director'],
    run({ random, sendWrite }) {
      const changed_fields = {
        loyalty_earn_pct: random.pickElement([3, 10]),
        loyalty_max_pay_pct: random.pickElement([10, 30, 100]),
        vat_rate: random.pickElement(['none', 'vat5', 'vat22']),
      };
      return sendWrite(organisationEndpoints.updateOrganisation, { body: { changed_fields } });
    },
  },
};
