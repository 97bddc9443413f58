import type { ServerModule } from '../../serverModule';
import { marketingMergeReferences } from './mergeReferences';
import { queueCampaignHandler } from './queueCampaign';
import { winbackRoutes } from './routes';

export const marketingModule: ServerModule = {
  routes: winbackRoutes,
  jobHandlers: [queueCampaignHandler],
  mergeReferences: marketingMergeReferences,
};
