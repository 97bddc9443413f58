import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumQuantities } from '../../common/quantity';
import { buildLinePositions } from './positions';

function buildPositions(qty: number, amount: number, price = 0) {
  const line = {
    id: 'line',
    kind: 'goods',
    name: 'Масло',
    unit: 'liter',
    qty,
    price,
    total: amount,
    is_client_part: false,
    returned_qty: 0,
  } as const;

  return buildLinePositions({ line, qty, amount });
}

describe('buildLinePositions', () => {
  it('keeps a line that divides as one position', () => {
    expect(buildPositions(1.5, 258_075)).toMatchObject([
      { price: 172_050, quantity: 1.5, amount: 258_075 },
    ]);
  });

  it('keeps the price of an undiscounted line', () => {
    expect(buildPositions(0.003, 270, 89_990)).toMatchObject([{ price: 89_990 }]);
  });

  it('lets one unit carry the remainder of a line that does not divide', () => {
    expect(buildPositions(47.8, 105_100)).toMatchObject([
      { price: 2198, quantity: 46.8, amount: 102_866 },
      { price: 2234, quantity: 1, amount: 2234 },
    ]);
  });

  it('rounds the price down for 850.5 × 1.90 at 7% off', () => {
    expect(buildPositions(850.5, 150_283, 190)).toMatchObject([
      { price: 176, quantity: 849.5, amount: 149_512 },
      { price: 771, quantity: 1, amount: 771 },
    ]);
  });

  it('preserves any quantity and amount without a negative price', () => {
    const qtyArbitrary = fc.oneof(
      fc.integer({ min: 1, max: 3000 }),
      fc.integer({ min: 1, max: 999_999_000 }),
    );

    fc.assert(
      fc.property(qtyArbitrary, fc.nat(), (thousandths, amount) => {
        const positions = buildPositions(thousandths / 1000, amount);

        expect(sumBy(positions, (position) => position.amount)).toBe(amount);
        expect(sumQuantities(positions.map(({ quantity }) => quantity))).toBe(thousandths / 1000);
        expect(positions.every(({ price, quantity }) => price >= 0 && quantity > 0)).toBe(true);
      }),
      { seed: 2027, numRuns: 2000 },
    );
  });
});
