import { randomInt } from 'node:crypto';
import type { Role } from '@domkrat/core/employees/permissions';
import { insertEmployee } from '@domkrat/server/modules/employees/insertEmployee';
import { createOrganisation } from '@domkrat/server/modules/onboarding/createOrganisation';
import type { Services } from '@domkrat/server/services';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import type { Emulator } from './emulators/emulator';
import type { Emulators } from './emulators/startEmulators';

const EMPLOYEE_NAMES: Record<Role, string> = {
  director: 'Виктор Лебедев',
  admin: 'Анна Соколова',
  mechanic: 'Сергей Козлов',
  cashier: 'Ольга Миронова',
};

export interface DevOrganisationOptions {
  name?: string;
  time_zone?: string;
  /** The default is a random phone. */
  getLogins?: (role: Role) => { phone: string; email?: string };
}

export interface DevEmployee {
  id: string;
  phone: string;
}

export interface DevOrganisation {
  org_id: string;
  fiscal_register_url?: string;
  employees: Record<Role, DevEmployee>;
}

interface Dependencies {
  services: Services;
  emulators: Partial<Emulators>;
}

export function generatePhone(): string {
  return `+79${randomInt(100_000_000, 400_000_000)}`;
}

export async function connectEmulators(
  { services, emulators }: Dependencies,
  orgId: string,
): Promise<Pick<DevOrganisation, 'fiscal_register_url'>> {
  const addresses = {};
  for (const emulator of Object.values<Emulator>(emulators)) {
    Object.assign(addresses, await emulator.connectOrganisation(services, orgId));
  }
  return addresses;
}

/** Creates an empty organisation with one employee per role, connected to the emulators. */
export async function createDevOrganisation(
  dependencies: Dependencies,
  {
    name = 'Новый автосервис',
    time_zone = 'Europe/Moscow',
    getLogins = () => ({ phone: generatePhone() }),
  }: DevOrganisationOptions = {},
): Promise<DevOrganisation> {
  const director = { name: EMPLOYEE_NAMES.director, ...getLogins('director') };
  const { org_id, director_id } = await createOrganisation(dependencies.services, {
    name,
    time_zone,
    director,
  });

  const employees = await runTenantWrite(dependencies.services, org_id, async (context) => {
    async function createEmployee(role: Role): Promise<DevEmployee> {
      const logins = getLogins(role);
      const id = await insertEmployee(context, { role, name: EMPLOYEE_NAMES[role], ...logins });
      return { id, phone: logins.phone };
    }

    return {
      director: { id: director_id, phone: director.phone },
      admin: await createEmployee('admin'),
      mechanic: await createEmployee('mechanic'),
      cashier: await createEmployee('cashier'),
    };
  });

  return { org_id, ...(await connectEmulators(dependencies, org_id)), employees };
}
