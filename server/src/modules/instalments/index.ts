import { MINUTE_MS } from '@domkrat/core/common/localTime';
import type { ServerModule } from '../../serverModule';
import { markOverduePlans } from './markOverduePlans';

export const instalmentModule: ServerModule = {
  periodicTasks: [{ name: 'mark_overdue_plans', intervalMs: MINUTE_MS, run: markOverduePlans }],
};
