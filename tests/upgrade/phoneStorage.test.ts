import { readStoredDrafts } from '@domkrat/app/drafts/storedDrafts';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { JANUARY } from '../support/financeFixtures';
import { getOrder } from '../support/orderFixtures';
import { getItemQty } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createMemoryStorage, startTestDevice } from '../support/testDevice';
import { createTestPhotoQueue, createTestStocktakeDraft } from './phoneServices';
import { listReleaseFixtures } from './releaseFixtures';
import { startUpgradedServer } from './startUpgradedServer';

describe.each(listReleaseFixtures())('the phone storage of release $version', (fixture) => {
  const { ids } = fixture;
  const employeeId = fixture.directorTokens.employee_id;
  const expectedOfflineOrder = { notes: 'Стук справа', total: 270_000, photos: [ids.queuedPhoto] };

  function restoreStorage() {
    return createMemoryStorage(new Map(Object.entries(fixture.phoneStorage)));
  }

  let server, director, device;
  beforeAll(async () => {
    server = await startUpgradedServer(fixture, { isPremigrated: true });
    director = server.director;
  });
  afterAll(() => server.stop());

  describe('opened offline', () => {
    beforeAll(async () => {
      device = await startTestDevice(server.apiUrl, director, {
        storage: restoreStorage(),
        networkMode: 'offline',
      });
    });
    afterAll(() => device.stop());

    it('loads every operation', () => {
      const storedKeys = Object.keys(fixture.phoneStorage).filter((key) =>
        key.startsWith('outbox:'),
      );

      expect(device.getState().operations).toHaveLength(storedKeys.length);
    });

    it('applies the unsent operations to the tables', () => {
      expect(device.getState().tables.work_orders.get(ids.offlineOrder)).toMatchObject(
        expectedOfflineOrder,
      );
    });

    it('loads the unconfirmed writes', () => {
      expect(device.getState().unconfirmedWrites).toMatchObject([
        { scope: `payment:${ids.openOrder}`, description: 'Оплата 500 ₽' },
        { scope: 'expense', description: 'Расход 850 ₽' },
      ]);
    });
  });

  describe('sent to the upgraded server', () => {
    beforeAll(async () => {
      device = await startTestDevice(server.apiUrl, director, { storage: restoreStorage() });
      await vi.waitUntil(
        () => device.getState().operations.every(({ status }) => status === 'rejected'),
        { timeout: 60_000 },
      );

      for (const write of device.getState().unconfirmedWrites) {
        await device.resendMoneyWrite(write);
      }
    });
    afterAll(() => device.stop());

    it('keeps only the operation that the release has rejected', () => {
      expect(device.getState().operations).toMatchObject([
        { type: 'order.addLines', payload: { orderId: ids.closedOrder }, status: 'rejected' },
      ]);
    });

    it('stores the order that was created and edited offline', async () => {
      expect(await getOrder(director, { id: ids.offlineOrder })).toMatchObject(
        expectedOfflineOrder,
      );
    });

    it('stores the item that was created and edited offline', async () => {
      expect(await requireData(director.get(`/items/${ids.offlineItem}`))).toMatchObject({
        price: 45_000,
        qty: 7,
        photos: [],
      });
    });

    it('posts the offline stocktake', async () => {
      expect(await getItemQty(director, { id: ids.clamp })).toBe(15);
    });

    it('does not repeat the operation whose response was lost', async () => {
      const { lines } = await getOrder(director, { id: ids.openOrder });

      expect(lines.find(({ id }) => id === ids.openOrderFilterLine).qty).toBe(2);
    });

    it('does not repeat the payment whose response was lost', async () => {
      const { payments } = await getOrder(director, { id: ids.openOrder });

      expect(payments).toMatchObject([{ amount: 50_000 }]);
    });

    it('stores the expense that the release never received', async () => {
      expect(await requireData(director.get('/expenses', JANUARY))).toMatchObject([
        { amount: 85_000 },
      ]);
    });

    it('leaves no unconfirmed write', () => {
      expect(device.getState().unconfirmedWrites).toEqual([]);
    });
  });

  it('uploads the queued photo', async () => {
    const queue = createTestPhotoQueue(employeeId, restoreStorage());

    await queue.loadStoredPhotos();
    await queue.uploadPendingPhotos(new AbortController().signal);

    expect(queue.uploads).toEqual([{ id: ids.queuedPhoto, uri: 'file:///documents/photo.jpg' }]);
  });

  it('loads the stocktake draft', async () => {
    const draft = createTestStocktakeDraft(employeeId, restoreStorage(), fixture.recordedAt);

    await draft.loadStoredCounts();

    expect(draft.store.getState().countsByItemId).toMatchObject({
      [ids.filter]: { counted_qty: 9 },
    });
  });

  it('loads the doc draft', async () => {
    const drafts = await readStoredDrafts({ getItem: async (key) => fixture.phoneStorage[key] });

    expect(drafts).toMatchObject([
      {
        employeeId,
        formName: 'doc:article',
        values: { title: 'Замена ремня', body: 'Снимите кожух.' },
      },
    ]);
  });
});
