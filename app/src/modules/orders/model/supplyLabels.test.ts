import { getLineSupplyBadge, getOrderSupplyBadge } from './supplyLabels';

const NOW = Date.parse('2027-01-15T12:00:00+03:00');
const TIME_ZONE = 'Europe/Moscow';

function buildOrderedLine(expected_at) {
  return { supply_status: 'ordered', expected_at } as const;
}

describe('getLineSupplyBadge', () => {
  it.each([
    [null, 'Заказано'],
    ['2027-01-15T08:00:00.000Z', 'Опаздывает'],
    ['2027-01-15T10:00:00.000Z', 'Будет к 13:00'],
    ['2027-01-16T10:00:00.000Z', 'Будет завтра'],
  ])('labels expected_at %s as %s', (expectedAt, label) => {
    expect(getLineSupplyBadge(buildOrderedLine(expectedAt), NOW, TIME_ZONE).label).toBe(label);
  });
});

describe('getOrderSupplyBadge', () => {
  it('shows the time of the last part', () => {
    const lines = ['2027-01-15T14:00:00.000Z', '2027-01-15T10:00:00.000Z'].map(buildOrderedLine);

    expect(getOrderSupplyBadge({ status: 'open', lines }, NOW, TIME_ZONE).label).toBe(
      'Запчасти к 17:00',
    );
  });
});
