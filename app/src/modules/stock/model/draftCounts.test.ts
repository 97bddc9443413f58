import { convertToPostedCount } from './draftCounts';

const count = { item_id: 'oil', counted_at: '2027-03-10T10:00:00.000Z', expected_qty: 42.7 };

describe('convertToPostedCount', () => {
  it('subtracts the expected quantity without floating-point error', () => {
    expect(convertToPostedCount({ ...count, counted_qty: 42.4 })?.difference_qty).toBe(-0.3);
  });

  it('posts a count of 0', () => {
    expect(convertToPostedCount({ ...count, counted_qty: 0 })?.difference_qty).toBe(-42.7);
  });

  it.each([null, NaN, -1])('does not post a count of %s', (counted_qty) => {
    expect(convertToPostedCount({ ...count, counted_qty })).toBeUndefined();
  });
});
