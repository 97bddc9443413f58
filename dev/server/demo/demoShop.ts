import { randomUUID } from 'node:crypto';
import { getLocalDate, MINUTE_MS, type LocalDate } from '@domkrat/core/common/localTime';
import { resolvePermissions } from '@domkrat/core/employees/permissions';
import type { WriteContext } from '@domkrat/server/context';
import { loadTenantContext } from '@domkrat/server/database/organisationQueries';
import type { EmployeeRow } from '@domkrat/server/database/schema/employees';
import { listQueuedDocuments } from '@domkrat/server/modules/fiscal/documentQueue';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { waitUntil } from '@domkrat/server/writes/waitUntil';
import type { Faker } from '@faker-js/faker';
import type { DevServer } from '../startDevServer';
import { getPastTime, TIME_ZONE } from './demoTime';
import type { Timeline } from './Timeline';

export const MECHANIC_KEYS = ['sergey', 'artem', 'denis'] as const;
export type MechanicKey = (typeof MECHANIC_KEYS)[number];

export const EMPLOYEE_KEYS = ['director', 'admin', 'cashier', ...MECHANIC_KEYS] as const;
export type EmployeeKey = (typeof EMPLOYEE_KEYS)[number];

const SESSION_ID = randomUUID();
/** Earlier days are seeded in less detail, which is faster. */
const RECENT_DAY_COUNT = 6;

export interface DemoShop {
  server: DevServer;
  orgId: string;
  staff: Record<EmployeeKey, EmployeeRow>;
  faker: Faker;
  timeline: Timeline;
  /** The time at which seeding started. */
  now: Date;
  today: LocalDate;
  /** The consecutive days of the history, oldest first and ending with yesterday. */
  historyDates: LocalDate[];
  /** The dates of the scheduled till writes. Each needs a shift. */
  tillDates: Set<LocalDate>;
}

/** Calls the server's use cases in one transaction, on behalf of an employee. */
export function runWrite<Result>(
  { server, orgId, staff }: DemoShop,
  employeeKey: EmployeeKey,
  write: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  const author = { employee: staff[employeeKey], sessionId: SESSION_ID };

  return runTenantWrite(
    server.services,
    orgId,
    (context) => {
      const permissions = resolvePermissions(author.employee, context.organisation.till_mode);
      return write({ ...context, ...author, permissions });
    },
    author,
  );
}

export function scheduleWrite(
  shop: DemoShop,
  at: Date,
  employeeKey: EmployeeKey,
  write: (context: WriteContext) => Promise<unknown>,
): void {
  shop.timeline.addEvent(at, () => runWrite(shop, employeeKey, write));
}

export function isRecent(shop: DemoShop, at: Date): boolean {
  return at >= getPastTime(shop, RECENT_DAY_COUNT, 0);
}

/** Resolves when the register holds every fiscal document. */
export async function waitForRegister({ server, orgId }: DemoShop): Promise<void> {
  const context = await loadTenantContext(server.services, orgId);

  await waitUntil(context, MINUTE_MS, async () => {
    const [document] = await listQueuedDocuments(context);
    if (document?.status === 'failed') {
      throw new Error(`Fiscal document ${document.id} failed: ${document.failure_reason}`);
    }
    return document === undefined;
  });
}

/** Schedules a write that needs an open shift. */
export function scheduleTillWrite(
  shop: DemoShop,
  at: Date,
  employeeKey: EmployeeKey,
  write: (context: WriteContext) => Promise<unknown>,
): void {
  shop.tillDates.add(getLocalDate(at, TIME_ZONE));
  scheduleWrite(shop, at, employeeKey, write);

  // Without this wait the clock moves on, and the receipt gets a later time within its shift.
  if (isRecent(shop, at)) {
    shop.timeline.addEvent(at, () => waitForRegister(shop));
  }
}
