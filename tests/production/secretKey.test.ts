import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestCompany } from '../support/companyFixtures';
import { queryDatabase } from '../support/databaseAccess';
import { createProductionOrganisation, startProductionServer } from '../support/productionServer';
import { createTestClient, listSyncedRows, requireData } from '../support/testClient';

const KEY_FAILURE = { code: 1, stderr: expect.stringContaining('SECRET_KEY: not the key') };

const runProgram = promisify(execFile);

const server = await startProductionServer();
afterAll(() => server.stop());

const { orgId, director } = await createProductionOrganisation(server);
const linkPath = `/clients/${(await createTestCompany(director)).id}/dispatcher-link`;
await requireData(director.post(linkPath));
await setWhatsApp();
await server.kill();

function setWhatsApp() {
  return server.runCli(
    'set-whatsapp',
    `--org-id=${orgId}`,
    '--phone-number-id=1',
    '--access-token=token',
    '--app-secret=secret',
    `--api-url=${server.apiUrl}`,
  );
}

function generateKey() {
  return randomBytes(32).toString('hex');
}

function runWithAnotherKey(fileName: string, ...args: string[]) {
  const env = { ...server.environment, SECRET_KEY: generateKey() };
  const programPath = path.join(server.outputDirectory, fileName);
  return runProgram(process.execPath, [programPath, ...args], { env, timeout: 50_000 });
}

describe('another SECRET_KEY', () => {
  it('stops the start', async () => {
    await expect(runWithAnotherKey('main.js')).rejects.toMatchObject(KEY_FAILURE);
  });

  it('stops the CLI', async () => {
    await expect(runWithAnotherKey('cli.js', 'list-organisations')).rejects.toMatchObject(
      KEY_FAILURE,
    );
  });

  it('stops the start on a database without a fingerprint, as 1.0.0 left it', async () => {
    await queryDatabase(server.databaseUrl, 'delete from installation_fingerprints');

    await expect(runWithAnotherKey('main.js')).rejects.toMatchObject(KEY_FAILURE);
  });

  it('works after replace-secret-key and setting the listed integration again', async () => {
    server.environment.SECRET_KEY = generateKey();

    const output = await server.runCli('replace-secret-key');
    await setWhatsApp();
    const { apiUrl } = await server.addProcess();

    expect(output).toEqual({
      deleted_integrations: [{ org_id: orgId, kind: 'whatsapp' }],
      deleted_dispatcher_link_count: 1,
    });
    const client = createTestClient(apiUrl, director.tokens.access_token);
    expect(await listSyncedRows(client, 'integrations')).toMatchObject([{ kind: 'whatsapp' }]);
    expect((await client.post(linkPath)).status).toBe(200);
  });
});
