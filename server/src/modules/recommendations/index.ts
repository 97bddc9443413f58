import { ne, sql } from 'drizzle-orm';
import { recommendations } from '../../database/schema/recommendations';
import type { ServerModule } from '../../serverModule';
import { addRetentionPeriod } from '../../syncSource';
import { listVisibleRecommendationsByIds } from './queries';
import { recommendationRoutes } from './routes';

export const recommendationModule: ServerModule = {
  routes: recommendationRoutes,
  syncSources: [
    {
      name: 'recommendations',
      keyColumns: recommendations,
      matchCachedRows: () => ne(recommendations.status, 'removed'),
      selectCacheExpiry: () => sql`case
        when ${recommendations.status} = 'approved' then ${addRetentionPeriod(recommendations.answered_at)}
      end`,
      loadRows: listVisibleRecommendationsByIds,
    },
  ],
  mergeReferences: [
    { entity: 'client', table: recommendations, column: recommendations.answered_by_client_id },
    { entity: 'vehicle', table: recommendations, column: recommendations.vehicle_id },
  ],
};
