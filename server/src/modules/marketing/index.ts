import { reviews } from '../../database/schema/marketing';
import type { ServerModule } from '../../serverModule';
import { IS_UNHANDLED_LOW_RATING, listUnhandledReviewsByIds } from './reviewQueries';
import { reviewRoutes } from './reviewRoutes';
import { queueCampaignHandler } from './winback/queueCampaign';
import { winbackRoutes } from './winback/routes';

export const marketingModule: ServerModule = {
  routes: [...reviewRoutes, ...winbackRoutes],
  jobHandlers: [queueCampaignHandler],
  syncSources: [
    {
      name: 'reviews',
      keyColumns: reviews,
      permission: 'marketing.manage',
      matchCachedRows: () => IS_UNHANDLED_LOW_RATING,
      loadRows: listUnhandledReviewsByIds,
    },
  ],
};
