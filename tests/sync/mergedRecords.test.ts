import { randomUUID } from 'node:crypto';
import {
  createClientOperation,
  createVehicleOperation,
  updateClientOperation,
} from '@domkrat/app/modules/clients/services/clientOperations';
import { findRemainingRow } from '@domkrat/app/sync/mergedIds';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { requireData } from '../support/testClient';
import { startTestDevice } from '../support/testDevice';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, target, source, device;
beforeEach(async () => {
  const organisation = await createTestOrganisation(server);
  director = organisation.director;
  target = await requireData(director.post('/clients', { name: 'Фёдоров Игорь' }));
  source = await requireData(director.post('/clients', { name: 'Игорь' }));
  device = await startTestDevice(server.apiUrl, organisation.admin);
});
afterEach(() => device.stop());

function mergeIntoTarget(source_client_id: string) {
  return requireData(director.post(`/clients/${target.id}/merge`, { source_client_id }));
}

describe("a device after a colleague's merge", () => {
  it('caches only the remaining client', async () => {
    await mergeIntoTarget(source.id);
    await device.runSync();

    expect([...device.getState().tables.clients.keys()]).toEqual([target.id]);
  });

  it('finds the remaining client by the merged id', async () => {
    await mergeIntoTarget(source.id);
    await device.runSync();

    expect(findRemainingRow(device.getState().tables, 'clients', source.id).id).toBe(target.id);
  });

  it('sends an earlier offline edit to the remaining client', async () => {
    await device.setNetworkMode('offline');
    await device.enqueueOperation(updateClientOperation, {
      id: source.id,
      changed_fields: { notes: 'Звонить вечером' },
    });
    await mergeIntoTarget(source.id);

    await device.setNetworkMode('online');

    expect((await director.get(`/clients/${target.id}`)).data.notes).toBe('Звонить вечером');
  });

  it('shows a pending vehicle of the merged client under the remaining one', async () => {
    const id = randomUUID();
    await mergeIntoTarget(source.id);
    await device.runSync();
    await device.setNetworkMode('offline');

    await device.enqueueOperation(createVehicleOperation, {
      id,
      client_id: source.id,
      make: 'Lada',
    });

    expect(device.getState().tables.vehicles.get(id).client_id).toBe(target.id);
  });

  it('completes the creation of the merged client after a lost response', async () => {
    const id = randomUUID();
    await device.setNetworkMode('response_lost');
    await device.enqueueOperation(createClientOperation, { id, name: 'Фёдоров' });
    await device.runSync();
    await mergeIntoTarget(id);
    await device.runSync();

    expect(device.getState().tables.clients.get(target.id).name).toBe('Фёдоров Игорь');
    await device.setNetworkMode('online');
    expect(device.getState().operations).toEqual([]);
  });
});
