import { issueCrmToken } from '@domkrat/server/modules/telephony/crmToken';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  createTestClient,
  listSyncedRows,
  requireData,
  requireSuccess,
} from '../support/testClient';
import { createConnectedOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const CALL_FIELDS = { callid: 'call-1', phone: '79001234567', user: 'admin' };

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2027-01-15T09:00:00Z');

let orgId, admin, mechanic, pbx;
beforeEach(async () => {
  ({ orgId, admin, mechanic } = await createConnectedOrganisation(server));
  pbx = server.emulators.pbx.getPbx(orgId);
});

function buildEvent(type, fields = {}) {
  return { cmd: 'event', direction: 'in', type, ...CALL_FIELDS, ...fields };
}

function buildHistory(status, fields = {}) {
  return {
    cmd: 'history',
    type: 'in',
    status,
    start: '20270115T085626Z',
    duration: '95',
    ...CALL_FIELDS,
    ...fields,
  };
}

function listCalls() {
  return requireData(admin.get('/calls'));
}

async function getTelephonyStatus() {
  const rows = await listSyncedRows(admin, 'integrations');
  return rows.find(({ kind }) => kind === 'telephony').status;
}

describe('POST /webhooks/telephony/:org_id', () => {
  it('stores a history record', async () => {
    await requireSuccess(pbx.postCommand(buildHistory('Success')));

    expect(await listCalls()).toMatchObject([
      {
        direction: 'in',
        phone: '+79001234567',
        status: 'answered',
        started_at: '2027-01-15T08:56:26.000Z',
        duration_seconds: 95,
      },
    ]);
  });

  it('accepts a JSON body', async () => {
    const { crm_token } = pbx.connection;

    await requireData(
      createTestClient(server.apiUrl).post(
        `/webhooks/telephony/${orgId}`,
        buildEvent('INCOMING', { crm_token }),
      ),
    );

    expect(await listCalls()).toMatchObject([{ status: 'ringing' }]);
  });

  it.each([
    ['a repeated event', [buildEvent('INCOMING'), buildEvent('INCOMING')], 'ringing'],
    [
      "a colleague's cancellation",
      [buildEvent('ACCEPTED'), buildEvent('CANCELLED')],
      'in_progress',
    ],
    ['an event after the history', [buildHistory('missed'), buildEvent('INCOMING')], 'missed'],
    [
      'a missed leg after an answered one',
      [buildHistory('SUCCESS'), buildHistory('Missed')],
      'answered',
    ],
    [
      'an answered leg after a missed one',
      [buildHistory('Busy'), buildHistory('Success')],
      'answered',
    ],
  ])('keeps one call with the right status for %s', async (_description, commands, status) => {
    for (const command of commands) {
      await requireSuccess(pbx.postCommand(command));
    }

    expect(await listCalls()).toMatchObject([{ status }]);
  });

  it.each([
    ['anonymous', null],
    ['89001234567', '+79001234567'],
    ['375291234567', '+375291234567'],
  ])('stores the number %s as %s', async (phone, expectedPhone) => {
    await requireSuccess(pbx.postCommand(buildEvent('INCOMING', { phone })));

    expect(await listCalls()).toMatchObject([{ phone: expectedPhone }]);
  });

  it("answers a contact request with the client's name", async () => {
    await createTestClientWithVehicle(admin);

    expect((await pbx.postCommand({ cmd: 'contact', ...CALL_FIELDS })).body).toEqual({
      contact_name: 'Фёдоров Игорь',
    });
  });

  it('acknowledges an unknown command', async () => {
    expect((await pbx.postCommand({ cmd: 'rating', rating: '5' })).status).toBe(200);
  });

  it('rejects an invalid start time', async () => {
    expect(
      (await pbx.postCommand(buildHistory('Success', { start: '20271399T000000Z' }))).status,
    ).toBe(422);
  });

  it('rejects a wrong crm_token and changes nothing', async () => {
    const { status } = await pbx.postCommand(buildEvent('INCOMING', { crm_token: 'wrong' }));

    expect(status).toBe(401);
    expect(await listCalls()).toEqual([]);
    expect(await getTelephonyStatus()).toBe('unknown');
  });

  it('rejects a token that was replaced', async () => {
    await issueCrmToken(server.services, orgId);

    expect((await pbx.postCommand(buildEvent('INCOMING'))).status).toBe(401);
  });

  it('marks the integration as working', async () => {
    await requireSuccess(pbx.postCommand(buildEvent('INCOMING')));

    expect(await getTelephonyStatus()).toBe('working');
  });
});

describe('calls', () => {
  async function markLastCallReturned() {
    const [call] = await listCalls();
    return admin.put(`/calls/${call.id}/returned`, { is_returned: true });
  }

  it('are not synced to a mechanic', async () => {
    await pbx.startCall('79001234567');

    expect(await listSyncedRows(mechanic, 'calls')).toEqual([]);
  });

  it('can be marked returned when missed', async () => {
    await requireSuccess(pbx.postCommand(buildHistory('Missed')));

    expect((await markLastCallReturned()).data.returned_at).not.toBeNull();
  });

  it('cannot be marked returned when answered', async () => {
    await requireSuccess(pbx.postCommand(buildHistory('Success')));

    expect((await markLastCallReturned()).error.code).toBe('call_not_missed');
  });
});
