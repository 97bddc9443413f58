import { DAY_MS } from '@domkrat/core/common/localTime';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createTestOrder } from '../support/orderFixtures';
import { requireData, signIn } from '../support/testClient';
import { startTestDevice } from '../support/testDevice';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, openOrder, cancelledOrder, device;
beforeEach(async () => {
  await server.setTime('2027-03-01T09:00:00.000Z');
  ({ director } = await createTestOrganisation(server));
  openOrder = await createTestOrder(director);
  cancelledOrder = await createTestOrder(director);
  await requireData(director.post(`/orders/${cancelledOrder.id}/cancel`, { reason: 'Отказ' }));
  await startDevice();
});

async function startDevice(options?) {
  device = await startTestDevice(server.apiUrl, director, options);
  onTestFinished(device.stop);
}

async function restartDevice() {
  await device.stop();
  await startDevice({ storage: device.storage });
}

/** The first start measures the server's time, and the second one evicts by it. */
async function restartAfterDays(dayCount: number) {
  await device.stop();
  await server.advanceTime(dayCount * DAY_MS);
  director = await signIn(server, director.login);
  await restartDevice();
  await restartDevice();
}

function hasCachedOrder({ id }) {
  return device.getState().tables.work_orders.has(id);
}

describe('retention', () => {
  it('keeps an order that was cancelled 29 days ago', async () => {
    await restartAfterDays(29);

    expect(hasCachedOrder(cancelledOrder)).toBe(true);
  });

  it('evicts an order that was cancelled 31 days ago', async () => {
    await restartAfterDays(31);

    expect(hasCachedOrder(cancelledOrder)).toBe(false);
  });

  it('keeps an unfinished order after 31 days', async () => {
    await restartAfterDays(31);

    expect(hasCachedOrder(openOrder)).toBe(true);
  });

  it('keeps an expired order that is edited', async () => {
    await restartAfterDays(31);
    await requireData(director.patch(`/orders/${cancelledOrder.id}`, { notes: 'Перезвонить' }));

    await restartAfterDays(1);

    expect(hasCachedOrder(cancelledOrder)).toBe(true);
  });

  it('omits an expired order from the first sync', async () => {
    await restartAfterDays(31);

    const { changes } = await requireData(director.get('/sync'));

    expect(changes.work_orders.map(({ id }) => id)).toEqual([openOrder.id]);
  });
});

describe('a cache stored by an app that lacked the table clients', () => {
  beforeEach(async () => {
    await device.stop();
    const { entries, getAllKeys, removeMany } = device.storage;
    const header = JSON.parse(entries.get(`cached:${director.id}:header`));
    entries.set(
      `cached:${director.id}:header`,
      JSON.stringify({ ...header, schemaHash: 'previous' }),
    );
    await removeMany((await getAllKeys()).filter((key) => key.includes(':rows:clients:')));
  });

  it('receives all rows of that table', async () => {
    await startDevice({ storage: device.storage });

    expect(device.getState().tables.clients.size).toBe(2);
  });

  it('stays readable without a connection', async () => {
    await startDevice({ storage: device.storage, networkMode: 'offline' });

    expect(hasCachedOrder(openOrder)).toBe(true);
  });

  it('is still replaced after a start without a connection', async () => {
    await startDevice({ storage: device.storage, networkMode: 'offline' });

    await restartDevice();

    expect(device.getState().tables.clients.size).toBe(2);
  });
});
