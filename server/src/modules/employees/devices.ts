import type { DeviceSession } from '@domkrat/core/employees/schemas';
import type { EmployeeContext, WriteContext } from '../../context';
import { NotFoundError } from '../../errors';
import { deleteDeviceSession, listDeviceSessions } from '../auth/deviceSessions';
import { assertEmployeeManageable } from './accessChecks';
import { getEmployeeRow } from './queries';

export async function listDevices(
  context: EmployeeContext,
  employeeId: string,
): Promise<DeviceSession[]> {
  const employee = await getEmployeeRow(context, employeeId);
  const sessions = await listDeviceSessions(context, employee.id);

  return sessions.map((session) => ({ ...session, is_current: session.id === context.sessionId }));
}

export async function signOutDevice(
  context: WriteContext,
  employeeId: string,
  sessionId: string,
): Promise<string> {
  const employee = await getEmployeeRow(context, employeeId);
  assertEmployeeManageable(context, employee);

  const session = await deleteDeviceSession(context, employeeId, sessionId);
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
