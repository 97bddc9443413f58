import { omitOldAmounts } from './omitOldAmounts';

const SHIFT = {
  number: 1,
  status: 'closed',
  closed_at: '2027-01-08T17:00:00.000Z',
  float: 500_000,
};

describe('omitOldAmounts with revenue.view', () => {
  it.each([
    { today: '2027-01-14', expectedFloat: 500_000 },
    { today: '2027-01-15', expectedFloat: undefined },
  ])('returns float $expectedFloat on $today', ({ today, expectedFloat }) => {
    const viewer = { permissions: new Set(['revenue.view']), timeZone: 'Europe/Moscow', today };

    expect(omitOldAmounts([SHIFT], viewer)[0].float).toBe(expectedFloat);
  });
});
