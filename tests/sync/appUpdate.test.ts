import { randomUUID } from 'node:crypto';
import { APP_VERSION } from '@domkrat/app/api/appVersion';
import { createClientOperation } from '@domkrat/app/modules/clients/services/clientOperations';
import { buildOpenShiftRequest } from '@domkrat/app/modules/shifts/services/shiftRequests';
import { startLoopbackServer } from '@domkrat/dev/loopbackServer';
import express from 'express';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { requireData } from '../support/testClient';
import { startTestDevice } from '../support/testDevice';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const receivedVersions = new Set();
const server = await startTestServer();
const refusingServer = await startLoopbackServer(
  express().use((request, response) => {
    receivedVersions.add(request.get('X-App-Version'));
    response.status(426).json({ error: { code: 'app_update_required' } });
  }),
);
afterAll(() => Promise.all([server.stop(), refusingServer.stop()]));

let admin, device;
beforeEach(async () => {
  ({ admin } = await createTestOrganisation(server));
  device = await startTestDevice(refusingServer.url, admin);
});
afterEach(() => device.stop());

async function enqueueClient() {
  await device.enqueueOperation(createClientOperation, { id: randomUUID(), name: 'Орлова Мария' });
  await device.runSync();
}

async function restartAfterUpdate() {
  await device.stop();
  device = await startTestDevice(server.apiUrl, admin, { storage: device.storage });
}

it("sends the app's version in X-App-Version", () => {
  expect([...receivedVersions]).toEqual([APP_VERSION]);
});

describe('a response with status 426', () => {
  it('leaves an operation pending', async () => {
    await enqueueClient();

    expect(device.getState().operations).toMatchObject([{ status: 'pending' }]);
  });

  it('leaves the outbox for the updated app to send', async () => {
    await enqueueClient();

    await restartAfterUpdate();

    const { changes } = await requireData(admin.get('/sync'));
    expect(changes.clients).toMatchObject([{ name: 'Орлова Мария' }]);
  });

  it('keeps an unconfirmed write that is resent', async () => {
    const request = buildOpenShiftRequest({ float: 0 });
    const write = { scope: 'shift-open:1', request, description: 'Открытие смены' };
    await expect(device.sendMoneyWrite(write)).rejects.toMatchObject({ status: 426 });
    const [unconfirmedWrite] = device.getState().unconfirmedWrites;

    await expect(device.resendMoneyWrite(unconfirmedWrite)).rejects.toMatchObject({ status: 426 });
    await restartAfterUpdate();

    expect(device.getState().unconfirmedWrites).toMatchObject([{ scope: 'shift-open:1' }]);
  });

  it('keeps isUpdateRequired set when the connection drops', async () => {
    await device.setNetworkMode('offline');

    expect(device.getState().isUpdateRequired).toBe(true);
  });
});
