import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import { addDays, getDayStart, type LocalDate } from '@domkrat/core/common/localTime';
import { getMinOverlappingStart } from '@domkrat/core/schedule/bookings';
import type { Schedule, WorkCalendar } from '@domkrat/core/schedule/workingHours';
import { and, eq, gt, gte, lt, lte, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { definePreparedQuery } from '../../database/connection';
import { defineRowsByIdQuery } from '../../database/defineRowsByIdQuery';
import { createPagination } from '../../database/pagination';
import {
  absences,
  bays,
  bookings,
  workingHours,
  type BayRow,
  type BookingRow,
} from '../../database/schema/schedule';
import { NotFoundError } from '../../errors';
import { getClient } from '../clients/queries';

const prepareOverlapSelect = definePreparedQuery((database) =>
  database
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.org_id, sql.placeholder('orgId')),
        // Implied by the maximum duration; it bounds the scan of the index on `start`.
        gt(bookings.start, sql.placeholder('minStart')),
        lt(bookings.start, sql.placeholder('end')),
        gt(bookings.end, sql.placeholder('start')),
      ),
    )
    .orderBy(bookings.start)
    .prepare('select_overlapping_bookings'),
);

/** Returns the bookings of every status that overlap the interval, sorted by `start`. */
export function listOverlappingBookings(
  context: TenantContext,
  { start, end }: { start: string; end: string },
): Promise<BookingRow[]> {
  return prepareOverlapSelect(context.database).execute({
    orgId: context.organisation.id,
    minStart: getMinOverlappingStart(start),
    start,
    end,
  });
}

/** Both dates are inclusive. */
export function listBookingsByDates(
  context: TenantContext,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<BookingRow[]> {
  const timeZone = context.organisation.time_zone;

  return listOverlappingBookings(context, {
    start: getDayStart(startDate, timeZone).toISOString(),
    end: getDayStart(addDays(endDate, 1), timeZone).toISOString(),
  });
}

export async function listClientBookings(
  context: TenantContext,
  clientId: string,
  query: PageQuery,
): Promise<ListResponse<BookingRow>> {
  await getClient(context, clientId);

  const pagination = createPagination(query, bookings.start, bookings.id);
  const rows = await context.database
    .select()
    .from(bookings)
    .where(
      and(matchTenant(context, bookings), eq(bookings.client_id, clientId), pagination.condition),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(rows);
}

export const listBookingsByIds = defineRowsByIdQuery(bookings);

export async function getBooking(context: TenantContext, id: string): Promise<BookingRow> {
  const [booking] = await listBookingsByIds(context, [id]);

  if (!booking) {
    throw new NotFoundError('Booking', id);
  }
  return booking;
}

export const listBaysByIds = defineRowsByIdQuery(bays);

export async function getBay(context: TenantContext, id: string): Promise<BayRow> {
  const [bay] = await listBaysByIds(context, [id]);

  if (!bay) {
    throw new NotFoundError('Bay', id);
  }
  return bay;
}

export const listWorkingHoursByIds = defineRowsByIdQuery(workingHours);

export const listAbsencesByIds = defineRowsByIdQuery(absences);

/** Loads all working hours, and the absences from `startDate` through `endDate`. */
export async function loadWorkCalendar(
  context: TenantContext,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<WorkCalendar> {
  const { database, organisation } = context;

  return {
    timeZone: organisation.time_zone,
    workingHours: await database
      .select()
      .from(workingHours)
      .where(matchTenant(context, workingHours)),
    absences: await database
      .select()
      .from(absences)
      .where(
        and(
          matchTenant(context, absences),
          gte(absences.end_date, startDate),
          lte(absences.start_date, endDate),
        ),
      ),
  };
}

/** Loads the input of `findFreeSlots` and `calculateWorkload`. Both dates are inclusive. */
export async function loadSchedule(
  context: TenantContext,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<Schedule> {
  return {
    ...(await loadWorkCalendar(context, startDate, endDate)),
    bookings: await listBookingsByDates(context, startDate, endDate),
  };
}
