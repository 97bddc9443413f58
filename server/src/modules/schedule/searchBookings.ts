import type { ListResponse } from '@domkrat/core/api/envelope';
import { buildQueryPatterns } from '@domkrat/core/common/search';
import type { BookingSearchQuery } from '@domkrat/core/schedule/schemas';
import { and, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { matchAny, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { bookings, type BookingRow } from '../../database/schema/schedule';
import { redactCallerPhone } from './redactCallerPhone';

/** A phone that the employee may not see is not searched, since matches would disclose it. */
function matchCaller(context: EmployeeContext, text: string): SQL | undefined {
  const patterns = buildQueryPatterns(text);
  if (patterns.length === 0) {
    return sql`false`;
  }

  const phone = context.permissions.has('clients.view_contacts') ? bookings.contact_phone : sql`''`;
  const callerText = sql`concat_ws('/', ${bookings.contact_name}, ${bookings.vehicle_name}, ${phone})`;
  return and(isNull(bookings.client_id), sql`${callerText} ~ all(${sql.param(patterns)})`);
}

/** Returns the matching bookings of every status and age, latest first. */
export async function searchBookings(
  context: EmployeeContext,
  query: BookingSearchQuery,
): Promise<ListResponse<BookingRow>> {
  const pagination = createPagination(query, bookings.start, bookings.id);
  const searchCondition = or(
    matchCaller(context, query.search_text),
    query.search_client_ids && matchAny(bookings.client_id, query.search_client_ids),
    query.search_vehicle_ids && matchAny(bookings.vehicle_id, query.search_vehicle_ids),
  );

  const rows = await context.database
    .select()
    .from(bookings)
    .where(and(matchTenant(context, bookings), searchCondition, pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(rows.map((row) => redactCallerPhone(context, row)));
}
