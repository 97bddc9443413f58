import { randomUUID } from 'node:crypto';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { EmployeeContext, TenantContext, TenantWriteContext } from '../../context';
import { matchAny, matchRow, matchTenant } from '../../database/conditions';
import type { Database } from '../../database/connection';
import {
  deviceSessions,
  signIns,
  type DeviceSessionRow,
  type SignInRow,
} from '../../database/schema/auth';
import type { EmployeeRow } from '../../database/schema/employees';
import { AuthenticationError } from '../../errors';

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

/** Returns the sign-in of the caller's session. Inside a transaction, it stays locked. */
export async function getSignIn(context: EmployeeContext): Promise<SignInRow> {
  const [signIn] = await context.database
    .select(getTableColumns(signIns))
    .from(deviceSessions)
    .innerJoin(signIns, eq(signIns.id, deviceSessions.sign_in_id))
    .where(matchRow(context, deviceSessions, context.sessionId))
    .for('no key update', { of: signIns });

  if (!signIn) {
    throw new AuthenticationError('unauthenticated', `Session ${context.sessionId} is revoked`);
  }
  return signIn;
}

/** Returns the session of `employee` in the sign-in, and inserts it on first use. */
export async function ensureDeviceSession(
  database: Database,
  employee: Pick<EmployeeRow, 'org_id' | 'id'>,
  device: Pick<DeviceSessionRow, 'sign_in_id' | 'device_name' | 'app_version'>,
  now: string,
): Promise<DeviceSessionRow> {
  const { sign_in_id, device_name, app_version } = device;
  const [existingSession] = await database
    .select()
    .from(deviceSessions)
    .where(
      and(
        eq(deviceSessions.sign_in_id, sign_in_id),
        eq(deviceSessions.org_id, employee.org_id),
        eq(deviceSessions.employee_id, employee.id),
      ),
    );
  if (existingSession) {
    return existingSession;
  }

  const session = {
    org_id: employee.org_id,
    id: randomUUID(),
    employee_id: employee.id,
    sign_in_id,
    device_name,
    app_version,
    push_token: null,
    created_at: now,
    refreshed_at: now,
  };
  await database.insert(deviceSessions).values(session);
  return session;
}

/** Ends the sign-in's sessions in every organisation. */
export async function deleteSignIn(database: Database, signInId: string): Promise<void> {
  await database.delete(signIns).where(eq(signIns.id, signInId));
}

/** The phones keep their sessions in other organisations, but cannot switch back to this one. */
async function revokeSessions(
  context: TenantWriteContext,
  condition: SQL | undefined,
): Promise<DeviceSessionRow[]> {
  const sessions = await context.database.delete(deviceSessions).where(condition).returning();

  const signInIds = sessions.map((session) => session.sign_in_id);
  await context.database
    .update(signIns)
    .set({ revoked_org_ids: sql`revoked_org_ids || to_jsonb(${context.organisation.id}::text)` })
    .where(matchAny(signIns.id, signInIds));
  return sessions;
}

/** Returns the deleted session, or undefined when the employee has none with `sessionId`. */
export async function deleteDeviceSession(
  context: TenantWriteContext,
  employeeId: string,
  sessionId: string,
): Promise<DeviceSessionRow | undefined> {
  const [session] = await revokeSessions(
    context,
    and(matchEmployeeSessions(context, employeeId), eq(deviceSessions.id, sessionId)),
  );
  return session;
}

export async function deleteAllDeviceSessions(
  context: TenantWriteContext,
  employeeId: string,
): Promise<void> {
  await revokeSessions(context, matchEmployeeSessions(context, employeeId));
}
