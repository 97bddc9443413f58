import { randomBytes, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { writePage } from '@domkrat/app/sync/pageStorage';
import { calculateSyncProgress } from '@domkrat/app/sync/syncProgress';
import { unpackPage } from '@domkrat/app/sync/unpackPage';
import { insertRows } from '@domkrat/server/database/insertRows';
import { clients } from '@domkrat/server/database/schema/clients';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestOrder } from '../support/orderFixtures';
import { startSlowLink } from '../support/slowLink';
import { requireData } from '../support/testClient';
import { createMemoryStorage, startTestDevice } from '../support/testDevice';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, admin, storage;
beforeEach(async () => {
  ({ orgId, admin } = await createTestOrganisation(server));
  storage = createMemoryStorage();
});

/** Random notes do not compress, so the 200 clients take about 220 KB and two pages. */
function insertClients() {
  return runTenantWrite(server.services, orgId, (context) =>
    insertRows(
      context,
      clients,
      range(200).map((index) => ({
        id: randomUUID(),
        name: `Клиент ${index}`,
        messenger: 'none',
        notes: randomBytes(1050).toString('base64'),
        created_at: context.now,
      })),
    ),
  );
}

async function startLink(shouldDrop) {
  const link = await startSlowLink(server.apiUrl, shouldDrop);
  onTestFinished(link.stop);
  return link;
}

async function startDevice(apiUrl, networkMode?) {
  const device = await startTestDevice(apiUrl, admin, { storage, networkMode });
  onTestFinished(device.stop);
  return device;
}

/** Fails every write after the first batch of client chunks, as if the app had ended there. */
function interruptCacheWrite() {
  const { setMany } = storage;
  let isInterrupted = false;

  return vi.spyOn(storage, 'setMany').mockImplementation(async (entries) => {
    if (isInterrupted) throw new Error('The write was interrupted');
    isInterrupted = Object.keys(entries).some((key) => key.includes(':rows:clients:'));
    await setMany(entries);
  });
}

describe('a sync page', () => {
  it('of a full sync is at most 200 KB when compressed', async () => {
    await insertClients();

    const page = await requireData(admin.get('/sync'));

    expect(page.has_more).toBe(true);
    expect(gzipSync(JSON.stringify(page)).length).toBeLessThan(200_000);
  });

  it('has the same rows in the packed format', async () => {
    await createTestOrder(admin);
    const { changes } = await requireData(admin.get('/sync'));

    const packedPage = await requireData(admin.get('/sync', { format: 'packed' }));

    expect(packedPage.changes).toEqual({});
    expect(unpackPage(packedPage).changes).toStrictEqual(changes);
  });

  it('of changes is at most 200 KB when compressed', async () => {
    const { cursor } = await requireData(admin.get('/sync'));
    await insertClients();

    const page = await requireData(admin.get('/sync', { since: cursor }));

    expect(page.has_more).toBe(true);
    expect(gzipSync(JSON.stringify(page)).length).toBeLessThan(200_000);
  });
});

describe('a first sync', () => {
  beforeEach(insertClients);

  it('downloads each page once over 300 kbit/s that drops a response', async () => {
    const link = await startLink((index) => index === 1);

    const device = await startDevice(link.url);
    await vi.waitUntil(() => device.getState().cache.cursor, { timeout: 50_000 });

    expect(device.getState().tables.clients.size).toBe(200);
    expect(link.deliveredUrls.filter((url) => !url.includes('since='))).toHaveLength(1);
  });

  describe('that ended after its first page', () => {
    beforeEach(async () => {
      const { setMany } = storage;
      const failingWrite = vi.spyOn(storage, 'setMany').mockImplementation(async (entries) => {
        if (!Object.keys(entries)[0].includes(':page:first')) throw new Error('The app ended');
        await setMany(entries);
      });
      await (await startDevice(server.apiUrl)).stop();
      failingWrite.mockRestore();
    });

    it('shows its progress and no rows after a restart', async () => {
      const state = (await startDevice(server.apiUrl, 'offline')).getState();

      expect(calculateSyncProgress(state)).toBeCloseTo(0.5, 1);
      expect(state.tables.clients.size).toBe(0);
    });

    it('continues with the second page after a restart', async () => {
      const link = await startLink(() => false);

      const device = await startDevice(link.url);

      expect(device.getState().tables.clients.size).toBe(200);
      expect(link.deliveredUrls.filter((url) => !url.includes('since='))).toEqual([]);
    });
  });
});

describe('an interrupted write of the cache', () => {
  it('is completed at the next start after a full sync', async () => {
    await insertClients();
    const failingWrite = interruptCacheWrite();
    await (await startDevice(server.apiUrl)).stop();
    failingWrite.mockRestore();

    const device = await startDevice(server.apiUrl, 'offline');

    expect(device.getState().tables.clients.size).toBe(200);
  });

  it('does not hide the rows of a full sync whose pages are stored', async () => {
    await insertClients();
    interruptCacheWrite();

    const device = await startDevice(server.apiUrl);

    expect(device.getState().tables.clients.size).toBe(200);
  });

  it('keeps the earlier rows of a table that was being split into chunks', async () => {
    await requireData(admin.post('/clients', { name: 'Орлова' }));
    const firstDevice = await startDevice(server.apiUrl);
    const failingWrite = interruptCacheWrite();
    await insertClients();
    await firstDevice.runSync();
    await firstDevice.stop();
    failingWrite.mockRestore();
    await (await startDevice(server.apiUrl, 'offline')).stop();

    const device = await startDevice(server.apiUrl, 'offline');

    expect(device.getState().tables.clients.size).toBe(201);
  });

  it('is completed at the next start after a pull of changes', async () => {
    const firstDevice = await startDevice(server.apiUrl);
    const failingWrite = interruptCacheWrite();
    await insertClients();
    await firstDevice.runSync();
    await firstDevice.stop();
    failingWrite.mockRestore();

    const device = await startDevice(server.apiUrl, 'offline');

    expect(device.getState().tables.clients.size).toBe(200);
  });

  it('is completed before a full sync that started after it', async () => {
    const firstDevice = await startDevice(server.apiUrl);
    const failingWrite = interruptCacheWrite();
    await insertClients();
    await firstDevice.runSync();
    await firstDevice.stop();
    failingWrite.mockRestore();
    const firstPage = { ...(await requireData(admin.get('/sync'))), has_more: true };
    await writePage({ storage, employeeId: admin.id }, null, firstPage);

    const device = await startDevice(server.apiUrl, 'offline');

    expect(device.getState().tables.clients.size).toBe(200);
  });

  it('loses no earlier rows when it fails again at the next start', async () => {
    await requireData(admin.post('/clients', { name: 'Орлова' }));
    const firstDevice = await startDevice(server.apiUrl);
    const failingWrite = interruptCacheWrite();
    await insertClients();
    await firstDevice.runSync();
    await firstDevice.stop();

    const device = await startTestDevice(server.apiUrl, admin, {
      storage,
      onLoadError: () => failingWrite.mockRestore(),
    });
    onTestFinished(device.stop);

    expect(device.getState().tables.clients.size).toBe(201);
  });
});
