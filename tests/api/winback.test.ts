import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@domkrat/core/common/localTime';
import { range, sumBy } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { insertLapsedClients } from '../support/marketingFixtures';
import { createMessagingOrganisation } from '../support/messageFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { buildSlot, createTestBooking } from '../support/scheduleFixtures';
import { requireData, signIn } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let admin, mechanic, orgId;
beforeEach(async () => {
  ({ admin, mechanic, orgId } = await createMessagingOrganisation(server));
});

function insertClients(...fieldsList) {
  return insertLapsedClients(server, orgId, fieldsList);
}

async function listClientNames() {
  return (await requireData(admin.get('/winback/clients'))).map((client) => client.name);
}

/** Returns the campaign once nothing is queued. */
async function runCampaign(clients) {
  const { id } = await requireData(
    admin.post('/winback/campaigns', { client_ids: clients.map((client) => client.id) }),
  );
  const getCampaign = () => requireData(admin.get(`/winback/campaigns/${id}`));

  await expect.poll(getCampaign).toMatchObject({ queued_count: 0 });
  return getCampaign();
}

describe('GET /winback/clients', () => {
  it('lists a client from day 180, with the latest visit first', async () => {
    await insertClients(
      { name: '400', dayCount: 400 },
      { name: '180', dayCount: 180 },
      { name: '179', dayCount: 179 },
    );

    expect(await listClientNames()).toEqual(['180', '400']);
  });

  it('omits archived clients and clients without a visit', async () => {
    await insertClients({ archived: true }, { last_visit_at: null });

    expect(await listClientNames()).toEqual([]);
  });

  it('follows a changed winback_days', async () => {
    await insertClients({ dayCount: 90 });

    await requireData(admin.put('/winback/settings', { winback_days: 90 }));

    expect(await listClientNames()).toEqual(['Орлова Анна']);
  });

  it('pages through clients with the same last visit', async () => {
    await insertClients({}, {}, {});

    const { next_cursor } = await admin.get('/winback/clients', { limit: 2 });

    expect((await admin.get('/winback/clients', { cursor: next_cursor })).data).toHaveLength(1);
  });
});

describe('GET /winback/selection', () => {
  it.each([{ marketing_consent_at: null }, { messenger: 'none' }])(
    'omits a client with %o',
    async (fields) => {
      const [client] = await insertClients({}, fields);

      expect((await admin.get('/winback/selection')).data.client_ids).toEqual([client.id]);
    },
  );
});

describe('POST /winback/campaigns', () => {
  it.each([
    ['no_consent', { marketing_consent_at: null }],
    ['not_listed', { dayCount: 1 }],
    ['no_messenger', { messenger: 'none' }],
  ])('reports a client with reason %s', async (reason, fields) => {
    const [client] = await insertClients(fields);

    expect(await runCampaign([client])).toMatchObject({
      sent_count: 0,
      unreached_clients: [{ id: client.id, reason }],
    });
  });

  it('skips a client with an open order', async () => {
    const [client] = await insertClients({});
    const vehicle = await requireData(
      admin.post('/vehicles', { client_id: client.id, plate: 'А123ВС77' }),
    );
    await createTestOrder(admin, { client_id: client.id, vehicle_id: vehicle.id });

    expect((await runCampaign([client])).unreached_clients).toMatchObject([
      { reason: 'open_order' },
    ]);
  });

  it('skips a client with a future booking', async () => {
    const [client] = await insertClients({});
    await createTestBooking(admin, buildSlot(mechanic, '15:00', '16:00'), { client_id: client.id });

    expect((await runCampaign([client])).unreached_clients).toMatchObject([
      { reason: 'future_booking' },
    ]);
  });

  it.each([
    { dayCount: 29, sentCount: 0 },
    { dayCount: 30, sentCount: 1 },
  ])(
    'sends $sentCount messages $dayCount days after the previous one',
    async ({ dayCount, sentCount }) => {
      const clients = await insertClients({});
      await runCampaign(clients);

      await server.advanceTime(dayCount * DAY_MS);
      admin = await signIn(server, admin.login);

      expect((await runCampaign(clients)).sent_count).toBe(sentCount);
    },
  );

  it('sends one message when two campaigns select a client at once', async () => {
    const clients = await insertClients({});

    const campaigns = await Promise.all([runCampaign(clients), runCampaign(clients)]);

    expect(sumBy(campaigns, (campaign) => campaign.sent_count)).toBe(1);
  });

  it('accounts for each of 2,000 clients', async () => {
    const clients = await insertClients(
      ...range(2000).map((index) =>
        index % 2 ? { messenger: 'none' } : { marketing_consent_at: null },
      ),
    );

    expect(await runCampaign(clients)).toMatchObject({ failed_count: 1000, skipped_count: 1000 });
  });

  it('responds 404 for an unknown client', async () => {
    const { status } = await admin.post('/winback/campaigns', { client_ids: [randomUUID()] });

    expect(status).toBe(404);
  });
});
