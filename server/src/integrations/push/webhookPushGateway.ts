import { createHmac, randomUUID } from 'node:crypto';
import type { PushGateway } from './pushGateway';

const WEBHOOK_TIMEOUT_MS = 10_000;

/** Posts each event to the operator's relay, with an HMAC-SHA256 signature of the body. */
export function createWebhookPushGateway(webhookUrl: string, secret: string): PushGateway {
  async function postEvent(event: object): Promise<void> {
    const body = JSON.stringify({ id: randomUUID(), sent_at: new Date().toISOString(), ...event });
    const signature = createHmac('sha256', secret).update(body).digest('hex');

    const response = await fetch(webhookUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Domkrat-Signature': `sha256=${signature}` },
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    });
    await response.body?.cancel();

    if (!response.ok) {
      throw new Error(`The push webhook answered with status ${response.status}`);
    }
  }

  return {
    register: (token) => postEvent({ event: 'register', token }),
    // userId is withheld: a relay that routed by it would also reach signed-out devices.
    async send(_userId, payload) {
      if (payload.type === 'notification' && payload.tokens.length === 0) {
        return;
      }
      await postEvent({ event: 'send', payload });
    },
  };
}
