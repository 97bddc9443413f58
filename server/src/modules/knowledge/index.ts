import { eq, isNull } from 'drizzle-orm';
import { acknowledgements, docs } from '../../database/schema/knowledge';
import type { ServerModule } from '../../serverModule';
import { listOwnAcknowledgementsByIds, listPublishedDocsByIds } from './queries';
import { knowledgeRoutes } from './routes';

export const knowledgeModule: ServerModule = {
  routes: knowledgeRoutes,
  syncSources: [
    {
      name: 'docs',
      keyColumns: docs,
      matchCachedRows: () => isNull(docs.deleted_at),
      loadRows: listPublishedDocsByIds,
    },
    {
      name: 'acknowledgements',
      keyColumns: acknowledgements,
      matchCachedRows: (context) => eq(acknowledgements.employee_id, context.employee.id),
      loadRows: listOwnAcknowledgementsByIds,
    },
  ],
};
