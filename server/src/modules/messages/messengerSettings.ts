import { idSchema } from '@domkrat/core/common/fieldSchemas';
import type { MessageChannel } from '@domkrat/core/messages/schemas';
import { TEMPLATE_NAMES } from '@domkrat/core/messages/templateDefinitions';
import { buildWhatsAppBody, isAdvertisingTemplate } from '@domkrat/core/messages/templates';
import { z } from 'zod';
import { defineCliCommand } from '../../cliCommand';
import type { TenantContext } from '../../context';
import { loadTenantContext } from '../../database/organisationQueries';
import { generateToken } from '../../encryption';
import type { MessageSender } from '../../integrations/messageSender';
import {
  classifyTelegramError,
  createTelegramApi,
  createTelegramSender,
  telegramSettingsSchema,
  type TelegramCredentials,
  type TelegramSettings,
} from '../../integrations/telegram/telegramClient';
import {
  createWhatsAppSender,
  whatsappSettingsSchema,
  type WhatsAppSettings,
} from '../../integrations/whatsapp/whatsappClient';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';
import {
  findIntegrationSettings,
  reportIntegrationStatus,
  saveIntegrationSettings,
} from '../organisations/integrations';

export function findTelegramSettings(
  context: TenantContext,
): Promise<TelegramSettings | undefined> {
  return findIntegrationSettings(context, 'telegram', telegramSettingsSchema);
}

export function findWhatsAppSettings(
  context: TenantContext,
): Promise<WhatsAppSettings | undefined> {
  return findIntegrationSettings(context, 'whatsapp', whatsappSettingsSchema);
}

export async function findMessageSender(
  context: TenantContext,
  channel: MessageChannel,
): Promise<MessageSender | undefined> {
  if (channel === 'telegram') {
    const settings = await findTelegramSettings(context);
    return settings && createTelegramSender(settings);
  }

  const settings = await findWhatsAppSettings(context);
  return settings && createWhatsAppSender(settings);
}

/** Saves `credentials` only if the Bot API accepts them. */
export async function setTelegramBot(
  services: Services,
  orgId: string,
  credentials: TelegramCredentials,
): Promise<{ bot_username: string }> {
  const context = await loadTenantContext(services, orgId);
  const bot = await createTelegramApi(credentials).getMe().catch(classifyTelegramError);
  if ('reason' in bot) {
    throw new Error(`Telegram method getMe failed with reason ${bot.reason}`);
  }

  if (!bot.username) {
    throw new Error(`Telegram bot ${bot.id} has no username, which its links need`);
  }

  const settings: TelegramSettings = { ...credentials, bot_id: bot.id, bot_username: bot.username };
  await runTenantWrite(services, orgId, (writeContext) =>
    saveIntegrationSettings(writeContext, 'telegram', settings),
  );
  await reportIntegrationStatus(context, 'telegram', null);
  return { bot_username: bot.username };
}

/** Keeps an existing verify token, so that a configured webhook stays valid. */
export function setWhatsAppAccount(
  services: Services,
  orgId: string,
  settings: Omit<WhatsAppSettings, 'verify_token'>,
): Promise<{ webhook_url: string; verify_token: string }> {
  return runTenantWrite(services, orgId, async (context) => {
    const verify_token = (await findWhatsAppSettings(context))?.verify_token ?? generateToken();

    await saveIntegrationSettings(context, 'whatsapp', { ...settings, verify_token });
    return {
      webhook_url: `${services.settings.publicUrl}/webhooks/whatsapp/${orgId}`,
      verify_token,
    };
  });
}

export const setTelegramCommand = defineCliCommand({
  name: 'set-telegram',
  description: "Check and set an organisation's Telegram bot",
  flags: {
    '--org-id <id>': 'id of the organisation',
    '--bot-token <token>': 'token from @BotFather',
    '--api-url <url>': 'Bot API address (default: https://api.telegram.org)',
  },
  optionsSchema: z.object({
    orgId: idSchema,
    botToken: telegramSettingsSchema.shape.bot_token,
    apiUrl: telegramSettingsSchema.shape.api_url,
  }),
  run: (services, { orgId, botToken, apiUrl }) =>
    setTelegramBot(services, orgId, { bot_token: botToken, api_url: apiUrl }),
});

export const setWhatsAppCommand = defineCliCommand({
  name: 'set-whatsapp',
  description:
    "Set an organisation's WhatsApp Cloud API number and print its webhook and templates",
  flags: {
    '--org-id <id>': 'id of the organisation',
    '--phone-number-id <id>': 'id of the sending number',
    '--access-token <token>': 'token of a system user',
    '--app-secret <secret>': 'secret of the Meta app, which signs webhooks',
    '--daily-recipient-limit <count>': "the account's messaging limit (default: 250)",
    '--api-url <url>': 'Graph API address (default: https://graph.facebook.com/v26.0)',
  },
  optionsSchema: z.object({
    orgId: idSchema,
    phoneNumberId: whatsappSettingsSchema.shape.phone_number_id,
    accessToken: whatsappSettingsSchema.shape.access_token,
    appSecret: whatsappSettingsSchema.shape.app_secret,
    dailyRecipientLimit: whatsappSettingsSchema.shape.daily_recipient_limit,
    apiUrl: whatsappSettingsSchema.shape.api_url,
  }),
  run: async (services, options) => ({
    ...(await setWhatsAppAccount(services, options.orgId, {
      api_url: options.apiUrl,
      phone_number_id: options.phoneNumberId,
      access_token: options.accessToken,
      app_secret: options.appSecret,
      daily_recipient_limit: options.dailyRecipientLimit,
    })),
    templates: TEMPLATE_NAMES.map((name) => ({
      name,
      category: isAdvertisingTemplate(name) ? 'MARKETING' : 'UTILITY',
      body: buildWhatsAppBody(name),
    })),
  }),
});
