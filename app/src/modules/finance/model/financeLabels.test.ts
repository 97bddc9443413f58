import { describeChange } from './financeLabels';

const previousRange = { start_date: '2027-02-01', end_date: '2027-02-15' };

describe('describeChange', () => {
  it.each([
    [10_800, 10_000, 'На 8% больше, чем за 1–15 февраля'],
    [7_500, 10_000, 'На 25% меньше, чем за 1–15 февраля'],
    [10_000, 10_000, 'Столько же, сколько за 1–15 февраля'],
    [10_000, 0, 'За 1–15 февраля: 0\u00A0₽'],
    [10_000, -5_000, 'На 150\u00A0₽ больше, чем за 1–15 февраля'],
    [100_100, 100_000, 'На 1\u00A0₽ больше, чем за 1–15 февраля'],
  ])('compares %i with %i', (amount, previousAmount, expected) => {
    expect(describeChange(amount, previousAmount, previousRange, '2027-03-15')).toBe(expected);
  });
});
