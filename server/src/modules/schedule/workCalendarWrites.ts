import type { AbsenceFields, WorkingPattern } from '@domkrat/core/schedule/schemas';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { absences, workingHours } from '../../database/schema/schedule';

export async function setWorkingHours(
  context: TenantWriteContext,
  employeeId: string,
  pattern: WorkingPattern,
): Promise<string> {
  await context.database
    .insert(workingHours)
    .values({ org_id: context.organisation.id, id: employeeId, pattern })
    .onConflictDoUpdate({ target: [workingHours.org_id, workingHours.id], set: { pattern } });
  return employeeId;
}

export async function deleteWorkingHours(
  context: TenantWriteContext,
  employeeId: string,
): Promise<string> {
  await context.database.delete(workingHours).where(matchRow(context, workingHours, employeeId));
  return employeeId;
}

/** Leaves the bookings of the absent employee unchanged. */
export async function setAbsence(
  context: TenantWriteContext,
  id: string,
  fields: AbsenceFields,
): Promise<string> {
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
