import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import { addDays, getDayStart, type LocalDate } from '@domkrat/core/common/localTime';
import { getMinOverlappingStart } from '@domkrat/core/schedule/bookings';
import { listJobParts } from '@domkrat/core/schedule/jobs';
import type { Schedule, WorkCalendar } from '@domkrat/core/schedule/workingHours';
import { and, eq, gt, gte, lt, lte, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { getRowById } from '../../database/rowsById';
import { clients } from '../../database/schema/clients';
import {
  absences,
  bays,
  bookings,
  workingHours,
  type BayRow,
  type BookingRow,
} from '../../database/schema/schedule';

function matchOverlappingBookings(
  context: TenantContext,
  { start, end }: { start: string; end: string },
): SQL | undefined {
  return and(
    matchTenant(context, bookings),
    // Implied by the maximum duration; it bounds the scan of the index on `start`.
    gt(bookings.start, getMinOverlappingStart(start)),
    lt(bookings.start, end),
    gt(bookings.end, start),
  );
}

/** Both dates are inclusive. */
function getDatesInterval(
  { organisation }: TenantContext,
  startDate: LocalDate,
  endDate: LocalDate,
): { start: string; end: string } {
  return {
    start: getDayStart(startDate, organisation.time_zone).toISOString(),
    end: getDayStart(addDays(endDate, 1), organisation.time_zone).toISOString(),
  };
}

/** Returns the bookings of every status that overlap the interval, sorted by `start`. */
export function listOverlappingBookings(
  context: TenantContext,
  interval: { start: string; end: string },
): Promise<BookingRow[]> {
  return context.database
    .select()
    .from(bookings)
    .where(matchOverlappingBookings(context, interval))
    .orderBy(bookings.start);
}

/** Both dates are inclusive. */
export function listBookingsByDates(
  context: TenantContext,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<BookingRow[]> {
  return listOverlappingBookings(context, getDatesInterval(context, startDate, endDate));
}

export async function listClientBookings(
  context: TenantContext,
  clientId: string,
  query: PageQuery,
): Promise<ListResponse<BookingRow>> {
  await getRowById(context, clients, clientId);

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

export function getBooking(context: TenantContext, id: string): Promise<BookingRow> {
  return getRowById(context, bookings, id);
}

export async function loadJobParts(
  context: TenantContext,
  booking: BookingRow,
): Promise<BookingRow[]> {
  if (booking.booking_group_id === null) {
    return [booking];
  }

  const rows = await context.database
    .select()
    .from(bookings)
    .where(
      and(matchTenant(context, bookings), eq(bookings.booking_group_id, booking.booking_group_id)),
    );
  return listJobParts(rows, booking);
}

export function getBay(context: TenantContext, id: string): Promise<BayRow> {
  return getRowById(context, bays, id);
}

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
  const { id, mechanic_id, bay_id, start, end, status } = bookings;
  const calendar = await loadWorkCalendar(context, startDate, endDate);
  const bookedSlots = await context.database
    .select({ id, mechanic_id, bay_id, start, end, status })
    .from(bookings)
    .where(matchOverlappingBookings(context, getDatesInterval(context, startDate, endDate)))
    .orderBy(start);

  return { ...calendar, bookings: bookedSlots };
}
