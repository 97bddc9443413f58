import { randomUUID } from 'node:crypto';
import {
  createDevOrganisation,
  generatePhone,
  type DevEmployee,
  type DevOrganisationOptions,
} from '@domkrat/dev/createDevOrganisation';
import { deviceSessions, signIns } from '@domkrat/server/database/schema/auth';
import { createDeviceSession } from '@domkrat/server/modules/auth/createDeviceSession';
import { issueTokenPair } from '@domkrat/server/modules/auth/credentials';
import { saveLastUsedOrganisation } from '@domkrat/server/modules/auth/memberships';
import { getEmployeeForSignIn } from '@domkrat/server/modules/auth/signInAccess';
import { insertEmployee } from '@domkrat/server/modules/employees/insertEmployee';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { buildTestEmployee, type TestEmployee } from './testClient';
import type { TestServer } from './testServer';

/** Returns what `signIn` does, without the two requests that exchange a verification code. */
export async function createTestSession({ services, apiUrl }: TestServer, login: string) {
  const employee = await getEmployeeForSignIn(services.database, login);
  const tokens = await createDeviceSession(services, employee, {
    login,
    device_name: '',
    app_version: '',
  });

  return buildTestEmployee(apiUrl, login, tokens);
}

/** Like `createTestSession` for each of `employees`, with fewer than half of the statements. */
async function insertSessions(
  { services, apiUrl }: TestServer,
  org_id: string,
  employees: DevEmployee[],
) {
  const { database, clock } = services;
  const now = clock.now().toISOString();
  const sessions = employees.map(({ id, phone }) => ({
    org_id,
    id: randomUUID(),
    employee_id: id,
    sign_in_id: randomUUID(),
    login: phone,
    device_name: '',
    app_version: '',
    created_at: now,
    refreshed_at: now,
  }));
  await database
    .insert(signIns)
    .values(sessions.map(({ sign_in_id, login }) => ({ id: sign_in_id, login })));
  await database.insert(deviceSessions).values(sessions);

  const testEmployees: TestEmployee[] = [];
  for (const session of sessions) {
    await saveLastUsedOrganisation(database, session.login, org_id);
    const tokens = await issueTokenPair(database, session, { issued_at: now });
    testEmployees.push(buildTestEmployee(apiUrl, session.login, tokens));
  }
  return testEmployees;
}

/** Creates an empty organisation with a signed-in employee of each role and all of `server.emulators`. */
export async function createConnectedOrganisation(
  server: TestServer,
  options?: DevOrganisationOptions,
) {
  const { org_id, employees } = await createDevOrganisation(server, options);
  const [director, admin, mechanic, cashier] = await insertSessions(server, org_id, [
    employees.director,
    employees.admin,
    employees.mechanic,
    employees.cashier,
  ]);

  return { orgId: org_id, director, admin, mechanic, cashier };
}

/** Like `createConnectedOrganisation`, with a fiscal register but no messengers or telephony. */
export function createTestOrganisation(server: TestServer, options?: DevOrganisationOptions) {
  const { fiscalRegister } = server.emulators;
  return createConnectedOrganisation({ ...server, emulators: { fiscalRegister } }, options);
}

export type TestOrganisation = Awaited<ReturnType<typeof createTestOrganisation>>;

/** Adds an employee, a mechanic by default, and signs them in. */
export async function createTestEmployee(server: TestServer, orgId: string, fields = {}) {
  const phone = generatePhone();
  await runTenantWrite(server.services, orgId, (context) =>
    insertEmployee(context, { name: 'Артём Морозов', role: 'mechanic', phone, ...fields }),
  );

  return createTestSession(server, phone);
}
