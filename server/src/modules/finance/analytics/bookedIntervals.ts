import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { getMinOverlappingStart } from '@domkrat/core/schedule/bookings';
import type { Interval } from '@domkrat/core/schedule/intervals';
import { ACTIVE_BOOKING_STATUSES } from '@domkrat/core/schedule/schemas';
import { and, gt, inArray, lt, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { bookings } from '../../../database/schema/schedule';
import { getRangeInstants } from '../rangeConditions';

const INSTANT_BYTE_COUNT = 8;
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);

/** Converts the output of `timestamptz_send`, 64-bit microseconds since 2000, to epoch ms. */
function readInstant(bytes: Buffer, offset: number): number {
  const microseconds = bytes.readInt32BE(offset) * 2 ** 32 + bytes.readUInt32BE(offset + 4);
  return POSTGRES_EPOCH_MS + microseconds / 1000;
}

function readSortedIntervals(bytes: Buffer): Interval[] {
  return range(0, bytes.length, 2 * INSTANT_BYTE_COUNT)
    .map((offset) => ({
      start: readInstant(bytes, offset),
      end: readInstant(bytes, offset + INSTANT_BYTE_COUNT),
    }))
    .sort((first, second) => first.start - second.start);
}

/** Reads the instants in binary form, since printing a year of them takes longer than the scan. */
export async function listBookedIntervalsByMechanic(
  context: TenantContext,
  dateRange: DateRange,
): Promise<Map<string, Interval[]>> {
  const { mechanic_id, start, end, status } = bookings;
  const instants = getRangeInstants(context, dateRange);

  const rows = await context.database
    .select({
      mechanic_id,
      bytes: sql<Buffer>`string_agg(timestamptz_send(${start}) || timestamptz_send(${end}), '')`,
    })
    .from(bookings)
    .where(
      and(
        matchTenant(context, bookings),
        gt(start, getMinOverlappingStart(instants.start)),
        lt(start, instants.end),
        inArray(status, ACTIVE_BOOKING_STATUSES),
      ),
    )
    .groupBy(mechanic_id);

  return new Map(rows.map((row) => [row.mechanic_id, readSortedIntervals(row.bytes)]));
}
