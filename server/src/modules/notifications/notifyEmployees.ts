import {
  hasPermission,
  resolvePermissions,
  type PermissionRequirement,
} from '@domkrat/core/employees/permissions';
import type { Notification } from '@domkrat/core/notifications/schemas';
import { and } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { enqueueJob } from '../../jobs/job';
import { employees } from '../employees/tables';
import { sendPushJob } from './sendPush';
import { notifications } from './tables';

export async function listEmployeeIdsWithPermission(
  context: TenantContext,
  requirement: PermissionRequirement,
): Promise<string[]> {
  const activeEmployees = await context.database
    .select()
    .from(employees)
    .where(and(matchTenant(context, employees), employees.active));

  return activeEmployees
    .filter((employee) =>
      hasPermission(resolvePermissions(employee, context.organisation.till_mode), requirement),
    )
    .map((employee) => employee.id);
}

/** Stores a synced notification and queues its push. The author of the write is not notified. */
export async function notifyEmployees(
  context: TenantWriteContext,
  employeeIds: string[],
  content: Pick<Notification, 'kind' | 'title' | 'body' | 'screen_path'>,
): Promise<void> {
  const recipientIds = uniq(employeeIds).filter((id) => id !== context.employee?.id);
  if (recipientIds.length === 0) {
    return;
  }

  const rows = await context.database
    .insert(notifications)
    .values(
      recipientIds.map((employee_id) => ({
        ...content,
        org_id: context.organisation.id,
        employee_id,
        created_at: context.now,
      })),
    )
    .returning({ notification_id: notifications.id });

  if (context.services.pushGateway) {
    for (const payload of rows) {
      await enqueueJob(context, sendPushJob, payload);
    }
  }
}
