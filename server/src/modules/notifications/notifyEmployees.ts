import { randomUUID } from 'node:crypto';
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
import { insertRows } from '../../database/insertRows';
import { employees } from '../../database/schema/employees';
import { notifications } from '../../database/schema/notifications';
import { enqueueJob } from '../../jobs/job';
import { sendPushJob } from './sendPush';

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
  const rows = recipientIds.map((employee_id) => ({
    ...content,
    id: randomUUID(),
    employee_id,
    created_at: context.now,
  }));
  await insertRows(context, notifications, rows);

  if (context.services.pushGateway) {
    for (const { id } of rows) {
      await enqueueJob(context, sendPushJob, { notification_id: id });
    }
  }
}
