import { once } from 'node:events';
import path from 'node:path';
import { ROLES } from '@domkrat/core/employees/permissions';
import { exitWithError } from '@domkrat/server/logger';
import { organisations } from '@domkrat/server/modules/organisations/tables';
import { startControlServer } from './control/startControlServer';
import { connectEmulators, createDevOrganisation } from './createDevOrganisation';
import { DATABASE_URL } from './databaseAdministration';
import { seedDemoShop } from './demo/seedDemoShop';
import { DEV_DIRECTORY, spawnExpoCli } from './expoCli';
import { startDevServer, type DevServer } from './startDevServer';
import { getDemoShopLogins, getEmptyShopLogins } from './testLogins';

const { PORT = '4000', DEV_CONTROL_PORT = '4001', PREVIEW_PORT = '8090' } = process.env;

async function prepareOrganisations(server: DevServer): Promise<void> {
  const existingOrganisations = await server.services.database.select().from(organisations);

  // The emulators get new ports at each start.
  for (const organisation of existingOrganisations) {
    await connectEmulators(server, organisation.id);
  }

  if (existingOrganisations.length === 0) {
    console.log('Seeding the demo shop');
    await seedDemoShop(server);
    await createDevOrganisation(server, { getLogins: getEmptyShopLogins });
  }
}

function printTestLogins(): void {
  const rows = ROLES.map((role) => [
    role,
    {
      'Demo shop': getDemoShopLogins(role).phone,
      'Demo shop by email': getDemoShopLogins(role).email,
      'Empty shop': getEmptyShopLogins(role).phone,
    },
  ]);
  console.table(Object.fromEntries(rows));
  console.log('Sign-in codes appear here and on the control page.');
}

async function main(): Promise<void> {
  const server = await startDevServer({
    databaseUrl: DATABASE_URL,
    mediaDirectory: path.join(DEV_DIRECTORY, '.data', 'media'),
    port: Number(PORT),
    onVerificationCode: (login, code) => console.log(`Sign-in code for ${login}: ${code}`),
  });
  await prepareOrganisations(server);
  const controlServer = await startControlServer(server, Number(DEV_CONTROL_PORT));

  const previewProcess = process.argv.includes('--preview')
    ? spawnExpoCli(['start', '--web', '--localhost', '--port', PREVIEW_PORT], {
        EXPO_PUBLIC_API_URL: server.apiUrl,
        EXPO_PUBLIC_CONTROL_URL: controlServer.url,
      })
    : undefined;

  if (previewProcess) {
    console.log(`App preview:  http://localhost:${PREVIEW_PORT}`);
  }
  console.log(`API:          ${server.apiUrl}`);
  console.log(`Control page: ${controlServer.url}`);
  printTestLogins();

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  previewProcess?.kill();
  await controlServer.stop();
  await server.stop();
}

main().catch(exitWithError);
