import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { applyMovement, type LotMovement } from './applyMovement';
import { calculateItemCost, listShortfalls, type ItemStock } from './itemStock';
import { applyEditedCost, applyEnteredCost } from './lotCosts';
import { calculateStockLosses } from './valueChanges';

const EMPTY_STOCK: ItemStock = {
  lots: [],
  allocations: [],
  last_lot_number: 0,
  last_cost: null,
  entered_cost: null,
  entered_cost_lot_number: 0,
};
const DOCUMENT = { ref_id: null, at: '2027-01-08T09:00:00.000Z' };

function applyMovements(stock: ItemStock, ...movements: LotMovement[]): ItemStock {
  return movements.reduce(applyMovement, stock);
}

function buildOpeningStock(qty: number, cost?: number): ItemStock {
  const stock = cost === undefined ? EMPTY_STOCK : applyEnteredCost(EMPTY_STOCK, cost);
  const movement = { ...DOCUMENT, source: 'opening_stock', origin_id: 'opening', qty } as const;
  return qty > 0 ? applyMovement(stock, movement) : stock;
}

function buildReceipt(id: string, qty: number, total: number): LotMovement {
  return { ...DOCUMENT, source: 'goods_receipt', origin_id: id, qty, supplier_amount: total };
}

function buildReversal({ qty, supplier_amount = 0, ...movement }: LotMovement): LotMovement {
  return { ...movement, qty: -qty, supplier_amount: -supplier_amount };
}

/** A negative `qty` reduces the line. */
function buildSale(lineId: string, qty: number): LotMovement {
  return { ...DOCUMENT, source: 'order', origin_id: lineId, qty: -qty };
}

function getLineCost(stock: ItemStock, lineId: string): number {
  const allocations = stock.allocations.filter(({ origin_id }) => origin_id === lineId);
  return sumBy(allocations, ({ value }) => value);
}

const TWO_LOTS = applyMovements(buildOpeningStock(4, 40_000), buildReceipt('r1', 6, 273_300));

describe('an outflow', () => {
  it('takes the oldest lots', () => {
    expect(getLineCost(applyMovements(TWO_LOTS, buildSale('a', 5)), 'a')).toBe(205_550);
  });

  it('takes the lot received for its line before an older one', () => {
    const receipt = { ...buildReceipt('r2', 1, 50_000), order_line_id: 'a' };

    expect(getLineCost(applyMovements(TWO_LOTS, receipt, buildSale('a', 1)), 'a')).toBe(50_000);
  });

  it('rounds the units of a lot cumulatively', () => {
    const lineIds = ['a', 'b', 'c'];
    const sales = lineIds.map((id) => buildSale(id, 1));

    const stock = applyMovements(EMPTY_STOCK, buildReceipt('r1', 3, 100_000), ...sales);

    expect(lineIds.map((id) => getLineCost(stock, id))).toEqual([33_333, 33_334, 33_333]);
  });

  it('returns its newest units first', () => {
    const stock = applyMovements(TWO_LOTS, buildSale('a', 5), buildSale('a', -2));

    expect(getLineCost(stock, 'a')).toBe(120_000);
  });

  it('restores its lots when it is removed', () => {
    expect(applyMovements(TWO_LOTS, buildSale('a', 5), buildSale('a', -5))).toEqual(TWO_LOTS);
  });
});

describe('a shortfall', () => {
  it.each([
    ['the expected_cost of its line', 47_000, 94_000],
    ["the item's cost without an expected_cost", null, 80_000],
  ])('is valued at %s', (_title, expected_cost, expectedValue) => {
    const sale = { ...buildSale('a', 2), expected_cost };

    expect(getLineCost(applyMovements(buildOpeningStock(0, 40_000), sale), 'a')).toBe(
      expectedValue,
    );
  });

  it.each([
    ['the oldest', null, 'b'],
    ['the line that the receipt names', 'b', 'a'],
  ])('of %s is covered first', (_title, order_line_id, uncoveredLineId) => {
    const receipt = { ...buildReceipt('r1', 1, 50_000), order_line_id };

    const stock = applyMovements(EMPTY_STOCK, buildSale('a', 1), buildSale('b', 1), receipt);

    expect(listShortfalls(stock)).toMatchObject([{ origin_id: uncoveredLineId }]);
  });

  it('is covered by the units that another line returns', () => {
    const sales = [buildSale('a', 10), buildSale('b', 1), buildSale('a', -10)];

    expect(getLineCost(applyMovements(TWO_LOTS, ...sales), 'b')).toBe(40_000);
  });
});

describe('calculateItemCost', () => {
  const mistypedReceipt = buildReceipt('r1', 6, 2_733_000);

  it('divides the value of the lots on hand by their quantity', () => {
    expect(calculateItemCost(TWO_LOTS)).toEqual({ cost: 43_330, is_cost_unknown: false });
  });

  it('returns the entered cost after the reversal of the only receipt', () => {
    const stock = applyMovements(
      buildOpeningStock(0, 40_000),
      mistypedReceipt,
      buildReversal(mistypedReceipt),
    );

    expect(calculateItemCost(stock).cost).toBe(40_000);
  });

  it('returns the earlier received cost after the reversal of the last receipt', () => {
    const usedStock = applyMovements(EMPTY_STOCK, buildReceipt('r0', 1, 42_000), buildSale('a', 1));

    const stock = applyMovements(usedStock, mistypedReceipt, buildReversal(mistypedReceipt));

    expect(calculateItemCost(stock).cost).toBe(42_000);
  });
});

describe('opening stock of an unknown cost', () => {
  const receipt = buildReceipt('r1', 5, 200_000);
  const pricedStock = applyMovements(buildOpeningStock(5), receipt);

  it('takes the first received cost', () => {
    expect(calculateItemCost(pricedStock)).toEqual({ cost: 40_000, is_cost_unknown: false });
  });

  it('is unknown again after the reversal of that receipt', () => {
    const stock = applyMovements(pricedStock, buildReversal(receipt));

    expect(calculateItemCost(stock)).toEqual({ cost: 0, is_cost_unknown: true });
  });

  it('takes the second received cost after the reversal of the first', () => {
    const stock = applyMovements(
      pricedStock,
      buildReceipt('r2', 5, 20_000),
      buildReversal(receipt),
    );

    expect(calculateItemCost(stock).cost).toBe(4000);
  });
});

describe('a change of cost', () => {
  const before = applyMovements(TWO_LOTS, buildSale('a', 5));

  it('reprices the used units of the opening lot, but not those of a received lot', () => {
    expect(getLineCost(applyEditedCost(before, 30_000), 'a')).toBe(165_550);
  });

  it('counts the revaluation of received units on hand as a stock loss', () => {
    expect(calculateStockLosses({ before, after: applyEditedCost(before, 30_000) }, 0)).toBe(
      77_750,
    );
  });

  it('keeps the value of a received lot when it is imported', () => {
    expect(calculateItemCost(applyEnteredCost(before, 30_000)).cost).toBe(45_550);
  });
});
