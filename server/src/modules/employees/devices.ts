import type { DeviceSession } from '@domkrat/core/employees/schemas';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { EmployeeContext, TenantContext, WriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { deviceSessions } from '../../database/schema/auth';
import { NotFoundError } from '../../errors';
import { assertEmployeeManageable } from './accessChecks';
import { getEmployeeRow } from './queries';

function matchEmployeeDevices(context: TenantContext, employeeId: string): SQL | undefined {
  return and(matchTenant(context, deviceSessions), eq(deviceSessions.employee_id, employeeId));
}

export async function listDevices(
  context: EmployeeContext,
  employeeId: string,
): Promise<DeviceSession[]> {
  const employee = await getEmployeeRow(context, employeeId);
  const sessions = await context.database
    .select()
    .from(deviceSessions)
    .where(matchEmployeeDevices(context, employee.id))
    .orderBy(desc(deviceSessions.refreshed_at));

  return sessions.map((session) => ({ ...session, is_current: session.id === context.sessionId }));
}

export async function signOutDevice(
  context: WriteContext,
  employeeId: string,
  sessionId: string,
): Promise<string> {
  const employee = await getEmployeeRow(context, employeeId);
  assertEmployeeManageable(context, employee);

  const [session] = await context.database
    .delete(deviceSessions)
    .where(and(matchEmployeeDevices(context, employeeId), eq(deviceSessions.id, sessionId)))
    .returning();
  if (!session) {
    throw new NotFoundError('Device session', sessionId);
  }

  context.auditEvents.push({
    action: 'device.signed_out',
    entity_id: sessionId,
    details: { name: employee.name, device_name: session.device_name },
  });
  return sessionId;
}

export async function signOutAllDevices(context: WriteContext, employeeId: string): Promise<void> {
  await context.database.delete(deviceSessions).where(matchEmployeeDevices(context, employeeId));
}
