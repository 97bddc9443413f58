import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addSchedulePayment,
  calculateOverdueAmount,
  createSchedule,
  getPlanState,
  rescheduleRemainder,
  shrinkSchedule,
} from './schedule';

const SCHEDULE = createSchedule(1_000_000, { instalment_count: 4, first_due_date: '2027-02-10' });

describe('createSchedule', () => {
  it('gives the odd kopeck to the first instalment and clamps dates to short months', () => {
    const terms = { instalment_count: 3, first_due_date: '2027-01-31' };

    expect(createSchedule(1_000_000, terms).instalments).toEqual([
      { due_date: '2027-01-31', amount: 333_334 },
      { due_date: '2027-02-28', amount: 333_333 },
      { due_date: '2027-03-31', amount: 333_333 },
    ]);
  });
});

describe('getPlanState', () => {
  it.each([
    [249_999, '2027-02-10'],
    [250_000, '2027-03-10'],
    [1_000_000, null],
  ])('with paid %i has next_due %s', (paid, expectedDate) => {
    expect(getPlanState({ ...SCHEDULE, paid }, '2027-02-01').next_due).toBe(expectedDate);
  });

  it.each([
    ['2027-03-10', 'active'],
    ['2027-03-11', 'overdue'],
  ])('on %s has status %s for next_due 10 March', (today, expectedStatus) => {
    expect(getPlanState({ ...SCHEDULE, paid: 250_000 }, today).status).toBe(expectedStatus);
  });
});

describe('calculateOverdueAmount', () => {
  it('sums the unpaid parts of past instalments', () => {
    expect(calculateOverdueAmount({ ...SCHEDULE, paid: 100_000 }, '2027-04-10')).toBe(400_000);
  });
});

describe('shrinkSchedule', () => {
  it('reduces the last instalments first', () => {
    const { instalments } = shrinkSchedule({ ...SCHEDULE, paid: 250_000 }, 400_000);

    expect(instalments.map(({ amount }) => amount)).toEqual([250_000, 250_000, 150_000]);
  });

  it('does not grow with amount_due', () => {
    expect(shrinkSchedule(SCHEDULE, 1_200_000).total).toBe(1_000_000);
  });
});

describe('rescheduleRemainder', () => {
  it('keeps the paid part before the new instalments', () => {
    const terms = { instalment_count: 2, first_due_date: '2027-06-01' };

    expect(rescheduleRemainder({ ...SCHEDULE, paid: 300_000 }, 700_000, terms).instalments).toEqual(
      [
        { due_date: '2027-02-10', amount: 250_000 },
        { due_date: '2027-03-10', amount: 50_000 },
        { due_date: '2027-06-01', amount: 350_000 },
        { due_date: '2027-07-01', amount: 350_000 },
      ],
    );
  });
});

it('keeps the instalments equal to total through any payments, shrinks and reschedules', () => {
  const terms = { instalment_count: 7, first_due_date: '2027-01-31' };
  const steps = fc.array(
    fc.tuple(
      fc.constantFrom(addSchedulePayment, shrinkSchedule, rescheduleRemainder),
      fc.integer({ min: 7, max: 1_500_000 }),
    ),
  );

  fc.assert(
    fc.property(steps, (changes) => {
      const { instalments, total } = changes.reduce(
        (schedule, [changeSchedule, amount]) => changeSchedule(schedule, amount, terms),
        SCHEDULE,
      );
      expect(sumBy(instalments, ({ amount }) => amount)).toBe(total);
    }),
    { seed: 2027, numRuns: 500 },
  );
});
