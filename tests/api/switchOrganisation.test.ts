import { setSuspension } from '@domkrat/server/modules/organisations/cliCommands';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestClient, listSyncedRows, requireData, signIn } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2027-01-15T09:00:00Z');

/** `owner` is the director of `firstSite`, and `secondEmployee` has the same login. */
let firstSite, secondSite, owner, secondEmployee;
beforeEach(async () => {
  secondSite = await createTestOrganisation(server, { name: 'Второй' });
  firstSite = await createTestOrganisation(server, { name: 'Первый' });
  owner = firstSite.director;
  secondEmployee = await requireData(
    secondSite.director.post('/employees', { name: 'Виктор', role: 'admin', phone: owner.login }),
  );
});

function sendSwitch(employee, site) {
  return employee.post('/auth/switch-organisation', { org_id: site.orgId });
}

async function switchTo(employee, site) {
  const tokens = await requireData(sendSwitch(employee, site));
  return { ...createTestClient(server.apiUrl, tokens.access_token), tokens };
}

function updateSecondEmployee(changes) {
  return requireData(secondSite.director.patch(`/employees/${secondEmployee.id}`, changes));
}

function listSecondSiteDevices() {
  return requireData(secondSite.director.get(`/employees/${secondEmployee.id}/devices`));
}

async function signOutFromSecondSite() {
  const [device] = await listSecondSiteDevices();
  await requireData(
    secondSite.director.delete(`/employees/${secondEmployee.id}/devices/${device.id}`),
  );
}

describe('POST /auth/switch-organisation', () => {
  it('returns tokens of the other organisation', async () => {
    const session = await switchTo(owner, secondSite);

    expect(await listSyncedRows(session, 'organisations')).toMatchObject([{ name: 'Второй' }]);
  });

  it('adds one device when it is repeated after a lost response', async () => {
    await switchTo(owner, secondSite);
    await switchTo(owner, secondSite);

    expect(await listSecondSiteDevices()).toHaveLength(1);
  });

  it('rejects a session that verified only the other login of its employee', async () => {
    const email = `${secondEmployee.id}@domkrat.test`;
    await updateSecondEmployee({ email });

    expect((await sendSwitch(await signIn(server, email), firstSite)).status).toBe(404);
  });

  it('rejects a deactivated employee', async () => {
    await updateSecondEmployee({ active: false });

    expect((await sendSwitch(owner, secondSite)).status).toBe(404);
  });

  it('rejects a suspended organisation', async () => {
    await setSuspension(server.services, secondSite.orgId, true);

    expect((await sendSwitch(owner, secondSite)).error.code).toBe('organisation_suspended');
  });

  it('rejects an organisation that has signed the phone out', async () => {
    await switchTo(owner, secondSite);
    await signOutFromSecondSite();

    expect((await sendSwitch(owner, secondSite)).status).toBe(404);
  });
});

describe('the session in the other organisation', () => {
  it('survives a remote sign-out and the rejected refresh that follows it', async () => {
    const session = await switchTo(owner, secondSite);
    await signOutFromSecondSite();

    expect((await session.post('/auth/refresh', session.tokens)).status).toBe(401);
    expect((await owner.get('/dashboard')).status).toBe(200);
  });

  it('ends at sign-out', async () => {
    const session = await switchTo(owner, secondSite);

    await requireData(session.post('/auth/sign-out'));

    expect((await owner.get('/dashboard')).status).toBe(401);
  });
});

describe('sign-in', () => {
  it('opens the last used organisation', async () => {
    await switchTo(owner, secondSite);

    expect((await signIn(server, owner.login)).id).toBe(secondEmployee.id);
  });

  it('does not open an organisation that gave the login to an older employee', async () => {
    const { admin } = firstSite;
    await requireData(
      secondSite.director.patch(`/employees/${secondSite.admin.id}`, { phone: admin.login }),
    );

    expect((await signIn(server, admin.login)).id).toBe(admin.id);
  });

  it('skips a suspended organisation', async () => {
    await setSuspension(server.services, firstSite.orgId, true);

    expect((await signIn(server, owner.login)).id).toBe(secondEmployee.id);
  });
});

describe('POST /employees', () => {
  it("rejects the login together with the id of another organisation's employee", async () => {
    const { id, login } = firstSite.admin;

    const { status } = await secondSite.director.post('/employees', {
      id,
      name: 'Анна',
      role: 'admin',
      phone: login,
    });

    expect(status).toBe(409);
  });
});

describe('GET /auth/organisations', () => {
  beforeEach(async () => {
    await openTestShift(secondSite.director, 50_000);
    await payTestOrder(secondSite.director, await createTestOrder(secondSite.director));
  });

  it("lists each organisation's revenue, open orders and till", async () => {
    expect((await owner.get('/auth/organisations')).data).toMatchObject([
      { name: 'Первый', revenue_today: 0, open_order_count: 0, shift_status: 'closed' },
      { name: 'Второй', revenue_today: 200_000, open_order_count: 1, expected_cash: 250_000 },
    ]);
  });

  it('omits the amounts that the employee of that organisation may not see', async () => {
    await updateSecondEmployee({ permissions: { 'revenue.view': false } });

    expect((await owner.get('/auth/organisations')).data[1]).toEqual({
      org_id: secondSite.orgId,
      name: 'Второй',
      employee_id: secondEmployee.id,
      role: 'admin',
      open_order_count: 1,
      shift_status: 'open',
    });
  });

  it('omits a suspended organisation', async () => {
    await setSuspension(server.services, secondSite.orgId, true);

    expect((await owner.get('/auth/organisations')).data).toMatchObject([{ name: 'Первый' }]);
  });

  it('shows nothing more to the director who entered the login', async () => {
    expect((await secondSite.director.get('/auth/organisations')).data).toMatchObject([
      { name: 'Второй' },
    ]);
  });
});
