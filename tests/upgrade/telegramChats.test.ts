import path from 'node:path';
import { hashText } from '@domkrat/server/encryption';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { submitPageForm } from '../support/marketingFixtures';
import { sendTextToBot } from '../support/messageFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { readFixture, RELEASES_DIRECTORY } from './releaseFixtures';
import { startUpgradedServer } from './startUpgradedServer';

const CHAT_ID = 5_000_000_001;
const CLIENT_ID = '730bd755-d0e5-4e44-ae0a-be8388f2b54c';
const OTHER_CLIENT_ID = '5ad61441-ebdd-444f-9a9d-e08b87dbdbfd';
const CLOSED_ORDER_ID = '14a12fe4-e40f-40e6-878a-b4b07db4b872';

const fixture = readFixture(path.join(RELEASES_DIRECTORY, '1.0.0'));

/** The idempotency record that release 1.0.0 stored when an employee with `role` requested the link. */
function buildLinkRequestSql(clientId: string, role: string) {
  const requestHash = hashText(JSON.stringify(['POST', `/clients/${clientId}/telegram-link`, {}]));
  return `
    insert into public.idempotency_records
    select org_id, id, '${clientId}', '${requestHash}', '${clientId}', 1, '[]', '[]'
    from public.employees where role = '${role}' limit 1;`;
}

// The recorded database has no linked chat, so two are added before the migrations run.
const databaseDump = `${fixture.databaseDump}
  set session_replication_role = replica;
  update public.clients set messenger = 'telegram' where id = '${CLIENT_ID}';
  insert into public.telegram_chats (org_id, id, chat_id, linked_at)
  values ('${fixture.orgId}', '${CLIENT_ID}', ${CHAT_ID}, '${fixture.recordedAt}'),
    ('${fixture.orgId}', '${OTHER_CLIENT_ID}', ${CHAT_ID + 1}, '${fixture.recordedAt}');
  ${buildLinkRequestSql(CLIENT_ID, 'director')}
  ${buildLinkRequestSql(OTHER_CLIENT_ID, 'director')}
  ${buildLinkRequestSql(OTHER_CLIENT_ID, 'mechanic')}`;

const server = await startUpgradedServer({ ...fixture, databaseDump });
afterAll(() => server.stop());
const { director } = server;

it('restricts a Telegram chat of release 1.0.0 whose link a mechanic has seen', async () => {
  expect(await listSyncedRows(director, 'telegram_chats')).toContainEqual(
    expect.objectContaining({ id: OTHER_CLIENT_ID, accepts_feedback: false }),
  );
});

describe('a Telegram chat of release 1.0.0 whose link only the director has seen', () => {
  let telegram;
  beforeAll(async () => {
    await server.emulators.messengers.connectOrganisation(server.services, fixture.orgId);
    ({ telegram } = server.emulators.messengers.getMessengers(fixture.orgId));
    await sendTextToBot(telegram, CHAT_ID, '/start');
  });

  it('receives an order link that accepts feedback', async () => {
    const { text } = await requireData(director.post(`/orders/${CLOSED_ORDER_ID}/send-link`));
    await expect
      .poll(() => telegram.account.messages)
      .toContainEqual(expect.objectContaining({ to: String(CHAT_ID), text }));

    const [url] = /http\S+/.exec(text);
    expect((await submitPageForm(url, 'consent', { consent: 'given' })).status).toBe(200);
  });

  it('rates an order with a button', async () => {
    telegram.pressButton(CHAT_ID, `r:${CLOSED_ORDER_ID}:4`);

    await expect
      .poll(() => requireData(director.get('/reviews')))
      .toContainEqual(expect.objectContaining({ order_id: CLOSED_ORDER_ID, rating: 4 }));
  });
});
