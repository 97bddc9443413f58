import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  createTestRecommendation,
  issueTestLink,
  readOfferToken,
  readPage,
  submitPageForm,
  TEST_OFFER,
} from '../support/marketingFixtures';
import { createMediaClient, createTestImage } from '../support/mediaFixtures';
import { buildGoodsLine, createTestOrder, getOrder } from '../support/orderFixtures';
import { buildTenders, payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData, requireSuccess } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
const { admin, mechanic } = await createTestOrganisation(server);
await openTestShift(admin);

let order, url;
beforeEach(async () => {
  order = await createTestOrder(admin, { notes: 'Внутренняя заметка' });
  url = await issueTestLink(admin, order);
});

describe('GET /o/:token', () => {
  it('shows the amount due after a partial payment', async () => {
    await payTestOrder(admin, order, { tenders: buildTenders({ cash: 50_000 }) });

    expect(await readPage(url)).toMatch(/К оплате\s+<span class="amount">1\s500\s₽/);
  });

  it('omits costs and internal notes', async () => {
    const item = await createTestItem(admin, { cost: 41_237 });
    await requireData(admin.post(`/orders/${order.id}/lines`, buildGoodsLine(item)));

    expect(await readPage(url)).not.toMatch(/412,37|Внутренняя заметка/);
  });

  it('shows a car in the intake column as accepted', async () => {
    expect(await readPage(url)).toContain('<h1>Автомобиль принят</h1>');
  });

  it('forbids scripts', async () => {
    const policy = (await fetch(url)).headers.get('Content-Security-Policy');

    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toMatch(/script-src|unsafe/);
  });

  it('does not upgrade requests to HTTPS', async () => {
    const policy = (await fetch(url)).headers.get('Content-Security-Policy');

    expect(policy).not.toContain('upgrade-insecure-requests');
  });

  it('shows the expired-link page for an unknown token', async () => {
    expect(await readPage(`${url}0`)).toContain('Ссылка больше не действует');
  });

  it('responds 404 after 30 days', async () => {
    const issueTime = server.clock.now();
    onTestFinished(() => server.clock.setTime(issueTime));

    server.clock.setTime(addMilliseconds(issueTime, 30 * DAY_MS));

    expect((await fetch(url)).status).toBe(404);
  });

  it('responds 404 after the order moves to another client', async () => {
    const { client, vehicle } = await createTestClientWithVehicle(admin);

    await requireData(
      admin.patch(`/orders/${order.id}`, { client_id: client.id, vehicle_id: vehicle.id }),
    );

    expect((await fetch(url)).status).toBe(404);
  });

  it('opens from the link in a sent message', async () => {
    const { text } = await requireData(mechanic.post(`/orders/${order.id}/send-link`));

    expect(await readPage(/http\S+/.exec(text)[0])).toContain('Замена масла');
  });
});

describe('GET /o/:token/photos/:photo_id', () => {
  async function createPhotoRecommendation(targetOrder) {
    const bytes = await createTestImage().jpeg().toBuffer();
    const { data: photo } = await createMediaClient(server, mechanic).uploadPhoto(bytes);
    await createTestRecommendation(mechanic, targetOrder, { photos: [photo.id] });
    return photo.id;
  }

  it("sends a photo of the order's recommendation", async () => {
    const photoId = await createPhotoRecommendation(order);

    expect((await fetch(`${url}/photos/${photoId}`)).headers.get('Content-Type')).toBe(
      'image/jpeg',
    );
  });

  it("responds 404 for another order's photo", async () => {
    const photoId = await createPhotoRecommendation(await createTestOrder(admin));

    expect((await fetch(`${url}/photos/${photoId}`)).status).toBe(404);
  });
});

describe('POST /o/:token/answer', () => {
  let recommendation, form;
  beforeEach(async () => {
    recommendation = await createTestRecommendation(mechanic, order);
    form = { answer: 'approved', offer_token: await readOfferToken(url) };
  });

  it('adds one line when the form is posted twice at once', async () => {
    const responses = await Promise.all([
      submitPageForm(url, 'answer', form),
      submitPageForm(url, 'answer', form),
    ]);

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
    expect((await getOrder(admin, order)).total).toBe(350_000);
  });

  it('uses the price that the page showed when staff changed it meanwhile', async () => {
    await requireData(
      admin.patch(`/recommendations/${recommendation.id}`, {
        offer: { ...TEST_OFFER, price: 990_000 },
      }),
    );

    await requireSuccess(submitPageForm(url, 'answer', form));

    expect((await getOrder(admin, order)).lines[1].price).toBe(150_000);
  });

  it('uses a price that was lowered while the page was open', async () => {
    await requireData(
      admin.patch(`/recommendations/${recommendation.id}`, {
        offer: { ...TEST_OFFER, price: 60_000 },
      }),
    );

    await requireSuccess(submitPageForm(url, 'answer', form));

    expect((await getOrder(admin, order)).lines[1].price).toBe(60_000);
  });

  it('is shown as removed after its line is deleted', async () => {
    await requireSuccess(submitPageForm(url, 'answer', form));

    await requireData(admin.delete(`/orders/${order.id}/lines/${recommendation.id}`));

    expect(await readPage(url)).toContain('Убрали из заказа');
  });

  it('does not restore a deleted line when the form is posted again', async () => {
    await requireSuccess(submitPageForm(url, 'answer', form));
    await requireData(admin.delete(`/orders/${order.id}/lines/${recommendation.id}`));

    await requireSuccess(submitPageForm(url, 'answer', form));

    expect((await getOrder(admin, order)).total).toBe(200_000);
  });

  it("records the client in the order's history", async () => {
    await requireSuccess(submitPageForm(url, 'answer', form));

    expect((await admin.get(`/orders/${order.id}/history`)).data[0]).toMatchObject({
      action: 'recommendation.approved',
      details: { client_name: 'Фёдоров Игорь', total: 150_000, is_from_client_page: true },
    });
  });

  it('rejects an altered offer_token', async () => {
    const response = await submitPageForm(url, 'answer', {
      ...form,
      offer_token: form.offer_token.slice(4),
    });

    expect(response.status).toBe(422);
  });

  it("rejects the form through another order's link", async () => {
    const otherUrl = await issueTestLink(admin, await createTestOrder(admin));

    expect((await submitPageForm(otherUrl, 'answer', form)).status).toBe(404);
  });

  it('rejects a removed recommendation', async () => {
    await requireData(admin.delete(`/recommendations/${recommendation.id}`));

    expect((await submitPageForm(url, 'answer', form)).status).toBe(409);
  });

  it('explains a rejection after the handover', async () => {
    await payTestOrder(admin, order, { hand_over: true });

    const response = await submitPageForm(url, 'answer', form);

    expect(await response.text()).toContain('Автомобиль уже выдан');
  });
});

describe('POST /o/:token/consent', () => {
  async function getConsentTime() {
    return (await requireData(admin.get(`/clients/${order.client_id}`))).marketing_consent_at;
  }

  beforeEach(async () => {
    await requireSuccess(submitPageForm(url, 'consent', { consent: 'given' }));
  });

  it('records the consent', async () => {
    expect(await getConsentTime()).toEqual(expect.any(String));
  });

  it('keeps the wording of the consent in the audit log', async () => {
    const { data } = await admin.get(`/orders/${order.id}/history`);

    expect(data[0].details.consent_text).toContain('рекламные сообщения');
  });

  it('clears the consent on opt-out', async () => {
    await requireSuccess(submitPageForm(url, 'consent', { consent: 'withdrawn' }));

    expect(await getConsentTime()).toBeNull();
  });
});
