import { notifyEmployees } from '@domkrat/server/modules/notifications/notifyEmployees';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

describe('notifications', () => {
  let orgId, admin, mechanic;
  beforeEach(async () => {
    ({ orgId, admin, mechanic } = await createTestOrganisation(server));
    await runTenantWrite(server.services, orgId, (context) =>
      notifyEmployees(context, [mechanic.id], {
        kind: 'payout_pending',
        title: 'Выплата',
        body: '',
        screen_path: 'my-pay',
      }),
    );
  });

  it('are synced only to their recipient', async () => {
    expect(await listSyncedRows(mechanic, 'notifications')).toMatchObject([
      { title: 'Выплата', is_read: false },
    ]);
    expect(await listSyncedRows(admin, 'notifications')).toEqual([]);
  });

  it('are sent through the push gateway with a link', async () => {
    const [{ id }] = await listSyncedRows(mechanic, 'notifications');

    await expect
      .poll(
        () => server.pushGateway.messages.find(({ payload }) => payload.id === id)?.payload.link,
      )
      .toBe('domkrat://my-pay');
  });

  it('cannot be marked as read by another employee', async () => {
    const [{ id }] = await listSyncedRows(mechanic, 'notifications');

    await requireData(admin.post('/notifications/mark-read', { ids: [id] }));

    expect(await listSyncedRows(mechanic, 'notifications')).toMatchObject([{ is_read: false }]);
  });
});
