import { execFile } from 'node:child_process';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { startTestServer } from '../../support/testServer';
import { getApiContract } from '../apiContract';
import { populatePhone } from './populatePhone';
import { populateShop } from './populateShop';
import { readResponses, readSyncedRows } from './readResponses';

const runProgram = promisify(execFile);

/** Returns SQL without comments or psql commands, so that any client can run it. */
async function dumpDatabase(databaseUrl: string) {
  const flags = ['--no-owner', '--no-privileges', '--rows-per-insert=1000'];
  const { stdout } = await runProgram('pg_dump', [...flags, databaseUrl], { maxBuffer: Infinity });

  return stdout
    .replace(/^(--.*|\\.*)?\n/gm, '')
    .replace(/^(CREATE|ALTER) TABLE[^;]+;/gm, (statement) => statement.replace(/\n */g, ' '));
}

/** Formats an object as JSON with one line for each key. */
function formatEntries(entries: object) {
  const lines = Object.entries(entries).map(
    ([key, value]) => `${JSON.stringify(key)}: ${JSON.stringify(value)}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
}

/** Runs a small shop on the current code and stores its data. `outputDirectory` must not exist. */
export async function recordFixture(outputDirectory: string) {
  await mkdir(outputDirectory);
  const server = await startTestServer();

  try {
    const shop = await populateShop(server);
    const phone = await populatePhone(server, shop);
    const { orgId, director } = shop;

    const files = {
      'apiContract.json': formatEntries(getApiContract()),
      'phoneStorage.json': formatEntries(phone.storageEntries),
      'responses.json': formatEntries(await readResponses(server, director)),
      'syncedRows.json': formatEntries(await readSyncedRows(director)),
      'database.sql': await dumpDatabase(server.databaseUrl),
      'manifest.json': formatEntries({
        recordedAt: server.clock.now(),
        orgId,
        ids: { ...shop.ids, ...phone.ids },
        directorLogin: director.login,
        directorTokens: director.tokens,
        clientPagePath: shop.clientPagePath,
        crmToken: server.emulators.pbx.getPbx(orgId).connection.crm_token,
        whatsappVerifyToken:
          server.emulators.messengers.getMessengers(orgId).whatsapp.webhook.verify_token,
      }),
    };

    for (const [fileName, text] of Object.entries(files)) {
      await writeFile(path.join(outputDirectory, fileName), text);
    }
    await cp(server.services.settings.mediaDirectory, path.join(outputDirectory, 'media'), {
      recursive: true,
    });
  } finally {
    await server.stop();
  }
}
