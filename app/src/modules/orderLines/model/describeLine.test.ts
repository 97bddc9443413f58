import { buildLine } from '@domkrat/core/orders/lines';
import { describeLine } from './describeLine';

const EMPLOYEES = [{ id: 'oleg', name: 'Олег Титов' }];
const SERVICE = { kind: 'service', qty: 1, discount_pct: 5, mechanic_id: 'oleg' };
const PART = {
  kind: 'goods',
  item_id: 'strut',
  qty: 2,
  supply_status: 'in_stock',
  cost: 470_000,
  total_cost: 940_000,
};

function describeTestLine(lineFields, contextFields) {
  const line = buildLine('order', { name: 'Стойка', price: 560_000, ...lineFields }, undefined);
  const context = {
    employees: EMPLOYEES,
    item: { storage_location: 'Б-4' },
    canViewCost: true,
    isOrderFinished: false,
    ...contextFields,
  };

  return describeLine({ ...line, ...lineFields }, context).replace(/\s/g, ' ');
}

describe('describeLine', () => {
  it.each([
    ['Олег Титов', SERVICE, {}],
    ['1,5 ч · Олег Титов', { ...SERVICE, qty: 1.5, unit: 'hour' }, {}],
    ['2 шт · Б-4', PART, {}],
    ['2 шт · закупка не указана', { ...PART, is_cost_unknown: true }, {}],
    ['2 шт · закупка 4 700 ₽', { ...PART, supply_status: 'ordered' }, {}],
    ['2 шт', PART, { canViewCost: false, isOrderFinished: true }],
  ])('returns «%s»', (expectedText, lineFields, contextFields) => {
    expect(describeTestLine(lineFields, contextFields)).toBe(expectedText);
  });
});
