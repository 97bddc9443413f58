import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import { addDays } from '@domkrat/core/common/localTime';
import { REMINDER_LEAD_DAYS, type DueVehicle } from '@domkrat/core/dueServices/schemas';
import { and, between, eq, lte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { getToday, type TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { dueServices } from '../../database/schema/dueServices';
import { listInvitationDates, listServicesDueBetween } from './queries';

const MAX_OVERDUE_DAYS = 365;

/** Lists each vehicle once, at its latest due date in the period, latest first. */
export async function listVehiclesWithDueServices(
  context: TenantContext,
  query: PageQuery,
): Promise<ListResponse<DueVehicle>> {
  const startDate = addDays(getToday(context), -MAX_OVERDUE_DAYS);
  const endDate = addDays(getToday(context), REMINDER_LEAD_DAYS);
  const pagination = createPagination(query, dueServices.due_date, dueServices.vehicle_id);

  const later = alias(dueServices, 'later');
  const laterServices = context.database
    .select({ id: later.id })
    .from(later)
    .where(
      and(
        matchTenant(context, later),
        eq(later.vehicle_id, dueServices.vehicle_id),
        lte(later.due_date, endDate),
        sql`(${later.due_date}, ${later.id}) > (${dueServices.due_date}, ${dueServices.id})`,
      ),
    );
  const condition = and(
    between(dueServices.due_date, startDate, endDate),
    notExists(laterServices),
    pagination.condition,
  );
  const page = pagination.buildPage(await listInvitationDates(context, condition, pagination));

  const vehicleIds = page.data.map((row) => row.vehicle_id);
  const services = await listServicesDueBetween(context, vehicleIds, startDate, endDate);
  const jobs = services.map((service) => ({ ...service, date: service.due_date }));

  return {
    ...page,
    data: vehicleIds.map((id) => ({ id, jobs: jobs.filter((job) => job.vehicle_id === id) })),
  };
}
