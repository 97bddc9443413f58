import { createHmac } from 'node:crypto';
import { startLoopbackServer } from '@domkrat/dev/loopbackServer';
import { createWebhookPushGateway } from '@domkrat/server/integrations/push/webhookPushGateway';
import express from 'express';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestPayEntry } from '../support/payrollFixtures';
import { requireData, signIn } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

function registerToken(employee, value: string) {
  return requireData(employee.post('/push-tokens', { value, platform: 'android' }));
}

describe('push tokens', () => {
  let director, mechanic, cashier;
  beforeEach(async () => {
    ({ director, mechanic, cashier } = await createTestOrganisation(server));
    await registerToken(mechanic, 'installation-1');
  });

  /** Causes a notification for the mechanic and returns the payload of its push. */
  async function notifyMechanic() {
    await createTestPayEntry(director, mechanic);
    const { rows } = await server.services.pool.query(
      'select id from notifications where employee_id = $1',
      [mechanic.id],
    );

    return vi.waitUntil(
      () => server.pushGateway.messages.find(({ payload }) => payload.id === rows[0].id)?.payload,
      { timeout: 20_000 },
    );
  }

  it('are registered with the push gateway', () => {
    expect(server.pushGateway.tokens.at(-1)).toMatchObject({ value: 'installation-1' });
  });

  it('exclude a device that was signed out remotely', async () => {
    const [device] = await requireData(director.get(`/employees/${mechanic.id}/devices`));
    await registerToken(await signIn(server, mechanic.login), 'installation-2');

    await requireData(director.delete(`/employees/${mechanic.id}/devices/${device.id}`));

    expect((await notifyMechanic()).tokens).toEqual(['installation-2']);
  });

  it('exclude a device that another employee registered later', async () => {
    await registerToken(cashier, 'installation-1');

    expect((await notifyMechanic()).tokens).toEqual([]);
  });

  it('are omitted from the device list', async () => {
    const [device] = await requireData(director.get(`/employees/${mechanic.id}/devices`));

    expect(device).not.toHaveProperty('push_token');
  });
});

describe('createWebhookPushGateway', () => {
  const CODE_PAYLOAD = { type: 'verification_code', phone: '+79001234567', code: '123456' };
  const NOTIFICATION_PAYLOAD = {
    type: 'notification',
    id: 'notification-1',
    title: 'Выплата',
    body: '',
    link: 'domkrat://my-pay',
  };

  let gateway, requests;
  beforeEach(async () => {
    requests = [];
    const relay = await startLoopbackServer(
      express().use(express.text({ type: '*/*' }), (request, response) => {
        requests.push(request);
        response.end();
      }),
    );
    gateway = createWebhookPushGateway(relay.url, 'secret');

    return () => relay.stop();
  });

  it('signs the request body with the secret', async () => {
    await gateway.send('user', CODE_PAYLOAD);

    const expectedSignature = createHmac('sha256', 'secret').update(requests[0].body).digest('hex');
    expect(requests[0].get('X-Domkrat-Signature')).toBe(`sha256=${expectedSignature}`);
  });

  it('addresses a verification code by the phone number alone', async () => {
    await gateway.send('user', CODE_PAYLOAD);

    expect(JSON.parse(requests[0].body)).toEqual({
      id: expect.any(String),
      sent_at: expect.any(String),
      event: 'send',
      payload: { type: 'verification_code', phone: '+79001234567', code: '123456' },
    });
  });

  it('addresses a notification by its tokens', async () => {
    await gateway.send('user', { ...NOTIFICATION_PAYLOAD, tokens: ['installation-1'] });

    expect(JSON.parse(requests[0].body).payload.tokens).toEqual(['installation-1']);
  });

  it('skips a notification without tokens', async () => {
    await gateway.send('user', { ...NOTIFICATION_PAYLOAD, tokens: [] });

    expect(requests).toHaveLength(0);
  });
});
