import { html, type Html } from '@domkrat/core/common/html';
import {
  DELIVERY_STATUSES,
  MESSAGE_CHANNELS,
  type MessageChannel,
} from '@domkrat/core/messages/schemas';
import { parseValue } from '@domkrat/server/http/requestInput';
import { sortBy } from 'es-toolkit';
import { Router } from 'express';
import { z } from 'zod';
import { renderControlForm } from '../renderControlForm';
import { ATTACHMENT_KINDS, MESSENGER_MODES, type AcceptedMessage } from './MessengerAccount';
import type { TelegramBot } from './TelegramBot';
import type { WhatsAppNumber } from './WhatsAppNumber';

const MAX_MESSAGE_COUNT = 15;
const REPLY_KINDS = ['text', ...ATTACHMENT_KINDS] as const;
const DEEP_LINK_PREFIX_PATTERN = /^https:\/\/t\.me\/\w+\?start=/;

export interface Messengers {
  telegram: TelegramBot;
  whatsapp: WhatsAppNumber;
}

const modeBodySchema = z.object({
  channel: z.enum(MESSAGE_CHANNELS),
  mode: z.enum(MESSENGER_MODES),
});
const replyBodySchema = z.object({
  channel: z.enum(MESSAGE_CHANNELS),
  from: z.string().regex(/^\d{1,15}$/),
  text: z.string(),
  kind: z.enum(REPLY_KINDS).default('text'),
});
const preferenceBodySchema = z.object({
  from: replyBodySchema.shape.from,
  value: z.enum(['stop', 'resume']),
});
const buttonBodySchema = z.object({ chat_id: z.coerce.number().int(), callback_data: z.string() });
const statusBodySchema = z.object({ callback_data: z.string(), status: z.enum(DELIVERY_STATUSES) });

/** Returns the oldest message first. */
function listAcceptedMessages({ telegram, whatsapp }: Messengers): AcceptedMessage[] {
  return sortBy([...telegram.account.messages, ...whatsapp.account.messages], ['at']);
}

export function createMessengerControlRouter(getMessengers: (orgId: string) => Messengers): Router {
  const router = Router();

  router.get('/messages', (request, response) => {
    const orgId = parseValue(z.string(), request.query.org_id, 'org_id');
    response.json(listAcceptedMessages(getMessengers(orgId)));
  });

  router.post('/messengers/:org_id/mode', (request, response) => {
    const { channel, mode } = parseValue(modeBodySchema, request.body, 'body');
    getMessengers(request.params.org_id)[channel].account.mode = mode;
    response.json({ mode });
  });

  router.post('/messengers/:org_id/replies', async (request, response) => {
    const { channel, from, text, kind } = parseValue(replyBodySchema, request.body, 'body');
    const { telegram, whatsapp } = getMessengers(request.params.org_id);

    if (channel === 'whatsapp') {
      await (kind === 'text'
        ? whatsapp.postReply(from, text)
        : whatsapp.postAttachment(from, kind, text));
    } else if (kind === 'text') {
      telegram.receiveText(Number(from), text.replace(DEEP_LINK_PREFIX_PATTERN, '/start '));
    } else {
      telegram.receiveAttachment(Number(from), kind, text);
    }
    response.json({});
  });

  router.post('/messengers/:org_id/preferences', async (request, response) => {
    const { from, value } = parseValue(preferenceBodySchema, request.body, 'body');
    await getMessengers(request.params.org_id).whatsapp.postPreference(from, value);
    response.json({});
  });

  router.post('/messengers/:org_id/button-presses', (request, response) => {
    const { chat_id, callback_data } = parseValue(buttonBodySchema, request.body, 'body');
    getMessengers(request.params.org_id).telegram.pressButton(chat_id, callback_data);
    response.json({});
  });

  router.post('/messengers/:org_id/statuses', async (request, response) => {
    const { callback_data, status } = parseValue(statusBodySchema, request.body, 'body');
    await getMessengers(request.params.org_id).whatsapp.postStatus(callback_data, status);
    response.json({});
  });

  return router;
}

function renderMessage(
  basePath: string,
  { channel, to, text, callback_data, buttons }: AcceptedMessage,
): Html {
  const statusButtons = DELIVERY_STATUSES.map(
    (status) => html`<button name="status" value="${status}">${status}</button>`,
  );
  const keyboard = buttons?.map(
    (button) =>
      html`<button name="callback_data" value="${button.callback_data}">${button.text}</button>`,
  );

  return html`<li>
    <b>${channel} ${to}</b> ${text}
    ${callback_data && renderControlForm(`${basePath}/statuses`, html`<input type="hidden" name="callback_data" value="${callback_data}" />${statusButtons}`)}
    ${keyboard && renderControlForm(`${basePath}/button-presses`, html`<input type="hidden" name="chat_id" value="${to}" />${keyboard}`)}
  </li>`;
}

function renderChannelForms(
  basePath: string,
  messengers: Messengers,
  channel: MessageChannel,
): Html[] {
  const channelField = html`<input type="hidden" name="channel" value="${channel}" />`;
  const modeOptions = MESSENGER_MODES.map(
    (mode) =>
      html`<option ${mode === messengers[channel].account.mode && 'selected'}>${mode}</option>`,
  );
  const replyFields =
    channel === 'telegram'
      ? html`<input name="from" value="5000000001" />
          <input name="text" size="40" placeholder="Text, or the link from a client's card" />`
      : html`<input name="from" placeholder="79001234567" />
          <input name="text" size="40" value="Заберу завтра" />`;

  return [
    renderControlForm(
      `${basePath}/mode`,
      html`${channelField}<label
          >${channel}
          <select name="mode" onchange="this.form.requestSubmit()">
            ${modeOptions}
          </select></label
        >`,
    ),
    renderControlForm(
      `${basePath}/replies`,
      html`${channelField}${replyFields}
        <select name="kind">
          ${REPLY_KINDS.map((kind) => html`<option>${kind}</option>`)}
        </select>
        <button>Write as the client</button>`,
    ),
  ];
}

export function renderMessengerSection(orgId: string, messengers: Messengers): Html {
  const basePath = `/messengers/${orgId}`;
  const messages = listAcceptedMessages(messengers).reverse();

  const preferenceFields = html`<input name="from" placeholder="79001234567" />
    <button name="value" value="stop">Stop WhatsApp marketing</button>
    <button name="value" value="resume">Resume</button>`;

  return html`<h3>Messengers</h3>
    ${MESSAGE_CHANNELS.map((channel) => renderChannelForms(basePath, messengers, channel))}
    ${renderControlForm(`${basePath}/preferences`, preferenceFields)}
    <p>Accepted messages: ${messages.length}, newest first</p>
    <ul>
      ${messages.slice(0, MAX_MESSAGE_COUNT).map((message) => renderMessage(basePath, message))}
    </ul>`;
}
