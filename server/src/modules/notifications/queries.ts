import type { Notification } from '@domkrat/core/notifications/schemas';
import { and, eq, type SQL } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { matchRows } from '../../database/conditions';
import { notifications } from '../../database/schema/notifications';

export function matchOwnNotifications(context: EmployeeContext, ids: string[]): SQL | undefined {
  return and(
    matchRows(context, notifications, ids),
    eq(notifications.employee_id, context.employee.id),
  );
}

export function listOwnNotificationsByIds(
  context: EmployeeContext,
  ids: string[],
): Promise<Notification[]> {
  return context.database.select().from(notifications).where(matchOwnNotifications(context, ids));
}
