import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@domkrat/core/common/localTime';
import type { PbxConnection } from '@domkrat/server/modules/telephony/crmToken';
import type { Clock } from '@domkrat/server/services';

export const CALL_OUTCOMES = ['answered', 'missed'] as const;

export interface EmulatedCall {
  callid: string;
  /** Digits only. */
  phone: string;
  startTime: Date;
}

/** Posts the webhooks of incoming calls, with the repeats and the reordering of a real PBX. */
export class EmulatedPbx {
  readonly ringingCalls = new Map<string, EmulatedCall>();

  constructor(
    private readonly clock: Clock,
    readonly connection: PbxConnection,
  ) {}

  /** Posts `fields` as a form. They may replace `crm_token`. */
  async postCommand(fields: Record<string, string>): Promise<{ status: number; body: unknown }> {
    const { webhook_url, crm_token } = this.connection;
    const response = await fetch(webhook_url, {
      method: 'POST',
      body: new URLSearchParams({ crm_token, ...fields }),
    });

    return { status: response.status, body: await response.json() };
  }

  /** A ring group reports the call once for each of its members. */
  async startCall(phone: string): Promise<EmulatedCall> {
    const call = {
      callid: randomUUID(),
      phone: phone.replace(/\D/g, ''),
      startTime: this.clock.now(),
    };
    this.ringingCalls.set(call.callid, call);

    await this.postEvent(call, 'INCOMING', 'admin');
    await this.postEvent(call, 'INCOMING', 'director');
    return call;
  }

  /** The other member's CANCELLED event arrives after the history record. */
  async finishCall(call: EmulatedCall, outcome: (typeof CALL_OUTCOMES)[number]): Promise<void> {
    const isAnswered = outcome === 'answered';
    const elapsedMs = this.clock.now().getTime() - call.startTime.getTime();
    this.ringingCalls.delete(call.callid);

    for (const type of isAnswered ? ['ACCEPTED', 'COMPLETED'] : ['CANCELLED']) {
      await this.postEvent(call, type, 'admin');
    }
    await this.postCommand({
      cmd: 'history',
      type: 'in',
      status: isAnswered ? 'Success' : 'Missed',
      callid: call.callid,
      phone: call.phone,
      user: 'admin',
      start: call.startTime.toISOString().replace(/[-:]|\.\d+/g, ''),
      duration: String(isAnswered ? Math.ceil(elapsedMs / SECOND_MS) : 0),
    });
    await this.postEvent(call, 'CANCELLED', 'director');
  }

  private async postEvent(
    { callid, phone }: EmulatedCall,
    type: string,
    user: string,
  ): Promise<void> {
    await this.postCommand({ cmd: 'event', direction: 'in', type, callid, phone, user });
  }
}
