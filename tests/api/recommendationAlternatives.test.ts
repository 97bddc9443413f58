import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createTestRecommendation,
  issueTestLink,
  readOfferToken,
  readPage,
  submitPageForm,
} from '../support/marketingFixtures';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { ALTERNATIVES_OFFER } from '../support/partFixtures';
import { requireData, requireSuccess } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
const { admin } = await createTestOrganisation(server);

describe('a recommendation with alternatives', () => {
  let order, recommendation, answerPath, url;
  beforeEach(async () => {
    order = await createTestOrder(admin, { lines: [] });
    recommendation = await createTestRecommendation(admin, order, { offer: ALTERNATIVES_OFFER });
    answerPath = `/recommendations/${recommendation.id}/answer`;
    url = await issueTestLink(admin, order);
  });

  it('shows the brand, the delivery time and the total on the client page', async () => {
    expect(await readPage(url)).toMatch(/CTR.+через 2\sдня.+14\s500\s₽/s);
  });

  it('hides the articles from the client', async () => {
    expect(await readPage(url)).not.toContain('CQN-41L');
  });

  it('adds the choice of the client as a part to order', async () => {
    const offer_token = await readOfferToken(url);

    await requireSuccess(
      submitPageForm(url, 'answer', { answer: 'approved', offer_token, alternative_index: '1' }),
    );

    expect((await getOrder(admin, order)).lines).toMatchObject([
      { name: 'Рычаг CTR', sku: 'CQN-41L', total: 1_450_000, supply_status: 'to_order' },
    ]);
  });

  it.each([
    ['the chosen brand became cheaper', [540_000, 700_000], 700_000],
    ['the chosen brand became more expensive', [540_000, 800_000], 725_000],
    ['another brand became cheaper', [100_000, 725_000], 725_000],
  ])('applies the lower price of the chosen brand when %s', async (_name, prices, price) => {
    const offer_token = await readOfferToken(url);
    const alternatives = ALTERNATIVES_OFFER.alternatives.map((alternative, index) => ({
      ...alternative,
      price: prices[index],
    }));
    const offer = { ...ALTERNATIVES_OFFER, price: prices[0], alternatives };
    await requireData(admin.patch(`/recommendations/${recommendation.id}`, { offer }));

    await requireSuccess(
      submitPageForm(url, 'answer', { answer: 'approved', offer_token, alternative_index: '1' }),
    );

    expect((await getOrder(admin, order)).lines).toMatchObject([{ name: 'Рычаг CTR', price }]);
  });

  it.each([undefined, 2])(
    'refuses an approval with alternative_index %s',
    async (alternative_index) => {
      expect((await admin.post(answerPath, { answer: 'approved', alternative_index })).status).toBe(
        422,
      );
    },
  );

  it('keeps every alternative after a refusal', async () => {
    const { offer } = await requireData(admin.post(answerPath, { answer: 'declined' }));

    expect(offer.alternatives).toHaveLength(2);
  });

  it('refuses a fourth alternative', async () => {
    const offer = {
      ...ALTERNATIVES_OFFER,
      alternatives: Array(4).fill(ALTERNATIVES_OFFER.alternatives[0]),
    };

    expect((await admin.post('/recommendations', { order_id: order.id, offer })).status).toBe(422);
  });
});
