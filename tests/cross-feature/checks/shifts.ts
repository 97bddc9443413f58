import { TENDER_METHODS } from '@domkrat/core/payments/schemas';
import { compact, uniq } from 'es-toolkit';
import { expect } from 'vitest';
import { EXPECTED_CASH } from '../model';
import type { Checks, Shop } from '../shop';

export function listShifts({ model, readData }: Shop) {
  const ids = uniq(compact(model.entries.map(({ shiftId }) => shiftId)));
  return Promise.all(ids.map((id) => readData(`/shifts/${id}`)));
}

export const shiftChecks: Checks = {
  'expected cash equals the cash that the model put in and took out': async (shop) => {
    for (const { id, number, expected_cash } of await listShifts(shop)) {
      expect(expected_cash, `shift ${number}`).toBe(
        shop.model.sumEntries(EXPECTED_CASH, { shiftId: id, method: 'cash' }),
      );
    }
  },

  'takings by method equal the model': async (shop) => {
    for (const { id, number, totals } of await listShifts(shop)) {
      for (const method of TENDER_METHODS) {
        expect(totals.takings[method], `${method} in shift ${number}`).toBe(
          shop.model.sumEntries({ revenue: 1 }, { shiftId: id, method }),
        );
      }
    }
  },
};
