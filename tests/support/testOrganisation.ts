import {
  createDevOrganisation,
  generatePhone,
  type DevOrganisationOptions,
} from '@domkrat/dev/createDevOrganisation';
import { insertEmployee } from '@domkrat/server/modules/employees/insertEmployee';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { signIn } from './testClient';
import type { TestServer } from './testServer';

/** Creates an empty organisation with a signed-in employee of each role. */
export async function createTestOrganisation(server: TestServer, options?: DevOrganisationOptions) {
  const { org_id, employees } = await createDevOrganisation(server, options);

  return {
    orgId: org_id,
    director: await signIn(server, employees.director.phone),
    admin: await signIn(server, employees.admin.phone),
    mechanic: await signIn(server, employees.mechanic.phone),
    cashier: await signIn(server, employees.cashier.phone),
  };
}

export type TestOrganisation = Awaited<ReturnType<typeof createTestOrganisation>>;

/** Adds an employee, a mechanic by default, and signs them in. */
export async function createTestEmployee(server: TestServer, orgId: string, fields = {}) {
  const phone = generatePhone();
  await runTenantWrite(server.services, orgId, (context) =>
    insertEmployee(context, { name: 'Артём Морозов', role: 'mechanic', phone, ...fields }),
  );

  return signIn(server, phone);
}
