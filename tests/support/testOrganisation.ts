import {
  createDevOrganisation,
  generatePhone,
  type DevOrganisationOptions,
} from '@domkrat/dev/createDevOrganisation';
import { createDeviceSession } from '@domkrat/server/modules/auth/createDeviceSession';
import { getEmployeeForSignIn } from '@domkrat/server/modules/auth/signInAccess';
import { insertEmployee } from '@domkrat/server/modules/employees/insertEmployee';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { createTestClient } from './testClient';
import type { TestServer } from './testServer';

/** Returns what `signIn` does, without the two requests that exchange a verification code. */
export async function createTestSession({ services, apiUrl }: TestServer, login: string) {
  const employee = await getEmployeeForSignIn(services.database, login);
  const tokens = await createDeviceSession(services, employee, {
    login,
    device_name: '',
    app_version: '',
  });

  return { ...createTestClient(apiUrl, tokens.access_token), id: employee.id, login, tokens };
}

/** Creates an empty organisation with a signed-in employee of each role. */
export async function createTestOrganisation(server: TestServer, options?: DevOrganisationOptions) {
  const { org_id, employees } = await createDevOrganisation(server, options);

  return {
    orgId: org_id,
    director: await createTestSession(server, employees.director.phone),
    admin: await createTestSession(server, employees.admin.phone),
    mechanic: await createTestSession(server, employees.mechanic.phone),
    cashier: await createTestSession(server, employees.cashier.phone),
  };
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
