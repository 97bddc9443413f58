import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createClientOrder,
  createHandedOverOrder,
  createTestCompany,
  createTestInvoice,
} from '../support/companyFixtures';
import {
  createTestRecommendation,
  readOfferToken,
  readPage,
  submitPageForm,
} from '../support/marketingFixtures';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { requireData, requireSuccess } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, admin, company;
beforeEach(async () => {
  server.clock.setTime('2027-01-15T12:00:00+03:00');
  ({ director, admin } = await createTestOrganisation(server));
  company = await createTestCompany(director);
});

describe("the dispatcher's page", () => {
  let order, url;
  beforeEach(async () => {
    order = await createClientOrder(admin, company, 1_000_000);
    ({ url } = await requireData(admin.post(`/clients/${company.id}/dispatcher-link`)));
  });

  async function readOrderUrl() {
    return server.apiUrl + /href="(\/o\/[^"#]+)/.exec(await readPage(url))[1];
  }

  it("shows the client's debt, invoice and spending, and no other client's order", async () => {
    const vehicle = await requireData(
      admin.post('/vehicles', { client_id: company.id, make: 'Skoda' }),
    );
    await createTestInvoice(admin, [
      await createHandedOverOrder(admin, company, 640_000, { vehicle_id: vehicle.id }),
    ]);
    await createTestOrder(admin);

    const page = (await readPage(url)).replaceAll('\u00A0', ' ');

    expect(page).toMatch(/Долг 6 400 ₽.*Заказ № 1.*Счёт № 1.*Skoda.*В этом месяце 6 400 ₽/s);
    expect(page).not.toContain('Заказ № 3');
  });

  it('shows an order in the intake column as accepted', async () => {
    expect(await readPage(url)).toContain('>Принят<');
  });

  it('leads to an order page that takes an approval', async () => {
    await createTestRecommendation(admin, order);
    const orderUrl = await readOrderUrl();

    await requireSuccess(
      submitPageForm(orderUrl, 'answer', {
        answer: 'approved',
        offer_token: await readOfferToken(orderUrl),
      }),
    );

    expect((await getOrder(admin, order)).lines).toHaveLength(2);
  });

  it('ends together with its order pages when it is revoked', async () => {
    const orderUrl = await readOrderUrl();

    await requireData(admin.delete(`/clients/${company.id}/dispatcher-link`));

    expect([(await fetch(url)).status, (await fetch(orderUrl)).status]).toEqual([404, 404]);
  });

  it('opens no other order with the token of one order', async () => {
    const otherOrder = await createClientOrder(admin, company, 200_000);

    expect((await fetch((await readOrderUrl()).replace(order.id, otherOrder.id))).status).toBe(404);
  });

  it('opens only the invoices of its client', async () => {
    const invoices = [
      await createTestInvoice(admin, [order]),
      await createTestInvoice(admin, [await createTestOrder(admin)]),
    ];

    const responses = await Promise.all(invoices.map(({ id }) => fetch(`${url}/invoices/${id}`)));

    expect(responses.map(({ status }) => status)).toEqual([200, 404]);
  });
});
