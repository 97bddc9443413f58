import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  createClientOperation,
  createVehicleOperation,
  updateClientOperation,
} from '@domkrat/app/modules/clients/services/clientOperations';
import { clearStoredCaches } from '@domkrat/app/sync/cacheStorage';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { requireData } from '../support/testClient';
import { startTestDevice } from '../support/testDevice';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

async function startDevice(employee, options?) {
  const startedDevice = await startTestDevice(server.apiUrl, employee, options);
  onTestFinished(startedDevice.stop);
  return startedDevice;
}

let admin, director, client, device;
beforeEach(async () => {
  ({ admin, director } = await createTestOrganisation(server));
  ({ client } = await createTestClientWithVehicle(admin));
  device = await startDevice(admin);
  await device.setNetworkMode('offline');
});

function editClient(changed_fields) {
  return device.enqueueOperation(updateClientOperation, { id: client.id, changed_fields });
}

async function restartDevice(employee, networkMode) {
  await device.stop();
  device = await startDevice(employee, { storage: device.storage, networkMode });
}

async function getServerClient() {
  return (await admin.get(`/clients/${client.id}`)).data;
}

describe('outbox', () => {
  it('shows an offline edit after a restart without a connection', async () => {
    await editClient({ notes: 'Звонить вечером' });

    await restartDevice(admin, 'offline');

    expect(device.getState().tables.clients.get(client.id).notes).toBe('Звонить вечером');
  });

  it('sends an offline edit on reconnection and then removes it', async () => {
    await editClient({ notes: 'Звонить вечером' });

    await device.setNetworkMode('online');

    expect((await getServerClient()).notes).toBe('Звонить вечером');
    expect(device.getState().operations).toEqual([]);
  });

  it('applies the other edits when the server rejects one of three', async () => {
    await editClient({ notes: 'first' });
    await editClient({ name: '' });
    await editClient({ address: 'third' });

    await device.setNetworkMode('online');

    expect(await getServerClient()).toMatchObject({ notes: 'first', address: 'third' });
    expect(device.getState().operations).toMatchObject([
      { status: 'rejected', rejection: { code: 'invalid_value' } },
    ]);
  });

  it('rejects an operation that depends on a rejected one', async () => {
    const clientId = randomUUID();
    await device.enqueueOperation(createClientOperation, { id: clientId, name: '' });
    await device.enqueueOperation(createVehicleOperation, {
      id: randomUUID(),
      client_id: clientId,
      plate: 'В001ОР25',
    });

    await device.setNetworkMode('online');

    const [cause, dependant] = device.getState().operations;
    expect(dependant.rejection.causeId).toBe(cause.id);
  });

  it('sends a rejected operation again on request', async () => {
    const clientId = randomUUID();
    const vehicleId = randomUUID();
    await device.enqueueOperation(createVehicleOperation, {
      id: vehicleId,
      client_id: clientId,
      plate: 'В001ОР25',
    });
    await device.setNetworkMode('online');
    await requireData(admin.post('/clients', { id: clientId, name: 'Орлова' }));

    await device.retryOperation(device.getState().operations[0].id);
    await device.runSync();

    expect((await admin.get(`/vehicles/${vehicleId}`)).status).toBe(200);
  });

  it("does not send one employee's edits after another signs in", async () => {
    await editClient({ notes: 'Звонить вечером' });

    await restartDevice(director, 'online');

    expect((await getServerClient()).notes).toBe('');
  });

  it('sends the edits that were queued before a sign-out when the employee returns', async () => {
    await editClient({ notes: 'Звонить вечером' });
    await clearStoredCaches(device.storage);

    await restartDevice(admin, 'online');

    expect((await getServerClient()).notes).toBe('Звонить вечером');
  });

  it('sends a queued edit when the app goes to the background', async () => {
    await editClient({ notes: 'Звонить вечером' });
    await device.runSync();
    device.network.mode = 'online';

    device.setForeground(false);
    // Only a request that starts at once succeeds, and not one after the retry delay.
    await setImmediate();
    device.network.mode = 'offline';

    await expect.poll(getServerClient).toMatchObject({ notes: 'Звонить вечером' });
  });

  it('dates an edit at the last server time when the clock is set back', async () => {
    const readClock = vi.spyOn(Date, 'now').mockReturnValue(Date.parse('2001-01-01'));
    await editClient({ notes: 'Звонить вечером' });
    readClock.mockRestore();

    const { operations, lastServerTime } = device.getState();
    expect(operations[0].editedAt).toBe(lastServerTime);
  });

  it('does not show an edit that could not be persisted', async () => {
    vi.spyOn(device.storage, 'setMany').mockRejectedValueOnce(new Error('The disk is full'));

    await expect(editClient({ notes: 'Звонить вечером' })).rejects.toThrow('The disk is full');

    expect(device.getState().tables.clients.get(client.id).notes).toBe('');
  });
});

describe('cache', () => {
  it('is not loaded for another employee', async () => {
    await restartDevice(director, 'offline');

    expect(device.getState().tables.clients.size).toBe(0);
  });

  it("is kept while another employee's cache is in use", async () => {
    await restartDevice(director, 'online');

    await restartDevice(admin, 'offline');

    expect(device.getState().tables.clients.size).toBe(1);
  });

  it('persists the page, then only the changed chunk, then the cursor', async () => {
    await requireData(director.patch(`/clients/${client.id}`, { notes: 'Звонить вечером' }));
    const setMany = vi.spyOn(device.storage, 'setMany');

    await device.setNetworkMode('online');

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      [expect.stringContaining(':page:')],
      [`cached:${admin.id}:rows:clients:`],
      [`cached:${admin.id}:header`],
    ]);
  });

  it('is replaced by a full sync when a stored chunk is corrupt', async () => {
    device.storage.entries.set(`cached:${admin.id}:rows:clients:`, '[{');

    await restartDevice(admin, 'online');

    expect(device.getState().tables.clients.get(client.id)).toEqual(client);
  });
});
