import { MINUTE_MS } from '@domkrat/core/common/localTime';
import type { ServerModule } from '../../serverModule';
import { updatePlanStatuses } from './updatePlanStatuses';

export const instalmentModule: ServerModule = {
  periodicTasks: [{ name: 'update_plan_statuses', intervalMs: MINUTE_MS, run: updatePlanStatuses }],
};
