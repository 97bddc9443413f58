import { changeLine, type Basket, type BasketLine } from './basket';

const BASKET: Basket = {
  client_id: null,
  lines: [
    { item_id: 'tyre', qty: 2, marking_codes: [], marking_exemption_reason: 'Код не читается' },
  ],
};

function getReasonAfter(changes: Partial<BasketLine>): string | undefined {
  return changeLine(BASKET, 'tyre', () => changes).lines[0]?.marking_exemption_reason;
}

describe('the marking exemption of a basket line', () => {
  it('is withdrawn when a unit without a code is added', () => {
    expect(getReasonAfter({ qty: 3 })).toBeUndefined();
  });

  it('stays when a unit with a code is added', () => {
    expect(getReasonAfter({ qty: 3, marking_codes: ['code'] })).toBe('Код не читается');
  });

  it('stays when the quantity is lowered', () => {
    expect(getReasonAfter({ qty: 1 })).toBe('Код не читается');
  });
});
