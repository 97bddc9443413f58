import { randomInt } from 'node:crypto';
import type { TelegramBot } from '@domkrat/dev/emulators/messengers/TelegramBot';
import { messageBatchJob } from '@domkrat/server/modules/messages/queueJob';
import { enqueueDueBatches } from '@domkrat/server/modules/messages/worker/enqueueDueBatches';
import { setSuspension } from '@domkrat/server/modules/organisations/cliCommands';
import { retry } from 'es-toolkit';
import { createTestClientWithVehicle } from './clientFixtures';
import { createTestOrder, moveOrderToReady, SERVICE_LINE } from './orderFixtures';
import { buildTenders, payTestOrder } from './paymentFixtures';
import { requireData, type TestEmployee } from './testClient';
import { createConnectedOrganisation } from './testOrganisation';
import type { TestServer } from './testServer';

export const MESSAGE_TEST_TIME = '2027-01-15T12:00:00+03:00';

/** Sets the clock within the sending hours, and adds the organisation's emulated messengers. */
export async function createMessagingOrganisation(server: TestServer) {
  server.clock.setTime(MESSAGE_TEST_TIME);
  const organisation = await createConnectedOrganisation(server, { name: 'Мотор' });

  return { ...organisation, ...server.emulators.messengers.getMessengers(organisation.orgId) };
}

/** Excludes a finished test's organisation from the periodic tasks and the Telegram polling. */
export async function suspendOrganisation(server: TestServer, orgId: string) {
  await setSuspension(server.services, orgId, true);
}

export async function createReadyOrder(employee: TestEmployee, clientFields = {}) {
  const { client, vehicle } = await createTestClientWithVehicle(employee, clientFields);
  const order = await createTestOrder(employee, { client_id: client.id, vehicle_id: vehicle.id });

  return moveOrderToReady(employee, order);
}

/** 10,000 roubles in 4 instalments from 20 January 2027, with 1,000 paid. It needs an open shift. */
export async function createOrderWithPlan(employee: TestEmployee, fields = {}) {
  const order = await createTestOrder(employee, {
    lines: [{ ...SERVICE_LINE, qty: 5 }],
    ...fields,
  });

  return payTestOrder(employee, order, {
    tenders: buildTenders({ cash: 100_000 }),
    instalment_plan: { instalment_count: 4, first_due_date: '2027-01-20' },
  });
}

/**
 * One step of a poll: advances the clock and enqueues the due batches. It does nothing while a batch
 * is being sent, whose lease would expire and whose outcome would become unknown.
 */
export async function advanceMessageQueues({ services, clock }: TestServer, durationMs: number) {
  const { rowCount } = await services.pool.query(
    'select from graphile_worker.jobs where task_identifier = $1 and locked_at is not null',
    [messageBatchJob.name],
  );

  if (rowCount === 0) {
    clock.advanceTime(durationMs);
    await enqueueDueBatches(services);
  }
}

/** Returns the newest message first. */
export function listClientMessages(employee: TestEmployee, { client_id }: { client_id: string }) {
  return requireData(employee.get(`/clients/${client_id}/messages`));
}

/** Writes to the bot as a user and returns the text of its reply. */
export async function sendTextToBot(bot: TelegramBot, chatId: number, text: string) {
  const replyIndex = bot.account.messages.length;
  bot.receiveText(chatId, text);

  return retry(async () => bot.account.messages[replyIndex].text, { delay: 20, retries: 1500 });
}

/** Opens the client's link in a new chat and returns the chat's id. */
export async function linkTelegramChat(bot: TelegramBot, employee: TestEmployee, clientId: string) {
  const chatId = randomInt(5_000_000_000, 6_000_000_000);
  await sendTextToBot(bot, chatId, await getStartCommand(employee, clientId));
  return chatId;
}

export async function getStartCommand(employee: TestEmployee, clientId: string) {
  const { url } = await requireData(employee.post(`/clients/${clientId}/telegram-link`));
  return `/start ${new URL(url).searchParams.get('start')}`;
}
