import type { ModuleManifest } from '../../manifest/moduleManifest';
import { AuditLogScreen } from './screens/AuditLogScreen';
import { OrderHistoryScreen } from './screens/OrderHistoryScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    AuditLog: { employeeId?: string } | undefined;
    OrderHistory: { orderId: string };
  }
}

export const auditManifest = {
  screens: [
    { name: 'AuditLog', component: AuditLogScreen, path: 'audit-log', permission: 'team.manage' },
    {
      name: 'OrderHistory',
      component: OrderHistoryScreen,
      path: 'order/:orderId/history',
      permission: 'authenticated',
    },
  ],
} satisfies ModuleManifest;
