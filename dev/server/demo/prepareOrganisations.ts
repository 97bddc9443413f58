import { getLocalDate } from '@domkrat/core/common/localTime';
import { matchTenant } from '@domkrat/server/database/conditions';
import { employees } from '@domkrat/server/database/schema/employees';
import { organisations } from '@domkrat/server/database/schema/organisations';
import { listMemberships } from '@domkrat/server/modules/auth/memberships';
import type { Services } from '@domkrat/server/services';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { eq } from 'drizzle-orm';
import { connectEmulators, createDevOrganisation } from '../createDevOrganisation';
import type { DevServer } from '../startDevServer';
import { getDemoShopLogins, getEmptyShopLogins } from '../testLogins';
import type { DemoStatus } from './demoStatus';
import { TIME_ZONE } from './demoTime';
import { seedDemoShop } from './seedDemoShop';
import { listSeeds, runRecordedSeed } from './seedLog';

/** Releases the test logins that the shops of `directorPhone` hold, without deleting any row. */
async function suspendShops(services: Services, directorPhone: string): Promise<void> {
  for (const { organisation } of await listMemberships(services.database, directorPhone)) {
    await runTenantWrite(services, organisation.id, async (context) => {
      const { database } = context;
      await database
        .update(employees)
        .set({ active: false })
        .where(matchTenant(context, employees));
      await database
        .update(organisations)
        .set({ suspended: true })
        .where(eq(organisations.id, organisation.id));
    });
  }
}

/** Replaces the demo shop. The empty shop is kept once any seed has finished. */
async function seedShops(server: DevServer): Promise<void> {
  const { services } = server;
  const hasEmptyShop = (await listSeeds(services)).some((seed) => seed.finished_at);

  console.log('Seeding the demo shop. Signing in works when it is ready.');
  console.time('Seeded');
  await runRecordedSeed(services, async () => {
    await suspendShops(services, getDemoShopLogins('director').phone);
    await seedDemoShop(server);

    if (!hasEmptyShop) {
      await suspendShops(services, getEmptyShopLogins('director').phone);
      await createDevOrganisation(server, { getLogins: getEmptyShopLogins });
    }
  });
  console.timeEnd('Seeded');
}

/** Connects existing organisations to the emulators, and seeds a new or half-seeded database. */
export function prepareOrganisations(server: DevServer): Promise<void> {
  const { services, maintenanceMode } = server;

  return maintenanceMode.runAction(async () => {
    const existingOrganisations = await services.database.select().from(organisations);

    // The emulators get new ports at each start.
    for (const organisation of existingOrganisations) {
      await connectEmulators(server, organisation.id);
    }

    const isSeedInterrupted = (await listSeeds(services)).at(-1)?.finished_at === null;
    if (existingOrganisations.length === 0 || isSeedInterrupted) {
      await seedShops(server);
    }
  });
}

/** Suspends the demo shop and seeds one whose history ends now. Check `canRecreateDemo` first. */
export function recreateDemoShop(server: DevServer): Promise<void> {
  return server.maintenanceMode.runAction(() => seedShops(server));
}

export async function getDemoStatus(server: DevServer): Promise<DemoStatus> {
  const lastSeed = (await listSeeds(server.services)).at(-1);
  if (server.maintenanceMode.isActive) {
    return 'seeding';
  }
  if (!lastSeed) {
    return 'absent';
  }

  const seedDate = lastSeed.finished_at && getLocalDate(lastSeed.finished_at, TIME_ZONE);
  return seedDate === getLocalDate(server.clock.now(), TIME_ZONE) ? 'current' : 'stale';
}
