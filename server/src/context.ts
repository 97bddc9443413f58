import type { Conflict, Warning } from '@domkrat/core/api/envelope';
import { getLocalDate, type LocalDate } from '@domkrat/core/common/localTime';
import {
  hasPermission,
  type Permission,
  type PermissionRequirement,
} from '@domkrat/core/employees/permissions';
import type { Database } from './database/connection';
import type { AuditEvent } from './database/schema/audit';
import type { EmployeeRow } from './database/schema/employees';
import type { OrganisationRow } from './database/schema/organisations';
import type { NewEditConflict } from './database/schema/sync';
import { ForbiddenError } from './errors';
import type { Services } from './services';

/** Access to the data of one organisation. */
export interface TenantContext {
  services: Services;
  /** Inside a write, the transaction. */
  database: Database;
  organisation: OrganisationRow;
  /** The time of the injected clock, in ISO 8601. */
  now: string;
}

/** A request of a signed-in employee. */
export interface EmployeeContext extends TenantContext {
  employee: EmployeeRow;
  sessionId: string;
  permissions: ReadonlySet<Permission>;
}

/** A transaction that holds the organisation's lock. Jobs and webhooks have no employee. */
export interface TenantWriteContext extends TenantContext {
  revision: number;
  employee: EmployeeRow | null;
  sessionId: string | null;
  warnings: Warning[];
  conflicts: Conflict[];
  /** The stored form of `conflicts`, inserted before the commit. */
  editConflicts: NewEditConflict[];
  /** Inserted into the audit log before the commit. */
  auditEvents: AuditEvent[];
  /** Set while a goods receipt is reversed and posted again. */
  receiptCorrection?: {
    /** The lines of the receipt that move no stock. */
    unchangedLineIds: string[];
    /** The orders that had a shortfall before the reversal. */
    awaitingOrderIds: string[];
  };
}

/** A write of a signed-in employee. */
export type WriteContext = TenantWriteContext & EmployeeContext;

export function getToday(context: TenantContext): LocalDate {
  return getLocalDate(context.now, context.organisation.time_zone);
}

export function assertPermission(
  context: EmployeeContext,
  requirement: PermissionRequirement,
): void {
  if (!hasPermission(context.permissions, requirement)) {
    throw new ForbiddenError(
      'permission_denied',
      `Employee ${context.employee.id} lacks permission ${[requirement].flat().join(' or ')}`,
    );
  }
}
