import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { AdjustableClock } from '@domkrat/dev/AdjustableClock';
import { startFiscalRegisterEmulator } from '@domkrat/dev/emulators/fiscalRegister/startFiscalRegisterEmulator';
import { uniq } from 'es-toolkit';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { uploadStatement } from '../support/companyFixtures';
import { buildUpdXml, parseNoteFile } from '../support/deliveryNoteFixtures';
import { createImportClient } from '../support/importFixtures';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { createProductionOrganisation, startProductionServer } from '../support/productionServer';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import { createTestClient, requireData } from '../support/testClient';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const server = await startProductionServer();
afterAll(() => server.stop());

const anonymousClient = createTestClient(server.apiUrl);

function readBuildFile(fileName: string) {
  return readFile(path.join(server.outputDirectory, fileName), 'utf8');
}

describe('production build', () => {
  it('fiscalises the payment of an organisation that the CLI created', async () => {
    const emulator = await startFiscalRegisterEmulator(new AdjustableClock());
    onTestFinished(() => emulator.stop());
    const { orgId, director } = await createProductionOrganisation(server);
    const registerUrl = emulator.addRegister(orgId, 'Europe/Moscow');
    await server.runCli('set-fiscal-register', `--org-id=${orgId}`, `--url=${registerUrl}`);
    await openTestShift(director);
    const order = await createTestOrder(director);

    await payTestOrder(director, order, { hand_over: true });

    await expect
      .poll(async () => (await getOrder(director, order)).payments)
      .toMatchObject([{ amount: 200_000, receipt_status: 'fiscalised' }]);
    expect(emulator.getRegister(orgId).listDocuments()).toMatchObject([
      { type: 'openShift' },
      { type: 'sell' },
    ]);
  });

  it.each(['main.js', 'cli.js'])('bundles only core and server into %s', async (fileName) => {
    const { sources } = JSON.parse(await readBuildFile(`${fileName}.map`));

    const workspaces = sources
      .map((source) => path.resolve(server.outputDirectory, source))
      .map((sourcePath) => path.relative(REPOSITORY_DIRECTORY, sourcePath).split(path.sep)[0])
      .filter((directoryName) => directoryName !== 'node_modules');

    expect(uniq(workspaces).sort()).toEqual(['core', 'server']);
  });

  it.each(['main.js', 'cli.js'])('has no test login in %s', async (fileName) => {
    const bundleText = await readBuildFile(fileName);

    expect(bundleText.match(/@(demo|empty)\.test|\+790000000\d*/g)).toBeNull();
  });

  it('rejects a test login', async () => {
    const response = await anonymousClient.post('/auth/request-code', {
      login: 'director@demo.test',
    });

    expect(response).toMatchObject({ status: 403, error: { code: 'no_access' } });
  });

  it.each([
    ['POST', '/organisations'],
    ['GET', '/verification-codes'],
    ['PUT', '/clock'],
  ])('answers 404 for the control route %s %s', async (method, routePath) => {
    expect((await anonymousClient.sendRequest(method, routePath)).status).toBe(404);
  });
});

describe('the built child processes', async () => {
  const { director } = await createProductionOrganisation(server);

  it('export a workbook that they can import', async () => {
    const { exportFile, importFile } = createImportClient(server, director);
    await createTestItem(director);

    const result = await requireData(importFile('items', await exportFile('items')));

    expect(result).toMatchObject({ unchanged_count: 1, rejected_count: 0 });
  });

  it('read an electronic delivery note', async () => {
    const { documents } = await requireData(parseNoteFile(server, director, buildUpdXml()));

    expect(documents).toMatchObject([{ total: 2_501_000 }]);
  });

  it('reject a file that is not a bank statement', async () => {
    expect(await uploadStatement(server, director, 'Товар;Цена')).toMatchObject({
      status: 422,
      error: { code: 'statement_unreadable' },
    });
  });
});

describe('CLI', () => {
  it('prints the output of a command as JSON', async () => {
    const output = await server.runBuiltCli(
      'create-organisation',
      '--name=Автосервис',
      '--director-name=Виктор Лебедев',
      '--director-email=viktor@domkrat.test',
    );

    expect(output).toEqual({ org_id: expect.any(String), director_id: expect.any(String) });
  });

  it('rejects an INN with a wrong check digit', async () => {
    const result = server.runBuiltCli(
      'create-organisation',
      '--name=Автосервис',
      '--tax-id=7707083894',
      '--director-name=Виктор Лебедев',
      '--director-email=lebedev@domkrat.test',
    );

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr: 'Missing or invalid options: --tax-id\n',
    });
  });

  it('issues a crm_token that the telephony webhook accepts', async () => {
    const { orgId, director } = await createProductionOrganisation(server);

    const { webhook_url, crm_token } = await server.runCli('set-telephony', `--org-id=${orgId}`);
    await requireData(
      anonymousClient.post(new URL(webhook_url).pathname, {
        cmd: 'event',
        type: 'INCOMING',
        callid: 'call-1',
        phone: '79001234567',
        crm_token,
      }),
    );

    expect((await director.get('/calls')).data).toMatchObject([{ phone: '+79001234567' }]);
  });

  it('suspends an organisation for a device that is already signed in', async () => {
    const { orgId, director } = await createProductionOrganisation(server);

    await server.runCli('suspend-organisation', `--org-id=${orgId}`);

    expect(await director.get('/sync')).toMatchObject({
      status: 403,
      error: { code: 'organisation_suspended' },
    });
  });

  it('resumes an organisation without a new sign-in', async () => {
    const { orgId, director } = await createProductionOrganisation(server);
    await server.runCli('suspend-organisation', `--org-id=${orgId}`);

    await server.runCli('resume-organisation', `--org-id=${orgId}`);

    expect((await director.get('/sync')).status).toBe(200);
  });
});
