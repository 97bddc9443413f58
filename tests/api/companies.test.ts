import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createClosedOrder } from '../support/marketingFixtures';
import {
  createMessagingOrganisation,
  listClientMessages,
  MESSAGE_TEST_TIME,
} from '../support/messageFixtures';
import { getOrder } from '../support/orderFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const COMPANY = {
  kind: 'company',
  name: 'ООО «Такси Плюс»',
  tax_id: '1234567894',
  kpp: '667101001',
  payment_term_days: 14,
  service_discount_pct: 5,
  extra_phones: ['+79005550011'],
};

let orgId, director, mechanic;
beforeEach(async () => {
  server.clock.setTime(MESSAGE_TEST_TIME);
  ({ orgId, director, mechanic } = await createTestOrganisation(server));
});

async function createClosedCompanyOrder(employee) {
  const { client, vehicle } = await createTestClientWithVehicle(employee, COMPANY);
  await openTestShift(employee);
  return createClosedOrder(employee, { client_id: client.id, vehicle_id: vehicle.id });
}

describe('POST /clients', () => {
  it("stores a company's details", async () => {
    expect((await director.post('/clients', COMPANY)).data).toMatchObject(COMPANY);
  });

  it.each([
    ['tax_id', '1234567895'],
    ['kpp', '66710100'],
    ['payment_term_days', -1],
    ['goods_discount_pct', 101],
  ])('rejects %s %s', async (field, value) => {
    const { error } = await director.post('/clients', { ...COMPANY, [field]: value });

    expect(error.details.issues).toMatchObject([{ path: field }]);
  });

  it.each(['service_discount_pct', 'goods_discount_pct', 'payment_term_days'])(
    'rejects %s from a mechanic',
    async (field) => {
      expect((await mechanic.post('/clients', { name: 'Орлова', [field]: 10 })).status).toBe(403);
    },
  );

  it("warns about a phone that is another client's extra phone", async () => {
    await requireData(director.post('/clients', COMPANY));

    const { warnings } = await director.post('/clients', { name: 'Орлова', phone: '+79005550011' });

    expect(warnings).toMatchObject([{ code: 'duplicate_phone' }]);
  });
});

describe("a change of a client's discount", () => {
  let path;
  beforeEach(async () => {
    path = `/clients/${(await requireData(director.post('/clients', COMPANY))).id}`;
  });

  it('needs orders.manage', async () => {
    const editor = await createTestEmployee(server, orgId, {
      permissions: { 'clients.edit': true },
    });

    expect((await editor.patch(path, { service_discount_pct: 50 })).status).toBe(403);
  });

  it('is listed in the audit log', async () => {
    await requireData(director.patch(path, { service_discount_pct: 7 }));

    const [entry] = await requireData(director.get('/audit-log', { kind: 'client' }));

    expect(entry).toMatchObject({
      action: 'client.terms_changed',
      details: { service_discount_pct: 7 },
    });
  });
});

describe("the handover of a company's order", () => {
  it('earns no points', async () => {
    await requireData(director.patch('/organisation', { loyalty_earn_pct: 5 }));

    const order = await createClosedCompanyOrder(director);

    expect((await getOrder(director, order)).points_earned).toBe(0);
  });

  it('queues no review request', async () => {
    const { admin } = await createMessagingOrganisation(server);
    const companyOrder = await createClosedCompanyOrder(admin);
    const personOrder = await createClosedOrder(admin);

    await server.setTime('2027-01-15T12:30:00+03:00');

    expect(await listClientMessages(admin, personOrder)).toMatchObject([
      { template: 'review_request' },
    ]);
    expect(await listClientMessages(admin, companyOrder)).toEqual([]);
  });
});
