import { getLocalDate, type LocalDate } from '@domkrat/core/common/localTime';
import type { Slot } from '@domkrat/core/schedule/schemas';
import { findExactSlot } from '@domkrat/core/schedule/slotSuggestions';
import {
  isBookableEmployee,
  type BookableSchedule,
  type MechanicCalendar,
  type WorkCalendar,
} from '@domkrat/core/schedule/workingHours';
import { and, not } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { employees } from '../../database/schema/employees';
import { bays } from '../../database/schema/schedule';
import { loadSchedule, loadWorkCalendar } from './queries';

async function listBookableEmployeeIds(
  context: TenantContext,
  calendar: WorkCalendar,
): Promise<string[]> {
  const rows = await context.database
    .select({ id: employees.id, role: employees.role, active: employees.active })
    .from(employees)
    .where(matchTenant(context, employees))
    .orderBy(employees.name);

  return rows.filter((row) => isBookableEmployee(calendar, row)).map(({ id }) => id);
}

export async function loadMechanicCalendar(
  context: TenantContext,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<MechanicCalendar> {
  const calendar = await loadWorkCalendar(context, startDate, endDate);

  return { ...calendar, mechanicIds: await listBookableEmployeeIds(context, calendar) };
}

export async function loadBookableSchedule(
  context: TenantContext,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<BookableSchedule> {
  const schedule = await loadSchedule(context, startDate, endDate);
  const bayRows = await context.database
    .select({ id: bays.id })
    .from(bays)
    .where(and(matchTenant(context, bays), not(bays.archived)))
    .orderBy(bays.name);

  return {
    ...schedule,
    mechanicIds: await listBookableEmployeeIds(context, schedule),
    bayIds: bayRows.map(({ id }) => id),
  };
}

/**
 * Returns a working mechanic and a bay that are free from `start`, if there are any. Inside a write
 * the result stays valid until the commit.
 */
export async function findFreeSlotAt(
  context: TenantContext,
  start: string,
  durationMinutes: number,
): Promise<Slot | undefined> {
  const date = getLocalDate(start, context.organisation.time_zone);
  const schedule = await loadBookableSchedule(context, date, date);

  return findExactSlot(schedule, {
    durationMinutes,
    earliestStart: Date.parse(start),
    mechanicIds: schedule.mechanicIds,
    bayIds: schedule.bayIds,
  });
}
