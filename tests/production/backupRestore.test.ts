// Follows the procedure of docs/deployment.md.
import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { updateClientOperation } from '@domkrat/app/modules/clients/services/clientOperations';
import { AdjustableClock } from '@domkrat/dev/AdjustableClock';
import { createDatabaseIfMissing, dropDatabase } from '@domkrat/dev/databaseAdministration';
import { startFiscalRegisterEmulator } from '@domkrat/dev/emulators/fiscalRegister/startFiscalRegisterEmulator';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createMediaClient, createTestImage } from '../support/mediaFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { createProductionOrganisation, startProductionServer } from '../support/productionServer';
import { closeTestShift, openTestShift } from '../support/shiftFixtures';
import { createTestClient, requireData } from '../support/testClient';
import { startTestDevice } from '../support/testDevice';

const runProgram = promisify(execFile);

const server = await startProductionServer();
const { orgId, director } = await createProductionOrganisation(server);
const emulator = await startFiscalRegisterEmulator(new AdjustableClock());
const registerUrl = emulator.addRegister(orgId, 'Europe/Moscow');
const register = emulator.getRegister(orgId);
const secondShop = await createProductionOrganisation(server);
const secondRegisterUrl = emulator.addRegister(secondShop.orgId, 'Europe/Moscow');
const secondRegister = emulator.getRegister(secondShop.orgId);
const { DATABASE_URL, MEDIA_DIRECTORY } = server.environment;
const backupDirectory = await mkdtemp(path.join(tmpdir(), 'domkrat-backup-'));
const dumpPath = path.join(backupDirectory, 'database.dump');
const mediaBackupDirectory = path.join(backupDirectory, 'media');

async function createBackup() {
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, DATABASE_URL]);
  await cp(MEDIA_DIRECTORY, mediaBackupDirectory, { recursive: true });
}

async function destroyServerData() {
  await server.kill();
  await dropDatabase(DATABASE_URL);
  await rm(MEDIA_DIRECTORY, { recursive: true });
}

async function restoreBackup() {
  await createDatabaseIfMissing(DATABASE_URL);
  await runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${DATABASE_URL}`,
    dumpPath,
  ]);
  await cp(mediaBackupDirectory, MEDIA_DIRECTORY, { recursive: true });
}

/** The counter passes the phone's cursor again, so only `sync_epoch` shows that it is outdated. */
async function advanceRevisionPast(employee, previousRevision: number) {
  let revision = 0;
  while (revision <= previousRevision) {
    ({ revision } = await employee.post('/categories', { name: `Категория ${revision}` }));
  }
}

/** Pays 2,000 roubles for a new order of the client of `order`, and returns the payment. */
async function payAnotherOrder({ client_id, vehicle_id }) {
  const newOrder = await createTestOrder(director, { client_id, vehicle_id });
  return (await payTestOrder(director, newOrder)).payments[0];
}

/** Retries each payment's receipt until it is registered, and returns the `receipt_ref` values. */
function registerReceipts(employee, payments) {
  return Promise.all(
    payments.map(({ id }) =>
      vi.waitUntil(
        async () => (await requireData(employee.post(`/payments/${id}/receipt`))).receipt_ref,
        { timeout: 30_000 },
      ),
    ),
  );
}

/** Queues an opening report, a cash collection and a Z report, and returns their shift. */
async function queueShiftDocuments() {
  const { orgId, director } = secondShop;
  secondRegister.setMode('unreachable');
  await server.runCli('set-fiscal-register', `--org-id=${orgId}`, `--url=${secondRegisterUrl}`);

  const shift = await openTestShift(director, 500_000);
  await requireData(
    director.post(`/shifts/${shift.id}/collections`, { kind: 'collection', amount: 200_000 }),
  );
  return closeTestShift(director, shift, 300_000);
}

function waitForZReference({ apiUrl }, shift) {
  const client = createTestClient(apiUrl, secondShop.director.tokens.access_token);

  return vi.waitUntil(async () => (await requireData(client.get(`/shifts/${shift.id}`))).z_ref, {
    timeout: 30_000,
  });
}

let order, closedShift, unresolvedPayments, photo, restoredServer, restoredDirector, device;

beforeAll(async () => {
  register.setMode('unreachable');
  await server.runCli('set-fiscal-register', `--org-id=${orgId}`, `--url=${registerUrl}`);
  await openTestShift(director);
  order = await payTestOrder(director, await createTestOrder(director));
  unresolvedPayments = [
    order.payments[0],
    await payAnotherOrder(order),
    await payAnotherOrder(order),
  ];
  const image = await createTestImage().jpeg().toBuffer();
  photo = await requireData(createMediaClient(server, director).uploadPhoto(image));
  closedShift = await queueShiftDocuments();
  await createBackup();

  secondRegister.setMode('fiscalised');
  register.setMode('fiscalised');
  await registerReceipts(director, [...unresolvedPayments, await payAnotherOrder(order)]);
  const lostClient = await director.post('/clients', { name: 'После копии' });
  const previousDevice = await startTestDevice(server.apiUrl, director);
  await previousDevice.setNetworkMode('offline');
  for (const id of [order.client_id, lostClient.data.id]) {
    await previousDevice.enqueueOperation(updateClientOperation, {
      id,
      changed_fields: { notes: 'Звонить вечером' },
    });
  }
  await previousDevice.stop();

  await waitForZReference(server, closedShift);
  await destroyServerData();
  await restoreBackup();
  restoredServer = await server.addProcess();
  restoredDirector = createTestClient(restoredServer.apiUrl, director.tokens.access_token);

  await requireData(restoredDirector.post('/clients', { name: 'После восстановления' }));
  await advanceRevisionPast(restoredDirector, lostClient.revision);
  device = await startTestDevice(restoredServer.apiUrl, director, {
    storage: previousDevice.storage,
  });
});

afterAll(async () => {
  await device?.stop();
  await server.stop();
  await emulator.stop();
  await rm(backupDirectory, { recursive: true });
});

describe('a restored server', () => {
  it('has the order with its payment', async () => {
    const { data } = await restoredDirector.get(`/orders/${order.id}`);

    expect(data).toMatchObject({ amount_due: 0, payments: [{ amount: 200_000 }] });
  });

  it('serves the photo', async () => {
    const response = await createMediaClient(restoredServer, director).downloadFile(
      `/media/${photo.id}`,
    );

    expect((await response.arrayBuffer()).byteLength).toBe(photo.byte_count);
  });

  it('continues the order numbers', async () => {
    const { client_id, vehicle_id } = order;

    expect((await createTestOrder(restoredDirector, { client_id, vehicle_id })).number).toBe(4);
  });

  it('adopts the 3 receipts that were unresolved in the backup and registers none again', async () => {
    const receiptRefs = await registerReceipts(restoredDirector, unresolvedPayments);

    expect(receiptRefs).toEqual(['3', '4', '5']);
    expect(register.device.storage.lastDocumentNumber).toBe(6);
  });

  it('adopts the shift reports and cash tasks that were queued in the backup', async () => {
    expect(await waitForZReference(restoredServer, closedShift)).toBe('3');
    expect(secondRegister.listDocuments().map(({ type }) => type)).toEqual([
      'openShift',
      'cashIn',
      'cashOut',
      'closeShift',
    ]);
  });

  it('lists the receipt of the payment that was made after the backup', async () => {
    await registerReceipts(restoredDirector, unresolvedPayments);

    const { data } = await restoredDirector.get('/unmatched-receipts');

    expect(data).toMatchObject([{ document_number: '6', fiscal_details: { amount: 200_000 } }]);
  });
});

describe('a phone that synced past the backup', () => {
  it('replaces its cache with the restored data', () => {
    const clientNames = [...device.getState().cache.tables.clients.values()].map(
      ({ name }) => name,
    );

    expect(clientNames.sort()).toEqual(['После восстановления', 'Фёдоров Игорь']);
  });

  it('sends its offline edit of a restored row', async () => {
    const { data } = await restoredDirector.get(`/clients/${order.client_id}`);

    expect(data.notes).toBe('Звонить вечером');
  });

  it('keeps its offline edit of a lost row as rejected', () => {
    expect(device.getState().operations).toMatchObject([{ status: 'rejected' }]);
  });
});
