import { addMonths, type LocalDate } from '@domkrat/core/common/localTime';
import type { TyreSet, TyreSetFields } from '@domkrat/core/tyreStorage/schemas';
import { resizeTreadDepths } from './tyreSetFormSchema';

export const SEASON_MONTH_COUNT = 6;
const DEFAULT_TYRE_COUNT = 4;
const WINTER_SET_INTAKE_MONTHS = [3, 4, 5, 6, 7, 8];

export function isStorageFee({ name }: { name: string }): boolean {
  return /(^|\s)хранени/i.test(name);
}

/** At a seasonal change, the incoming set usually has the size and takes the location of the released one. */
export function buildIntakeFields(
  previousSet: TyreSet | undefined,
  today: LocalDate,
): TyreSetFields {
  const month = Number(today.split('-')[1]);

  return {
    season: WINTER_SET_INTAKE_MONTHS.includes(month) ? 'winter' : 'summer',
    size: previousSet?.size ?? '',
    brand: '',
    tyre_count: DEFAULT_TYRE_COUNT,
    has_rims: previousSet?.has_rims ?? false,
    tread_depths: resizeTreadDepths([], DEFAULT_TYRE_COUNT),
    photos: [],
    location: previousSet?.status === 'released' ? previousSet.location : '',
    end_date: addMonths(today, SEASON_MONTH_COUNT),
    notes: '',
  };
}
