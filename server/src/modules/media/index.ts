import { DAY_MS, HOUR_MS } from '@domkrat/core/common/localTime';
import type { ServerModule } from '../../serverModule';
import { deleteAbandonedUploads } from './deleteAbandonedUploads';
import { deleteUnreferencedMedia } from './deleteUnreferencedMedia';
import { setMediaQuotaCommand } from './mediaQuota';
import { mediaRoutes } from './routes';

export const mediaModule: ServerModule = {
  routes: mediaRoutes,
  periodicTasks: [
    { name: 'delete_abandoned_uploads', intervalMs: HOUR_MS, run: deleteAbandonedUploads },
    { name: 'delete_unreferenced_media', intervalMs: DAY_MS, run: deleteUnreferencedMedia },
  ],
  cliCommands: [setMediaQuotaCommand],
};
