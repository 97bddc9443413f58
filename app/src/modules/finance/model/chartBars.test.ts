import { listRangeDates } from '@domkrat/core/finance/dateRanges';
import { buildChartBars } from './chartBars';

function buildDays(start_date: string, end_date: string) {
  return listRangeDates({ start_date, end_date }).map((date) => ({ date, amount: 100 }));
}

describe('buildChartBars', () => {
  it('returns a bar for each day of a month', () => {
    expect(buildChartBars(buildDays('2027-01-01', '2027-01-31'))).toHaveLength(31);
  });

  it('limits a weekly bar to the dates of the period', () => {
    expect(buildChartBars(buildDays('2027-01-01', '2027-02-28'))[0]).toEqual({
      range: { start_date: '2027-01-01', end_date: '2027-01-03' },
      axisLabel: '1 янв',
      amount: 300,
    });
  });

  it('sums a long period by months', () => {
    const bars = buildChartBars(buildDays('2027-01-01', '2027-05-10'));

    expect(bars.map(({ amount }) => amount)).toEqual([3100, 2800, 3100, 3000, 1000]);
  });
});
