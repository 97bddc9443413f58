import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { AuditLogScreen } from './screens/AuditLogScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    AuditLog: { employeeId?: string } | undefined;
  }
}

export const auditScreens: ScreenDefinition[] = [
  { name: 'AuditLog', component: AuditLogScreen, path: 'audit-log', permission: 'team.manage' },
];
