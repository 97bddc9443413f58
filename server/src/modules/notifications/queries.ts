import type { Notification } from '@domkrat/core/notifications/schemas';
import { and, eq, type SQL } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { matchRows } from '../../database/conditions';
import { defineRowsByIdQuery } from '../../database/defineRowsByIdQuery';
import { notifications } from '../../database/schema/notifications';

const listNotificationsByIds = defineRowsByIdQuery(notifications);

export function matchOwnNotifications(context: EmployeeContext, ids: string[]): SQL | undefined {
  return and(
    matchRows(context, notifications, ids),
    eq(notifications.employee_id, context.employee.id),
  );
}

export async function listOwnNotificationsByIds(
  context: EmployeeContext,
  ids: string[],
): Promise<Notification[]> {
  const rows = await listNotificationsByIds(context, ids);
  return rows.filter((row) => row.employee_id === context.employee.id);
}
