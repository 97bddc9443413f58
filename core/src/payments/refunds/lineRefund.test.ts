import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumQuantities } from '../../common/quantity';
import { calculateAmountDue, calculateLineTotal, type PricedLine } from '../../orders/totals';
import { calculatePoints } from '../loyalty/points';
import { buildPaymentReceipt } from '../paymentOutcome';
import type { ReceiptLine } from '../receipts/positions';
import { buildItemisedReceipt, type Receipt } from '../receipts/receipts';
import { calculateLineRefund, calculateReturnShare, getReturnableQty } from './lineRefund';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };

const REFERENCE_LINES = [
  { qty: 1.5, price: 185_000, discount_pct: 7 },
  { qty: 4.3, price: 89_990, discount_pct: 7 },
  { qty: 1, price: 64_950, discount_pct: 7 },
];

/** A line's id is its index. The part that `paidPercent` leaves unpaid is credit. */
function buildSale(pricedLines: PricedLine[], pointsSpent: number, paidPercent = 100) {
  const lines = pricedLines.map((line, index): ReceiptLine => ({
    ...line,
    id: String(index),
    kind: 'goods',
    name: 'Товар',
    unit: 'piece',
    total: calculateLineTotal(line),
    is_client_part: false,
    returned_qty: 0,
  }));
  const total = sumBy(lines, (line) => line.total);
  const points_spent = Math.min(pointsSpent, calculatePoints(total, 100));
  const paid = Math.floor(((total - points_spent * 100) * paidPercent) / 100);

  return { lines, total, points_spent, paid, returned_amount: 0 };
}

type Sale = ReturnType<typeof buildSale>;

/** Calculates a return and applies it to `sale`. */
function applyReturn(sale: Sale, line: ReceiptLine, qty: number) {
  const refund = calculateLineRefund(sale, sale.lines, [{ line_id: line.id, qty, restock: false }]);
  line.returned_qty = sumQuantities([line.returned_qty, qty]);
  sale.returned_amount += refund.amount;
  sale.paid -= refund.moneyAmount;
  return refund;
}

/** Returns a third of each line, then half of the rest, then everything. */
function applyPartialReturns(originalSale: Sale) {
  const sale = { ...originalSale, lines: originalSale.lines.map((line) => ({ ...line })) };

  return [3, 2, 1].flatMap((divisor) =>
    sale.lines.flatMap((line) => {
      const qty = Math.round((getReturnableQty(line) * 1000) / divisor) / 1000;
      return qty > 0 ? [applyReturn(sale, line, qty)] : [];
    }),
  );
}

function expectBalancedReceipt({ amount, content }: Receipt) {
  expect(sumBy(content.positions, (position) => position.amount)).toBe(amount);
  expect(sum(Object.values(content.tenders))).toBe(amount);
}

const lineArbitrary = fc.record({
  qty: fc.integer({ min: 1, max: 50_000 }).map((thousandths) => thousandths / 1000),
  price: fc.nat(5_000_000),
  discount_pct: fc.nat(10_000).map((hundredths) => hundredths / 100),
});
const saleArbitrary = fc
  .tuple(fc.array(lineArbitrary, { minLength: 1 }), fc.nat(20_000), fc.nat(100))
  .map(([lines, points, paidPercent]) => buildSale(lines, points, paidPercent));

describe('calculateLineRefund', () => {
  const returnedFilter = [{ line_id: '2', qty: 1, restock: true }];

  it('values a line net of its share of the points', () => {
    const sale = buildSale(REFERENCE_LINES, 500);

    expect(calculateLineRefund(sale, sale.lines, returnedFilter)).toMatchObject({
      moneyAmount: 55_952,
      restoredPoints: 44,
    });
  });

  it('carries fractions of a point over to later returns', () => {
    const sale = buildSale(REFERENCE_LINES, 500);

    expect(sale.lines.map((line) => applyReturn(sale, line, line.qty).restoredPoints)).toEqual([
      190, 265, 45,
    ]);
  });

  it('reduces credit before it returns money', () => {
    const sale = { ...buildSale(REFERENCE_LINES, 0), paid: 658_349 };

    expect(calculateLineRefund(sale, sale.lines, returnedFilter)).toMatchObject({
      creditAmount: 20_000,
      moneyAmount: 40_404,
    });
  });
});

describe('any sale', () => {
  it('has a balanced settlement receipt', () => {
    fc.assert(
      fc.property(saleArbitrary, fc.nat(100), (sale, prepaidPercent) => {
        const prepaid = Math.floor((sale.paid * prepaidPercent) / 100);
        const receipt = buildPaymentReceipt(
          { ...sale, number: 1, status: 'ready', paid: prepaid, points_spent: 0 },
          sale.lines,
          {
            tenders: [{ method: 'card', amount: sale.paid - prepaid }],
            points_spent: sale.points_spent,
            hand_over: true,
          },
        );

        fc.pre(receipt !== null);
        expectBalancedReceipt(receipt);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has a balanced receipt for each partial return', () => {
    fc.assert(
      fc.property(saleArbitrary, (sale) => {
        for (const { returnedAmounts, moneyAmount, creditAmount } of applyPartialReturns(sale)) {
          expectBalancedReceipt(
            buildItemisedReceipt('return', returnedAmounts, {
              tenders: [{ method: 'cash', amount: moneyAmount }],
              credit: creditAmount,
            }),
          );
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns exactly its money, credit and points through partial returns', () => {
    fc.assert(
      fc.property(saleArbitrary, (sale) => {
        const refunds = applyPartialReturns(sale);

        expect(sumBy(refunds, (refund) => refund.moneyAmount)).toBe(sale.paid);
        expect(sumBy(refunds, (refund) => refund.creditAmount)).toBe(calculateAmountDue(sale));
        expect(sumBy(refunds, (refund) => refund.restoredPoints)).toBe(sale.points_spent);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateReturnShare', () => {
  it('returns shares of partial refunds that sum to the whole amount', () => {
    const shares = [0, 1, 2].map((returned_qty) =>
      calculateReturnShare(10_000, { qty: 3, returned_qty }, 1),
    );

    expect(shares).toEqual([3333, 3334, 3333]);
  });

  it('accepts fractional quantities', () => {
    expect(calculateReturnShare(17_994, { qty: 4.3, returned_qty: 0 }, 0.3)).toBe(1255);
  });
});
