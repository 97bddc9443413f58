import { getStripeColor, listCardBadges, type CardOrder } from './cardStatus';

// 14:00 in Moscow.
const NOW = Date.parse('2027-01-15T11:00:00Z');
const OPEN_ORDER: CardOrder = {
  status: 'open',
  promised_at: null,
  closed_at: null,
  total: 200_000,
  amount_due: 200_000,
};

describe('listCardBadges', () => {
  it.each<[Partial<CardOrder>, string[]]>([
    [{ promised_at: '2027-01-15T12:00:00Z' }, ['до 15:00']],
    [{ promised_at: '2027-01-15T21:30:00Z' }, ['завтра, 00:30']],
    [{ promised_at: '2027-01-15T10:20:00Z' }, ['опаздываем на 40 мин']],
    [{ promised_at: '2027-01-13T10:00:00Z' }, ['опаздываем на 2 дня']],
    [{ promised_at: '2027-01-15T10:20:00Z', status: 'ready' }, []],
    [{ amount_due: 0 }, ['Оплачен']],
    [{ amount_due: -100 }, ['Переплата']],
    [{ amount_due: 0, total: 0 }, []],
    [{ status: 'closed', closed_at: '2027-01-14T15:00:00Z' }, ['Рассрочка', 'вчера, 18:00']],
  ])('labels an order with %j as %j', (fields, expectedLabels) => {
    const badges = listCardBadges({ ...OPEN_ORDER, ...fields }, NOW, 'Europe/Moscow');

    expect(badges.map(({ label }) => label)).toEqual(expectedLabels);
  });
});

describe('getStripeColor', () => {
  it('returns warning for an open order after its promised time', () => {
    expect(getStripeColor({ ...OPEN_ORDER, promised_at: '2027-01-15T10:20:00Z' }, NOW)).toBe(
      'warning',
    );
  });
});
