import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { deviceSessions } from '../../database/schema/auth';

type DeviceSessionRow = typeof deviceSessions.$inferSelect;

function matchEmployeeSessions(context: TenantContext, employeeId: string): SQL | undefined {
  return and(matchTenant(context, deviceSessions), eq(deviceSessions.employee_id, employeeId));
}

/** Returns the most recently used sessions first. */
export function listDeviceSessions(
  context: TenantContext,
  employeeId: string,
): Promise<DeviceSessionRow[]> {
  return context.database
    .select()
    .from(deviceSessions)
    .where(matchEmployeeSessions(context, employeeId))
    .orderBy(desc(deviceSessions.refreshed_at));
}

/** Returns the deleted session, or undefined when the employee has none with `sessionId`. */
export async function deleteDeviceSession(
  context: TenantWriteContext,
  employeeId: string,
  sessionId: string,
): Promise<DeviceSessionRow | undefined> {
  const [session] = await context.database
    .delete(deviceSessions)
    .where(and(matchEmployeeSessions(context, employeeId), eq(deviceSessions.id, sessionId)))
    .returning();
  return session;
}

export async function deleteAllDeviceSessions(
  context: TenantWriteContext,
  employeeId: string,
): Promise<void> {
  await context.database.delete(deviceSessions).where(matchEmployeeSessions(context, employeeId));
}
