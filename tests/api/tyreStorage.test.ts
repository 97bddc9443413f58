import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  createMessagingOrganisation,
  MESSAGE_TEST_TIME,
  suspendOrganisation,
} from '../support/messageFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import {
  createTestTyreSet,
  enableTyreStorage,
  TYRE_SET_FIELDS,
} from '../support/tyreStorageFixtures';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, mechanic, whatsapp, order, tyreSet;
beforeEach(async () => {
  ({ orgId, director, mechanic, whatsapp } = await createMessagingOrganisation(server));
  await enableTyreStorage(director);
  order = await createTestOrder(director);
  tyreSet = await createTestTyreSet(mechanic, order);
});
afterEach(() => suspendOrganisation(server, orgId));

const getSet = () => requireData(director.get(`/tyre-sets/${tyreSet.id}`));
const updateSet = (fields, employee = mechanic) =>
  requireData(
    employee.patch(`/tyre-sets/${tyreSet.id}`, fields, { base_revision: tyreSet.revision }),
  );

async function listSetActions() {
  const entries = await requireData(director.get(`/orders/${order.id}/history`));
  return entries
    .map(({ action }) => action)
    .filter((action) => action.startsWith('tyre_set.'))
    .sort();
}

describe('POST /tyre-sets', () => {
  it("syncs the set with the order's client and vehicle", async () => {
    expect(await listSyncedRows(mechanic, 'tyre_sets')).toMatchObject([
      { number: 1, status: 'stored', client_id: order.client_id, vehicle_id: order.vehicle_id },
    ]);
  });

  it('numbers concurrent sets without a gap', async () => {
    const sets = await Promise.all([
      createTestTyreSet(mechanic, order),
      createTestTyreSet(director, order),
    ]);

    expect(sets.map(({ number }) => number).sort()).toEqual([2, 3]);
  });

  it('is refused while tyre storage is disabled', async () => {
    await requireData(director.patch('/organisation', { is_tyre_storage_enabled: false }));

    const { error } = await mechanic.post('/tyre-sets', { ...TYRE_SET_FIELDS, order_id: order.id });
    expect(error.code).toBe('tyre_storage_disabled');
  });
});

describe('PATCH /tyre-sets/:id', () => {
  it('merges a move with a concurrent extension', async () => {
    await updateSet({ location: 'Ш-3' });

    expect(await updateSet({ end_date: '2027-10-30' }, director)).toMatchObject({
      location: 'Ш-3',
      end_date: '2027-10-30',
    });
  });

  it('releases a set while tyre storage is disabled', async () => {
    await requireData(director.patch('/organisation', { is_tyre_storage_enabled: false }));

    expect(await updateSet({ status: 'released' })).toMatchObject({
      status: 'released',
      closed_at: expect.stringContaining('2027-01-15'),
    });
  });

  it('audits a repeated release once', async () => {
    await updateSet({ status: 'released' });
    await updateSet({ status: 'released' }, director);

    expect(await listSetActions()).toEqual(['tyre_set.accepted', 'tyre_set.released']);
  });

  it.each(['released', 'cancelled'])(
    'restores a %s set with its number and location',
    async (status) => {
      await updateSet({ status });

      expect(await updateSet({ status: 'stored' })).toMatchObject({
        number: 1,
        location: 'Ш-12',
        closed_at: null,
      });
    },
  );
});

describe("a set's owner", () => {
  let client, vehicle;
  beforeEach(async () => {
    ({ client, vehicle } = await createTestClientWithVehicle(director));
  });

  it('follows a merge of clients', async () => {
    await requireData(
      director.post(`/clients/${client.id}/merge`, { source_client_id: order.client_id }),
    );

    expect((await getSet()).client_id).toBe(client.id);
  });

  it('follows a merge of vehicles', async () => {
    await requireData(
      director.post(`/vehicles/${vehicle.id}/merge`, { source_vehicle_id: order.vehicle_id }),
    );

    expect((await getSet()).vehicle_id).toBe(vehicle.id);
  });

  it('follows a correction of its order', async () => {
    const owner = { client_id: client.id, vehicle_id: vehicle.id };
    await requireData(director.patch(`/orders/${order.id}`, owner));

    expect(await getSet()).toMatchObject(owner);
  });

  it('stays after the vehicle is sold', async () => {
    await requireData(director.patch(`/vehicles/${order.vehicle_id}`, { client_id: client.id }));

    expect((await getSet()).client_id).toBe(order.client_id);
  });
});

describe('the seasonal invitation', () => {
  beforeEach(async () => {
    // An open order would exclude the owner.
    await requireData(director.post(`/orders/${order.id}/cancel`, { reason: 'Только хранение' }));
    await requireData(
      director.patch(`/clients/${order.client_id}`, { marketing_consent_at: MESSAGE_TEST_TIME }),
    );
  });

  const getSelection = (season) => requireData(director.get('/winback/tyre-selection', { season }));

  async function runCampaign() {
    const { id } = await requireData(
      director.post('/winback/campaigns', {
        template: 'tyre_invitation',
        client_ids: [order.client_id],
      }),
    );
    const getCampaign = () => requireData(director.get(`/winback/campaigns/${id}`));

    await expect.poll(getCampaign).toMatchObject({ queued_count: 0 });
    return getCampaign();
  }

  it('selects the owners by the season of their stored set', async () => {
    expect(await getSelection('summer')).toEqual({ client_ids: [order.client_id] });
    expect(await getSelection('winter')).toEqual({ client_ids: [] });
  });

  it('reaches the messenger', async () => {
    await runCampaign();

    expect(whatsapp.account.messages).toMatchObject([
      { text: expect.stringContaining('ваш комплект у нас на хранении') },
    ]);
  });

  it('skips an owner who was already invited', async () => {
    await runCampaign();

    expect((await runCampaign()).unreached_clients).toMatchObject([
      { reason: 'recently_messaged' },
    ]);
  });

  it('skips the owner of a released set', async () => {
    await updateSet({ status: 'released' });

    expect((await runCampaign()).unreached_clients).toMatchObject([{ reason: 'no_tyre_set' }]);
  });
});
