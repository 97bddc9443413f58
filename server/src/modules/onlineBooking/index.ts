import { MINUTE_MS } from '@domkrat/core/common/localTime';
import type { ServerModule } from '../../serverModule';
import { expireRequests } from './expireRequests';
import { onlineBookingRoutes } from './routes';

export const onlineBookingModule: ServerModule = {
  routes: onlineBookingRoutes,
  periodicTasks: [{ name: 'expire_booking_requests', intervalMs: MINUTE_MS, run: expireRequests }],
};
