import { maxBy, sortBy } from 'es-toolkit';
import { countDaysBetween, type LocalDate } from '../common/localTime';

const MAX_DAILY_MILEAGE = 1000;
/** Over a shorter period, one journey decides the rate. */
const MIN_PERIOD_DAYS = 14;
const MAX_PERIOD_COUNT = 7;

export interface MileageReading {
  date: LocalDate;
  mileage: number;
}

function canFollowReading(earlier: MileageReading, later: MileageReading): boolean {
  const distance = later.mileage - earlier.mileage;
  const dayCount = countDaysBetween(earlier.date, later.date) + 1;
  return distance >= 0 && distance <= dayCount * MAX_DAILY_MILEAGE;
}

/** Returns the longest sequence of `readings` that one odometer can show, oldest first. */
export function listCredibleReadings<Reading extends MileageReading>(
  readings: readonly Reading[],
): Reading[] {
  // Newest first, so that the later of two equally long sequences wins.
  const sequences: { last: Reading; readings: Reading[] }[] = [];
  const findLongest = (candidates: typeof sequences): Reading[] =>
    maxBy(candidates, (sequence) => sequence.readings.length)?.readings ?? [];

  for (const reading of sortBy(readings, ['date', 'mileage'])) {
    const prefix = findLongest(sequences.filter(({ last }) => canFollowReading(last, reading)));
    sequences.unshift({ last: reading, readings: [...prefix, reading] });
  }

  const longestSequence = findLongest(sequences);
  const areAllContradictory = readings.length > 1 && longestSequence.length === 1;
  return areAllContradictory ? [] : longestSequence;
}

/**
 * Returns the lower median of the kilometres a day between recent `readings`, which are sorted by
 * date. Unlike a mean, it ignores a wrong reading that is still possible.
 */
export function calculateDailyMileage(readings: readonly MileageReading[]): number | null {
  const rates = readings
    .flatMap((start) => {
      const end = readings.find(
        ({ date }) => countDaysBetween(start.date, date) >= MIN_PERIOD_DAYS,
      );
      return end && end.mileage > start.mileage
        ? (end.mileage - start.mileage) / countDaysBetween(start.date, end.date)
        : [];
    })
    .slice(-MAX_PERIOD_COUNT)
    .sort((first, second) => first - second);

  return rates[Math.floor((rates.length - 1) / 2)] ?? null;
}
