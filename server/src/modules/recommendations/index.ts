import { gte, inArray, or } from 'drizzle-orm';
import { recommendations } from '../../database/schema/recommendations';
import type { ServerModule } from '../../serverModule';
import { getRetentionStart } from '../../syncSource';
import { listVisibleRecommendationsByIds } from './queries';
import { recommendationRoutes } from './routes';

export const recommendationModule: ServerModule = {
  routes: recommendationRoutes,
  syncSources: [
    {
      name: 'recommendations',
      keyColumns: recommendations,
      matchCachedRows: (context) =>
        or(
          inArray(recommendations.status, ['pending', 'declined']),
          gte(recommendations.answered_at, getRetentionStart(context)),
        ),
      loadRows: listVisibleRecommendationsByIds,
    },
  ],
};
