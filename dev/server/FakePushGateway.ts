import type {
  PushGateway,
  PushPayload,
  PushToken,
} from '@domkrat/server/integrations/push/pushGateway';

/** Records what the operator's relay would receive. */
export class FakePushGateway implements PushGateway {
  readonly tokens: PushToken[] = [];
  readonly messages: { userId: string; payload: PushPayload }[] = [];

  constructor(private readonly onCode: (login: string, code: string) => void) {}

  register(token: PushToken): Promise<void> {
    this.tokens.push(token);
    return Promise.resolve();
  }

  send(userId: string, payload: PushPayload): Promise<void> {
    this.messages.push({ userId, payload });
    if (payload.type === 'verification_code') {
      this.onCode(payload.phone, payload.code);
    }
    return Promise.resolve();
  }
}
