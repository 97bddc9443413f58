import { randomUUID } from 'node:crypto';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createTestTemplate,
  startTestInspection,
  updateTestCheck,
} from '../support/inspectionFixtures';
import {
  createTestRecommendation,
  issueTestLink,
  readOfferToken,
  readPage,
  submitPageForm,
  TEST_OFFER,
} from '../support/marketingFixtures';
import { createMediaClient, createTestImage } from '../support/mediaFixtures';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { listSyncedRows, requireData, requireSuccess } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2027-01-15T09:00:00Z');

let director, mechanic, order, inspection, pads, discs, url;
beforeEach(async () => {
  ({ director, mechanic } = await createTestOrganisation(server));
  order = await createTestOrder(director);
  inspection = await startTestInspection(mechanic, order, await createTestTemplate(director));
  [pads, discs] = inspection.checks;
  await updateTestCheck(mechanic, pads, { status: 'warning', measurement: 3 });
  url = await issueTestLink(director, order);
});

function recommendCheck(check: { id: string }, body = {}) {
  return mechanic.post(`/inspection-checks/${check.id}/recommendation`, body);
}

async function addPhoto() {
  const id = randomUUID();
  const bytes = await createTestImage(8, 8).jpeg().toBuffer();
  await requireData(createMediaClient(server, mechanic).uploadPhoto(bytes, id));
  await requireData(mechanic.post(`/inspection-checks/${pads.id}/photos`, { photo_ids: [id] }));
  return id;
}

describe('POST /inspection-checks/:id/recommendation', () => {
  it('offers the linked service at its price', async () => {
    expect((await recommendCheck(pads)).data).toMatchObject({
      status: 'pending',
      offer: { name: 'Замена колодок', qty: 1, price: 180_000 },
      comment: 'Колодки передние: 3\u00A0мм',
    });
  });

  it('creates one recommendation for concurrent requests', async () => {
    await Promise.all([requireData(recommendCheck(pads)), requireData(recommendCheck(pads))]);

    expect(await listSyncedRows(mechanic, 'recommendations')).toHaveLength(1);
  });

  it('warns when the finding already has another offer', async () => {
    await requireData(recommendCheck(pads));

    const { warnings } = await recommendCheck(pads, { offer: TEST_OFFER });

    expect(warnings).toMatchObject([{ code: 'finding_already_recommended' }]);
  });

  it('reopens a removed recommendation', async () => {
    const { id } = await requireData(recommendCheck(pads));
    await requireData(mechanic.delete(`/recommendations/${id}`));

    expect((await recommendCheck(pads)).data.status).toBe('pending');
  });

  it('rejects a check without a finding', async () => {
    expect((await recommendCheck(discs, { offer: TEST_OFFER })).error.code).toBe(
      'check_without_finding',
    );
  });

  it('requires an offer for a check without a service', async () => {
    await updateTestCheck(mechanic, discs, { status: 'warning' });

    expect((await recommendCheck(discs)).error.code).toBe('check_without_service');
  });

  it("rejects a mechanic's price outside the catalogue", async () => {
    const offer = { ...TEST_OFFER, kind: 'service', service_id: pads.service_id, price: 100 };

    expect((await recommendCheck(pads, { offer })).status).toBe(403);
  });

  it('copies a corrected measurement to the comment', async () => {
    await requireData(recommendCheck(pads));

    await updateTestCheck(mechanic, pads, { measurement: 2 });

    expect(await listSyncedRows(mechanic, 'recommendations')).toMatchObject([
      { comment: 'Колодки передние: 2\u00A0мм' },
    ]);
  });
});

describe("the report on the client's page", () => {
  it('lists a critical finding before a warning', async () => {
    await updateTestCheck(mechanic, discs, { status: 'critical' });

    expect((await readPage(url)).match(/(Колодки|Диски) передние/g)).toEqual([
      'Диски передние',
      'Колодки передние',
    ]);
  });

  it('does not count an unchecked point as passed', async () => {
    expect((await readPage(url)).match(/(В норме|Не проверено): \d+/g)).toEqual([
      'Не проверено: 2',
    ]);
  });

  it('is absent until a check is marked', async () => {
    await updateTestCheck(mechanic, pads, { status: 'unchecked' });

    expect(await readPage(url)).not.toContain('Результаты осмотра');
  });

  it("shows a finding's recommendation once", async () => {
    await requireData(recommendCheck(pads));

    expect((await readPage(url)).match(/name="offer_token"/g)).toHaveLength(1);
  });

  it('adds an approved finding to the order', async () => {
    await requireData(recommendCheck(pads));

    await requireSuccess(
      submitPageForm(url, 'answer', { answer: 'approved', offer_token: await readOfferToken(url) }),
    );

    expect((await getOrder(director, order)).total).toBe(380_000);
  });

  it("serves a finding's photo", async () => {
    await addPhoto();

    const [, path] = /<img src="([^"]+)"/.exec(await readPage(url));

    expect((await fetch(new URL(path, url))).headers.get('Content-Type')).toBe('image/jpeg');
  });

  it('stops serving a removed photo of a recommended finding', async () => {
    const photoId = await addPhoto();
    await requireData(recommendCheck(pads));

    await requireData(mechanic.delete(`/inspection-checks/${pads.id}/photos/${photoId}`));

    expect((await fetch(`${url}/photos/${photoId}`)).status).toBe(404);
  });

  it('stops serving the photo of a removed inspection', async () => {
    const photoId = await addPhoto();

    await requireData(mechanic.delete(`/inspections/${inspection.id}`));

    expect((await fetch(`${url}/photos/${photoId}`)).status).toBe(404);
  });
});

describe('GET /reports/recommendations', () => {
  function getTotals(date = getLocalDate(server.clock.now(), 'Europe/Moscow')) {
    return requireData(
      director.get('/reports/recommendations', { start_date: date, end_date: date }),
    );
  }

  it('totals the recommendations by status', async () => {
    const { id } = await requireData(recommendCheck(pads));
    await requireData(mechanic.post(`/recommendations/${id}/answer`, { answer: 'approved' }));
    await createTestRecommendation(mechanic, order, {
      offer: { ...TEST_OFFER, qty: 1.5, price: 101 },
    });

    expect(await getTotals()).toEqual({
      approved: { count: 1, amount: 180_000 },
      declined: { count: 0, amount: 0 },
      pending: { count: 1, amount: 152 },
    });
  });

  it('keeps a declined recommendation that was offered again', async () => {
    const { id } = await requireData(recommendCheck(pads));
    await requireData(mechanic.post(`/recommendations/${id}/answer`, { answer: 'declined' }));

    await createTestRecommendation(mechanic, order, { previous_id: id });

    expect((await getTotals()).declined).toEqual({ count: 1, amount: 180_000 });
  });

  it('omits the recommendations of another period', async () => {
    await requireData(recommendCheck(pads));

    expect((await getTotals('2026-06-01')).pending).toEqual({ count: 0, amount: 0 });
  });
});
