import { MESSENGER_MODES } from '@domkrat/dev/emulators/messengers/MessengerAccount';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  advanceMessageQueues,
  createMessagingOrganisation,
  createOrderWithPlan,
  createReadyOrder,
  linkTelegramChat,
  suspendOrganisation,
} from '../support/messageFixtures';
import { getColumnId, SERVICE_LINE } from '../support/orderFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const SENT = { status: 'sent', deliveryCount: 1, isUnknown: false };
const REFUSED = { status: 'failed', deliveryCount: 0, isUnknown: false };
const UNKNOWN = { status: 'failed', deliveryCount: 1, isUnknown: true };

/** The result when the fault lasts for the first attempt only. */
const EXPECTED_RESULTS = {
  working: SENT,
  unreachable: SENT,
  rate_limited: SENT,
  truncated_response: SENT,
  repeated_events: SENT,
  invalid_token: REFUSED,
  recipient_unavailable: REFUSED,
  account_restricted: REFUSED,
  no_response: UNKNOWN,
  connection_dropped: UNKNOWN,
  gateway_timeout: UNKNOWN,
};

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, telegram, whatsapp, order;
beforeEach(async () => {
  ({ orgId, director, telegram, whatsapp } = await createMessagingOrganisation(server));
  order = await createReadyOrder(director);
});
afterEach(() => suspendOrganisation(server, orgId));

function notifyReady({ id } = order) {
  return requireData(director.post(`/orders/${id}/notify-ready`));
}

function listMessages(query = {}) {
  return requireData(director.get('/messages', query));
}

function waitForFirstAttempts() {
  return expect
    .poll(() => listMessages({ status: 'queued' }))
    .not.toContainEqual(expect.objectContaining({ failure_reason: null }));
}

function drainQueues() {
  return expect
    .poll(() => advanceMessageQueues(server, 10_000).then(() => listMessages({ status: 'queued' })))
    .toEqual([]);
}

function raiseTotal() {
  return requireData(
    director.post(`/orders/${order.id}/lines`, { ...SERVICE_LINE, price: 100_000 }),
  );
}

it.each(MESSENGER_MODES)(
  'mode %s delivers no message twice and logs its real outcome',
  async (mode) => {
    const { status, deliveryCount, isUnknown } = EXPECTED_RESULTS[mode];
    const telegramOrder = await createReadyOrder(director);
    await linkTelegramChat(telegram, director, telegramOrder.client_id);
    telegram.account.mode = mode;
    whatsapp.account.mode = mode;

    await Promise.all([notifyReady(), notifyReady(telegramOrder)]);
    await waitForFirstAttempts();
    telegram.account.mode = 'working';
    whatsapp.account.mode = 'working';
    await drainQueues();

    const outcomes = (await listMessages()).map((message) => [
      message.status,
      message.failure_reason === 'outcome_unknown',
    ]);
    expect(outcomes).toEqual([
      [status, isUnknown],
      [status, isUnknown],
    ]);
    expect(whatsapp.account.messages).toHaveLength(deliveryCount);
    // The first message of the bot is its greeting.
    expect(telegram.account.messages.slice(1)).toHaveLength(deliveryCount);
  },
);

it('counts a reminder with an unknown outcome towards the 3-day limit', async () => {
  await openTestShift(director);
  const path = `/orders/${(await createOrderWithPlan(director)).id}/instalment-plan/remind`;
  whatsapp.account.mode = 'connection_dropped';
  await requireData(director.post(path));
  await waitForFirstAttempts();

  expect((await director.post(path)).error.code).toBe('reminder_too_soon');
});

it('sends the ready message again within 10 minutes when the total has changed', async () => {
  await notifyReady();
  await waitForFirstAttempts();
  await raiseTotal();

  await notifyReady();
  await drainQueues();

  expect(whatsapp.account.messages[1].text).toContain('к оплате 3\u00A0000');
});

describe('a ready message that awaits a retry', () => {
  beforeEach(async () => {
    whatsapp.account.mode = 'unreachable';
    await notifyReady();
    await waitForFirstAttempts();
  });

  async function moveOrderBack() {
    const column_id = await getColumnId(director, 'in_progress');
    await requireData(director.patch(`/orders/${order.id}`, { column_id }));
  }

  it.each([
    ['the card moves back', moveOrderBack],
    ['the total changes', raiseTotal],
  ])('is cancelled when %s', async (_description, changeOrder) => {
    await changeOrder();
    whatsapp.account.mode = 'working';

    await drainQueues();

    expect(await listMessages()).toMatchObject([{ failure_reason: 'outdated' }]);
    expect(whatsapp.account.messages).toEqual([]);
  });
});
