import { buildLine } from '@domkrat/core/orders/lines';
import { clearOutdatedCosts, describeMargin, getLineCost } from './lineCosts';

const order = { status: 'open', total: 640_000, points_spent: 0, returned_amount: 0 } as const;
const knownCost = { cost: 470_000, total_cost: 470_000, is_cost_unknown: false };
const unknownCost = { cost: 0, total_cost: 0, is_cost_unknown: true };

describe('describeMargin', () => {
  it.each([
    ['Заработаем 1 700 ₽ без учёта зарплаты', {}, knownCost],
    ['Заработали 1 500 ₽ без учёта зарплаты', { status: 'closed', points_spent: 200 }, knownCost],
    ['Убыток 4 700 ₽ без учёта зарплаты', { returned_amount: 640_000 }, knownCost],
    ['Заработаем не больше 6 400 ₽: у 1 запчасти не указана закупка', {}, unknownCost],
  ] as const)('returns «%s»', (expectedText, orderFields, lineCost) => {
    const { text } = describeMargin({ ...order, ...orderFields }, [lineCost]);

    expect(text.replace(/\s/g, ' ')).toBe(expectedText);
  });
});

describe('getLineCost', () => {
  it('estimates the cost of a quantity that was changed offline', () => {
    const input = { id: 'line', kind: 'goods', name: 'Рычаг', qty: 1, price: 640_000 } as const;
    const line = { ...buildLine('order', input, undefined), ...knownCost, expected_cost: 470_000 };

    const editedLines = clearOutdatedCosts([line], [{ ...line, qty: 2 }]);

    expect(editedLines.map((edited) => getLineCost(edited, undefined).total_cost)).toEqual([
      940_000,
    ]);
  });
});
