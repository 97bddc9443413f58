import path from 'node:path';
import type { Configuration } from './configuration';
import { createPool } from './database/connection';
import { createSmtpMailGateway } from './integrations/mail/mailGateway';
import { createWebhookPushGateway } from './integrations/push/webhookPushGateway';
import { createLogger } from './logger';
import { DEFAULT_SIGN_IN_LIMITS } from './modules/auth/signInLimits';
import type { ServerDependencies } from './services';

export function createProductionDependencies(configuration: Configuration): ServerDependencies {
  const logger = createLogger(configuration.LOG_LEVEL);
  const { PUSH_WEBHOOK_URL: pushUrl, PUSH_WEBHOOK_SECRET: pushSecret } = configuration;

  return {
    pool: createPool(configuration.DATABASE_URL, logger),
    clock: { now: () => new Date() },
    logger,
    mailGateway: createSmtpMailGateway(configuration.SMTP_URL, configuration.MAIL_FROM),
    pushGateway: pushUrl && pushSecret ? createWebhookPushGateway(pushUrl, pushSecret) : null,
    settings: {
      publicUrl: configuration.PUBLIC_URL,
      mediaDirectory: path.resolve(configuration.MEDIA_DIRECTORY),
      limits: configuration.LIMITS,
      secretKey: Buffer.from(configuration.SECRET_KEY, 'hex'),
      trustedProxyCount: configuration.TRUSTED_PROXY_COUNT,
      signInLimits: DEFAULT_SIGN_IN_LIMITS,
    },
  };
}
