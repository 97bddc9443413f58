import { describe, expect, it } from 'vitest';
import { splitAmountByShares, transferShare } from './mechanicShares';

const SHARES = [
  { employee_id: 'sergey', share_pct: 60 },
  { employee_id: 'denis', share_pct: 40 },
];

describe('splitAmountByShares', () => {
  it('splits a negative amount by largest remainder', () => {
    expect(splitAmountByShares(-101, SHARES).map(({ amount }) => amount)).toEqual([-61, -40]);
  });
});

describe('transferShare', () => {
  it("keeps the other mechanic's share", () => {
    expect(transferShare(SHARES, 'sergey', 'artem')).toEqual([
      { employee_id: 'artem', share_pct: 60 },
      { employee_id: 'denis', share_pct: 40 },
    ]);
  });

  it("adds to the recipient's own share", () => {
    expect(transferShare(SHARES, 'sergey', 'denis')).toEqual([
      { employee_id: 'denis', share_pct: 100 },
    ]);
  });
});
