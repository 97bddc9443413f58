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
import { seedDemoShop } from './seedDemoShop';

/** This table exists from before the first seeded row until after the last. */
const MARKER_TABLE = 'dev_seed_in_progress';

async function isSeedInterrupted({ pool }: Services): Promise<boolean> {
  const { rowCount } = await pool.query('select from pg_tables where tablename = $1', [
    MARKER_TABLE,
  ]);
  return rowCount !== 0;
}

/** Releases the test logins that an interrupted seed holds, without deleting any row. */
async function suspendIncompleteShops(services: Services): Promise<void> {
  for (const getLogins of [getDemoShopLogins, getEmptyShopLogins]) {
    const memberships = await listMemberships(services.database, getLogins('director').phone);

    for (const { employee: director } of memberships) {
      await runTenantWrite(services, director.org_id, async (context) => {
        const { database } = context;
        await database
          .update(employees)
          .set({ active: false })
          .where(matchTenant(context, employees));
        await database
          .update(organisations)
          .set({ suspended: true })
          .where(eq(organisations.id, director.org_id));
      });
    }
  }
}

/** Connects existing organisations to the emulators, and seeds a new or half-seeded database. */
export async function prepareOrganisations(server: DevServer): Promise<void> {
  const { services } = server;
  const existingOrganisations = await services.database.select().from(organisations);

  // The emulators get new ports at each start.
  for (const organisation of existingOrganisations) {
    await connectEmulators(server, organisation.id);
  }

  if (await isSeedInterrupted(services)) {
    console.log('The previous seed was interrupted. Suspending its incomplete shop.');
    await suspendIncompleteShops(services);
  } else if (existingOrganisations.length > 0) {
    return;
  }

  console.log('Seeding the demo shop. This runs once per database.');
  console.time('Seeded');
  await services.pool.query(`create table if not exists ${MARKER_TABLE} ()`);
  await seedDemoShop(server);
  await createDevOrganisation(server, { getLogins: getEmptyShopLogins });
  await services.pool.query(`drop table ${MARKER_TABLE}`);
  console.timeEnd('Seeded');
}
