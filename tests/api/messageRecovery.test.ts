// Runs the production bundle as separate processes, on the system clock.
import { canSendAt } from '@domkrat/core/messages/sendingRules';
import { startMessengerEmulator } from '@domkrat/dev/emulators/messengers/startMessengerEmulator';
import { range } from 'es-toolkit';
import { Client } from 'pg';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createReadyOrder, linkTelegramChat } from '../support/messageFixtures';
import { createProductionOrganisation, startProductionServer } from '../support/productionServer';
import { createTestClient, requireData } from '../support/testClient';

let server, emulator, orgId, director, telegram, whatsapp;
beforeEach(async () => {
  server = await startProductionServer();
  emulator = await startMessengerEmulator({ now: () => new Date() });
  ({ orgId, director } = await createProductionOrganisation(
    server,
    `--time-zone=${findDaytimeZone()}`,
  ));
  ({ telegram, whatsapp } = emulator.addMessengers(orgId));
});
afterEach(async () => {
  await server.stop();
  await emulator.stop();
});

async function runStatement(statement) {
  const client = new Client(server.databaseUrl);
  await client.connect();
  const { rows } = await client.query(statement).finally(() => client.end());
  return rows;
}

function runSetupCommand(name, ...flags) {
  return server.runCli(name, `--org-id=${orgId}`, `--api-url=${emulator.apiUrl}`, ...flags);
}

async function createConsentingClient(index) {
  const fields = {
    name: `Клиент ${index}`,
    phone: `+7916${1_000_000 + index}`,
    marketing_consent_at: '2026-01-10T09:00:00Z',
  };
  return (await requireData(director.post('/clients', fields))).id;
}

/** Returns a time zone in which the sending hours last for at least 10 more minutes. */
function findDaytimeZone() {
  return ['Europe/Moscow', 'Asia/Kamchatka', 'America/Chicago'].find((timeZone) =>
    [0, 600_000].every((delayMs) => canSendAt('bulk', Date.now() + delayMs, timeZone)),
  );
}

it('continues a bulk send after SIGKILL without repeating the interrupted batch', async () => {
  const { phone_number_id, access_token, app_secret } = whatsapp.settings;
  await runSetupCommand(
    'set-whatsapp',
    `--phone-number-id=${phone_number_id}`,
    `--access-token=${access_token}`,
    `--app-secret=${app_secret}`,
    '--daily-recipient-limit=10000',
  );
  const client_ids = await Promise.all(range(80).map(createConsentingClient));
  await runStatement(`set domkrat.revision = 1; update clients set last_visit_at = '2020-01-10'`);
  whatsapp.account.mode = 'no_response';
  await requireData(director.post('/winback/campaigns', { client_ids }));
  await expect.poll(() => whatsapp.account.messages).toHaveLength(50);

  await server.kill();
  whatsapp.account.mode = 'working';
  await runStatement(`update message_queue_leases set expires_at = now() + interval '1 second'`);
  await server.addProcess();

  await expect
    .poll(() =>
      runStatement(
        'select status, failure_reason, count(*)::int from message_logs group by 1, 2 order by 1',
      ),
    )
    .toEqual([
      { status: 'failed', failure_reason: 'outcome_unknown', count: 50 },
      { status: 'sent', failure_reason: null, count: 30 },
    ]);
  expect(whatsapp.account.messages).toHaveLength(80);
});

it('polls Telegram from one process, and from the other after the first is killed', async () => {
  await runSetupCommand('set-telegram', `--bot-token=${telegram.token}`);
  const order = await createReadyOrder(director);
  await linkTelegramChat(telegram, director, order.client_id);
  const secondProcess = await server.addProcess();
  const secondClient = {
    ...director,
    ...createTestClient(secondProcess.apiUrl, director.tokens.access_token),
  };
  await linkTelegramChat(telegram, secondClient, order.client_id);
  await expect.poll(() => telegram.unconfirmedUpdates).toEqual([]);

  await server.kill();
  await linkTelegramChat(telegram, secondClient, order.client_id);

  expect(telegram.account.messages).toHaveLength(3);
  expect(telegram.pollConflictCount).toBe(0);
});
