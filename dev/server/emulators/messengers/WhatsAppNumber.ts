import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { DAY_MS, SECOND_MS } from '@domkrat/core/common/localTime';
import { TEMPLATES } from '@domkrat/core/messages/templateDefinitions';
import type { Clock } from '@domkrat/server/services';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { MessengerAccount, type AttachmentKind, type MessengerMode } from './MessengerAccount';

const MAX_MESSAGES_PER_SECOND = 80;
const RECIPIENT_INTERVAL_MS = 6 * SECOND_MS;
const MAX_BODY_LENGTH = 1024;
const INVALID_PARAMETER_PATTERN = /^$|[\n\t]| {5}/;

/** The text around the variables of each approved template. */
const TEMPLATE_FRAGMENTS = new Map(
  Object.entries(TEMPLATES).map(([name, { defaultText }]) => [name, defaultText.split(/\{.+?\}/)]),
);

const ERROR_CODES_BY_MODE: Partial<Record<MessengerMode, number>> = {
  invalid_token: 190,
  rate_limited: 130429,
  recipient_unavailable: 131026,
  account_restricted: 131037,
};

const parameterSchema = z.object({ type: z.literal('text'), text: z.string() });
const templateSchema = z.object({
  name: z.string(),
  language: z.object({ code: z.literal('ru') }),
  components: z.tuple([
    z.object({ type: z.literal('body'), parameters: z.array(parameterSchema) }),
  ]),
});
const envelopeSchema = z.object({
  messaging_product: z.literal('whatsapp'),
  to: z.string().regex(/^\d{7,15}$/),
  biz_opaque_callback_data: z.string().optional(),
});
const sendRequestSchema = z.discriminatedUnion('type', [
  envelopeSchema.extend({ type: z.literal('template'), template: templateSchema }),
  envelopeSchema.extend({
    type: z.literal('text'),
    text: z.object({ body: z.string().min(1).max(4096) }),
  }),
]);

interface StatusOptions {
  /** The code of a `failed` status. The default is an undeliverable message. */
  errorCode?: number;
  appSecret?: string;
}

type ContentResult = { text: string } | { errorCode: number };

function renderApprovedTemplate({
  name,
  components: [{ parameters }],
}: z.output<typeof templateSchema>): ContentResult {
  const fragments = TEMPLATE_FRAGMENTS.get(name);
  if (!fragments) return { errorCode: 132001 };
  if (parameters.length !== fragments.length - 1) return { errorCode: 132000 };
  if (parameters.some(({ text }) => INVALID_PARAMETER_PATTERN.test(text)))
    return { errorCode: 132012 };

  const text = fragments
    .map((fragment, index) => fragment + (parameters[index]?.text ?? ''))
    .join('');
  return text.length > MAX_BODY_LENGTH ? { errorCode: 132005 } : { text };
}

function sendError(response: Response, code: number, status = 400): void {
  response.status(status).json({ error: { message: `(#${code})`, type: 'OAuthException', code } });
}

function getUnixSeconds(date: Date): number {
  return Math.floor(date.getTime() / SECOND_MS);
}

/** One sending number of the WhatsApp Cloud API. */
export class WhatsAppNumber {
  readonly settings = {
    phone_number_id: String(randomInt(100_000_000_000, 200_000_000_000)),
    access_token: randomUUID(),
    app_secret: randomUUID(),
    daily_recipient_limit: 10_000,
  };
  readonly account: MessengerAccount;
  webhook = { webhook_url: '', verify_token: '' };

  private readonly lastReplyTimesByPhone = new Map<string, number>();

  constructor(clock: Clock) {
    this.account = new MessengerAccount('whatsapp', clock);
  }

  handleSendRequest(request: Request, response: Response): void {
    this.account.sendRequestCount++;
    if (this.account.mode === 'unreachable') {
      return sendError(response, 131016, 503);
    }
    if (request.get('Authorization') !== `Bearer ${this.settings.access_token}`) {
      return sendError(response, 190);
    }

    const { data } = sendRequestSchema.safeParse(request.body);
    if (!data) {
      return sendError(response, 100);
    }
    const content =
      data.type === 'text'
        ? this.checkFreeText(data.to, data.text.body)
        : renderApprovedTemplate(data.template);
    if ('errorCode' in content) {
      return sendError(response, content.errorCode);
    }
    const errorCode = ERROR_CODES_BY_MODE[this.account.mode] ?? this.findLimitErrorCode(data.to);
    if (errorCode) {
      return sendError(response, errorCode);
    }

    this.account.acceptMessage(
      { to: data.to, text: content.text, callback_data: data.biz_opaque_callback_data },
      response,
      {
        messaging_product: 'whatsapp',
        contacts: [{ input: data.to, wa_id: data.to }],
        messages: [{ id: `wamid.${randomUUID()}`, message_status: 'accepted' }],
      },
    );
  }

  /** Posts a status webhook and returns the HTTP status of the reply. */
  postStatus(
    callbackData: string,
    status: string,
    { errorCode = 131026, appSecret = this.settings.app_secret }: StatusOptions = {},
  ): Promise<number> {
    const errors = status === 'failed' ? [{ code: errorCode }] : undefined;
    const recipient_id = this.account.messages.find(
      ({ callback_data }) => callback_data === callbackData,
    )?.to;

    return this.postWebhook(
      'messages',
      { statuses: [{ status, recipient_id, biz_opaque_callback_data: callbackData, errors }] },
      appSecret,
    );
  }

  /** Posts the text that the owner of the phone `from` wrote at `sentAt`. */
  postReply(from: string, text: string, sentAt = this.account.clock.now()): Promise<number> {
    return this.postMessage(from, { type: 'text', text: { body: text } }, sentAt);
  }

  postAttachment(from: string, kind: AttachmentKind, caption?: string): Promise<number> {
    const id = randomUUID();
    const content =
      kind === 'photo'
        ? { type: 'image', image: { id, mime_type: 'image/jpeg', caption } }
        : { type: 'audio', audio: { id, mime_type: 'audio/ogg; codecs=opus', voice: true } };

    return this.postMessage(from, content, this.account.clock.now());
  }

  /** The user changes «Offers and announcements» in WhatsApp. */
  postPreference(wa_id: string, value: 'stop' | 'resume'): Promise<number> {
    const preference = {
      wa_id,
      detail: `User requested to ${value} marketing messages`,
      category: 'marketing_messages',
      value,
      timestamp: getUnixSeconds(this.account.clock.now()),
    };
    return this.postWebhook('user_preferences', { user_preferences: [preference] });
  }

  private postMessage(from: string, content: object, sentAt: Date): Promise<number> {
    const timestamp = String(getUnixSeconds(sentAt));
    this.lastReplyTimesByPhone.set(from, sentAt.getTime());

    return this.postWebhook('messages', {
      contacts: [{ wa_id: from, profile: { name: 'Игорь' } }],
      messages: [{ id: `wamid.${randomUUID()}`, from, timestamp, ...content }],
    });
  }

  /** A restart forgets the replies, so a phone without one is not refused. */
  private checkFreeText(recipient: string, text: string): ContentResult {
    const nowMs = this.account.clock.now().getTime();
    const lastReplyMs = this.lastReplyTimesByPhone.get(recipient) ?? nowMs;

    return nowMs - lastReplyMs < DAY_MS ? { text } : { errorCode: 131047 };
  }

  private findLimitErrorCode(recipient: string): number | undefined {
    const { account, settings } = this;
    if (account.listRecentMessages(SECOND_MS).length >= MAX_MESSAGES_PER_SECOND) return 130429;
    if (account.listRecentMessages(RECIPIENT_INTERVAL_MS, recipient).length > 0) return 131056;

    const dailyRecipients = new Set(account.listRecentMessages(DAY_MS).map(({ to }) => to)).add(
      recipient,
    );
    return dailyRecipients.size > settings.daily_recipient_limit ? 131048 : undefined;
  }

  private async postWebhook(
    field: string,
    events: object,
    appSecret: string = this.settings.app_secret,
  ): Promise<number> {
    const value = { metadata: { phone_number_id: this.settings.phone_number_id }, ...events };
    const body = JSON.stringify({
      object: 'whatsapp_business_account',
      entry: [{ changes: [{ field, value }] }],
    });
    const signature = createHmac('sha256', appSecret).update(body).digest('hex');

    if (this.account.mode === 'repeated_events') {
      await this.postSignedBody(body, signature);
    }
    return this.postSignedBody(body, signature);
  }

  private async postSignedBody(body: string, signature: string): Promise<number> {
    const response = await fetch(this.webhook.webhook_url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Hub-Signature-256': `sha256=${signature}` },
      body,
    });
    await response.body?.cancel();
    return response.status;
  }
}
