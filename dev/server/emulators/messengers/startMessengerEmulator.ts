import { html } from '@domkrat/core/common/html';
import { NotFoundError } from '@domkrat/server/errors';
import {
  setTelegramBot,
  setWhatsAppAccount,
} from '@domkrat/server/modules/messages/messengerSettings';
import type { Clock } from '@domkrat/server/services';
import express from 'express';
import { startLoopbackServer } from '../../loopbackServer';
import type { Emulator } from '../emulator';
import {
  createMessengerControlRouter,
  renderMessengerSection,
  type Messengers,
} from './messengerControls';
import { sendSamplePhoto } from './sendSamplePhoto';
import { TelegramBot } from './TelegramBot';
import { WhatsAppNumber } from './WhatsAppNumber';

export interface MessengerEmulator extends Emulator {
  /** The base address of both APIs. */
  apiUrl: string;
  addMessengers(orgId: string): Messengers;
  getMessengers(orgId: string): Messengers;
}

/** Serves one in-memory Telegram bot and one WhatsApp number per organisation. */
export async function startMessengerEmulator(clock: Clock): Promise<MessengerEmulator> {
  const messengersByOrgId = new Map<string, Messengers>();
  const botsByToken = new Map<string, TelegramBot>();
  const app = express().use(express.json());
  const server = await startLoopbackServer(app);

  app.post('/bot:token/:method', ({ params, body }, response) => {
    const bot = botsByToken.get(params.token);

    if (bot) {
      bot.handleRequest(params.method, body, response);
    } else {
      response.status(401).json({ ok: false, error_code: 401, description: 'Unauthorized' });
    }
  });

  app.get('/file/bot:token/photos/:name', ({ params }, response) =>
    botsByToken.has(params.token) ? sendSamplePhoto(response) : response.sendStatus(404),
  );

  // WhatsApp first returns the URL of a media id.
  app.get(['/:mediaId', '/attachments/:mediaId'], async (request, response) => {
    const isAuthorised = [...messengersByOrgId.values()].some(
      ({ whatsapp }) => request.get('Authorization') === `Bearer ${whatsapp.settings.access_token}`,
    );

    if (!isAuthorised) {
      response.status(401).json({ error: { type: 'OAuthException', code: 190 } });
    } else if (request.path.startsWith('/attachments/')) {
      await sendSamplePhoto(response);
    } else {
      response.json({ url: `${server.url}/attachments${request.path}`, mime_type: 'image/jpeg' });
    }
  });

  function addMessengers(orgId: string): Messengers {
    const telegram = new TelegramBot(clock);
    const whatsapp = new WhatsAppNumber(clock);

    messengersByOrgId.set(orgId, { telegram, whatsapp });
    botsByToken.set(telegram.token, telegram);
    app.post(`/${whatsapp.settings.phone_number_id}/messages`, (request, response) =>
      whatsapp.handleSendRequest(request, response),
    );
    return { telegram, whatsapp };
  }

  function getMessengers(orgId: string): Messengers {
    const messengers = messengersByOrgId.get(orgId);
    if (!messengers) {
      throw new NotFoundError('Messengers of organisation', orgId);
    }
    return messengers;
  }

  return {
    apiUrl: server.url,
    addMessengers,
    getMessengers,
    controlRouter: createMessengerControlRouter(getMessengers),

    async connectOrganisation(services, orgId) {
      const { telegram, whatsapp } = addMessengers(orgId);

      await setTelegramBot(services, orgId, { api_url: server.url, bot_token: telegram.token });
      whatsapp.webhook = await setWhatsAppAccount(services, orgId, {
        api_url: server.url,
        ...whatsapp.settings,
      });
      return {};
    },

    renderControlSection(orgId) {
      const messengers = messengersByOrgId.get(orgId);
      return messengers ? renderMessengerSection(orgId, messengers) : html``;
    },

    stop: () => server.stop(),
  };
}
