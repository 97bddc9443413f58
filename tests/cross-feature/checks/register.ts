import { difference, sumBy } from 'es-toolkit';
import { expect } from 'vitest';
import type { Checks } from '../shop';
import { listAllReceipts, listSettledOrders } from './registerReceipts';
import { listShifts } from './shifts';

function sumTenders(receipts, type: string) {
  return sumBy(receipts, ({ sign, tenders }) => sign * tenders[type]);
}

function sumMoney(receipts, paymentMethod: string) {
  const matchingReceipts = receipts.filter(
    ({ payment_method }) => payment_method === paymentMethod,
  );
  return sumTenders(matchingReceipts, 'cash') + sumTenders(matchingReceipts, 'electronically');
}

/** An allocation of a bank transfer has no receipt. */
function isPaidAtTill({ payments }) {
  return payments.every(({ bank_transfer_id }) => bank_transfer_id === null);
}

export const registerChecks: Checks = {
  'holds each receipt exactly once': async (shop) => {
    const storedReceipts = await shop.queryRows(
      'select id from fiscal_documents where org_id = $1 and content is not null',
    );

    expect((await listAllReceipts(shop)).map(({ id }) => id).sort()).toEqual(
      storedReceipts.map(({ id }) => id).sort(),
    );
  },

  "holds the cash and the electronic money of each of the model's shifts": async (shop) => {
    const allReceipts = await listAllReceipts(shop);

    for (const { id: shiftId, number } of await listShifts(shop)) {
      const receipts = allReceipts.filter(
        ({ shift_id, order_id }) => shift_id === shiftId && order_id,
      );
      const revenue = shop.model.sumEntries({ revenue: 1 }, { shiftId });
      const cash = shop.model.sumEntries({ revenue: 1 }, { shiftId, method: 'cash' });

      expect(
        [sumTenders(receipts, 'cash'), sumTenders(receipts, 'electronically')],
        `shift ${number}`,
      ).toEqual([cash, revenue - cash]);
    }
  },

  "holds each settled order's lines, net of points and returns": async (shop) => {
    for (const order of await listSettledOrders(shop)) {
      const lines = order.positions.filter(({ payment_object }) => payment_object !== 'payment');

      expect(
        sumBy(lines, ({ sign, amount }) => sign * amount),
        `order ${order.number}`,
      ).toBe(order.total - order.points_spent * 100 - order.returned_amount);
    }
  },

  'holds the advances paid back to persons': async (shop) => {
    const receipts = (await listAllReceipts(shop)).filter(({ order_id }) => order_id === null);

    expect(sumTenders(receipts, 'electronically')).toBe(
      shop.model.sumEntries({ revenue: 1 }, { hasOwnReceipt: true }),
    );
  },

  'has offset each prepayment at the handover': async (shop) => {
    for (const { number, receipts } of (await listSettledOrders(shop)).filter(isPaidAtTill)) {
      expect(sumTenders(receipts, 'prepaid'), `order ${number}`).toBe(
        sumMoney(receipts, 'advance'),
      );
    }
  },

  "holds unpaid credit equal to each order's debt and write-off": async (shop) => {
    for (const { receipts, ...order } of (await listSettledOrders(shop)).filter(isPaidAtTill)) {
      expect(
        sumTenders(receipts, 'credit') - sumMoney(receipts, 'creditPayment'),
        `order ${order.number}`,
      ).toBe(order.amount_due + order.written_off_amount);
    }
  },

  'has sold each marked unit once, unless it was returned': async (shop) => {
    for (const { number, lines, positions } of await listSettledOrders(shop)) {
      const pieceLines = lines.filter(({ unit }) => unit === 'piece');
      const codes = pieceLines.flatMap((line) => line.marking_codes);
      const keptCodes = difference(
        codes,
        pieceLines.flatMap((line) => line.returned_marking_codes),
      );

      for (const code of codes) {
        const codePositions = positions.filter(({ marking_code }) => marking_code === code);

        expect(
          sumBy(codePositions, ({ sign }) => sign),
          `order ${number}`,
        ).toBe(keptCodes.includes(code) ? 1 : 0);
      }
    }
  },

  'has a Z report for each closed shift': async (shop) => {
    const closedShifts = (await listShifts(shop)).filter(({ status }) => status === 'closed');

    for (const { z_report } of closedShifts) {
      expect(shop.register.device.storage.getDocument(Number(z_report.receipt_ref))).toEqual({
        fiscalDocumentType: 'closeShift',
      });
    }
  },
};
