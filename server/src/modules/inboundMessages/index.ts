import type { ServerModule } from '../../serverModule';
import { startTelegramPolling } from './telegram/startTelegramPolling';
import { whatsappWebhookRoutes } from './whatsapp/webhookRoutes';

export const inboundMessageModule: ServerModule = {
  routes: whatsappWebhookRoutes,
  backgroundProcesses: [startTelegramPolling],
};
