import type { AbsenceFields, WorkingHoursInput } from '@domkrat/core/schedule/schemas';
import { endPeriods, startPeriod } from '@domkrat/core/schedule/workingPeriods';
import { and, eq, gte, lte, ne } from 'drizzle-orm';
import { getToday, type TenantWriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { findRowById } from '../../database/rowsById';
import { absences, workingHours } from '../../database/schema/schedule';

export async function setWorkingHours(
  context: TenantWriteContext,
  employeeId: string,
  { pattern, start_date = getToday(context) }: WorkingHoursInput,
): Promise<string> {
  const storedHours = await findRowById(context, workingHours, employeeId);
  const history = startPeriod(storedHours, pattern, start_date);

  await context.database
    .insert(workingHours)
    .values({ ...history, org_id: context.organisation.id, id: employeeId })
    .onConflictDoUpdate({ target: [workingHours.org_id, workingHours.id], set: history });
  return employeeId;
}

/** Keeps the hours of past dates. */
export async function deleteWorkingHours(
  context: TenantWriteContext,
  employeeId: string,
): Promise<string> {
  const storedHours = await findRowById(context, workingHours, employeeId);
  const history = endPeriods(storedHours, getToday(context));
  const condition = matchRow(context, workingHours, employeeId);

  if (history) {
    await context.database.update(workingHours).set(history).where(condition);
  } else {
    await context.database.delete(workingHours).where(condition);
  }
  return employeeId;
}

/** Absorbs the employee's absences that overlap it, and leaves their bookings unchanged. */
export async function setAbsence(
  context: TenantWriteContext,
  id: string,
  input: AbsenceFields,
): Promise<string> {
  const absorbedAbsences = await context.database
    .delete(absences)
    .where(
      and(
        matchTenant(context, absences),
        eq(absences.employee_id, input.employee_id),
        ne(absences.id, id),
        gte(absences.end_date, input.start_date),
        lte(absences.start_date, input.end_date),
      ),
    )
    .returning();

  const fields = { ...input };
  for (const { start_date, end_date } of absorbedAbsences) {
    if (start_date < fields.start_date) fields.start_date = start_date;
    if (end_date > fields.end_date) fields.end_date = end_date;
  }

  await context.database
    .insert(absences)
    .values({ ...fields, org_id: context.organisation.id, id })
    .onConflictDoUpdate({ target: [absences.org_id, absences.id], set: fields });
  return id;
}

export async function deleteAbsence(context: TenantWriteContext, id: string): Promise<string> {
  await context.database.delete(absences).where(matchRow(context, absences, id));
  return id;
}
