import { MINUTE_MS } from '@domkrat/core/common/localTime';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { listRegisteredReceipts, waitForFiscalWorker } from '../support/fiscalFixtures';
import { readPage } from '../support/marketingFixtures';
import { createMediaClient } from '../support/mediaFixtures';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { buildTenders, payTestOrder, sendRefund } from '../support/paymentFixtures';
import { closeTestShift } from '../support/shiftFixtures';
import { getItemQty } from '../support/stockFixtures';
import { createTestClient, requireData, signIn } from '../support/testClient';
import { readResponse, readSyncedRows } from './recorder/readResponses';
import { listReleaseFixtures } from './releaseFixtures';
import { startUpgradedServer } from './startUpgradedServer';

describe.each(listReleaseFixtures())('reading the database of release $version', (fixture) => {
  const { orgId, ids } = fixture;

  let server, director;
  beforeAll(async () => {
    server = await startUpgradedServer(fixture);
    director = server.director;
  });
  afterAll(() => server.stop());

  it.each(Object.keys(fixture.responses))('returns the released fields of GET %s', async (path) => {
    expect(await readResponse(director, path)).toMatchObject(fixture.responses[path]);
  });

  it('returns the released rows in a full sync', async () => {
    expect(await readSyncedRows(director)).toMatchObject(fixture.syncedRows);
  });

  it.each(['', '/thumbnail'])('serves the stored photo at /media/:id%s', async (suffix) => {
    const response = await createMediaClient(server, director).downloadFile(
      `/media/${ids.photo}${suffix}`,
    );

    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ format: 'jpeg' });
  });

  it('serves the client page of an issued link', async () => {
    expect(await readPage(server.apiUrl + fixture.clientPagePath)).toContain('Замена колодок');
  });

  it('accepts the stored WhatsApp verify_token', async () => {
    const query = `hub.mode=subscribe&hub.challenge=1158&hub.verify_token=${fixture.whatsappVerifyToken}`;

    expect(await readPage(`${server.apiUrl}/webhooks/whatsapp/${orgId}?${query}`)).toBe('1158');
  });

  it('accepts the stored crm_token', async () => {
    const response = await fetch(`${server.apiUrl}/webhooks/telephony/${orgId}`, {
      method: 'POST',
      body: new URLSearchParams({
        cmd: 'contact',
        phone: '79001234567',
        callid: '1',
        crm_token: fixture.crmToken,
      }),
    });

    expect(response.status).toBe(200);
  });

  it('signs an existing employee in', async () => {
    expect((await signIn(server, fixture.directorLogin)).id).toBe(director.id);
  });
});

describe.each(listReleaseFixtures())('writing to the database of release $version', (fixture) => {
  const { orgId, ids } = fixture;

  let server, director;
  beforeEach(async () => {
    server = await startUpgradedServer(fixture, { isPremigrated: true });
    director = server.director;
  });
  afterEach(() => server.stop());

  async function connectRegister() {
    await server.emulators.fiscalRegister.connectOrganisation(server.services, orgId);
    await requireData(director.post(`/payments/${ids.failedPayment}/receipt`));
    await waitForFiscalWorker({ server, orgId });
    return server.emulators.fiscalRegister.getRegister(orgId);
  }

  function runPeriodicTasks() {
    return server.setTime(new Date(Date.now() + 30 * MINUTE_MS));
  }

  it('registers the failed receipt exactly once', async () => {
    const register = await connectRegister();

    await requireData(director.post(`/payments/${ids.failedPayment}/receipt`));
    await runPeriodicTasks();
    await waitForFiscalWorker({ server, orgId });

    expect(listRegisteredReceipts({ register })).toMatchObject([{ type: 'sell', total: 2000 }]);
  });

  it('closes the open shift with the released cash total', async () => {
    await connectRegister();

    const shift = await closeTestShift(director, { id: ids.openShift }, 595_050);

    expect(shift).toMatchObject({ status: 'closed', expected_cash: 595_050 });
  });

  it('hands the open order over without deducting its goods again', async () => {
    const order = await getOrder(director, { id: ids.openOrder });

    await payTestOrder(director, order, { hand_over: true });

    expect(await getItemQty(director, { id: ids.filter })).toBe(10);
  });

  it('closes the instalment plan when its remainder is paid', async () => {
    const order = await getOrder(director, { id: ids.planOrder });

    const paidOrder = await payTestOrder(director, order, {
      tenders: buildTenders({ card: 600_000 }),
    });

    expect(paidOrder.instalment_plan.status).toBe('closed');
  });

  it('restocks goods that the release has sold', async () => {
    const order = await getOrder(director, { id: ids.closedOrder });
    const line = order.lines.find(({ item_id }) => item_id === ids.clamp);

    await requireData(
      sendRefund(director, order, {
        tenders: buildTenders({ cash: 10_000 }),
        lines: [{ line_id: line.id, qty: 2, restock: true }],
      }),
    );

    expect(await getItemQty(director, { id: ids.clamp })).toBe(19);
  });

  it('continues the order numbers', async () => {
    const { client_id, vehicle_id } = await getOrder(director, { id: ids.closedOrder });

    expect((await createTestOrder(director, { client_id, vehicle_id })).number).toBe(5);
  });

  it('does not accrue the base pay of the current month again', async () => {
    await runPeriodicTasks();

    const payslip = await requireData(
      director.get(`/payroll/${ids.salariedMechanic}`, { period: '2027-01' }),
    );
    expect(payslip.entries).toMatchObject([{ accrual_kind: 'base_pay', amount: 2_000_000 }]);
  });

  it('keeps the released rate of a mechanic who stays on a reassigned line', async () => {
    const [{ id, mechanic_id }] = (await getOrder(director, { id: ids.closedOrder })).lines;
    await requireData(director.patch(`/employees/${mechanic_id}`, { service_rate_pct: 10 }));
    const mechanic_shares = [mechanic_id, director.id].map((employee_id) => ({
      employee_id,
      share_pct: 50,
    }));

    await requireData(
      director.post(`/orders/${ids.closedOrder}/lines/${id}/reassign`, { mechanic_shares }),
    );

    const payslip = await requireData(
      director.get(`/payroll/${mechanic_id}`, { period: '2027-01' }),
    );
    expect(payslip.entries[0]).toMatchObject({ rate_pct: 40, amount: -40_000 });
  });

  it('keeps the printed mechanic of a reassigned line', async () => {
    const [{ id }] = (await getOrder(director, { id: ids.closedOrder })).lines;

    const { handover_snapshot } = await requireData(
      director.post(`/orders/${ids.closedOrder}/lines/${id}/reassign`, {
        mechanic_shares: [{ employee_id: director.id, share_pct: 100 }],
      }),
    );

    expect(handover_snapshot.terms.mechanic_names[id]).toBe('Сергей Козлов');
  });

  it('refreshes the released session', async () => {
    const { refresh_token } = director.tokens;

    const tokens = await requireData(
      createTestClient(server.apiUrl).post('/auth/refresh', { refresh_token }),
    );

    expect(tokens.employee_id).toBe(director.id);
  });
});
