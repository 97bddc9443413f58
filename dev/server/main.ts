import { fork } from 'node:child_process';
import path from 'node:path';
import { ROLES } from '@domkrat/core/employees/permissions';
import { startControlServer } from './control/startControlServer';
import {
  createDatabaseIfMissing,
  DATABASE_URL,
  disableSynchronousCommit,
} from './databaseAdministration';
import { DEMO_STATUS_MESSAGES, type DemoStatus } from './demo/demoStatus';
import { getDemoStatus, prepareOrganisations } from './demo/prepareOrganisations';
import { getLoopbackUrl } from './loopbackServer';
import { startDevServer } from './startDevServer';
import { lockDatabase, requireFreePort } from './startupChecks';
import { getDemoShopLogins, getEmptyShopLogins } from './testLogins';

/** Starts the bundler, whose lifetime equals that of this process. Returns the preview's address. */
async function startPreview(apiPort: number, controlPort: number): Promise<string> {
  const port = await requireFreePort('PREVIEW_PORT', 8090);
  const previewProcess = fork(new URL('previewProcess.ts', import.meta.url), [
    String(port),
    getLoopbackUrl(apiPort),
    getLoopbackUrl(controlPort),
  ]);

  process.on('exit', () => previewProcess.kill());
  previewProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  return `http://localhost:${port}`;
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
  console.log('Sign-in codes appear here, beside the preview and on the control page.');
}

function printDemoStatus(status: DemoStatus): void {
  console.log(DEMO_STATUS_MESSAGES[status]);
  if (status === 'stale') {
    console.log('The button is beside the preview and on the control page.');
  }
}

async function main(): Promise<void> {
  // The server and the seed recover from termination at any point, so nothing is drained.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }

  const apiPort = await requireFreePort('PORT', 4000);
  const controlPort = await requireFreePort('DEV_CONTROL_PORT', 4001);
  await createDatabaseIfMissing(DATABASE_URL);
  await lockDatabase(DATABASE_URL);
  await disableSynchronousCommit(DATABASE_URL);

  const previewUrl = process.argv.includes('--preview')
    ? await startPreview(apiPort, controlPort)
    : undefined;
  const server = await startDevServer({
    databaseUrl: DATABASE_URL,
    mediaDirectory: path.join(import.meta.dirname, '..', '.data', 'media'),
    port: apiPort,
    onVerificationCode: (login, code) => console.log(`Sign-in code for ${login}: ${code}`),
  });
  const controlServer = await startControlServer(server, controlPort);
  await prepareOrganisations(server);

  if (previewUrl) {
    console.log(`App preview:  ${previewUrl}`);
  }
  console.log(`API:          ${server.apiUrl}`);
  console.log(`Control page: ${controlServer.url}`);
  printTestLogins();
  printDemoStatus(await getDemoStatus(server));
}

// The server's exitWithError redacts URLs, which would hide the example DATABASE_URL.
main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
