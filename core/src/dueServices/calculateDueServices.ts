import { clamp, compact, sortBy } from 'es-toolkit';
import type { Service } from '../catalogue/schemas';
import { addDays, addMonths, countDaysBetween, type LocalDate } from '../common/localTime';
import { calculateDailyMileage, listCredibleReadings, type MileageReading } from './dailyMileage';
import type { DueService } from './schemas';

/** Dates a service that has only `interval_km`, until the vehicle's own rate is known. */
const TYPICAL_DAILY_MILEAGE = 40;
const MAX_FORECAST_DAYS = 20 * 365;

export type PeriodicService = Pick<Service, 'id' | 'name' | 'interval_months' | 'interval_km'>;

export interface Visit {
  intakeDate: LocalDate;
  mileage: number | null;
  /** Null for an order that was not handed over, which gives only its mileage. */
  handoverDate: LocalDate | null;
  serviceIds: string[];
}

interface Odometer {
  lastReading: MileageReading | undefined;
  dailyMileage: number | null;
}

export function isPeriodicService(
  service: Partial<Pick<Service, 'interval_months' | 'interval_km' | 'archived'>>,
): boolean {
  return !service.archived && !!(service.interval_months ?? service.interval_km);
}

/** Counts from the last reading when it is later than the service. */
function forecastDateByMileage(
  { interval_km, interval_months }: PeriodicService,
  { performed_date, due_mileage }: Pick<DueService, 'performed_date' | 'due_mileage'>,
  { lastReading, dailyMileage }: Odometer,
): LocalDate | null {
  if (interval_km === null || (dailyMileage === null && interval_months !== null)) {
    return null;
  }

  const rate = dailyMileage ?? TYPICAL_DAILY_MILEAGE;
  const dayCount =
    due_mileage !== null && lastReading && lastReading.date > performed_date
      ? countDaysBetween(performed_date, lastReading.date) +
        (due_mileage - lastReading.mileage) / rate
      : interval_km / rate;

  return addDays(performed_date, clamp(Math.round(dayCount), 1, MAX_FORECAST_DAYS));
}

/** Returns a row for each of `services` that the vehicle has had, earliest `due_date` first. */
export function calculateDueServices(
  services: readonly PeriodicService[],
  visits: readonly Visit[],
): DueService[] {
  const readings = listCredibleReadings(
    visits.flatMap((visit) =>
      visit.mileage ? { visit, date: visit.intakeDate, mileage: visit.mileage } : [],
    ),
  );
  const odometer = { lastReading: readings.at(-1), dailyMileage: calculateDailyMileage(readings) };
  const handovers = sortBy(
    visits.flatMap((visit) => (visit.handoverDate ? { visit, date: visit.handoverDate } : [])),
    ['date'],
  );

  const dueServices = services.flatMap((service) => {
    const { id, name, interval_months, interval_km } = service;
    const handover = handovers.filter(({ visit }) => visit.serviceIds.includes(id)).at(-1);
    if (!handover) {
      return [];
    }

    const reading = readings.find(({ visit }) => visit === handover.visit);
    const lastService = {
      performed_date: handover.date,
      due_mileage: reading && interval_km !== null ? reading.mileage + interval_km : null,
    };
    const [due_date] = compact([
      interval_months !== null && addMonths(handover.date, interval_months),
      forecastDateByMileage(service, lastService, odometer),
    ]).sort();

    return due_date ? { service_id: id, name, ...lastService, due_date } : [];
  });

  return sortBy(dueServices, ['due_date', 'name']);
}
