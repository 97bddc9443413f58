import type { ServerModule } from '../../serverModule';
import { queueCampaignHandler } from './queueCampaign';
import { winbackRoutes } from './routes';

export const marketingModule: ServerModule = {
  routes: winbackRoutes,
  jobHandlers: [queueCampaignHandler],
};
