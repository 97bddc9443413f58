import { reviews } from '../../database/schema/marketing';
import type { ServerModule } from '../../serverModule';
import { IS_UNHANDLED_LOW_RATING, listUnhandledReviewsByIds } from './queries';
import { reviewRoutes } from './routes';

export const reviewModule: ServerModule = {
  routes: reviewRoutes,
  syncSources: [
    {
      name: 'reviews',
      keyColumns: reviews,
      permission: 'marketing.manage',
      matchCachedRows: () => IS_UNHANDLED_LOW_RATING,
      loadRows: listUnhandledReviewsByIds,
    },
  ],
  mergeReferences: [{ entity: 'client', table: reviews, column: reviews.client_id }],
};
