import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrder } from '../support/orderFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, mechanic } = await createTestOrganisation(server);
const EARLIER_TIME = '2020-03-01T09:00:00.000Z';

let order, orderPath, linePath, earlierEdit;
beforeEach(async () => {
  order = await createTestOrder(admin);
  orderPath = `/orders/${order.id}`;
  linePath = `${orderPath}/lines/${order.lines[0].id}`;
  earlierEdit = { edited_at: EARLIER_TIME, base_revision: order.revision };
});

describe('concurrent edits of an order', () => {
  it('keeps the edits of different fields', async () => {
    await requireData(admin.patch(orderPath, { notes: 'Позвонить' }));

    const response = await mechanic.patch(orderPath, { complaint: 'Стук' }, earlierEdit);

    expect(response).toMatchObject({
      data: { notes: 'Позвонить', complaint: 'Стук' },
      conflicts: [],
    });
  });

  it('keeps the later edit of one field and reports the conflict', async () => {
    await requireData(admin.patch(orderPath, { notes: 'Позже' }));

    const response = await mechanic.patch(orderPath, { notes: 'Раньше' }, earlierEdit);

    expect(response).toMatchObject({
      data: { notes: 'Позже' },
      conflicts: [{ field: 'notes', is_applied: false }],
    });
  });

  it('keeps the losing value in the history', async () => {
    await requireData(admin.patch(linePath, { qty: 3 }));
    await requireData(mechanic.patch(linePath, { qty: 2 }, earlierEdit));

    const [entry] = (await admin.get(`${orderPath}/history`)).data;

    expect(entry).toMatchObject({
      action: 'edit.conflicted',
      details: { field: 'qty', losing_value: 2 },
    });
  });

  it('calculates the total from the merged fields of a line', async () => {
    await requireData(admin.patch(linePath, { price: 150_000 }));

    expect((await mechanic.patch(linePath, { qty: 2 }, earlierEdit)).data.total).toBe(300_000);
  });

  it('counts an increment dated before the last edit of qty', async () => {
    await requireData(admin.patch(linePath, { qty: 3 }));

    const { data } = await mechanic.post(`${linePath}/increment`, {
      qty: 1,
      edited_at: EARLIER_TIME,
    });

    expect(data.lines[0].qty).toBe(4);
  });

  it('keeps the photos added by two devices', async () => {
    const photoIds = [randomUUID(), randomUUID()];

    await requireData(admin.post(`${orderPath}/photos`, { photo_ids: [photoIds[0]] }));
    const { data } = await mechanic.post(`${orderPath}/photos`, { photo_ids: [photoIds[1]] });

    expect(data.photos).toEqual(photoIds);
  });

  it('removes only the named photo', async () => {
    const photoIds = [randomUUID(), randomUUID()];
    await requireData(admin.post(`${orderPath}/photos`, { photo_ids: photoIds }));

    const { data } = await mechanic.delete(`${orderPath}/photos/${photoIds[0]}`);

    expect(data.photos).toEqual([photoIds[1]]);
  });
});

describe('a deleted line', () => {
  beforeEach(async () => {
    await requireData(admin.delete(linePath, { edited_at: EARLIER_TIME }));
  });

  it('stays deleted after a later edit, with a warning', async () => {
    expect(await mechanic.patch(linePath, { qty: 2 })).toMatchObject({
      data: { lines: [], total: 0 },
      warnings: [{ code: 'line_deleted' }],
    });
  });

  it('accepts a second deletion', async () => {
    expect((await mechanic.delete(linePath)).status).toBe(200);
  });

  it('differs from a line that never existed', async () => {
    expect((await admin.patch(`${orderPath}/lines/${randomUUID()}`, { qty: 2 })).status).toBe(404);
  });
});
