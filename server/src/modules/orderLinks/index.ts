import { DAY_MS } from '@domkrat/core/common/localTime';
import { lte } from 'drizzle-orm';
import { deleteInBatches } from '../../database/deleteInBatches';
import { dispatcherLinks, orderLinks } from '../../database/schema/clientPage';
import type { ServerModule } from '../../serverModule';
import type { Services } from '../../services';

function deleteExpiredLinks({ database, clock }: Services): Promise<void> {
  const isExpired = lte(orderLinks.expires_at, clock.now().toISOString());
  return deleteInBatches(database, orderLinks, isExpired);
}

export const orderLinkModule: ServerModule = {
  mergeReferences: [
    { entity: 'client', table: orderLinks, column: orderLinks.client_id },
    { entity: 'client', table: dispatcherLinks, column: dispatcherLinks.client_id },
  ],
  periodicTasks: [
    { name: 'delete_expired_order_links', intervalMs: DAY_MS, run: deleteExpiredLinks },
  ],
};
