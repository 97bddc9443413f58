import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, mechanic;
beforeEach(async () => {
  ({ director, mechanic } = await createTestOrganisation(server));
});

describe('PATCH /organisation', () => {
  it('changes only the given settings', async () => {
    const { data } = await director.patch('/organisation', { loyalty_earn_pct: 7.5 });

    expect(data).toMatchObject({ loyalty_earn_pct: 7.5, loyalty_max_pay_pct: 30 });
  });

  it('delivers the change in the next sync of another employee', async () => {
    const { cursor } = (await mechanic.get('/sync')).data;
    await requireData(director.patch('/organisation', { warranty_text: '30 дней' }));

    const { data } = await mechanic.get('/sync', { since: cursor });

    expect(data.changes.organisations).toMatchObject([{ warranty_text: '30 дней' }]);
  });

  it('revokes till.operate from a mechanic in cashier mode', async () => {
    await requireData(director.patch('/organisation', { till_mode: 'cashier' }));

    expect((await mechanic.post('/shifts', { float: 0 })).status).toBe(403);
  });

  it('accepts empty changed_fields', async () => {
    expect((await director.patch('/organisation', {})).status).toBe(200);
  });

  it.each([
    { tax_id: '1234567895' },
    { registration_number: '1027700132196' },
    { sbp_link: 'оплата по телефону' },
    { loyalty_max_pay_pct: 101 },
    { name: ' ' },
    { suspended: true },
  ])('rejects %o', async (changedFields) => {
    expect((await director.patch('/organisation', changedFields)).status).toBe(422);
  });
});
