import { calculateShiftTotals } from '@domkrat/core/shifts/shiftTotals';
import { describeExpectedCash, describeShiftStatus } from './shiftLabels';

describe('describeExpectedCash', () => {
  it('lists the non-zero terms with their signs', () => {
    const totals = calculateShiftTotals(
      [{ kind: 'payment', method: 'cash', amount: 4_830_000, count: 7 }],
      [{ kind: 'collection', amount: 3_000_000 }],
    );

    expect(describeExpectedCash(500_000, totals).replace(/\s/g, ' ')).toBe(
      'Размен 5 000 + оплаты 48 300 − инкассация 30 000',
    );
  });
});

describe('describeShiftStatus', () => {
  it("names an earlier day in the organisation's time zone", () => {
    const shift = { opened_at: '2027-01-13T22:52:00.000Z', closed_at: null };

    expect(describeShiftStatus(shift, 'Asia/Vladivostok', '2027-01-15')).toBe(
      'Открыта вчера в 08:52',
    );
  });
});
