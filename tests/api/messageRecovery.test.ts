// Runs the production bundle as separate processes, on the system clock.
import { canSendAt } from '@domkrat/core/messages/sendingRules';
import { startMessengerEmulator } from '@domkrat/dev/emulators/messengers/startMessengerEmulator';
import { uniq } from 'es-toolkit';
import { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { queryDatabase } from '../support/databaseAccess';
import { createReadyOrder, linkTelegramChat, listClientMessages } from '../support/messageFixtures';
import { createProductionOrganisation, startProductionServer } from '../support/productionServer';
import { createTestClient, requireData } from '../support/testClient';

const WAIT_OPTIONS = { timeout: 30_000 };

const server = await startProductionServer();
const emulator = await startMessengerEmulator({ now: () => new Date() });
afterAll(async () => {
  await server.stop();
  await emulator.stop();
});

let orgId, director, telegram, whatsapp;
beforeAll(async () => {
  ({ orgId, director } = await createProductionOrganisation(
    server,
    `--time-zone=${findDaytimeZone()}`,
  ));
  ({ telegram, whatsapp } = emulator.addMessengers(orgId));

  await Promise.all([
    runSetupCommand('set-telegram', `--bot-token=${telegram.token}`),
    runSetupCommand(
      'set-whatsapp',
      `--phone-number-id=${whatsapp.settings.phone_number_id}`,
      `--access-token=${whatsapp.settings.access_token}`,
      `--app-secret=${whatsapp.settings.app_secret}`,
      '--daily-recipient-limit=10000',
    ),
  ]);
});

/** The only running process. A test that kills it stores its replacement here. */
let currentProcess: Awaited<ReturnType<typeof server.addProcess>> = server;

function connectDirector({ apiUrl }) {
  return { ...director, ...createTestClient(apiUrl, director.tokens.access_token) };
}

function runStatement(statement) {
  return queryDatabase(server.databaseUrl, statement);
}

function runSetupCommand(name, ...flags) {
  return server.runCli(name, `--org-id=${orgId}`, `--api-url=${emulator.apiUrl}`, ...flags);
}

/** Returns a time zone in which the sending hours last for at least 10 more minutes. */
function findDaytimeZone() {
  return ['Europe/Moscow', 'Asia/Kamchatka', 'America/Chicago'].find((timeZone) =>
    [0, 600_000].every((delayMs) => canSendAt('bulk', Date.now() + delayMs, timeZone)),
  );
}

async function insertLapsedClients(clientCount) {
  await runStatement(`
    set domkrat.revision = 1;
    insert into clients (org_id, name, phone, messenger, last_visit_at, marketing_consent_at, created_at)
    select '${orgId}', 'Клиент', '+7916' || 1000000 + index, 'whatsapp', '2020-01-10', now(), now()
    from generate_series(1, ${clientCount}) as index
  `);

  const selection = await requireData(connectDirector(currentProcess).get('/winback/selection'));
  return selection.client_ids;
}

/** Blocks the insertion of a message to `clientId` until the returned connection ends. */
async function lockClientRow(clientId) {
  const connection = new Client(server.databaseUrl);
  await connection.connect();
  await connection.query('begin');
  await connection.query('select from clients where id = $1 for update', [clientId]);
  return connection;
}

describe('a campaign killed with 50 messages in flight, 50 queued and 10 not yet queued', () => {
  let campaignId;

  function getCampaign() {
    return requireData(connectDirector(currentProcess).get(`/winback/campaigns/${campaignId}`));
  }

  beforeAll(async () => {
    const client_ids = await insertLapsedClients(110);
    const lockConnection = await lockClientRow(client_ids.at(-1));
    whatsapp.account.mode = 'no_response';
    ({ id: campaignId } = await requireData(
      connectDirector(currentProcess).post('/winback/campaigns', { client_ids }),
    ));
    await vi.waitFor(async () => {
      expect(whatsapp.account.messages).toHaveLength(50);
      expect(await runStatement('select from message_logs')).toHaveLength(100);
    }, WAIT_OPTIONS);

    await currentProcess.kill();
    await lockConnection.end();
    whatsapp.account.mode = 'working';
    await runStatement(`update message_queue_leases set expires_at = now() + interval '1 second'`);
    currentProcess = await server.addProcess();

    await vi.waitUntil(async () => (await getCampaign()).queued_count === 0, WAIT_OPTIONS);
  });

  it('reaches every client after the restart', () => {
    expect(uniq(whatsapp.account.messages.map((message) => message.to))).toHaveLength(110);
  });

  it('repeats no message', () => {
    expect(whatsapp.account.messages).toHaveLength(110);
  });

  it('logs the interrupted batch as outcome_unknown', async () => {
    const rows = await runStatement(
      'select status, failure_reason, count(*)::int from message_logs group by 1, 2 order by 1',
    );

    expect(rows).toEqual([
      { status: 'failed', failure_reason: 'outcome_unknown', count: 50 },
      { status: 'sent', failure_reason: null, count: 60 },
    ]);
  });
});

it('polls Telegram from one process, and from the other after the first is killed', async () => {
  const firstProcess = currentProcess;
  const { client_id } = await createReadyOrder(connectDirector(firstProcess));
  await linkTelegramChat(telegram, connectDirector(firstProcess), client_id);
  currentProcess = await server.addProcess();
  await linkTelegramChat(telegram, connectDirector(currentProcess), client_id);
  await expect.poll(() => telegram.unconfirmedUpdates).toEqual([]);

  await firstProcess.kill();
  await linkTelegramChat(telegram, connectDirector(currentProcess), client_id);

  expect(telegram.account.messages).toHaveLength(3);
  expect(telegram.pollConflictCount).toBe(0);
});

it('does not resend a Telegram reply after its process is killed', async () => {
  const employee = connectDirector(currentProcess);
  const { client_id } = await createReadyOrder(employee);
  const listReplies = () => telegram.account.messages.filter(({ text }) => text === 'Ждём вас');
  await linkTelegramChat(telegram, employee, client_id);
  telegram.account.mode = 'no_response';
  await requireData(employee.post(`/clients/${client_id}/messages`, { text: 'Ждём вас' }));
  await expect.poll(listReplies).toHaveLength(1);

  await currentProcess.kill();
  telegram.account.mode = 'working';
  await runStatement('update message_queue_leases set expires_at = now()');
  currentProcess = await server.addProcess();

  await expect
    .poll(() => listClientMessages(connectDirector(currentProcess), { client_id }))
    .toMatchObject([{ failure_reason: 'outcome_unknown' }]);
  expect(listReplies()).toHaveLength(1);
});
