import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { lt } from 'drizzle-orm';
import { matchTenant } from '../../database/conditions';
import { deleteBatch, DELETION_BATCH_SIZE } from '../../database/deleteInBatches';
import { notifications } from '../../database/schema/notifications';
import { processAllItems } from '../../jobs/processAllItems';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';

/** Longer than a phone caches a notification, since an offline phone marks it read late. */
const NOTIFICATION_RETENTION_MS = 60 * DAY_MS;

export async function deleteOldNotifications(services: Services): Promise<void> {
  const minCreationTime = addMilliseconds(services.clock.now(), -NOTIFICATION_RETENTION_MS);
  const isOld = lt(notifications.created_at, minCreationTime);
  const rows = await services.database
    .selectDistinct({ orgId: notifications.org_id })
    .from(notifications)
    .where(isOld);

  await processAllItems(rows, async ({ orgId }) => {
    let rowCount: number;
    do {
      rowCount = await runTenantWrite(services, orgId, (context) =>
        deleteBatch(context.database, notifications, matchTenant(context, notifications), isOld),
      );
    } while (rowCount === DELETION_BATCH_SIZE);
  });
}
